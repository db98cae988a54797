import pytest

from tests.support.html import get_form_values


@pytest.fixture
def details():
    return {
        "organisation_name": "Asha Loans",
        "manager_name": "Asha Rao",
        "phone": "081234-56789",
        "email": "asha@example.com",
    }


@pytest.fixture
def submit_details(client, details):
    return lambda **values: client.post("/signup", data=details | values)


@pytest.fixture
def submit_page(client):
    """Return a function that posts the form of a page, as a browser would."""
    return lambda page, **values: client.post("/signup", data=get_form_values(page) | values)


@pytest.fixture
def sign_up(submit_details, submit_page, sms_sender):
    return lambda **values: submit_page(submit_details(**values), code=sms_sender.get_last_code())
