from datetime import timedelta
from uuid import uuid4

import pytest
from pydantic import HttpUrl

from sopan.clock import get_now
from sopan.models import Activity, Document
from tests.documents.api import (
    add_document,
    confirm_document,
    create_document,
    get_link,
    list_documents,
    upload_file,
)
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_item_values


@pytest.mark.parametrize(
    ("values", "expected_error"),
    [
        ({"sizeBytes": 10_485_761}, (413, "file_too_large")),
        ({"sizeBytes": 10**30}, (413, "file_too_large")),
        ({"sizeBytes": 0}, (422, "invalid_request")),
        ({"mimeType": "image/heic"}, (415, "unsupported_file_type")),
        ({"type": "passport"}, (422, "invalid_request")),
    ],
)
def test_invalid_declaration_is_refused(agent_client, application, values, expected_error):
    assert get_error(create_document(agent_client, application, **values)) == expected_error


def test_upload_url_follows_request_host(agent_client, application):
    agent_client.headers["Host"] = "laptop.test:8000"

    target = create_document(agent_client, application).json()

    assert target["uploadUrl"].startswith("http://laptop.test:8000/documents/")


def test_upload_url_uses_public_url(agent_client, application, settings):
    settings.public_url = HttpUrl("https://sopan.test")

    target = create_document(agent_client, application).json()

    assert target["uploadUrl"].startswith("https://sopan.test/documents/")


def test_parallel_replays_create_one_document(agent_client, factory, application):
    document_id = str(uuid4())

    run_in_parallel(
        [lambda: create_document(agent_client, application, id=document_id).raise_for_status()] * 10
    )

    assert factory.count_rows(Document) == 1


def test_replay_reports_confirmation(agent_client, application):
    target = add_document(agent_client, application)

    replay = create_document(agent_client, application, id=target["documentId"]).json()

    assert (target["confirmed"], replay["confirmed"]) == (False, True)


def test_id_of_invisible_document_gets_404(agent_client, factory, manager, application):
    document = factory.create_document(factory.create_application(manager), confirmed_at=None)

    assert create_document(agent_client, application, id=str(document.id)).status_code == 404


def test_confirmation_without_file_is_refused(agent_client, target):
    assert get_error(confirm_document(agent_client, target)) == (409, "upload_missing")


def test_confirmation_records_type_in_timeline(agent_client, application):
    add_document(agent_client, application, type="aadhaar")

    [activity] = agent_client.get(f"/applications/{application.id}/activities").json()["items"]

    assert (activity["kind"], activity["toValue"]) == ("document", "aadhaar")


def test_parallel_confirmations_write_one_activity(agent_client, factory, target):
    upload_file(agent_client, target)

    run_in_parallel([lambda: confirm_document(agent_client, target).raise_for_status()] * 10)

    assert factory.count_rows(Activity) == 1


def test_unconfirmed_document_is_not_listed(agent_client, application, target):
    upload_file(agent_client, target)

    assert list_documents(agent_client, application).json() == {"items": []}


def test_unconfirmed_document_has_no_link(agent_client, target):
    upload_file(agent_client, target)

    assert get_link(agent_client, target).status_code == 404


def test_list_is_oldest_first(agent_client, factory, application):
    factory.create_document(application, type="photo")
    factory.create_document(application, type="pan", created_at=get_now() - timedelta(days=1))

    assert get_item_values(list_documents(agent_client, application), "type") == ["pan", "photo"]


def test_list_names_uploader(agent_client, manager_client, application):
    add_document(manager_client, application)

    response = list_documents(agent_client, application)

    assert get_item_values(response, "uploaderName") == ["Anita Desai"]


def test_previous_assignee_gets_no_link(agent_client, factory, other_agent, application):
    target = add_document(agent_client, application)
    factory.update_row(application, assignee_id=other_agent.id)

    assert get_link(agent_client, target).status_code == 404
