from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sopan.errors import ContentTooLargeError, ErrorCode
from sopan.limits import MAX_FILE_BYTES, MAX_JSON_BYTES

# Covers the boundaries, part headers and text fields around a file of MAX_FILE_BYTES.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Refuses a request as soon as its declared or received body size passes the limit.

    Starlette's own middleware has one limit for all content types and answers in plain text.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        if headers.get("content-type", "").startswith("multipart/form-data"):
            code, max_bytes = ErrorCode.FILE_TOO_LARGE, MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
        else:
            code, max_bytes = ErrorCode.BODY_TOO_LARGE, MAX_JSON_BYTES
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > max_bytes:
                raise ContentTooLargeError(code, f"request body exceeds {max_bytes} bytes")

        async def receive_with_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_with_limit, send)
