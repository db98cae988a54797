from datetime import timedelta

import pytest
import time_machine

from sopan.clock import get_now
from tests.support.responses import get_item_values


@pytest.fixture
def create_stale_application(factory, agent):
    def create_application(age_days=10, assignee=agent, **values):
        last_activity_at = get_now() - timedelta(days=age_days)
        return factory.create_application(assignee, last_activity_at=last_activity_at, **values)

    return create_application


def list_unattended(client, **parameters):
    return client.get("/reports/unattended", params=parameters)


@pytest.mark.parametrize(
    ("unattended_days", "age", "expected_reasons"),
    [
        (3, timedelta(days=3), ["no_activity"]),
        (3, timedelta(days=3, seconds=-1), []),
        (7, timedelta(days=6), []),
    ],
)
def test_application_is_unattended_from_threshold_age(
    factory, organisation, manager_client, agent, unattended_days, age, expected_reasons
):
    factory.update_row(organisation, unattended_days=unattended_days)
    with time_machine.travel(get_now(), tick=False):
        factory.create_application(agent, last_activity_at=get_now() - age)

        assert get_item_values(list_unattended(manager_client), "reason") == expected_reasons


@pytest.mark.parametrize("age_days", [0, 10])
def test_application_of_deactivated_member_is_unattended_at_any_age(
    factory, manager_client, agent, create_stale_application, age_days
):
    create_stale_application(age_days)
    factory.update_row(agent, active=False)

    assert get_item_values(list_unattended(manager_client), "reason") == ["assignee_deactivated"]


def test_disbursed_and_deleted_applications_are_omitted(manager_client, create_stale_application):
    create_stale_application(status="disbursed")
    create_stale_application(deleted_at=get_now())

    response = list_unattended(manager_client)

    assert response.json() == {"items": [], "nextCursor": None}


def test_pages_list_oldest_first(manager_client, create_stale_application):
    for name, age_days in [("Second", 8), ("Third", 4), ("First", 11)]:
        create_stale_application(age_days, borrower_name=name)

    first_page = list_unattended(manager_client, limit=2)
    second_page = list_unattended(manager_client, cursor=first_page.json()["nextCursor"])

    assert get_item_values(first_page, "borrowerName") == ["First", "Second"]
    assert get_item_values(second_page, "borrowerName") == ["Third"]


def test_summary_counts_unattended_applications(manager_client, create_stale_application):
    for _ in range(3):
        create_stale_application()

    assert manager_client.get("/reports/unattended/summary").json() == {"applicationCount": 3}


def test_filter_keeps_matching_rows(manager_client, agent, other_agent, create_stale_application):
    create_stale_application(status="on_hold", borrower_name="Match")
    create_stale_application(status="on_hold", assignee=other_agent)
    create_stale_application(status="new")

    response = list_unattended(manager_client, status="on_hold", assigneeId=str(agent.id))

    assert get_item_values(response, "borrowerName") == ["Match"]


def test_reassigned_application_is_no_longer_unattended(
    manager_client, other_agent, create_stale_application
):
    application = create_stale_application()
    body = {"applicationIds": [str(application.id)], "assigneeId": str(other_agent.id)}

    manager_client.post("/applications/reassign", json=body)

    assert list_unattended(manager_client).json()["items"] == []
