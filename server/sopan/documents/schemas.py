from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from sopan.models import DocumentType
from sopan.schemas import ApiModel


class DocumentCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    type: DocumentType
    mime_type: str
    size_bytes: int = Field(gt=0)


class DocumentUploadTarget(ApiModel):
    document_id: UUID
    upload_url: str
    # True when a replay finds the document confirmed, so that nothing is left to send.
    confirmed: bool


class DocumentResponse(ApiModel):
    id: UUID
    application_id: UUID
    type: DocumentType
    mime_type: str
    size_bytes: int
    uploaded_by: UUID
    uploader_name: str
    created_at: datetime
    can_remove: bool


class DocumentLink(ApiModel):
    url: str
    expires_at: datetime
