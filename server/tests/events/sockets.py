from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi import WebSocketDisconnect

RECEIVE_TIMEOUT_SECONDS = 20
READY = {"type": "ready"}
ORGANISATION_CHANGED = {"type": "organisation_changed"}


def build_change_event(application_id):
    return {"type": "application_changed", "applicationId": str(application_id)}


def receive_event(socket):
    """Return the next message. The test client's own method blocks without a timeout."""
    executor = ThreadPoolExecutor(1)
    future = executor.submit(socket.receive_json)
    executor.shutdown(wait=False)
    return future.result(RECEIVE_TIMEOUT_SECONDS)


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as exception_info:
        receive_event(socket)
    return exception_info.value.code
