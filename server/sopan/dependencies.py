"""Dependencies shared by all routers. They are async so that they need no worker thread."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from sopan.adapters import Adapters
from sopan.database import Database
from sopan.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_adapters(connection: HTTPConnection) -> Adapters:
    adapters: Adapters = connection.app.state.adapters
    return adapters


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


AppSettings = Annotated[Settings, Depends(get_settings)]
AppAdapters = Annotated[Adapters, Depends(get_adapters)]
AppDatabase = Annotated[Database, Depends(get_database)]
ClientAddress = Annotated[str, Depends(get_client_address)]


async def open_request_session(database: AppDatabase) -> AsyncIterator[Session]:
    async with database.open_session() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit cannot answer 200.
DatabaseSession = Annotated[Session, Depends(open_request_session, scope="function")]
