import re

from sopan.errors import ContentTooLargeError, ErrorCode, UnsupportedMediaTypeError
from sopan.limits import MAX_FILE_BYTES

FILE_HEADER_BYTES = 1024
SIGNATURE_PATTERNS = {
    "image/jpeg": re.compile(rb"\A\xff\xd8\xff"),
    "image/png": re.compile(rb"\A\x89PNG\r\n\x1a\n"),
    # Not anchored: some generators write a byte order mark or blank lines first.
    "application/pdf": re.compile(rb"%PDF-\d"),
}


def check_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise ContentTooLargeError(
            ErrorCode.FILE_TOO_LARGE, f"file of {size_bytes} bytes exceeds {MAX_FILE_BYTES} bytes"
        )


def check_mime_type(mime_type: str) -> None:
    if mime_type not in SIGNATURE_PATTERNS:
        raise UnsupportedMediaTypeError(
            ErrorCode.UNSUPPORTED_FILE_TYPE,
            f"mimeType must be one of {', '.join(SIGNATURE_PATTERNS)}",
        )


def check_file_signature(file_header: bytes, mime_type: str) -> None:
    if not SIGNATURE_PATTERNS[mime_type].search(file_header):
        raise UnsupportedMediaTypeError(
            ErrorCode.UNSUPPORTED_FILE_TYPE, f"file content is not of the declared type {mime_type}"
        )
