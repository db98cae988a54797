from functools import partial

from sopan.clock import get_now
from sopan.models import AuthSession, Role
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_item_values


def leave_organisation(client):
    return client.delete("/me/membership")


def test_leaving_deletes_auth_sessions_of_all_devices(factory, agent, agent_client):
    factory.create_auth_session(agent)
    factory.create_application(agent)

    leave_organisation(agent_client)

    assert factory.count_rows(AuthSession) == 0


def test_applications_of_agent_who_left_are_unattended(agent_client, manager_client, application):
    leave_organisation(agent_client)

    response = manager_client.get("/reports/unattended")

    assert get_item_values(response, "reason") == ["assignee_deactivated"]


def test_last_manager_cannot_leave_team(manager_client, agent):
    assert get_error(leave_organisation(manager_client)) == (409, "last_manager")


def test_only_member_cannot_leave_applications(factory, manager, manager_client):
    factory.create_application(manager, status="disbursed")

    assert get_error(leave_organisation(manager_client)) == (409, "last_manager")


def test_only_active_member_deletes_organisation_without_applications(
    factory, organisation, manager_client
):
    factory.create_loan_type(organisation.id)
    factory.create_member(organisation, active=False)

    leave_organisation(manager_client)

    assert factory.reload_row(organisation) is None


def test_only_member_can_leave_after_deleting_every_application(factory, manager, manager_client):
    factory.create_application(manager, deleted_at=get_now())

    leave_organisation(manager_client)

    assert factory.reload_row(manager).active is False


def test_one_of_last_two_managers_leaving_in_parallel_is_refused(
    factory, organisation, create_client, manager_client, agent
):
    other_manager = factory.create_member(organisation, role=Role.MANAGER)
    clients = [manager_client, create_client(other_manager)]

    responses = run_in_parallel([partial(leave_organisation, client) for client in clients])

    assert sorted(response.status_code for response in responses) == [204, 409]
