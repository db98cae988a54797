from datetime import UTC, datetime

import pytest

from sopan.models import Activity
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_field_errors


@pytest.fixture
def follow_up(factory, application):
    return factory.create_follow_up(application, due_at=datetime(2030, 1, 1, tzinfo=UTC))


def reschedule_follow_up(client, follow_up, due_at="2030-02-09T10:00:00+05:30"):
    return client.patch(f"/follow-ups/{follow_up.id}", json={"dueAt": due_at})


def complete_follow_up(client, follow_up):
    return client.post(f"/follow-ups/{follow_up.id}/done")


def test_agent_reschedules_follow_up(agent_client, follow_up):
    assert reschedule_follow_up(agent_client, follow_up).json()["dueAt"] == "2030-02-09T04:30:00Z"


def test_rescheduling_is_not_an_activity(agent_client, factory, application, follow_up):
    reschedule_follow_up(agent_client, follow_up).raise_for_status()

    assert factory.count_rows(Activity) == 0
    assert factory.reload_row(application).last_activity_at == application.last_activity_at


def test_rescheduling_returns_done_follow_up_unchanged(agent_client, follow_up):
    completed = complete_follow_up(agent_client, follow_up).raise_for_status()

    assert reschedule_follow_up(agent_client, follow_up).json() == completed.json()


def test_rescheduling_refuses_year_out_of_range(agent_client, follow_up):
    response = reschedule_follow_up(agent_client, follow_up, "9999-12-31T23:59:59-12:00")

    assert get_field_errors(response) == {"dueAt": "invalid"}


def test_agent_completes_follow_up(create_client, agent, follow_up, time_machine):
    time_machine.move_to(datetime(2030, 1, 2, tzinfo=UTC), tick=False)

    body = complete_follow_up(create_client(agent), follow_up).json()

    assert (body["done"], body["doneAt"]) == (True, "2030-01-02T00:00:00Z")


def test_timeline_records_completion(manager_client, application, follow_up):
    complete_follow_up(manager_client, follow_up)

    [activity] = manager_client.get(f"/applications/{application.id}/activities").json()["items"]

    assert [activity[field] for field in ["kind", "actorName", "toValue", "text"]] == [
        "followup_done",
        "Anita Desai",
        str(follow_up.id),
        "Collect KYC",
    ]


def test_twenty_parallel_completions_write_once(agent_client, factory, follow_up):
    responses = run_in_parallel([lambda: complete_follow_up(agent_client, follow_up)] * 20)

    assert len({response.json()["doneAt"] for response in responses}) == 1
    assert factory.count_rows(Activity) == 1


def test_other_agent_does_not_learn_application_id(create_client, other_agent, follow_up):
    response = complete_follow_up(create_client(other_agent), follow_up)

    assert response.json()["message"] == f"follow-up {follow_up.id} not found"
