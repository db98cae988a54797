from collections.abc import Iterator
from tempfile import NamedTemporaryFile
from typing import IO, Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import FileResponse

from sopan.applications.schemas import ApplicationFilters
from sopan.auth.dependencies import CurrentManager
from sopan.clock import get_today
from sopan.dependencies import DatabaseSession
from sopan.schemas import ItemList
from sopan.spreadsheets import export, importing, preview, undo
from sopan.spreadsheets.schemas import ImportPreview, ImportResult, ImportSummary, ImportUndoResult
from sopan.spreadsheets.upload import UPLOAD_OPENAPI, ManagerUpload

router = APIRouter(tags=["spreadsheets"])


# Dependencies run in parameter order: `upload` must finish before `session` takes a connection.
@router.post("/imports/preview", openapi_extra=UPLOAD_OPENAPI)
def preview_import(
    upload: ManagerUpload, session: DatabaseSession, manager: CurrentManager
) -> ImportPreview:
    return preview.preview_import(session, manager, upload)


@router.post("/imports", status_code=201, openapi_extra=UPLOAD_OPENAPI)
def import_applications(
    upload: ManagerUpload, session: DatabaseSession, manager: CurrentManager
) -> ImportResult:
    return importing.import_applications(session, manager, upload)


@router.get("/imports")
def list_imports(session: DatabaseSession, manager: CurrentManager) -> ItemList[ImportSummary]:
    return ItemList(items=undo.list_undoable_imports(session, manager))


@router.delete("/imports/{import_id}")
def undo_import(
    import_id: UUID, session: DatabaseSession, manager: CurrentManager
) -> ImportUndoResult:
    return undo.undo_import(session, manager, import_id)


def open_temporary_file() -> Iterator[IO[bytes]]:
    """Yield a file that is deleted after the response is sent."""
    with NamedTemporaryFile() as temporary_file:
        yield temporary_file


@router.get(
    "/exports/applications",
    response_class=FileResponse,
    responses={200: {"content": {export.XLSX_MEDIA_TYPE: {}}}},
)
def export_applications(
    filters: Annotated[ApplicationFilters, Query()],
    session: DatabaseSession,
    manager: CurrentManager,
    output_file: Annotated[IO[bytes], Depends(open_temporary_file)],
) -> FileResponse:
    export.write_export(session, manager, filters, output_file)
    output_file.flush()
    return FileResponse(
        output_file.name,
        media_type=export.XLSX_MEDIA_TYPE,
        filename=f"sopan-applications-{get_today()}.xlsx",
        headers={"Cache-Control": "no-store"},
    )
