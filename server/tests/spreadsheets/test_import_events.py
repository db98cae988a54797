import json

import pytest

from sopan.events.publisher import EVENT_CHANNEL
from tests.spreadsheets.builders import ASHA, HEADER, IMRAN, build_csv, import_file

CONTENT = build_csv([HEADER, ASHA, IMRAN])


@pytest.fixture
def read_event_types(database):
    """Return a function that gives the types of the events since its previous call."""
    with database.engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        listener = connection.connection.driver_connection
        listener.execute(f"LISTEN {EVENT_CHANNEL}")

        def read_types():
            # Notifications arrive in commit order, so this empty one arrives last.
            listener.execute(f"NOTIFY {EVENT_CHANNEL}")
            payloads = [notification.payload for notification in listener.notifies(timeout=0)]
            return [json.loads(payload)["event"]["type"] for payload in payloads if payload]

        yield read_types
        listener.execute("UNLISTEN *")


def test_import_publishes_one_event(manager_client, read_event_types):
    import_file(manager_client, CONTENT)

    assert read_event_types() == ["organisation_changed"]


def test_undo_publishes_one_event(manager_client, read_event_types):
    import_id = import_file(manager_client, CONTENT)["id"]
    read_event_types()

    manager_client.delete(f"/imports/{import_id}")

    assert read_event_types() == ["organisation_changed"]
