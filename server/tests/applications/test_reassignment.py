from functools import partial
from uuid import uuid4

import pytest

from sopan.clock import get_now
from sopan.models import Activity
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_field_errors, get_item_values


def reassign_applications(client, applications, assignee):
    application_ids = [str(application.id) for application in applications]
    body = {"applicationIds": application_ids, "assigneeId": str(assignee.id)}
    return client.post("/applications/reassign", json=body)


def test_new_assignee_sees_application_and_its_follow_up(
    factory, create_client, manager_client, application, other_agent
):
    follow_up = factory.create_follow_up(application)

    reassign_applications(manager_client, [application], other_agent)

    assignee_client = create_client(other_agent)
    assert get_item_values(assignee_client.get("/applications"), "id") == [str(application.id)]
    assert get_item_values(assignee_client.get("/follow-ups"), "id") == [str(follow_up.id)]


def test_completed_follow_up_keeps_its_assignee(
    factory, manager_client, application, agent, other_agent
):
    follow_up = factory.create_follow_up(application, done=True)

    reassign_applications(manager_client, [application], other_agent).raise_for_status()

    assert factory.reload_row(follow_up).assignee_id == agent.id


def test_timeline_records_old_and_new_assignee(manager_client, application, agent, other_agent):
    reassign_applications(manager_client, [application], other_agent)

    [activity] = manager_client.get(f"/applications/{application.id}/activities").json()["items"]
    assert activity["kind"] == "reassigned"
    assert (activity["fromValue"], activity["toValue"]) == (str(agent.id), str(other_agent.id))


def test_only_applications_that_move_are_counted_and_recorded(
    factory, manager_client, agent, other_agent
):
    applications = [factory.create_application(member) for member in [agent, agent, other_agent]]

    response = reassign_applications(manager_client, applications, other_agent)

    assert (response.json()["reassignedCount"], factory.count_rows(Activity)) == (2, 2)


@pytest.mark.parametrize("suffix", ["", "/activities", "/follow-ups", "/documents"])
def test_old_assignee_gets_404(manager_client, agent_client, application, other_agent, suffix):
    reassign_applications(manager_client, [application], other_agent)

    assert agent_client.get(f"/applications/{application.id}{suffix}").status_code == 404


def test_old_assignee_gets_no_document_link(
    factory, manager_client, agent_client, application, other_agent
):
    document = factory.create_document(application)

    reassign_applications(manager_client, [application], other_agent)

    assert agent_client.get(f"/documents/{document.id}/link").status_code == 404


@pytest.mark.parametrize("path", ["/applications", "/applications?search=Mohan", "/follow-ups"])
def test_lists_of_old_assignee_are_empty(
    factory, manager_client, agent_client, application, other_agent, path
):
    factory.create_follow_up(application)

    reassign_applications(manager_client, [application], other_agent)

    assert agent_client.get(path).json()["items"] == []


def test_counts_of_old_assignee_are_zero(manager_client, agent_client, application, other_agent):
    reassign_applications(manager_client, [application], other_agent)

    assert get_item_values(agent_client.get("/applications/summary"), "applicationCount") == [0] * 5


def test_one_deleted_application_fails_whole_request(
    factory, manager_client, application, agent, other_agent
):
    applications = [application, factory.create_application(agent, deleted_at=get_now())]

    response = reassign_applications(manager_client, applications, other_agent)

    assert (response.status_code, factory.reload_row(application).assignee_id) == (404, agent.id)


def test_deactivated_assignee_is_refused(factory, manager_client, application, other_agent):
    factory.update_row(other_agent, active=False)

    response = reassign_applications(manager_client, [application], other_agent)

    assert get_field_errors(response) == {"assigneeId": "unavailable"}


def test_assignee_of_other_organisation_is_refused(factory, manager_client, application):
    foreign_member = factory.create_member(factory.create_organisation())

    response = reassign_applications(manager_client, [application], foreign_member)

    assert get_field_errors(response) == {"assigneeId": "unavailable"}


@pytest.mark.parametrize(("id_count", "expected_code"), [(0, "invalid"), (501, "too_long")])
def test_id_count_outside_limits_is_refused(manager_client, agent, id_count, expected_code):
    body = {"applicationIds": [str(uuid4()) for _ in range(id_count)], "assigneeId": str(agent.id)}

    response = manager_client.post("/applications/reassign", json=body)

    assert get_field_errors(response) == {"applicationIds": expected_code}


def test_parallel_reassignments_leave_all_rows_with_one_assignee(
    factory, manager, manager_client, agent, other_agent
):
    applications = [factory.create_application(agent) for _ in range(3)]
    follow_ups = [factory.create_follow_up(application) for application in applications]

    run_in_parallel(
        [
            partial(reassign_applications, manager_client, applications, other_agent),
            partial(reassign_applications, manager_client, applications[::-1], manager),
        ]
    )

    assignee_ids = {factory.reload_row(row).assignee_id for row in applications + follow_ups}
    assert assignee_ids in ({other_agent.id}, {manager.id})
