from datetime import timedelta

import pytest

from sopan.clock import get_now
from sopan.models import Activity, Document
from tests.documents.api import add_document, list_documents, remove_document
from tests.support.responses import get_error, get_item_values


def test_uploader_removes_row_and_object(agent_client, factory, document_storage, application):
    target = add_document(agent_client, application)

    response = remove_document(agent_client, target)

    assert response.status_code == 204
    assert (factory.count_rows(Document), document_storage.objects) == (0, {})


def test_removal_records_type_in_timeline(agent_client, factory, application):
    document = factory.create_document(application, type="photo")

    agent_client.delete(f"/documents/{document.id}")

    [activity] = agent_client.get(f"/applications/{application.id}/activities").json()["items"]
    assert (activity["kind"], activity["fromValue"]) == ("document", "photo")


def test_removal_of_unconfirmed_document_writes_no_activity(agent_client, factory, target):
    remove_document(agent_client, target).raise_for_status()

    assert factory.count_rows(Activity) == 0


@pytest.mark.parametrize(
    ("caller", "uploader", "age_hours", "expected_can_remove", "expected_status"),
    [
        ("agent", "agent", 23, True, 204),
        ("agent", "agent", 24, False, 403),
        ("agent", "manager", 0, False, 403),
        ("manager", "agent", 1_000, True, 204),
    ],
)
def test_removal_needs_manager_or_recent_uploader(
    request,
    create_client,
    factory,
    application,
    caller,
    uploader,
    age_hours,
    expected_can_remove,
    expected_status,
):
    client = create_client(request.getfixturevalue(caller))
    document = factory.create_document(
        application,
        uploaded_by=request.getfixturevalue(uploader).id,
        created_at=get_now() - timedelta(hours=age_hours),
    )
    [can_remove] = get_item_values(list_documents(client, application), "canRemove")

    response = client.delete(f"/documents/{document.id}")

    assert (can_remove, response.status_code) == (expected_can_remove, expected_status)


def test_storage_outage_keeps_document(agent_client, factory, document_storage, application):
    target = add_document(agent_client, application)
    document_storage.is_available = False

    assert get_error(remove_document(agent_client, target)) == (503, "service_unavailable")
    assert factory.count_rows(Document) == 1
