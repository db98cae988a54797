from uuid import uuid4

import pytest

from sopan.models import Activity
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_field_errors, get_item_values


def add_note(client, application, **body):
    return client.post(f"/applications/{application.id}/notes", json=body)


def test_timeline_pages_from_newest_to_oldest(agent_client, application):
    for text in ["First", "Second", "Third"]:
        add_note(agent_client, application, text=text)
    url = f"/applications/{application.id}/activities"

    first_page = agent_client.get(url, params={"limit": 2})
    second_page = agent_client.get(url, params={"cursor": first_page.json()["nextCursor"]})

    assert [get_item_values(page, "text") for page in [first_page, second_page]] == [
        ["Third", "Second"],
        ["First"],
    ]


def test_note_names_its_author(manager_client, application):
    assert add_note(manager_client, application, text="Called").json()["actorName"] == "Anita Desai"


def test_note_advances_last_activity(agent_client, application):
    note = add_note(agent_client, application, text="Called").json()

    stored = agent_client.get(f"/applications/{application.id}").json()

    assert stored["lastActivityAt"] == note["createdAt"]


def test_call_outcome_needs_no_text(agent_client, application):
    assert add_note(agent_client, application, callOutcome="busy").json()["toValue"] == "busy"


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [(" ", "required"), pytest.param("a" * 4001, "too_long", id="long"), ("a\x00", "invalid")],
)
def test_invalid_text_is_refused(agent_client, application, text, expected_code):
    response = add_note(agent_client, application, text=text)

    assert get_field_errors(response) == {"text": expected_code}


def test_replay_after_lost_response_returns_original_note(agent_client, application):
    body = {"id": str(uuid4()), "text": "Called"}
    original = add_note(agent_client, application, **body).json()

    assert add_note(agent_client, application, **body).json() == original


def test_twenty_parallel_replays_write_one_activity(agent_client, factory, application):
    body = {"id": str(uuid4()), "text": "Called"}

    run_in_parallel([lambda: add_note(agent_client, application, **body).raise_for_status()] * 20)

    assert factory.count_rows(Activity) == 1


def test_id_of_invisible_note_gets_404(agent_client, manager_client, factory, manager, application):
    note = add_note(manager_client, factory.create_application(manager), text="Private").json()

    assert add_note(agent_client, application, id=note["id"], text="Called").status_code == 404
