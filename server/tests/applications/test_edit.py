import pytest

from sopan.models import Activity
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_field_errors, get_item_values


@pytest.fixture
def url(application):
    return f"/applications/{application.id}"


def test_parallel_edits_of_different_fields_are_both_kept(manager_client, agent_client, url):
    run_in_parallel(
        [
            lambda: manager_client.patch(url, json={"amountRequested": "900000"}),
            lambda: agent_client.patch(url, json={"city": "Pune"}),
        ]
    )

    stored = agent_client.get(url).json()
    assert (stored["amountRequested"], stored["city"]) == ("900000.00", "Pune")


def test_edit_records_only_changed_fields(agent_client, url):
    agent_client.patch(url, json={"borrowerName": "Mohan Das", "city": "Pune", "source": "Walk-in"})

    assert get_item_values(agent_client.get(f"{url}/activities"), "toValue") == ["city,source"]


def test_edit_without_changes_writes_no_activity(agent_client, factory, url):
    agent_client.patch(url, json={"amountRequested": "500000"})

    assert factory.count_rows(Activity) == 0


def test_null_clears_optional_field(agent_client, factory, application, url):
    factory.update_row(application, city="Pune")

    assert agent_client.patch(url, json={"city": None}).json()["city"] is None


def test_null_is_refused_for_required_field(agent_client, url):
    response = agent_client.patch(url, json={"borrowerName": None})

    assert get_field_errors(response) == {"borrowerName": "required"}


def test_inactive_lender_stays_on_edited_application(agent_client, factory, application, url):
    lender = factory.create_lender(application.org_id, name="Old Bank", active=False)
    factory.update_row(application, lender_id=lender.id)

    response = agent_client.patch(url, json={"city": "Pune", "lenderId": str(lender.id)})

    assert response.json()["lenderName"] == "Old Bank"


def test_changed_assignee_moves_open_follow_ups(
    manager_client, factory, application, other_agent, url
):
    follow_up = factory.create_follow_up(application)

    manager_client.patch(url, json={"assigneeId": str(other_agent.id)})

    assert factory.reload_row(follow_up).assignee_id == other_agent.id


def test_changed_assignee_is_named_in_timeline(manager_client, other_agent, url):
    manager_client.patch(url, json={"assigneeId": str(other_agent.id)})

    response = manager_client.get(f"{url}/activities")

    assert get_item_values(response, "assigneeName") == ["Meena Pillai"]


def test_agent_cannot_change_assignee(agent_client, other_agent, url):
    response = agent_client.patch(url, json={"assigneeId": str(other_agent.id)})

    assert get_error(response) == (403, "manager_only")
