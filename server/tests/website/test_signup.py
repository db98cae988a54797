from functools import partial
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from dev.databases import get_database_url
from sopan.app import create_app
from sopan.errors import ServiceUnavailableError
from sopan.models import LoanType, Organisation
from tests.support.concurrency import run_in_parallel
from tests.support.html import find_elements, get_form_values, get_invalid_field_names

PHONE = "+918123456789"
WRONG_CODE = "0"
MARKUP = "\"><script>alert('x')</script> & {{ 7 * 7 }}"


def verify_last_code(client, sms_sender):
    return client.post("/auth/verify", json={"phone": PHONE, "code": sms_sender.get_last_code()})


def test_visitor_who_signed_up_signs_in_as_manager(client, sms_sender, sign_up):
    sign_up()
    client.post("/auth/code", json={"phone": PHONE})

    member = verify_last_code(client, sms_sender).json()["member"]

    assert (member["role"], member["organisationName"]) == ("manager", "Asha Loans")


def test_new_organisation_has_default_loan_types(factory, sign_up):
    sign_up()

    assert factory.count_rows(LoanType) == 6


def test_last_page_names_sign_in_phone(sign_up):
    assert 'Sign in with <span class="phone-number">+91 81234 56789' in sign_up().text


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("organisation_name", "x" * 121, "Use at most 120 characters."),
        ("manager_name", " ", "Enter your name."),
        ("manager_name", "A\x00", "Enter your name."),
        ("phone", "812345678", "Enter a 10-digit mobile number"),
        ("phone", "+447700900123", "We cannot send codes to that country."),
        ("email", "asha@", "Enter an address like"),
    ],
)
def test_invalid_field_gets_message(submit_details, field, value, expected_message):
    page = submit_details(**{field: value})

    assert (page.status_code, get_invalid_field_names(page)) == (422, [field])
    assert expected_message in page.text


def test_invalid_form_keeps_typed_values(submit_details, details):
    assert get_form_values(submit_details(email="asha@")) == details | {"email": "asha@"}


def test_empty_request_marks_required_fields(client):
    page = client.post("/signup")

    assert get_invalid_field_names(page) == ["organisation_name", "manager_name", "phone"]


@pytest.mark.parametrize("code", [WRONG_CODE, ""])
def test_wrong_code_creates_no_organisation(factory, submit_details, submit_page, code):
    page = submit_page(submit_details(), code=code)

    assert (get_invalid_field_names(page), factory.count_rows(Organisation)) == (["code"], 0)


def test_code_does_not_prove_another_phone(submit_details, submit_page, sms_sender):
    page = submit_page(submit_details(), phone="8123400000", code=sms_sender.get_last_code())

    assert get_invalid_field_names(page) == ["code"]


def test_correct_code_is_refused_after_five_wrong_codes(submit_details, submit_page, sms_sender):
    code_page = submit_details()
    for _ in range(5):
        submit_page(code_page, code=WRONG_CODE)

    page = submit_page(code_page, code=sms_sender.get_last_code())

    assert "Too many wrong codes. Try again in 20 minutes." in page.text


def test_sign_up_shares_send_limit_with_sign_in(client, submit_details):
    for _ in range(5):
        client.post("/auth/code", json={"phone": PHONE})

    page = submit_details()

    assert (page.status_code, "Retry-After" in page.headers) == (429, True)
    assert "Too many codes requested. Try again in 60 minutes." in page.text


def test_resent_code_completes_sign_up(submit_details, submit_page, sms_sender):
    code_page = submit_page(submit_details(), action="resend")
    _, resent_code = sms_sender.messages[1]

    assert "Asha Loans is ready" in submit_page(code_page, code=resent_code).text


def test_changing_number_returns_to_filled_form(submit_details, submit_page, details):
    assert get_form_values(submit_page(submit_details(), action="edit")) == details


@pytest.mark.parametrize("values", [{}, {"code": WRONG_CODE}])
def test_membership_is_not_revealed_before_correct_code(
    factory, organisation, submit_details, values
):
    non_member_page = submit_details(**values)
    factory.create_member(organisation, phone=PHONE)

    assert submit_details(**values).text == non_member_page.text


def test_active_member_cannot_create_second_organisation(factory, organisation, sign_up):
    factory.create_member(organisation, phone=PHONE)

    assert (sign_up().status_code, factory.count_rows(Organisation)) == (409, 1)


def test_code_of_refused_member_stays_used(client, factory, organisation, sign_up, sms_sender):
    factory.create_member(organisation, phone=PHONE)
    sign_up()

    assert verify_last_code(client, sms_sender).status_code == 422


def test_deactivated_member_can_sign_up(factory, organisation, sign_up):
    factory.create_member(organisation, phone=PHONE, active=False)

    assert "Asha Loans is ready" in sign_up().text


def test_parallel_submissions_create_one_organisation(
    factory, submit_details, submit_page, sms_sender
):
    run_in_parallel([partial(submit_page, submit_details(), code=sms_sender.get_last_code())] * 2)

    assert factory.count_rows(Organisation) == 1


def test_queue_outage_keeps_typed_values(job_queue, submit_details, details):
    job_queue.enqueue_job = Mock(side_effect=ServiceUnavailableError("job queue is unavailable"))

    page = submit_details()

    assert (page.status_code, get_form_values(page)) == (503, details)


def test_database_outage_keeps_typed_values(settings, adapters, details):
    settings.database_url = get_database_url("_missing")

    with TestClient(create_app(settings, adapters)) as client:
        page = client.post("/signup", data=details)

    assert (page.status_code, get_form_values(page)) == (503, details)


@pytest.mark.parametrize("field", ["organisation_name", "manager_name", "phone", "email"])
def test_markup_in_field_stays_attribute_text(submit_details, field):
    page = submit_details(**{field: MARKUP})

    assert (get_form_values(page)[field], find_elements(page, "script")) == (MARKUP, [])


@pytest.mark.parametrize("is_phone_taken", [False, True])
def test_markup_in_names_is_escaped_on_last_page(factory, organisation, sign_up, is_phone_taken):
    factory.create_member(organisation, phone=PHONE, active=is_phone_taken)

    page = sign_up(organisation_name=MARKUP, manager_name=MARKUP)

    assert "&lt;/script&gt; &amp; {{ 7 * 7 }}" in page.text
    assert find_elements(page, "script") == []
