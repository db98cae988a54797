import json
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from functools import partial
from http.client import HTTPConnection
from itertools import cycle
from uuid import uuid4

import httpx
from sqlalchemy import select

from sopan.models import Activity, Application
from tests.integration.processes import TIMEOUT_SECONDS, ApiProcess, wait_until
from tests.support.concurrency import run_in_parallel


def change_status_until_disconnected(client, acknowledged_notes, application):
    with suppress(httpx.TransportError):
        for status in cycle(["in_progress", "on_hold"]):
            body = {"status": status, "note": uuid4().hex}
            client.post(f"/applications/{application.id}/status", json=body).raise_for_status()
            acknowledged_notes.add(body["note"])


def send_requests_for_10_seconds(api, access_token, application):
    """Send reads and writes over one connection, and return the distinct status codes."""
    headers = {"Authorization": f"Bearer {access_token}", "Content-Type": "application/json"}
    requests = cycle(
        [
            ("GET", "/applications", None),
            ("POST", f"/applications/{application.id}/notes", json.dumps({"text": "Called"})),
            ("GET", "/applications/summary", None),
        ]
    )
    status_codes = set()
    deadline = time.monotonic() + 10
    with closing(HTTPConnection("127.0.0.1", api.port, timeout=TIMEOUT_SECONDS)) as connection:
        while time.monotonic() < deadline:
            connection.request(*next(requests), headers)
            response = connection.getresponse()
            response.read()
            status_codes.add(response.status)
    return status_codes


def test_killed_process_loses_no_acknowledged_write(
    environment, tmp_path, session_factory, factory, agent, access_token
):
    applications = [factory.create_application(agent) for _ in range(8)]
    acknowledged_notes = set()

    with ThreadPoolExecutor(8) as executor, ApiProcess(environment, tmp_path) as api:
        api.wait_until_ready()
        client = api.create_client(access_token)
        results = executor.map(
            partial(change_status_until_disconnected, client, acknowledged_notes), applications
        )
        wait_until(lambda: len(acknowledged_notes) >= 100)
        api.process.kill()
        list(results)

    with session_factory() as session:
        # The lock waits for any commit that the killed process had already sent.
        stored_applications = session.scalars(select(Application).with_for_update()).all()
        activities = session.scalars(select(Activity).order_by(Activity.created_at)).all()
    assert acknowledged_notes <= {activity.text for activity in activities}
    assert {row.id: row.status for row in stored_applications if row.status != "new"} == {
        activity.application_id: activity.to_value for activity in activities
    }


def test_200_concurrent_connections_get_no_error(
    environment, tmp_path, factory, agent, access_token
):
    applications = [factory.create_application(agent) for _ in range(20)]

    with ApiProcess(environment | {"PROCESS_COUNT": "2"}, tmp_path) as api:
        api.wait_until_ready()
        status_code_sets = run_in_parallel(
            [
                partial(send_requests_for_10_seconds, api, access_token, application)
                for application in applications * 10
            ]
        )

    assert set().union(*status_code_sets) == {200, 201}
