from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_path_gets_error_body(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_malformed_json_gets_422(client):
    response = client.post("/auth/code", content="{", headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_json_body_over_one_megabyte_gets_413(client):
    response = client.post("/auth/code", json={"phone": "9" * 1024 * 1024})

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_over_one_megabyte_gets_413(client):
    chunks = (b" " * 1024 for _ in range(1025))

    response = client.post("/auth/code", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


def test_failed_commit_is_not_acknowledged(app, agent_client):
    @event.listens_for(app.state.database.engine, "commit")
    def fail_commit(_connection):
        raise OperationalError("COMMIT", None, ConnectionError())

    response = agent_client.patch("/me", json={"name": "Ravi"})

    assert get_error(response) == (503, "service_unavailable")
