from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState

from sopan.dependencies import AppSettings
from sopan.events import service
from sopan.events.schemas import Event

router = APIRouter(tags=["events"])
# OpenAPI cannot describe a WebSocket. A webhook puts `Event` into the app's generated types.
webhook_router = APIRouter(tags=["events"])


@router.websocket("/events")
async def stream_events(websocket: WebSocket, settings: AppSettings) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        dispatcher = websocket.app.state.event_dispatcher
        close_code = await service.serve_socket(websocket, settings, dispatcher)
        if close_code and websocket.application_state == WebSocketState.CONNECTED:
            await websocket.close(close_code)


@webhook_router.post(
    "event",
    operation_id="receive_event",
    status_code=204,
    responses={"default": {"description": "The client sends no reply."}},
)
def receive_event(body: Event) -> None:
    """A message of the WebSocket `/events`. The server makes no HTTP request.

    The client sends `{"accessToken": "..."}` first, receives `ready`, and then refetches.
    Close codes: 1008 for a late or malformed first message, 4401 for an invalid, expired or
    revoked token, and 1013 when events may have been missed.
    """
