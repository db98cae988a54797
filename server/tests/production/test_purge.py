from datetime import timedelta

import pytest
import time_machine

from sopan.clock import get_now
from sopan.errors import ServiceUnavailableError
from sopan.models import AuthSession, Document, FailedCodeAttempt, OneTimeCode
from sopan.production.purge import purge_expired_data
from tests.documents.api import PDF, add_document, create_document, upload_file
from tests.support.responses import get_error

CODE_REQUEST = {"phone": "8123456789"}
WRONG_CODE = {"phone": "8123456789", "code": "0"}


@pytest.fixture
def purge_after(session_factory, document_storage):
    def run_purge(**duration):
        with time_machine.travel(get_now() + timedelta(**duration)):
            purge_expired_data(session_factory, document_storage)

    return run_purge


@pytest.fixture
def unconfirmed_target(agent_client, application):
    target = create_document(agent_client, application).json()
    upload_file(agent_client, target).raise_for_status()
    return target


def test_old_codes_and_attempts_are_deleted(client, factory, purge_after):
    client.post("/auth/code", json=CODE_REQUEST)
    client.post("/auth/verify", json=WRONG_CODE)

    purge_after(minutes=61)

    assert (factory.count_rows(OneTimeCode), factory.count_rows(FailedCodeAttempt)) == (0, 0)


def test_send_limit_survives_purge(client, purge_after):
    for _ in range(5):
        client.post("/auth/code", json=CODE_REQUEST)

    purge_after(minutes=59)

    assert get_error(client.post("/auth/code", json=CODE_REQUEST)) == (429, "too_many_code_sends")


def test_attempt_limit_survives_purge(client, purge_after):
    for _ in range(5):
        client.post("/auth/verify", json=WRONG_CODE)

    purge_after(minutes=19)

    response = client.post("/auth/verify", json=WRONG_CODE)
    assert get_error(response) == (429, "too_many_code_attempts")


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (31, 0)])
def test_auth_session_is_deleted_once_expired(factory, agent, purge_after, days, expected_count):
    factory.create_auth_session(agent)

    purge_after(days=days)

    assert factory.count_rows(AuthSession) == expected_count


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (25, 0)])
def test_unconfirmed_upload_is_deleted_after_a_day(
    factory, document_storage, unconfirmed_target, purge_after, hours, expected_count
):
    purge_after(hours=hours)

    assert factory.count_rows(Document) == len(document_storage.objects) == expected_count


def test_confirmed_document_is_kept(
    agent_client, factory, document_storage, application, purge_after
):
    add_document(agent_client, application)

    purge_after(days=400)

    assert (factory.count_rows(Document), len(document_storage.objects)) == (1, 1)


def test_resumed_upload_is_kept(agent_client, factory, application, purge_after):
    document = factory.create_document(
        application, confirmed_at=None, created_at=get_now() - timedelta(days=2)
    )
    create_document(agent_client, application, id=str(document.id))

    purge_after(minutes=1)

    assert factory.count_rows(Document) == 1


def test_purged_upload_succeeds_under_same_id(
    agent_client, document_storage, application, unconfirmed_target, purge_after
):
    purge_after(hours=25)

    add_document(agent_client, application, id=unconfirmed_target["documentId"])

    assert list(document_storage.objects.values()) == [(PDF, "application/pdf")]


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (61, 0)])
def test_object_of_unacknowledged_write_is_deleted_after_an_hour(
    agent_client, document_storage, application, purge_after, monkeypatch, minutes, expected_count
):
    def save_and_fail(key, content, mime_type):
        document_storage.objects[key] = (content.read(), mime_type)
        raise ServiceUnavailableError("response was lost")

    monkeypatch.setattr(document_storage, "save_object", save_and_fail)
    upload_file(agent_client, create_document(agent_client, application).json())

    purge_after(minutes=minutes)

    assert len(document_storage.objects) == expected_count
