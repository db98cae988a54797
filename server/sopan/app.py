from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from sopan.adapters import Adapters
from sopan.body_limit import BodyLimitMiddleware
from sopan.database import Database
from sopan.error_handlers import add_error_handlers
from sopan.errors import ErrorResponse
from sopan.routers import ROUTERS
from sopan.settings import Settings


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    database = Database(settings.database_url, settings.database_pool_size)

    @asynccontextmanager
    async def close_database_on_shutdown(_app: FastAPI) -> AsyncIterator[None]:
        yield
        database.engine.dispose()

    app = FastAPI(
        title="Sopan API",
        version="1.0.0",
        lifespan=close_database_on_shutdown,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from another host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.database = database
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
