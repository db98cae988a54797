from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, sessionmaker

from sopan.adapters.document_storage import DocumentStorage
from sopan.auth.codes import ATTEMPT_WINDOW, SEND_WINDOW
from sopan.clock import get_now
from sopan.documents.objects import delete_unreferenced_object
from sopan.models import AuthSession, Document, FailedCodeAttempt, OneTimeCode, UnreferencedObject

UNCONFIRMED_DOCUMENT_LIFETIME = timedelta(hours=24)
# Longer than any write to storage, so that an upload in progress keeps its object.
UNREFERENCED_OBJECT_LIFETIME = timedelta(hours=1)


def purge_expired_data(session_factory: sessionmaker[Session], storage: DocumentStorage) -> None:
    with session_factory.begin() as session:
        _delete_expired_auth_rows(session)
    with session_factory.begin() as session:
        _delete_abandoned_documents(session)
    _delete_unreferenced_objects(session_factory, storage)


def _delete_expired_auth_rows(session: Session) -> None:
    now = get_now()
    # The send and attempt limits count these rows, so they stay until their window has passed.
    session.execute(delete(OneTimeCode).where(OneTimeCode.created_at < now - SEND_WINDOW))
    session.execute(
        delete(FailedCodeAttempt).where(FailedCodeAttempt.created_at < now - ATTEMPT_WINDOW)
    )
    session.execute(delete(AuthSession).where(AuthSession.expires_at < now))


def _delete_abandoned_documents(session: Session) -> None:
    """Delete the rows entirely, so that a phone can create them again under the same ids."""
    cutoff = get_now() - UNCONFIRMED_DOCUMENT_LIFETIME
    rows = session.execute(
        delete(Document)
        .where(Document.confirmed_at.is_(None), Document.created_at < cutoff)
        .returning(Document.storage_key, Document.created_at)
    )
    session.add_all(
        UnreferencedObject(storage_key=storage_key, created_at=created_at)
        for storage_key, created_at in rows
    )


def _delete_unreferenced_objects(
    session_factory: sessionmaker[Session], storage: DocumentStorage
) -> None:
    cutoff = get_now() - UNREFERENCED_OBJECT_LIFETIME
    with session_factory() as session:
        object_ids = session.scalars(
            select(UnreferencedObject.id).where(UnreferencedObject.created_at < cutoff)
        ).all()
    for object_id in object_ids:
        with session_factory.begin() as session:
            delete_unreferenced_object(session, storage, object_id)
