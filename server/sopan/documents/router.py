from urllib.parse import urljoin
from uuid import UUID

from fastapi import APIRouter, Request
from starlette.datastructures import UploadFile

from sopan.auth.dependencies import CurrentMember
from sopan.dependencies import AppAdapters, AppDatabase, AppSettings, DatabaseSession
from sopan.documents import service, uploads
from sopan.documents.schemas import (
    DocumentCreate,
    DocumentLink,
    DocumentResponse,
    DocumentUploadTarget,
)
from sopan.errors import FieldErrorCode, InvalidFieldError
from sopan.schemas import ItemList
from sopan.settings import Settings

UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary"}},
    "required": ["file"],
}
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}},
}

router = APIRouter(tags=["documents"])


@router.get("/applications/{application_id}/documents")
def list_documents(
    application_id: UUID, session: DatabaseSession, member: CurrentMember
) -> ItemList[DocumentResponse]:
    return ItemList(items=service.list_documents(session, member, application_id))


@router.post("/applications/{application_id}/documents", status_code=201)
def create_document(
    application_id: UUID,
    body: DocumentCreate,
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    member: CurrentMember,
) -> DocumentUploadTarget:
    document = service.create_document(session, member, application_id, body)
    path = router.url_path_for("upload_document_content", document_id=document.id)
    token = uploads.issue_upload_token(settings, document.id)
    return DocumentUploadTarget(
        document_id=document.id,
        upload_url=_resolve_url(request, settings, f"{path}?token={token}"),
        confirmed=document.confirmed_at is not None,
    )


# With an `UploadFile` parameter, FastAPI would read the whole body before `token` is checked.
@router.post(
    "/documents/{document_id}/content",
    status_code=204,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_document_content(
    document_id: UUID,
    request: Request,
    database: AppDatabase,
    settings: AppSettings,
    adapters: AppAdapters,
    token: str = "",
) -> None:
    document = await uploads.authorise_upload(database, settings, document_id, token)
    async with request.form(max_files=1) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidFieldError("file", FieldErrorCode.REQUIRED, "must be a multipart file")
        await uploads.store_upload(database, adapters.document_storage, document, upload)


@router.post("/documents/{document_id}/confirm")
def confirm_document(
    document_id: UUID, session: DatabaseSession, member: CurrentMember
) -> DocumentResponse:
    return service.confirm_document(session, member, document_id)


@router.get("/documents/{document_id}/link")
def get_document_link(
    document_id: UUID,
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    adapters: AppAdapters,
    member: CurrentMember,
) -> DocumentLink:
    link = service.create_download_link(session, adapters.document_storage, member, document_id)
    return DocumentLink(url=_resolve_url(request, settings, link.url), expires_at=link.expires_at)


@router.delete("/documents/{document_id}", status_code=204)
def remove_document(
    document_id: UUID, session: DatabaseSession, adapters: AppAdapters, member: CurrentMember
) -> None:
    service.remove_document(session, adapters.document_storage, member, document_id)


def _resolve_url(request: Request, settings: Settings, url: str) -> str:
    return urljoin(str(settings.public_url or request.base_url), url)
