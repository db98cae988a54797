from datetime import timedelta

import pytest

from sopan.clock import get_today
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_field_errors

DISBURSEMENT = {"status": "disbursed", "amountDisbursed": "400000", "disbursedOn": "2025-03-10"}
REVERT = {"status": "sanctioned", "note": "Cheque was cancelled"}


def change_status(client, application, **body):
    return client.post(f"/applications/{application.id}/status", json=body)


def get_latest_activity(client, application):
    return client.get(f"/applications/{application.id}/activities").json()["items"][0]


@pytest.fixture
def create_in_status(factory, agent):
    return lambda status, **values: factory.create_application(agent, status=status, **values)


@pytest.mark.parametrize(
    ("status", "expected_statuses"),
    [
        ("new", ["in_progress", "on_hold"]),
        ("in_progress", ["sanctioned", "on_hold"]),
        ("sanctioned", ["disbursed", "on_hold"]),
        ("on_hold", ["in_progress"]),
        ("disbursed", []),
    ],
)
def test_agent_is_offered_next_statuses(agent_client, create_in_status, status, expected_statuses):
    response = agent_client.get(f"/applications/{create_in_status(status).id}")

    assert response.json()["allowedStatuses"] == expected_statuses


def test_skipping_a_status_gets_409(agent_client, application):
    response = change_status(agent_client, application, status="sanctioned", amountSanctioned="1")

    assert get_error(response) == (409, "status_not_allowed")


def test_change_is_recorded_with_note(agent_client, application):
    change_status(agent_client, application, status="in_progress", note="Sent to bank")

    activity = get_latest_activity(agent_client, application)

    assert [activity[field] for field in ["kind", "fromValue", "toValue", "text"]] == [
        "status_change",
        "new",
        "in_progress",
        "Sent to bank",
    ]


def test_change_advances_last_activity(agent_client, application):
    response = change_status(agent_client, application, status="in_progress")

    activity = get_latest_activity(agent_client, application)

    assert response.json()["lastActivityAt"] == activity["createdAt"]


def test_sanction_requires_amount(agent_client, create_in_status):
    response = change_status(agent_client, create_in_status("in_progress"), status="sanctioned")

    assert get_field_errors(response) == {"amountSanctioned": "required"}


def test_sanction_far_above_requested_amount_is_allowed(agent_client, create_in_status):
    application = create_in_status("in_progress", amount_requested=100_000_000)

    response = change_status(
        agent_client, application, status="sanctioned", amountSanctioned="200000000"
    )

    assert response.json()["amountSanctioned"] == "200000000.00"


def test_whole_sanctioned_amount_can_be_disbursed_today(agent_client, create_in_status):
    body = DISBURSEMENT | {"disbursedOn": str(get_today())}

    response = change_status(agent_client, create_in_status("sanctioned"), **body)

    assert response.json()["amountDisbursed"] == "400000.00"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("amountDisbursed", None, "required"),
        ("amountDisbursed", "400000.01", "above_sanctioned"),
        ("disbursedOn", None, "required"),
    ],
)
def test_invalid_disbursement_is_refused(
    agent_client, create_in_status, field, value, expected_code
):
    body = DISBURSEMENT | {field: value}

    response = change_status(agent_client, create_in_status("sanctioned"), **body)

    assert get_field_errors(response) == {field: expected_code}


def test_disbursement_tomorrow_is_refused(agent_client, create_in_status):
    body = DISBURSEMENT | {"disbursedOn": str(get_today() + timedelta(days=1))}

    response = change_status(agent_client, create_in_status("sanctioned"), **body)

    assert get_field_errors(response) == {"disbursedOn": "date_in_future"}


def test_hold_stores_reason(agent_client, application):
    response = change_status(agent_client, application, status="on_hold", holdReason="unreachable")

    assert response.json()["holdReason"] == "unreachable"


def test_resuming_clears_hold_reason(agent_client, create_in_status):
    application = create_in_status("on_hold", hold_reason="unreachable")

    response = change_status(agent_client, application, status="in_progress")

    assert response.json()["holdReason"] is None


def test_hold_keeps_sanctioned_amount(agent_client, create_in_status):
    response = change_status(agent_client, create_in_status("sanctioned"), status="on_hold")

    assert response.json()["amountSanctioned"] == "400000.00"


def test_agent_cannot_revert_disbursement(agent_client, create_in_status):
    response = change_status(agent_client, create_in_status("disbursed"), **REVERT)

    assert get_error(response) == (403, "manager_only")


def test_revert_requires_note(manager_client, create_in_status):
    response = change_status(manager_client, create_in_status("disbursed"), status="sanctioned")

    assert get_field_errors(response) == {"note": "required"}


def test_revert_clears_disbursement(manager_client, create_in_status):
    reverted = change_status(manager_client, create_in_status("disbursed"), **REVERT).json()

    assert (reverted["amountDisbursed"], reverted["disbursedOn"]) == (None, None)


def test_revert_keeps_disbursement_in_timeline(manager_client, create_in_status):
    application = create_in_status("disbursed")
    change_status(manager_client, application, **REVERT)

    activity = get_latest_activity(manager_client, application)

    assert (activity["amount"], activity["disbursedOn"]) == ("300000.00", "2025-03-10")


def test_parallel_changes_validate_against_stored_status(agent_client, application):
    responses = run_in_parallel(
        [lambda: change_status(agent_client, application, status="in_progress")] * 4
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
