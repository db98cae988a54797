import pytest

from tests.support.responses import get_field_errors


def test_profile_names_organisation(agent_client):
    assert agent_client.get("/me").json()["organisationName"] == "Shree Finserv"


@pytest.mark.parametrize(("field", "value"), [("name", "रवि कुमार"), ("language", "hi")])
def test_member_updates_profile_field(agent_client, field, value):
    agent_client.patch("/me", json={field: value})

    assert agent_client.get("/me").json()[field] == value


def test_blank_name_is_refused(agent_client):
    assert get_field_errors(agent_client.patch("/me", json={"name": " "})) == {"name": "required"}
