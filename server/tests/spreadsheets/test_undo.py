import pytest
from sqlalchemy import select

from sopan.models import Application
from tests.spreadsheets.builders import (
    ASHA,
    HEADER,
    IMRAN,
    build_csv,
    build_leads_csv,
    fetch_stored_values,
    import_file,
)
from tests.support.responses import get_item_values

CONTENT = build_csv([HEADER, ASHA, IMRAN])


@pytest.fixture
def import_path(manager_client):
    return f"/imports/{import_file(manager_client, CONTENT)['id']}"


@pytest.fixture
def imported_application(import_path, session_factory):
    with session_factory() as session:
        return session.scalar(select(Application).filter_by(borrower_name="Asha Verma"))


def test_undo_deletes_only_the_rows_of_its_import(manager_client, application, import_path):
    response = manager_client.delete(import_path)

    assert response.json() == {"deletedRowCount": 2, "keptRowCount": 0}
    assert fetch_stored_values(manager_client, "borrowerName") == [("Mohan Das",)]


def test_undo_keeps_a_row_with_a_note(manager_client, import_path, imported_application):
    manager_client.post(f"/applications/{imported_application.id}/notes", json={"text": "Called"})

    manager_client.delete(import_path)

    assert fetch_stored_values(manager_client, "borrowerName") == [("Asha Verma",)]


def test_undo_keeps_a_row_with_a_follow_up(
    manager_client, factory, import_path, imported_application
):
    factory.create_follow_up(imported_application)

    assert manager_client.delete(import_path).json() == {"deletedRowCount": 1, "keptRowCount": 1}


def test_undo_keeps_a_row_with_a_document(
    manager_client, factory, import_path, imported_application
):
    factory.create_document(imported_application)

    assert manager_client.delete(import_path).json() == {"deletedRowCount": 1, "keptRowCount": 1}


def test_repeated_undo_deletes_nothing(manager_client, import_path):
    manager_client.delete(import_path)

    assert manager_client.delete(import_path).json() == {"deletedRowCount": 0, "keptRowCount": 0}


def test_undone_file_can_be_imported_again(manager_client, import_path):
    manager_client.delete(import_path)

    assert import_file(manager_client, CONTENT)["importedRowCount"] == 2


def test_list_shows_file_name_and_row_count(manager_client, import_path):
    [item] = manager_client.get("/imports").json()["items"]

    assert (item["fileName"], item["rowCount"]) == ("leads.csv", 2)


def test_list_omits_an_undone_import(manager_client, import_path):
    manager_client.delete(import_path)

    assert manager_client.get("/imports").json() == {"items": []}


def test_list_holds_the_latest_five_imports(manager_client):
    contents = [build_leads_csv({"Mobile": 8123400000 + index}) for index in range(6)]
    import_ids = [import_file(manager_client, content)["id"] for content in contents]

    assert get_item_values(manager_client.get("/imports"), "id") == list(reversed(import_ids[1:]))
