"""Stores the file of an unconfirmed document.

Each upload writes an object under a new key, and the document then switches to that key under a
row lock. No object is ever overwritten, so a late upload cannot change a confirmed file.
"""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session
from starlette.datastructures import UploadFile

from sopan.adapters.document_storage import DocumentStorage
from sopan.auth.tokens import decode_token, encode_token
from sopan.clock import get_now
from sopan.database import Database
from sopan.documents.objects import delete_unreferenced_object, generate_storage_key
from sopan.documents.service import DocumentNotFoundError
from sopan.documents.validation import FILE_HEADER_BYTES, check_file_signature, check_file_size
from sopan.errors import ConflictError, ErrorCode, ForbiddenError, ServiceUnavailableError
from sopan.models import Document, UnreferencedObject
from sopan.settings import Settings

UPLOAD_AUDIENCE = "upload"
UPLOAD_URL_LIFETIME = timedelta(minutes=15)
# Writes have threads of their own, so that a slow storage server cannot block the other routes.
STORAGE_WRITE_LIMITER = CapacityLimiter(10)


def issue_upload_token(settings: Settings, document_id: UUID) -> str:
    expires_at = get_now() + UPLOAD_URL_LIFETIME
    return encode_token(settings, UPLOAD_AUDIENCE, expires_at, {"sub": str(document_id)})


async def authorise_upload(
    database: Database, settings: Settings, document_id: UUID, token: str
) -> Document:
    claims = decode_token(settings, UPLOAD_AUDIENCE, token)
    if claims is None or claims["sub"] != str(document_id):
        raise ForbiddenError(ErrorCode.UPLOAD_URL_EXPIRED, "uploadUrl is altered or expired")
    async with database.open_session() as session:
        return await run_in_threadpool(_lock_unconfirmed_document, session, document_id)


async def store_upload(
    database: Database, storage: DocumentStorage, document: Document, upload: UploadFile
) -> None:
    size_bytes = upload.size or 0
    check_file_size(size_bytes)
    check_file_signature(await upload.read(FILE_HEADER_BYTES), document.mime_type)
    await upload.seek(0)

    # Committed before the write, so that the purge finds the object if this process is killed.
    new_object = UnreferencedObject(storage_key=generate_storage_key())
    async with database.open_session() as session:
        session.add(new_object)
    await to_thread.run_sync(
        storage.save_object,
        new_object.storage_key,
        upload.file,
        document.mime_type,
        limiter=STORAGE_WRITE_LIMITER,
    )
    try:
        async with database.open_session() as session:
            await run_in_threadpool(_attach_object, session, document.id, new_object.id, size_bytes)
    finally:
        # The purge repeats a deletion that fails here.
        with suppress(ServiceUnavailableError):
            async with database.open_session() as session:
                await run_in_threadpool(delete_unreferenced_object, session, storage, new_object.id)


def _attach_object(session: Session, document_id: UUID, object_id: UUID, size_bytes: int) -> None:
    """Swap the keys of the two rows, which leaves the document's previous key unreferenced."""
    document = _lock_unconfirmed_document(session, document_id)
    unreferenced = session.get_one(UnreferencedObject, object_id, with_for_update=True)
    document.storage_key, unreferenced.storage_key = unreferenced.storage_key, document.storage_key
    document.size_bytes = size_bytes
    document.uploaded_at = get_now()


def _lock_unconfirmed_document(session: Session, document_id: UUID) -> Document:
    document = session.get(Document, document_id, with_for_update=True)
    if document is None:
        raise DocumentNotFoundError(document_id)
    if document.confirmed_at:
        raise ConflictError(
            ErrorCode.DOCUMENT_ALREADY_CONFIRMED, f"document {document_id} is already confirmed"
        )
    return document
