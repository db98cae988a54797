"""The production entry of the API: `python -m sopan.main`."""

import logging

import uvicorn
from starlette.types import ASGIApp

from sopan.adapters import Adapters
from sopan.adapters.celery_queue import CeleryJobQueue
from sopan.adapters.s3_storage import S3DocumentStorage
from sopan.app import create_app
from sopan.production.hsts import HstsMiddleware
from sopan.production.logs import configure_logging
from sopan.production.settings import load_production_settings

# `__name__` is "__main__" here.
logger = logging.getLogger("sopan.main")

SHUTDOWN_TIMEOUT_SECONDS = 20
# uvicorn's default of 5 s can expire while a process on a busy host is still importing modules.
PROCESS_HEALTH_CHECK_TIMEOUT_SECONDS = 30
# The app sends one message on a socket, which holds its access token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def create_production_app() -> ASGIApp:
    settings = load_production_settings()
    configure_logging()
    adapters = Adapters(
        job_queue=CeleryJobQueue(settings.redis_url), document_storage=S3DocumentStorage(settings)
    )
    # Outside the app, because `add_middleware` does not cover responses with status 500.
    return HstsMiddleware(create_app(settings, adapters))


def run_server() -> None:
    settings = load_production_settings()
    configure_logging()
    logger.info("starting API on %s:%d", settings.host, settings.port)
    uvicorn.run(
        "sopan.main:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.process_count,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=PROCESS_HEALTH_CHECK_TIMEOUT_SECONDS,
        log_config=None,
        access_log=False,
        server_header=False,
    )


if __name__ == "__main__":
    run_server()
