from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select, true
from sqlalchemy.orm import Session

from sopan.activities.recording import record_activity
from sopan.adapters.document_storage import DocumentStorage, SignedLink
from sopan.applications.visibility import (
    check_application_visible,
    is_visible_to,
    lock_visible_application,
)
from sopan.clock import get_now
from sopan.documents.objects import generate_storage_key
from sopan.documents.schemas import DocumentCreate, DocumentResponse
from sopan.documents.validation import check_file_size, check_mime_type
from sopan.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from sopan.events.publisher import publish_application_change
from sopan.idempotency import insert_once
from sopan.models import ActivityKind, Application, Document, Member

UPLOADER_REMOVAL_WINDOW = timedelta(hours=24)
IS_CONFIRMED = Document.confirmed_at.is_not(None)


class DocumentNotFoundError(NotFoundError):
    def __init__(self, document_id: UUID) -> None:
        super().__init__(f"document {document_id} not found")


def list_documents(
    session: Session, member: Member, application_id: UUID
) -> list[DocumentResponse]:
    check_application_visible(session, member, application_id)
    rows = session.execute(
        _select_responses(member)
        .where(Document.application_id == application_id, IS_CONFIRMED)
        .order_by(Document.created_at, Document.id)
    )
    return [DocumentResponse.model_validate(row) for row in rows]


def create_document(
    session: Session, member: Member, application_id: UUID, body: DocumentCreate
) -> Document:
    check_mime_type(body.mime_type)
    check_file_size(body.size_bytes)

    # The lock also serialises parallel replays, so only the first finds no row.
    lock_visible_application(session, member, application_id)
    document = session.get(Document, body.id, with_for_update=True) or insert_once(
        session,
        Document,
        **body.model_dump(),
        application_id=application_id,
        storage_key=generate_storage_key(),
        uploaded_by=member.id,
    )
    if document is None or document.application_id != application_id:
        raise DocumentNotFoundError(body.id)
    if document.confirmed_at is None:
        # The purge must not take an upload that the phone has just resumed for an abandoned one.
        document.created_at = get_now()
    return document


def confirm_document(session: Session, member: Member, document_id: UUID) -> DocumentResponse:
    application, document = _lock_visible_document(session, member, document_id)
    if document.uploaded_at is None:
        raise ConflictError(ErrorCode.UPLOAD_MISSING, f"document {document_id} has no file yet")
    if document.confirmed_at is None:
        document.confirmed_at = get_now()
        record_activity(session, application, member, ActivityKind.DOCUMENT, to_value=document.type)
        publish_application_change(session, application)
    row = session.execute(_select_responses(member).where(Document.id == document_id)).one()
    return DocumentResponse.model_validate(row)


def create_download_link(
    session: Session, storage: DocumentStorage, member: Member, document_id: UUID
) -> SignedLink:
    document = session.scalar(_select_visible_document(member, document_id).where(IS_CONFIRMED))
    if document is None:
        raise DocumentNotFoundError(document_id)
    return storage.create_download_link(document.storage_key)


def remove_document(
    session: Session, storage: DocumentStorage, member: Member, document_id: UUID
) -> None:
    application, document = _lock_visible_document(session, member, document_id)
    if not session.scalar(select(_is_removable_by(member)).where(Document.id == document_id)):
        raise ForbiddenError(
            ErrorCode.DOCUMENT_REMOVAL_NOT_ALLOWED,
            "only a manager, or the uploader within 24 hours, can remove a document",
        )
    if document.confirmed_at:
        record_activity(
            session, application, member, ActivityKind.DOCUMENT, from_value=document.type
        )
        publish_application_change(session, application)
    session.delete(document)
    session.flush()
    # Last, because a rollback cannot restore the object.
    storage.delete_object(document.storage_key)


def _is_removable_by(member: Member) -> ColumnElement[bool]:
    if member.is_manager:
        return true()
    return and_(
        Document.uploaded_by == member.id, Document.created_at > get_now() - UPLOADER_REMOVAL_WINDOW
    )


def _select_responses(member: Member) -> Select[*tuple[Any, ...]]:
    return select(
        *Document.__table__.columns,
        Member.name.label("uploader_name"),
        _is_removable_by(member).label("can_remove"),
    ).join(Member, Member.id == Document.uploaded_by)


def _select_visible_document(member: Member, document_id: UUID) -> Select[Document]:
    return (
        select(Document).join(Application).where(Document.id == document_id, is_visible_to(member))
    )


def _lock_visible_document(
    session: Session, member: Member, document_id: UUID
) -> tuple[Application, Document]:
    document = session.scalar(_select_visible_document(member, document_id))
    if document is None:
        raise DocumentNotFoundError(document_id)
    application = lock_visible_application(session, member, document.application_id)
    # An upload, a removal or the purge can commit between the first read and this lock.
    if not session.get(Document, document_id, with_for_update=True, populate_existing=True):
        raise DocumentNotFoundError(document_id)
    return application, document
