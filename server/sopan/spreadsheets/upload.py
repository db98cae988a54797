"""Receives and parses an uploaded file while holding no database connection."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import UploadFile

from sopan.auth.dependencies import BearerCredentials, get_current_manager, get_current_member
from sopan.dependencies import AppDatabase, AppSettings
from sopan.errors import ContentTooLargeError, ErrorCode, FieldErrorCode, InvalidFieldError
from sopan.fields import UNSTORABLE_CHARACTER_PATTERN
from sopan.limits import MAX_FILE_BYTES, MAX_NAME_LENGTH
from sopan.spreadsheets.rows import RowValidation, validate_rows
from sopan.spreadsheets.schemas import ImportOptions
from sopan.spreadsheets.tables import Table, read_table

# FastAPI reads a declared body before any dependency runs, so the routes declare none.
FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": {"type": "string", "format": "binary"},
        "options": {"type": "string", "description": "`ImportOptions` as JSON"},
    },
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": FORM_SCHEMA}}}
}


@dataclass(frozen=True)
class ParsedUpload:
    file_name: str
    options: ImportOptions
    table: Table
    validation: RowValidation


async def receive_upload(
    request: Request, credentials: BearerCredentials, database: AppDatabase, settings: AppSettings
) -> ParsedUpload:
    async with database.open_session() as session:
        member = await run_in_threadpool(get_current_member, credentials, session, settings)
        await get_current_manager(member)

    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldError("file", FieldErrorCode.REQUIRED, "must be a multipart file")
        options = _parse_options(str(form.get("options") or "{}"))
        content = await file.read()
    if len(content) > MAX_FILE_BYTES:
        raise ContentTooLargeError(ErrorCode.FILE_TOO_LARGE, f"file exceeds {MAX_FILE_BYTES} bytes")

    table = await run_in_threadpool(read_table, content, options)
    validation = await run_in_threadpool(validate_rows, table, options)
    file_name = UNSTORABLE_CHARACTER_PATTERN.sub("", file.filename or "")[:MAX_NAME_LENGTH]
    return ParsedUpload(file_name, options, table, validation)


def _parse_options(options_json: str) -> ImportOptions:
    try:
        return ImportOptions.model_validate_json(options_json)
    except ValidationError as error:
        entries = [{**entry, "loc": ("options", *entry["loc"][:1])} for entry in error.errors()]
        raise RequestValidationError(entries) from error


ManagerUpload = Annotated[ParsedUpload, Depends(receive_upload)]
