import pytest

from tests.support.responses import get_field_errors


def test_agent_reads_own_organisation(agent_client):
    organisation = agent_client.get("/organisation").json()

    assert (organisation["name"], organisation["unattendedDays"]) == ("Shree Finserv", 3)


@pytest.mark.parametrize("days", [1, 365])
def test_manager_changes_unattended_threshold(manager_client, days):
    manager_client.patch("/organisation", json={"unattendedDays": days})

    assert manager_client.get("/organisation").json()["unattendedDays"] == days


@pytest.mark.parametrize("days", [0, 366, 1.5])
def test_invalid_threshold_is_refused(manager_client, days):
    response = manager_client.patch("/organisation", json={"unattendedDays": days})

    assert get_field_errors(response) == {"unattendedDays": "invalid"}
