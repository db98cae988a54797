from datetime import UTC, datetime, timedelta

import pytest

from sopan.auth.service import find_authenticated_members
from tests.events.sockets import ORGANISATION_CHANGED, READY, receive_close_code, receive_event


@pytest.fixture
def tokens(create_tokens, agent):
    return create_tokens(agent)


@pytest.fixture
def ready_socket(open_socket, tokens):
    socket = open_socket(tokens.access_token)
    assert receive_event(socket) == READY
    return socket


@pytest.mark.usefixtures("ready_socket")
def test_socket_holds_no_pooled_connection(app):
    assert app.state.database.engine.pool.checkedout() == 0


def test_invalid_token_closes_socket(open_socket):
    assert receive_close_code(open_socket("invalid")) == 4401


def test_refresh_token_closes_socket(open_socket, tokens):
    assert receive_close_code(open_socket(tokens.refresh_token)) == 4401


@pytest.mark.parametrize("text", ["", "{", "[]", "{}", '{"accessToken": 1}'])
def test_malformed_first_message_closes_socket(open_socket, text):
    socket = open_socket()

    socket.send_text(text)

    assert receive_close_code(socket) == 1008


def test_binary_first_message_closes_socket(open_socket):
    socket = open_socket()

    socket.send_bytes(b"\xff")

    assert receive_close_code(socket) == 1008


def test_missing_first_message_closes_socket(open_socket, monkeypatch):
    monkeypatch.setattr("sopan.events.service.FIRST_MESSAGE_TIMEOUT_SECONDS", 0)

    assert receive_close_code(open_socket()) == 1008


def test_token_expiry_closes_socket(open_socket, create_tokens, agent, time_machine):
    time_machine.move_to(datetime(2030, 1, 1, tzinfo=UTC), tick=False)
    tokens = create_tokens(agent)
    time_machine.shift(timedelta(minutes=15, milliseconds=-10))

    socket = open_socket(tokens.access_token)

    assert (receive_event(socket), receive_close_code(socket)) == (READY, 4401)


def test_deactivated_member_cannot_subscribe(open_socket, factory, agent, tokens):
    factory.update_row(agent, active=False)

    assert receive_close_code(open_socket(tokens.access_token)) == 4401


def test_deactivation_closes_socket(ready_socket, manager_client, agent):
    manager_client.patch(f"/members/{agent.id}", json={"active": False})

    assert receive_close_code(ready_socket) == 4401


def test_only_member_leaving_closes_socket(ready_socket, agent_client, factory, agent):
    factory.update_row(agent, role="manager")

    agent_client.delete("/me/membership").raise_for_status()

    assert receive_close_code(ready_socket) == 4401


def test_deactivation_during_authentication_closes_socket(
    open_socket, subscribe_member, commit_organisation_change, factory, agent, tokens, monkeypatch
):
    observer = factory.create_member(factory.create_organisation())
    observer_socket = subscribe_member(observer)

    def find_stale_members(session, auth_session_ids):
        members = find_authenticated_members(session, auth_session_ids)
        monkeypatch.undo()
        factory.update_row(agent, active=False)
        commit_organisation_change(agent.org_id)
        # Events are dispatched in order, so the observer's event confirms the previous one.
        commit_organisation_change(observer.org_id)
        receive_event(observer_socket)
        return members

    monkeypatch.setattr("sopan.events.dispatcher.find_authenticated_members", find_stale_members)

    assert receive_close_code(open_socket(tokens.access_token)) == 4401


def test_sign_out_closes_socket(client, ready_socket, tokens):
    client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})

    assert receive_close_code(ready_socket) == 4401


def test_sign_out_on_other_device_keeps_socket(
    client, ready_socket, create_tokens, commit_organisation_change, agent
):
    body = {"refreshToken": create_tokens(agent).refresh_token}

    client.post("/auth/sign-out", json=body).raise_for_status()
    commit_organisation_change(agent.org_id)

    assert receive_event(ready_socket) == ORGANISATION_CHANGED


def test_reuse_of_replaced_refresh_token_closes_socket(client, ready_socket, tokens):
    first_body = {"refreshToken": tokens.refresh_token}
    second_body = client.post("/auth/refresh", json=first_body).json()
    client.post("/auth/refresh", json=second_body)

    client.post("/auth/refresh", json=first_body)

    assert receive_close_code(ready_socket) == 4401
