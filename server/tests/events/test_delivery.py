from uuid import uuid4

import anyio
import pytest
from fastapi.testclient import TestClient

from sopan.app import create_app
from sopan.events.publisher import (
    publish_application_change,
    publish_application_changes,
    publish_organisation_change,
)
from sopan.models import Role
from tests.events.sockets import (
    ORGANISATION_CHANGED,
    build_change_event,
    receive_close_code,
    receive_event,
)


def edit_application(client, application, **changes):
    client.patch(f"/applications/{application.id}", json=changes).raise_for_status()


@pytest.fixture
def foreign_manager(factory):
    return factory.create_member(factory.create_organisation(), role=Role.MANAGER)


@pytest.mark.parametrize("fixture_name", ["manager", "agent", "other_agent"])
def test_reassignment_sends_only_ids_to_manager_and_both_assignees(
    request, subscribe_member, manager_client, other_agent, application, fixture_name
):
    socket = subscribe_member(request.getfixturevalue(fixture_name))

    edit_application(manager_client, application, assigneeId=str(other_agent.id))

    assert receive_event(socket) == {
        "type": "application_changed",
        "applicationId": str(application.id),
    }


@pytest.mark.parametrize("fixture_name", ["other_agent", "foreign_manager"])
def test_member_gets_no_event_of_invisible_application(
    request, subscribe_member, collect_events, agent_client, application, fixture_name
):
    member = request.getfixturevalue(fixture_name)
    socket = subscribe_member(member)

    edit_application(agent_client, application, city="Pune")

    assert collect_events(socket, member.org_id) == []


def test_agent_gets_no_change_of_other_organisation(
    subscribe_member, commit_organisation_change, agent_client, agent, foreign_manager, application
):
    socket = subscribe_member(agent)

    commit_organisation_change(foreign_manager.org_id)
    edit_application(agent_client, application, city="Pune")

    assert receive_event(socket) == build_change_event(application.id)


@pytest.mark.parametrize(
    ("old_role", "new_role", "expected_count"),
    [(Role.MANAGER, Role.AGENT, 0), (Role.AGENT, Role.MANAGER, 1)],
)
def test_role_change_applies_to_the_next_event(
    subscribe_member,
    collect_events,
    session_factory,
    factory,
    organisation,
    application,
    old_role,
    new_role,
    expected_count,
):
    member = factory.create_member(organisation, role=old_role)
    socket = subscribe_member(member)
    factory.update_row(member, role=new_role)

    with session_factory.begin() as session:
        publish_organisation_change(session, organisation.id)
        publish_application_change(session, application)

    assert receive_event(socket) == ORGANISATION_CHANGED
    assert len(collect_events(socket, organisation.id)) == expected_count


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/applications/{application_id}/follow-ups"),
        ("PATCH", "/follow-ups/{follow_up_id}"),
        ("POST", "/follow-ups/{follow_up_id}/done"),
    ],
)
def test_follow_up_write_and_its_replay_send_one_event(
    subscribe_member, collect_events, agent_client, factory, agent, application, method, path
):
    follow_up = factory.create_follow_up(application)
    url = path.format(application_id=application.id, follow_up_id=follow_up.id)
    body = {"id": str(uuid4()), "dueAt": "2030-01-01T10:00:00Z"}
    socket = subscribe_member(agent)

    for _ in range(2):
        agent_client.request(method, url, json=body).raise_for_status()

    assert collect_events(socket, agent.org_id) == [build_change_event(application.id)]


def test_rollback_sends_no_event(
    subscribe_member, collect_events, session_factory, agent, application
):
    socket = subscribe_member(agent)

    with session_factory() as session:
        publish_application_change(session, application)
        session.rollback()

    assert collect_events(socket, agent.org_id) == []


def test_event_reaches_socket_of_other_instance(
    subscribe_member, settings, adapters, manager_client, agent, application
):
    socket = subscribe_member(agent)

    with TestClient(create_app(settings, adapters), headers=manager_client.headers) as other_client:
        edit_application(other_client, application, city="Pune")

    assert receive_event(socket) == build_change_event(application.id)


def test_events_of_largest_reassignment_all_arrive(
    subscribe_member, collect_events, session_factory, agent
):
    recipient_ids = {uuid4(): {agent.id} for _ in range(500)}
    socket = subscribe_member(agent)

    with session_factory.begin() as session:
        publish_application_changes(session, agent.org_id, recipient_ids)

    assert collect_events(socket, agent.org_id) == list(map(build_change_event, recipient_ids))


def test_client_that_stops_reading_is_closed(subscribe_member, session_factory, agent, monkeypatch):
    recipient_ids = {uuid4(): {agent.id} for _ in range(2_002)}
    socket = subscribe_member(agent)
    # The test client buffers without limit, whereas a real server blocks the sender.
    monkeypatch.setattr("fastapi.WebSocket.send_text", lambda *_: anyio.sleep_forever())

    with session_factory.begin() as session:
        publish_application_changes(session, agent.org_id, recipient_ids)

    assert receive_close_code(socket) == 1013


def test_openapi_document_describes_event(app):
    schema = app.openapi()["components"]["schemas"]["Event"]

    assert list(schema["properties"]) == ["type", "applicationId"]
