"""The protocol of one socket: the client's token, `ready`, then events until either side closes."""

from contextlib import suppress
from datetime import datetime

import anyio
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from sopan.auth.service import decode_access_token
from sopan.clock import get_now
from sopan.errors import ServiceUnavailableError, UnauthorizedError
from sopan.events.dispatcher import EventDispatcher
from sopan.events.schemas import CloseCode, Event, EventType, SubscriptionRequest
from sopan.events.subscription import Subscription
from sopan.settings import Settings

FIRST_MESSAGE_TIMEOUT_SECONDS = 10


async def serve_socket(
    websocket: WebSocket, settings: Settings, dispatcher: EventDispatcher
) -> CloseCode | None:
    """Serve an accepted socket. Return its close code, or None if the client disconnected."""
    try:
        request = await _receive_subscription_request(websocket)
        claims = decode_access_token(settings, request.access_token)
        subscription = await dispatcher.add_subscription(claims.auth_session_id)
    except (TimeoutError, ValidationError):
        return CloseCode.POLICY_VIOLATION
    except UnauthorizedError:
        return CloseCode.UNAUTHORIZED
    except (OperationalError, ServiceUnavailableError):
        return CloseCode.TRY_AGAIN_LATER

    try:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_send_events, websocket, subscription)
            task_group.start_soon(_close_on_expiry, subscription, claims.expires_at)
            task_group.start_soon(_cancel_on_disconnect, websocket, task_group.cancel_scope)
            await subscription.closed.wait()
            task_group.cancel_scope.cancel()
    finally:
        dispatcher.remove_subscription(subscription)
    return subscription.close_code


async def _receive_subscription_request(websocket: WebSocket) -> SubscriptionRequest:
    with anyio.fail_after(FIRST_MESSAGE_TIMEOUT_SECONDS):
        # `receive_text` raises KeyError on a binary message.
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return SubscriptionRequest.model_validate_json(message.get("text") or "")


async def _send_events(websocket: WebSocket, subscription: Subscription) -> None:
    event = Event(type=EventType.READY)
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(event.model_dump_json(by_alias=True, exclude_none=True))
            event = await subscription.pending_events.get()


async def _close_on_expiry(subscription: Subscription, expires_at: datetime) -> None:
    await anyio.sleep((expires_at - get_now()).total_seconds())
    subscription.close(CloseCode.UNAUTHORIZED)


async def _cancel_on_disconnect(websocket: WebSocket, cancel_scope: anyio.CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    cancel_scope.cancel()
