import logging
import secrets
import time
from contextvars import ContextVar

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

REQUEST_ID = ContextVar("request_id", default="-")


def get_default_headers() -> dict[str, str]:
    return {"X-Request-ID": REQUEST_ID.get(), "Cache-Control": "no-store"}


class RequestContextMiddleware:
    """Gives each request an id, the default response headers and one log record."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        # Not reset: each request has its own task, in which uvicorn later logs any traceback.
        REQUEST_ID.set(secrets.token_hex(8))
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                for name, value in get_default_headers().items():
                    headers.setdefault(name, value)
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        finally:
            # The route's template, because a URL can hold a token or a search term.
            route_path = getattr(scope.get("route"), "path", "-")
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %d %.1f ms", scope["method"], route_path, status_code, duration_ms)
