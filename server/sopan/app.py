from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from sopan.adapters import Adapters
from sopan.body_limit import BodyLimitMiddleware
from sopan.database import Database
from sopan.error_handlers import add_error_handlers
from sopan.errors import ErrorResponse
from sopan.events.dispatcher import EventDispatcher
from sopan.events.listener import run_listener
from sopan.events.router import webhook_router
from sopan.request_context import RequestContextMiddleware
from sopan.routers import ROUTERS
from sopan.settings import Settings

MIN_COMPRESSED_BYTES = 1024


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    database = Database(settings.database_url, settings.database_pool_size)
    event_dispatcher = EventDispatcher(database)

    @asynccontextmanager
    async def manage_connections(_app: FastAPI) -> AsyncIterator[None]:
        async with anyio.create_task_group() as task_group:
            # Startup does not wait for the listener, so it succeeds during a database outage.
            task_group.start_soon(run_listener, database, event_dispatcher)
            yield
            task_group.cancel_scope.cancel()
        database.engine.dispose()

    app = FastAPI(
        title="Sopan API",
        version="1.0.0",
        lifespan=manage_connections,
        webhooks=webhook_router,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from another host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.database = database
    app.state.event_dispatcher = event_dispatcher
    app.add_middleware(BodyLimitMiddleware)
    # The lowest level, because compression runs on the event loop.
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=1)
    app.add_middleware(RequestContextMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
