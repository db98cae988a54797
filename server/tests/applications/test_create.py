import json
from uuid import uuid4

import pytest

from sopan.models import Activity, Application
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_field_errors, get_item_values


@pytest.fixture
def loan_type(factory, organisation):
    return factory.create_loan_type(organisation.id)


@pytest.fixture
def body(loan_type):
    return {
        "id": str(uuid4()),
        "borrowerName": "Sunita Verma",
        "borrowerPhone": "8123456789",
        "loanTypeId": str(loan_type.id),
        "amountRequested": "1250000",
    }


def test_application_starts_as_new(agent_client, body):
    assert agent_client.post("/applications", json=body).json()["status"] == "new"


def test_assignee_defaults_to_creator(agent_client, agent, body):
    assert agent_client.post("/applications", json=body).json()["assigneeId"] == str(agent.id)


def test_creation_is_recorded_in_timeline(agent_client, body):
    agent_client.post("/applications", json=body)

    response = agent_client.get(f"/applications/{body['id']}/activities")

    assert get_item_values(response, "kind") == ["created"]


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("borrowerPhone", "+91 81234 56789", "+918123456789"),
        ("borrowerName", "  सुनीता   वर्मा ", "सुनीता वर्मा"),
        ("pan", "abcpv1234k", "ABCPV1234K"),
        ("pan", " ", None),
        ("borrowerEmail", " sunita@Example.com ", "sunita@example.com"),
        ("amountRequested", "100000000", "100000000.00"),
        ("amountRequested", 1250000.5, "1250000.50"),
    ],
)
def test_field_is_stored_in_normal_form(agent_client, body, field, value, expected_value):
    response = agent_client.post("/applications", json=body | {field: value})

    assert response.json()[field] == expected_value


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("borrowerName", " ", "required"),
        ("borrowerName", "a" * 121, "too_long"),
        ("borrowerName", "Sunita\x00", "invalid"),
        ("city", "Pune\ud800", "invalid"),
        ("borrowerPhone", "812345678", "invalid_phone"),
        ("borrowerPhone", "+447700900123", "invalid_phone"),
        ("borrowerEmail", "sunita@", "invalid_email"),
        ("pan", "ABCPV123", "invalid_pan"),
        ("amountRequested", "0", "amount_not_positive"),
        ("amountRequested", "100000000.01", "amount_too_large"),
        ("amountRequested", "0.001", "invalid"),
        ("amountRequested", "NaN", "invalid"),
        ("loanTypeId", None, "required"),
    ],
)
def test_invalid_field_is_named(agent_client, body, field, value, expected_code):
    response = agent_client.post(
        "/applications",
        content=json.dumps(body | {field: value}),
        headers={"Content-Type": "application/json"},
    )

    assert get_field_errors(response) == {field: expected_code}


def test_inactive_loan_type_is_refused(agent_client, factory, loan_type, body):
    factory.update_row(loan_type, active=False)

    response = agent_client.post("/applications", json=body)

    assert get_field_errors(response) == {"loanTypeId": "unavailable"}


def test_lender_of_other_organisation_is_refused(agent_client, factory, body):
    lender = factory.create_lender(factory.create_organisation().id)

    response = agent_client.post("/applications", json=body | {"lenderId": str(lender.id)})

    assert get_field_errors(response) == {"lenderId": "unavailable"}


def test_manager_assigns_new_application_to_agent(manager_client, agent, body):
    response = manager_client.post("/applications", json=body | {"assigneeId": str(agent.id)})

    assert response.json()["assigneeName"] == "Ravi Kumar"


def test_agent_cannot_name_other_assignee(agent_client, other_agent, body):
    response = agent_client.post("/applications", json=body | {"assigneeId": str(other_agent.id)})

    assert get_error(response) == (403, "manager_only")


def test_replay_returns_original_row(agent_client, body):
    original = agent_client.post("/applications", json=body).json()

    assert agent_client.post("/applications", json=body | {"city": "Pune"}).json() == original


def test_replay_succeeds_after_loan_type_is_deactivated(agent_client, factory, loan_type, body):
    agent_client.post("/applications", json=body)
    factory.update_row(loan_type, active=False)

    assert agent_client.post("/applications", json=body).status_code == 201


def test_parallel_replays_write_once(agent_client, factory, body):
    run_in_parallel([lambda: agent_client.post("/applications", json=body).raise_for_status()] * 20)

    assert (factory.count_rows(Application), factory.count_rows(Activity)) == (1, 1)
