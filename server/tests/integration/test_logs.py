"""Causes failures that quote their input, and reads everything that the processes wrote."""

import pytest
from sqlalchemy import text

from tests.documents.api import add_document
from tests.integration.api import request_code, sign_up, wait_for_code
from tests.integration.processes import wait_until

BORROWER = {
    "borrowerName": "Sunita",
    "borrowerPhone": "8123456789",
    "borrowerEmail": "verma@example.com",
    "pan": "ABCPV1234K",
}


@pytest.fixture
def find_logged_values(processes):
    def find_values(*values):
        log = "".join(process.read_log() for process in processes)
        return [value for value in values if value in log]

    return find_values


@pytest.fixture
def pan_constraint(session_factory):
    """A violation of this constraint makes PostgreSQL quote the whole row."""
    with session_factory.begin() as session:
        session.execute(text("ALTER TABLE applications ADD CONSTRAINT no_pan CHECK (pan IS NULL)"))
    yield
    with session_factory.begin() as session:
        session.execute(text("ALTER TABLE applications DROP CONSTRAINT no_pan"))


def test_database_error_is_logged_without_borrower(
    api, agent_client, application, pan_constraint, find_logged_values
):
    response = agent_client.patch(f"/applications/{application.id}", json=BORROWER)

    wait_until(lambda: "CheckViolation(no_pan)" in api.read_log())
    assert f"ERROR {response.headers['X-Request-ID']}" in api.read_log()
    assert find_logged_values(*BORROWER.values()) == []


def test_search_term_is_not_logged(api, agent_client, find_logged_values):
    response = agent_client.get("/applications", params={"search": "Chaturvedi"})

    wait_until(lambda: response.headers["X-Request-ID"] in api.read_log())
    assert find_logged_values("Chaturvedi") == []


def test_tokens_are_not_logged(agent_client, access_token, application, find_logged_values):
    target = add_document(agent_client, application)

    assert find_logged_values(access_token, target["uploadUrl"].partition("token=")[2]) == []


def test_failed_sms_is_logged_without_phone_or_code(
    api, worker, sms_gateway, agent, find_logged_values
):
    sms_gateway.responses.extend([(500, f"cannot reach {agent.phone}")] * 3)

    response = request_code(api, agent)

    wait_until(lambda: f"ERROR {response.headers['X-Request-ID']}" in worker.read_log())
    assert "gateway answered with status 500" in worker.read_log()
    assert find_logged_values(agent.phone.removeprefix("+91"), wait_for_code(sms_gateway)) == []


def test_refused_mail_is_logged_without_recipient(
    api, sms_gateway, smtp_server, find_logged_values
):
    smtp_server.recipient_replies.append("451 kavita@example.com is busy")

    sign_up(api, sms_gateway, manager_name="Kavita", email="kavita@example.com")

    wait_until(lambda: smtp_server.messages).pop()
    assert find_logged_values("Kavita", "kavita") == []
