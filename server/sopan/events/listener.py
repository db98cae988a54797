"""Feeds the dispatcher from the one LISTEN connection of this process, which is not pooled."""

import logging
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from uuid import UUID

import anyio
from psycopg import AsyncConnection, Notify

from sopan.database import CONNECT_TIMEOUT_SECONDS, Database
from sopan.events.dispatcher import EventDispatcher
from sopan.events.publisher import EVENT_CHANNEL, REVOCATION_CHANNEL
from sopan.events.schemas import EventEnvelope

logger = logging.getLogger(__name__)

MIN_RETRY_SECONDS = 0.1
MAX_RETRY_SECONDS = 4.0
CONNECTION_PARAMETERS = {
    "application_name": "sopan_event_listener",
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # The connection only reads, so nothing but TCP keepalive detects an unreachable host.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}


async def run_listener(database: Database, dispatcher: EventDispatcher) -> None:
    """Dispatch notifications until cancelled, and reconnect with backoff after any failure."""
    retry_seconds = MIN_RETRY_SECONDS
    while True:
        try:
            async with _open_notifications(database) as notifications:
                retry_seconds = MIN_RETRY_SECONDS
                await _dispatch_notifications(notifications, dispatcher)
        except Exception as error:
            logger.warning("event listener failed, retrying in %.1f s: %r", retry_seconds, error)
        await anyio.sleep(retry_seconds)
        retry_seconds = min(2 * retry_seconds, MAX_RETRY_SECONDS)


@asynccontextmanager
async def _open_notifications(database: Database) -> AsyncIterator[AsyncIterator[Notify]]:
    _, url_parameters = database.engine.dialect.create_connect_args(database.engine.url)
    parameters = {**url_parameters, **CONNECTION_PARAMETERS}
    connection = await AsyncConnection.connect(autocommit=True, **parameters)
    try:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}; LISTEN {REVOCATION_CHANNEL}")
        async with aclosing(connection.notifies()) as notifications:
            yield notifications
    finally:
        await connection.close()


async def _dispatch_notifications(
    notifications: AsyncIterator[Notify], dispatcher: EventDispatcher
) -> None:
    dispatcher.handle_listener_connect()
    try:
        async for channel, payload, _ in notifications:
            if channel == REVOCATION_CHANNEL:
                dispatcher.handle_revocation(UUID(payload))
            else:
                await dispatcher.dispatch_envelope(EventEnvelope.model_validate_json(payload))
    finally:
        dispatcher.handle_listener_disconnect()
