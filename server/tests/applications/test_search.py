import pytest

from tests.support.responses import get_item_values

# Adds one application that no search in this module matches.
pytestmark = pytest.mark.usefixtures("application")


def search_ids(client, search):
    return get_item_values(client.get("/applications", params={"search": search}), "id")


@pytest.mark.parametrize("search", ["+91 81234 56789", "56789", "+91 8123", "०८१२३४५६७८९"])
def test_phone_search_finds_borrower(agent_client, factory, agent, search):
    match = factory.create_application(agent, borrower_phone="+918123456789")

    assert search_ids(agent_client, search) == [str(match.id)]


def test_phone_search_does_not_match_country_code(agent_client):
    assert search_ids(agent_client, "917") == []


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("Sunita Verma", "VERM"),
        ("Sunita Verma", " sunita  verma "),
        ("सुनीता वर्मा", "सुनी"),
        ("\u095bोया", "\u091c\u093c"),
        ("\u091c\u093cोया", "\u095b"),
        ("100% Traders", "%"),
        ("A_B Traders", "_"),
        ("A\\B Traders", "\\"),
    ],
)
def test_name_search_finds_only_saved_name(agent_client, factory, agent, name, search):
    match = factory.create_application(agent)
    agent_client.patch(f"/applications/{match.id}", json={"borrowerName": name})

    assert search_ids(agent_client, search) == [str(match.id)]


def test_status_counts_follow_search(agent_client, factory, agent):
    factory.create_application(agent, borrower_name="Sunita Verma", status="on_hold")

    response = agent_client.get("/applications/summary", params={"search": "sunita"})

    assert get_item_values(response, "applicationCount") == [0, 0, 0, 1, 0]
