from datetime import UTC, datetime

from tests.support.responses import get_item_values

EARLIER = datetime(2020, 1, 1, tzinfo=UTC)
LATER = datetime(2030, 1, 1, tzinfo=UTC)


def list_due_purposes(client):
    return get_item_values(client.get("/follow-ups"), "purpose")


def test_due_list_is_sorted_across_applications(agent_client, factory, agent):
    factory.create_follow_up(factory.create_application(agent), purpose="Later", due_at=LATER)
    factory.create_follow_up(factory.create_application(agent), purpose="Earlier", due_at=EARLIER)

    assert list_due_purposes(agent_client) == ["Earlier", "Later"]


def test_due_list_is_not_paginated(agent_client, factory, application):
    for _ in range(101):
        factory.create_follow_up(application)

    assert len(list_due_purposes(agent_client)) == 101


def test_due_list_omits_done_follow_up(agent_client, factory, application):
    factory.create_follow_up(application, done=True)

    assert list_due_purposes(agent_client) == []


def test_due_list_omits_deleted_application(agent_client, manager_client, factory, application):
    factory.create_follow_up(application)

    manager_client.delete(f"/applications/{application.id}")

    assert list_due_purposes(agent_client) == []


def test_manager_gets_only_own_due_list(manager_client, factory, manager, application):
    factory.create_follow_up(application, purpose="Agent's")
    factory.create_follow_up(factory.create_application(manager), purpose="Manager's")

    assert list_due_purposes(manager_client) == ["Manager's"]


def test_application_lists_earliest_open_then_latest_done(agent_client, factory, application):
    factory.create_follow_up(application, purpose="Fourth", done=True, done_at=EARLIER)
    factory.create_follow_up(application, purpose="Third", done=True, done_at=LATER)
    factory.create_follow_up(application, purpose="Second", due_at=LATER)
    factory.create_follow_up(application, purpose="First", due_at=EARLIER)

    response = agent_client.get(f"/applications/{application.id}/follow-ups")

    assert get_item_values(response, "purpose") == ["First", "Second", "Third", "Fourth"]


def test_application_list_omits_other_application(agent_client, factory, agent, application):
    factory.create_follow_up(factory.create_application(agent))

    assert agent_client.get(f"/applications/{application.id}/follow-ups").json() == {"items": []}
