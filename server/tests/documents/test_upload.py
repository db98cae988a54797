from datetime import timedelta

import pytest
import time_machine

from sopan.clock import get_now
from tests.documents.api import (
    OTHER_PDF,
    PDF,
    add_document,
    confirm_document,
    create_document,
    remove_document,
    upload_file,
)
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_field_errors

JPEG = b"\xff\xd8\xff\xe0\x00\x10JFIF\x00"
PNG = b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR"
HEIC = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"
ENCRYPTED_PDF = b"%PDF-1.6\r\n" + bytes(range(256)) + b"\r\ntrailer<</Encrypt 9 0 R>>\r\n%%EOF"


@pytest.fixture
def run_before_next_save(document_storage, monkeypatch):
    """Return a function that schedules a callback between an upload's checks and its write."""

    def schedule_callback(callback):
        def save_after_callback(*arguments):
            monkeypatch.undo()
            callback()
            document_storage.save_object(*arguments)

        monkeypatch.setattr(document_storage, "save_object", save_after_callback)

    return schedule_callback


@pytest.mark.parametrize(
    ("mime_type", "content"),
    [
        pytest.param("image/jpeg", JPEG, id="jpeg"),
        pytest.param("image/png", PNG, id="png"),
        pytest.param("application/pdf", ENCRYPTED_PDF, id="password-protected"),
        pytest.param("application/pdf", b"\xef\xbb\xbf\r\n" + PDF, id="byte-order-mark"),
        pytest.param("application/pdf", PDF.ljust(10_485_760), id="exactly-10-mb"),
    ],
)
def test_file_downloads_unchanged(agent_client, application, download_file, mime_type, content):
    target = add_document(agent_client, application, content, mimeType=mime_type)

    assert download_file(target) == content


def test_one_byte_over_10_mb_gets_413(client, target):
    assert get_error(upload_file(client, target, PDF.ljust(10_485_761))) == (413, "file_too_large")


@pytest.mark.parametrize(
    ("mime_type", "content"),
    [
        pytest.param("image/jpeg", HEIC, id="heic"),
        pytest.param("image/png", JPEG, id="jpeg-as-png"),
        pytest.param("application/pdf", b"<html></html>", id="html"),
        pytest.param("application/pdf", b"", id="empty"),
    ],
)
def test_content_of_another_type_gets_415(agent_client, application, mime_type, content):
    target = create_document(agent_client, application, mimeType=mime_type).json()

    assert get_error(upload_file(agent_client, target, content)) == (415, "unsupported_file_type")


def test_body_without_file_field_is_refused(client, target):
    assert get_field_errors(client.post(target["uploadUrl"], content=PDF)) == {"file": "required"}


def test_actual_size_replaces_declared_size(agent_client, target):
    upload_file(agent_client, target, PDF.ljust(2_000))

    assert confirm_document(agent_client, target).json()["sizeBytes"] == 2_000


def test_expired_upload_url_gets_403(client, target):
    with time_machine.travel(get_now() + timedelta(minutes=16)):
        assert get_error(upload_file(client, target)) == (403, "upload_url_expired")


def test_altered_token_gets_403(client, target):
    altered_url = target["uploadUrl"].replace("token=", "token=A")

    assert get_error(upload_file(client, {"uploadUrl": altered_url})) == (403, "upload_url_expired")


def test_token_of_another_document_gets_403(client, factory, application, target):
    other_document = factory.create_document(application, confirmed_at=None)
    altered_url = target["uploadUrl"].replace(target["documentId"], str(other_document.id))

    assert get_error(upload_file(client, {"uploadUrl": altered_url})) == (403, "upload_url_expired")


def test_upload_after_confirmation_is_refused(agent_client, application, download_file):
    target = add_document(agent_client, application)

    response = upload_file(agent_client, target, OTHER_PDF)

    assert get_error(response) == (409, "document_already_confirmed")
    assert download_file(target) == PDF


def test_second_upload_replaces_unconfirmed_file(client, document_storage, target):
    upload_file(client, target)

    upload_file(client, target, OTHER_PDF)

    assert list(document_storage.objects.values()) == [(OTHER_PDF, "application/pdf")]


def test_parallel_uploads_leave_one_object(agent_client, document_storage, download_file, target):
    run_in_parallel([lambda: upload_file(agent_client, target).raise_for_status()] * 10)
    confirm_document(agent_client, target)

    assert (len(document_storage.objects), download_file(target)) == (1, PDF)


def test_confirmation_during_upload_keeps_confirmed_file(
    agent_client, document_storage, run_before_next_save, target
):
    upload_file(agent_client, target)
    run_before_next_save(lambda: confirm_document(agent_client, target))

    response = upload_file(agent_client, target, OTHER_PDF)

    assert get_error(response) == (409, "document_already_confirmed")
    assert list(document_storage.objects.values()) == [(PDF, "application/pdf")]


def test_removal_during_upload_leaves_no_object(
    agent_client, document_storage, run_before_next_save, target
):
    run_before_next_save(lambda: remove_document(agent_client, target))

    response = upload_file(agent_client, target)

    assert (response.status_code, document_storage.objects) == (404, {})


def test_storage_outage_leaves_upload_pending(agent_client, document_storage, target):
    document_storage.is_available = False

    assert get_error(upload_file(agent_client, target)) == (503, "service_unavailable")
    assert get_error(confirm_document(agent_client, target)) == (409, "upload_missing")


def test_retry_after_storage_outage_succeeds(
    agent_client, application, document_storage, download_file, target
):
    document_storage.is_available = False
    upload_file(agent_client, target)
    document_storage.is_available = True

    add_document(agent_client, application, id=target["documentId"])

    assert download_file(target) == PDF
