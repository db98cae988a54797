"""Names and deletes the objects in storage."""

from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from sopan.adapters.document_storage import DocumentStorage
from sopan.models import UnreferencedObject


def generate_storage_key() -> str:
    return uuid4().hex


def delete_unreferenced_object(session: Session, storage: DocumentStorage, object_id: UUID) -> None:
    if unreferenced_object := session.get(UnreferencedObject, object_id, with_for_update=True):
        storage.delete_object(unreferenced_object.storage_key)
        session.delete(unreferenced_object)
