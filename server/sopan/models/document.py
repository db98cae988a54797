from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sopan.models.base import Base, build_enum_type


class DocumentType(StrEnum):
    AADHAAR = auto()
    PAN = auto()
    BANK_STATEMENT = auto()
    SALARY_SLIP = auto()
    PHOTO = auto()
    OTHER = auto()


class Document(Base):
    __tablename__ = "documents"

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id"), index=True)
    type: Mapped[DocumentType] = mapped_column(build_enum_type(DocumentType, "document_type"))
    # No object exists at this key while `uploaded_at` is NULL.
    storage_key: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    uploaded_at: Mapped[datetime | None]
    confirmed_at: Mapped[datetime | None]


class UnreferencedObject(Base):
    """A key that may exist in storage although no document refers to it.

    The row lasts for one upload. If the upload is interrupted, the purge deletes row and object.
    """

    __tablename__ = "unreferenced_objects"

    storage_key: Mapped[str]
