from enum import StrEnum, auto
from typing import ClassVar

from starlette.exceptions import HTTPException

from sopan.schemas import ApiModel


class ErrorCode(StrEnum):
    """Why a request failed. The app translates each value."""

    INVALID_TOKEN = auto()
    INVALID_CODE = auto()
    TOO_MANY_CODE_SENDS = auto()
    TOO_MANY_CODE_ATTEMPTS = auto()
    NO_MEMBERSHIP = auto()
    MANAGER_ONLY = auto()
    NOT_FOUND = auto()
    INVALID_REQUEST = auto()
    STATUS_NOT_ALLOWED = auto()
    NAME_TAKEN = auto()
    PHONE_TAKEN = auto()
    LAST_MANAGER = auto()
    BODY_TOO_LARGE = auto()
    FILE_TOO_LARGE = auto()
    UNSUPPORTED_FILE_TYPE = auto()
    UPLOAD_URL_EXPIRED = auto()
    UPLOAD_MISSING = auto()
    DOCUMENT_ALREADY_CONFIRMED = auto()
    DOCUMENT_REMOVAL_NOT_ALLOWED = auto()
    FILE_EMPTY = auto()
    FILE_UNREADABLE = auto()
    FILE_PASSWORD_PROTECTED = auto()
    WORKBOOK_TOO_LARGE = auto()
    TOO_MANY_ROWS = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class FieldErrorCode(StrEnum):
    """Why one field of a request was refused. The app translates each value."""

    REQUIRED = auto()
    INVALID = auto()
    TOO_LONG = auto()
    INVALID_PHONE = auto()
    COUNTRY_NOT_ALLOWED = auto()
    INVALID_EMAIL = auto()
    INVALID_PAN = auto()
    AMOUNT_NOT_POSITIVE = auto()
    AMOUNT_TOO_LARGE = auto()
    ABOVE_SANCTIONED = auto()
    DATE_IN_FUTURE = auto()
    UNAVAILABLE = auto()
    NAME_TAKEN = auto()
    PHONE_TAKEN = auto()


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    fields: dict[str, FieldErrorCode] | None = None


class FieldValueError(ValueError):
    """Raised by a field parser. Pydantic adds the field's name."""

    def __init__(self, code: FieldErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class ApiError(HTTPException):
    """A failure that the client receives as an `ErrorResponse`."""

    http_status: ClassVar[int]

    def __init__(
        self, code: ErrorCode, message: str, fields: dict[str, FieldErrorCode] | None = None
    ) -> None:
        super().__init__(self.http_status, message)
        self.code = code
        self.fields = fields


class UnauthorizedError(ApiError):
    http_status = 401

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, message)
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    http_status = 403


class NotFoundError(ApiError):
    http_status = 404

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, message)


class ConflictError(ApiError):
    http_status = 409


class ContentTooLargeError(ApiError):
    http_status = 413


class UnsupportedMediaTypeError(ApiError):
    http_status = 415


class UnprocessableContentError(ApiError):
    http_status = 422


class InvalidFieldError(UnprocessableContentError):
    def __init__(self, field: str, code: FieldErrorCode, message: str) -> None:
        super().__init__(ErrorCode.INVALID_REQUEST, f"{field}: {message}", {field: code})


class TooManyRequestsError(ApiError):
    http_status = 429

    def __init__(self, code: ErrorCode, message: str, retry_after_seconds: int) -> None:
        super().__init__(code, message)
        self.retry_after_seconds = retry_after_seconds
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    http_status = 503

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, message)
