from fastapi.testclient import TestClient


def test_api_response_is_not_cacheable(agent_client):
    assert agent_client.get("/me").headers["Cache-Control"] == "no-store"


def test_each_request_gets_its_own_id(client):
    assert len({client.get("/health").headers["X-Request-ID"] for _ in range(3)}) == 3


def test_internal_error_has_request_id(app):
    app.add_api_route("/failure", lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert (response.status_code, len(response.headers["X-Request-ID"])) == (500, 16)


def test_large_response_is_compressed(agent_client, factory, agent):
    for _ in range(5):
        factory.create_application(agent)

    assert agent_client.get("/applications").headers["Content-Encoding"] == "gzip"


def test_small_response_is_not_compressed(agent_client):
    assert "Content-Encoding" not in agent_client.get("/me").headers
