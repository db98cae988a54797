from datetime import date, datetime

import pytest

from sopan.clock import get_now
from tests.support.responses import get_field_errors


@pytest.fixture
def create_applications(factory, agent):
    def create_at_timestamps(timestamps, **values):
        for timestamp in timestamps:
            created_at = datetime.fromisoformat(timestamp)
            factory.create_application(agent, created_at=created_at, **values)

    return create_at_timestamps


def get_flow(client, year, **parameters):
    return client.get("/reports/yearly-flow", params={"year": year, **parameters}).json()


def get_month_values(flow, field):
    return [month[field] for month in flow["months"]]


@pytest.mark.parametrize(
    ("january_count", "march_count", "expected_shares"),
    [(4, 6, [40.0, 0.0, 60.0]), (1, 15, [6.3, 0.0, 93.8])],
)
def test_share_is_rounded_half_up_to_one_decimal(
    manager_client, create_applications, january_count, march_count, expected_shares
):
    create_applications(["2026-01-15T10:00Z"] * january_count + ["2026-03-15T10:00Z"] * march_count)

    assert get_month_values(get_flow(manager_client, 2026), "sharePercent")[:3] == expected_shares


def test_months_are_those_of_india(manager_client, create_applications):
    create_applications(["2025-12-31T19:00Z", "2026-01-31T18:00Z", "2026-01-31T19:00Z"])

    assert get_month_values(get_flow(manager_client, 2026), "sharePercent")[:2] == [66.7, 33.3]


def test_year_without_applications_in_india_has_no_shares(manager_client, create_applications):
    create_applications(["2025-12-31T19:00Z"])

    assert get_month_values(get_flow(manager_client, 2025), "sharePercent") == [None] * 12


def test_financial_year_runs_from_april_to_march(manager_client, create_applications):
    create_applications(["2025-03-31T23:59+05:30", "2025-04-01T00:00+05:30"])
    create_applications(["2026-03-31T23:59+05:30", "2026-04-01T00:00+05:30"])

    flow = get_flow(manager_client, 2025, startMonth=4)

    assert get_month_values(flow, "year") == [2025] * 9 + [2026] * 3
    assert get_month_values(flow, "month") == [4, 5, 6, 7, 8, 9, 10, 11, 12, 1, 2, 3]
    assert get_month_values(flow, "createdCount") == [1] + [0] * 10 + [1]


def test_disbursements_count_by_disbursed_date(manager_client, create_applications):
    for disbursed_on in [date(2026, 1, 1), date(2026, 3, 1), date(2026, 3, 31), date(2027, 1, 1)]:
        create_applications(["2025-06-01T10:00Z"], status="disbursed", disbursed_on=disbursed_on)

    flow = get_flow(manager_client, 2026)

    assert get_month_values(flow, "disbursedCount")[:3] == [1, 0, 2]
    assert get_month_values(flow, "disbursedAmount")[:3] == ["300000.00", "0.00", "600000.00"]


def test_totals_sum_the_months(manager_client, create_applications):
    create_applications(["2025-01-15T10:00Z"])
    for disbursed_on in [date(2025, 3, 1), date(2025, 12, 31)]:
        create_applications(["2025-02-15T10:00Z"], status="disbursed", disbursed_on=disbursed_on)

    flow = get_flow(manager_client, 2025)

    totals = (flow["createdCount"], flow["disbursedCount"], flow["disbursedAmount"])
    assert totals == (3, 2, "600000.00")


def test_reverted_disbursement_leaves_its_month(factory, manager_client, agent):
    values = {"status": "disbursed", "disbursed_on": date(2025, 3, 10)}
    factory.create_application(agent, **values)
    application = factory.create_application(agent, **values)

    manager_client.post(
        f"/applications/{application.id}/status", json={"status": "sanctioned", "note": "Mistake"}
    )

    march = get_flow(manager_client, 2025)["months"][2]
    assert (march["disbursedCount"], march["disbursedAmount"]) == (1, "300000.00")


def test_deleted_application_is_not_counted(manager_client, create_applications):
    create_applications(["2025-01-15T10:00Z"], status="disbursed", deleted_at=get_now())

    flow = get_flow(manager_client, 2025)

    assert (flow["createdCount"], flow["disbursedCount"]) == (0, 0)


def test_application_of_other_organisation_is_not_counted(
    factory, create_client, create_applications
):
    create_applications(["2025-01-15T10:00Z"], status="disbursed")
    foreign_manager = factory.create_member(factory.create_organisation(), role="manager")

    flow = get_flow(create_client(foreign_manager), 2025)

    assert (flow["createdCount"], flow["disbursedCount"]) == (0, 0)


@pytest.mark.parametrize(
    ("parameters", "expected_errors"),
    [
        ({}, {"year": "required"}),
        ({"year": 0}, {"year": "invalid"}),
        ({"year": 9999}, {"year": "invalid"}),
        ({"year": 2026, "startMonth": 2}, {"startMonth": "invalid"}),
    ],
)
def test_invalid_period_is_refused(manager_client, parameters, expected_errors):
    response = manager_client.get("/reports/yearly-flow", params=parameters)

    assert get_field_errors(response) == expected_errors
