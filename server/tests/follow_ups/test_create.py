from unittest.mock import ANY
from uuid import uuid4

import pytest

from sopan.models import Activity, FollowUp
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_field_errors


def create_follow_up(client, application, **values):
    body = {"dueAt": "2030-02-09T10:00:00+05:30"} | values
    return client.post(f"/applications/{application.id}/follow-ups", json=body)


def test_agent_creates_follow_up(agent_client, factory, agent):
    application = factory.create_application(agent, borrower_phone="+918123456789")

    response = create_follow_up(agent_client, application, purpose=" Collect KYC ")

    assert response.status_code == 201
    assert response.json() == {
        "id": ANY,
        "applicationId": str(application.id),
        "assigneeId": str(agent.id),
        "dueAt": "2030-02-09T04:30:00Z",
        "purpose": "Collect KYC",
        "done": False,
        "doneAt": None,
        "borrowerName": "Mohan Das",
        "borrowerPhone": "+918123456789",
    }


def test_follow_up_created_by_manager_belongs_to_assignee(manager_client, agent, application):
    assert create_follow_up(manager_client, application).json()["assigneeId"] == str(agent.id)


def test_creation_is_not_an_activity(agent_client, factory, application):
    create_follow_up(agent_client, application).raise_for_status()

    assert factory.count_rows(Activity) == 0
    assert factory.reload_row(application).last_activity_at == application.last_activity_at


@pytest.mark.parametrize("values", [{}, {"purpose": None}, {"purpose": ""}, {"purpose": " "}])
def test_purpose_is_optional(agent_client, application, values):
    assert create_follow_up(agent_client, application, **values).json()["purpose"] == ""


@pytest.mark.parametrize(
    "values", [{"dueAt": "2020-01-01T10:00:00Z"}, {"purpose": "क" * 500}], ids=["past", "longest"]
)
def test_unusual_value_is_accepted(agent_client, application, values):
    assert create_follow_up(agent_client, application, **values).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("dueAt", None, "required"),
        ("dueAt", "2030-02-09T10:00:00", "invalid"),
        ("dueAt", "0001-01-01T00:00:00+05:30", "invalid"),
        ("dueAt", "9999-12-31T23:59:59-12:00", "invalid"),
        ("purpose", "a\x00", "invalid"),
        pytest.param("purpose", "a" * 501, "too_long", id="long"),
    ],
)
def test_invalid_value_is_refused(agent_client, application, field, value, expected_code):
    response = create_follow_up(agent_client, application, **{field: value})

    assert get_field_errors(response) == {field: expected_code}


def test_offset_outside_range_of_postgresql_is_converted(agent_client, application):
    response = create_follow_up(agent_client, application, dueAt="2030-02-09T23:00:00+23:00")

    assert response.json()["dueAt"] == "2030-02-09T00:00:00Z"


def test_late_replay_returns_stored_follow_up(agent_client, factory, application):
    follow_up = factory.create_follow_up(application, purpose="Collect KYC", done=True)

    body = create_follow_up(agent_client, application, id=str(follow_up.id)).json()

    assert (body["purpose"], body["done"]) == ("Collect KYC", True)


def test_twenty_parallel_replays_write_one_follow_up(agent_client, factory, application):
    follow_up_id = str(uuid4())

    responses = run_in_parallel(
        [lambda: create_follow_up(agent_client, application, id=follow_up_id)] * 20
    )

    assert {response.json()["id"] for response in responses} == {follow_up_id}
    assert factory.count_rows(FollowUp) == 1


def test_id_of_invisible_follow_up_gets_404(agent_client, factory, other_agent, application):
    follow_up = factory.create_follow_up(factory.create_application(other_agent))

    assert create_follow_up(agent_client, application, id=str(follow_up.id)).status_code == 404
