from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, text

from tests.events.sockets import ORGANISATION_CHANGED, receive_close_code, receive_event

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = :database_name AND usename = current_user"
    " AND application_name LIKE :name_pattern"
)


@contextmanager
def simulate_outage(database, name_pattern="%"):
    """Refuse new connections to the test database, and end those that match `name_pattern`."""
    url = database.engine.url
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f'ALTER DATABASE "{url.database}" ALLOW_CONNECTIONS false'))
        try:
            parameters = {"database_name": url.database, "name_pattern": name_pattern}
            connection.execute(TERMINATE_CONNECTIONS, parameters)
            yield
        finally:
            connection.execute(text(f'ALTER DATABASE "{url.database}" ALLOW_CONNECTIONS true'))


def test_outage_closes_socket(subscribe_member, database, agent):
    socket = subscribe_member(agent)

    with simulate_outage(database):
        assert receive_close_code(socket) == 1013


def test_events_resume_after_outage(subscribe_member, commit_organisation_change, database, agent):
    first_socket = subscribe_member(agent)
    with simulate_outage(database):
        receive_close_code(first_socket)
    second_socket = subscribe_member(agent)

    commit_organisation_change(agent.org_id)

    assert receive_event(second_socket) == ORGANISATION_CHANGED


def test_server_started_during_outage_delivers_later_events(
    request, commit_organisation_change, database, agent
):
    with simulate_outage(database):
        assert request.getfixturevalue("client").get("/health").status_code == 503
    socket = request.getfixturevalue("subscribe_member")(agent)

    commit_organisation_change(agent.org_id)

    assert receive_event(socket) == ORGANISATION_CHANGED


def test_socket_is_not_ready_while_only_listener_is_disconnected(
    subscribe_member, open_socket, create_tokens, database, agent, monkeypatch
):
    access_token = create_tokens(agent).access_token
    first_socket = subscribe_member(agent)
    monkeypatch.setattr("sopan.events.dispatcher.LISTENER_TIMEOUT_SECONDS", 0)

    with simulate_outage(database, "sopan_event_listener"):
        receive_close_code(first_socket)

        assert receive_close_code(open_socket(access_token)) == 1013
