"""Turns every exception into an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from sopan.errors import ApiError, ErrorCode, ErrorResponse, FieldErrorCode, FieldValueError
from sopan.request_context import get_default_headers

logger = logging.getLogger(__name__)


def get_field_error_code(error: Mapping[str, Any]) -> FieldErrorCode:
    """Return the code for one entry of `pydantic.ValidationError.errors()`."""
    cause = error.get("ctx", {}).get("error")
    if isinstance(cause, FieldValueError):
        return cause.code
    if error["type"] == "missing" or error.get("input") is None:
        return FieldErrorCode.REQUIRED
    if error["type"] == "too_long":
        return FieldErrorCode.TOO_LONG
    return FieldErrorCode.INVALID


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        if error.status_code >= 500:
            logger.error("request failed: %s", error)
        body = ErrorResponse(code=error.code, message=error.detail, fields=error.fields)
        return _build_response(error.status_code, body, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.INVALID_REQUEST
        body = ErrorResponse(code=code, message=error.detail)
        return _build_response(error.status_code, body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        entries = {_get_field_name(entry): entry for entry in error.errors()}
        body = ErrorResponse(
            code=ErrorCode.INVALID_REQUEST,
            message="; ".join(f"{name}: {entry['msg']}" for name, entry in entries.items()),
            fields={name: get_field_error_code(entry) for name, entry in entries.items()},
        )
        return _build_response(422, body)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        # Nobody receives this response. It keeps an interrupted upload from being logged as a 500.
        body = ErrorResponse(code=ErrorCode.INVALID_REQUEST, message="request body is incomplete")
        return _build_response(400, body)

    @app.exception_handler(OperationalError)
    async def handle_database_outage(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("request failed: %s", error)
        body = ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, message="database is unavailable")
        return _build_response(503, body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="internal server error")
        # Starlette runs this handler outside all middleware.
        return _build_response(500, body, get_default_headers())


def _get_field_name(error: Mapping[str, Any]) -> str:
    return next(part for part in reversed(error["loc"]) if isinstance(part, str))


def _build_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)
