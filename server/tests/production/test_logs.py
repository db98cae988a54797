"""tests/integration checks the complete output of the real processes."""

import logging

import pytest
from sqlalchemy.exc import IntegrityError

from sopan.production.logs import RedactingFormatter

NAME = "Sunita Verma"
library_logger = logging.getLogger("library")


@pytest.fixture(autouse=True)
def install_formatter(caplog):
    original_formatter = caplog.handler.formatter
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(RedactingFormatter())
    yield
    caplog.handler.setFormatter(original_formatter)


def test_request_is_logged_with_id_and_route(agent_client, application, caplog):
    request_id = agent_client.get(f"/applications/{application.id}").headers["X-Request-ID"]

    assert (
        f"{request_id} sopan.request_context: GET /applications/{{application_id}} 200"
        in caplog.text
    )


@pytest.mark.parametrize("url", ["/applications?search=Sunita", "/applications/Sunita", "/Sunita"])
def test_url_is_not_logged(agent_client, caplog, url):
    agent_client.get(url)

    assert "GET" in caplog.text
    assert "Sunita" not in caplog.text


def test_database_error_names_constraint_without_row(factory, organisation, agent, caplog):
    with pytest.raises(IntegrityError, match=agent.phone[1:]) as error_info:
        factory.create_member(organisation, phone=agent.phone)

    library_logger.error("request failed", exc_info=error_info.value)

    assert "psycopg.errors.UniqueViolation(uq_members_active_phone)" in caplog.text
    assert agent.phone not in caplog.text


def test_traceback_has_frames_without_messages(caplog):
    try:
        raise ExceptionGroup(NAME, [KeyError(NAME)]) from ValueError(NAME)
    except ExceptionGroup:
        library_logger.exception("request failed")

    assert caplog.text.endswith("from ValueError(NAME)\nValueError\nKeyError\n")
    assert NAME not in caplog.text


@pytest.mark.parametrize(
    ("logger_name", "arguments", "expected_message"),
    [
        ("library", ("GET %s %d", f"/send?to={NAME}", 200), "GET [redacted] 200"),
        ("library", ("raised %(exc)s", {"exc": NAME}), "raised [redacted]"),
        ("library", (f"callback failed\nhandle: {NAME}",), "callback failed"),
        ("library", (ValueError(NAME),), "ValueError"),
        ("py.warnings", (f"cell.py:7: UserWarning: {NAME}",), "cell.py:7: UserWarning"),
        ("sopan.events", ("listener failed: %s", ValueError(NAME)), "listener failed: ValueError"),
    ],
)
def test_argument_is_redacted(caplog, logger_name, arguments, expected_message):
    logging.getLogger(logger_name).error(*arguments)

    assert caplog.text.endswith(f"{logger_name}: {expected_message}\n")
