from datetime import UTC, datetime

import pytest

from tests.support.responses import get_field_errors, get_item_values

JANUARY = datetime(2026, 1, 1, tzinfo=UTC)
FEBRUARY = datetime(2026, 2, 1, tzinfo=UTC)
MARCH = datetime(2026, 3, 1, tzinfo=UTC)


def list_names(client, **parameters):
    return get_item_values(client.get("/applications", params=parameters), "borrowerName")


def test_latest_activity_comes_first(manager_client, factory, agent, other_agent):
    factory.create_application(agent, borrower_name="Newer", last_activity_at=FEBRUARY)
    factory.create_application(other_agent, borrower_name="Older", last_activity_at=JANUARY)

    assert list_names(manager_client) == ["Newer", "Older"]


@pytest.mark.parametrize("parameter", ["status", "assigneeId", "lenderId", "loanTypeId"])
def test_filter_keeps_matching_rows(manager_client, factory, application, other_agent, parameter):
    lender = factory.create_lender(other_agent.org_id)
    match = factory.create_application(
        other_agent, borrower_name="Match", status="on_hold", lender_id=lender.id
    )
    value = manager_client.get(f"/applications/{match.id}").json()[parameter]

    assert list_names(manager_client, **{parameter: value}) == ["Match"]


def test_assignee_filter_does_not_widen_agent_visibility(agent_client, factory, other_agent):
    factory.create_application(other_agent)

    assert list_names(agent_client, assigneeId=str(other_agent.id)) == []


def test_row_shows_earliest_open_follow_up(agent_client, factory, application):
    factory.create_follow_up(application, due_at=JANUARY, done=True)
    factory.create_follow_up(application, due_at=MARCH)
    earliest = factory.create_follow_up(application, due_at=FEBRUARY)

    assert get_item_values(agent_client.get("/applications"), "nextFollowUp") == [
        {"id": str(earliest.id), "dueAt": "2026-02-01T00:00:00Z"}
    ]


def test_rows_with_one_timestamp_appear_once_despite_inserts(agent_client, factory, agent):
    expected_ids = [
        str(factory.create_application(agent, last_activity_at=JANUARY).id) for _ in range(120)
    ]

    page = agent_client.get("/applications", params={"limit": 50}).json()
    rows = page["items"]
    while cursor := page["nextCursor"]:
        factory.create_application(agent)
        page = agent_client.get("/applications", params={"limit": 50, "cursor": cursor}).json()
        rows += page["items"]

    assert sorted(row["id"] for row in rows) == sorted(expected_ids)


@pytest.mark.parametrize(
    ("parameter", "value"), [("limit", 101), ("limit", 0), ("cursor", "abc"), ("search", "a\x00b")]
)
def test_invalid_parameter_is_named(agent_client, parameter, value):
    response = agent_client.get("/applications", params={parameter: value})

    assert get_field_errors(response) == {parameter: "invalid"}


def test_summary_totals_use_amount_of_each_status(agent_client, factory, agent):
    for status in ["new", "new", "sanctioned", "disbursed"]:
        factory.create_application(agent, status=status)
    factory.create_application(agent, status="on_hold", amount_sanctioned=1)

    assert agent_client.get("/applications/summary").json()["items"] == [
        {"status": "new", "applicationCount": 2, "totalAmount": "1000000.00"},
        {"status": "in_progress", "applicationCount": 0, "totalAmount": "0.00"},
        {"status": "sanctioned", "applicationCount": 1, "totalAmount": "400000.00"},
        {"status": "on_hold", "applicationCount": 1, "totalAmount": "500000.00"},
        {"status": "disbursed", "applicationCount": 1, "totalAmount": "300000.00"},
    ]


def test_agent_summary_omits_applications_of_others(agent_client, factory, other_agent):
    factory.create_application(other_agent)

    response = agent_client.get("/applications/summary")

    assert get_item_values(response, "applicationCount") == [0, 0, 0, 0, 0]
