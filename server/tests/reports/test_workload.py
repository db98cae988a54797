from datetime import datetime

import time_machine

from sopan.clock import get_now
from tests.support.responses import get_item_values

PAST_TIMESTAMP = datetime.fromisoformat("2020-01-01T00:00Z")


def get_workload(client, member):
    items = client.get("/reports/workload").json()["items"]
    return next(item for item in items if item["memberId"] == str(member.id))


def test_workload_counts_open_applications_by_status(factory, manager_client, agent):
    for status in ["new", "new", "on_hold", "sanctioned", "disbursed"]:
        factory.create_application(agent, status=status)
    factory.create_application(agent, deleted_at=get_now())

    assert get_workload(manager_client, agent) == {
        "memberId": str(agent.id),
        "name": "Ravi Kumar",
        "role": "agent",
        "active": True,
        "openCount": 4,
        "statusCounts": [
            {"status": "new", "applicationCount": 2},
            {"status": "in_progress", "applicationCount": 0},
            {"status": "sanctioned", "applicationCount": 1},
            {"status": "on_hold", "applicationCount": 1},
        ],
        "overdueFollowUpCount": 0,
    }


def test_members_are_ordered_by_open_count_then_name(manager_client, application, other_agent):
    response = manager_client.get("/reports/workload")

    assert get_item_values(response, "name") == ["Ravi Kumar", "Anita Desai", "Meena Pillai"]


def test_deactivated_member_is_listed_only_with_open_applications(
    factory, manager_client, agent, other_agent
):
    factory.create_application(agent)
    factory.create_application(other_agent, status="disbursed")
    factory.update_row(agent, active=False)
    factory.update_row(other_agent, active=False)

    response = manager_client.get("/reports/workload")

    assert get_item_values(response, "name") == ["Ravi Kumar", "Anita Desai"]


@time_machine.travel(datetime.fromisoformat("2026-02-09T00:45+05:30"))
def test_overdue_means_due_before_today_in_india(
    factory, create_client, manager, agent, application
):
    for due_at in ["02-08T23:30", "02-09T00:00", "02-09T10:00", "02-10T02:00"]:
        factory.create_follow_up(application, due_at=datetime.fromisoformat(f"2026-{due_at}+05:30"))

    assert get_workload(create_client(manager), agent)["overdueFollowUpCount"] == 1


def test_completed_follow_up_is_not_overdue(factory, manager_client, agent, application):
    factory.create_follow_up(application, due_at=PAST_TIMESTAMP, done=True)

    assert get_workload(manager_client, agent)["overdueFollowUpCount"] == 0


def test_follow_up_of_deleted_application_is_not_overdue(factory, manager_client, agent):
    application = factory.create_application(agent, deleted_at=get_now())
    factory.create_follow_up(application, due_at=PAST_TIMESTAMP)

    assert get_workload(manager_client, agent)["overdueFollowUpCount"] == 0
