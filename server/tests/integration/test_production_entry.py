import httpx
import pytest
from sqlalchemy import select

from sopan.clock import get_now
from sopan.models import OneTimeCode
from tests.documents.api import PDF, add_document, get_link
from tests.integration.api import (
    add_note,
    receive_event,
    request_code,
    subscribe_to_events,
    verify_code,
    wait_for_code,
)
from tests.integration.processes import TIMEOUT_SECONDS, EntryProcess, wait_until


def test_member_signs_in_with_code_from_gateway(api, other_api, sms_gateway, agent):
    request_code(api, agent).raise_for_status()

    response = verify_code(other_api, agent, wait_for_code(sms_gateway))

    assert response.json()["member"]["name"] == "Ravi Kumar"


def test_uploaded_document_downloads_from_s3(agent_client, application):
    content = PDF.ljust(10_485_760)
    target = add_document(agent_client, application, content)

    response = httpx.get(get_link(agent_client, target).json()["url"], trust_env=False)

    assert response.content == content


def test_event_reaches_socket_of_other_process(agent_client, other_api, access_token, application):
    with subscribe_to_events(other_api, access_token) as websocket:
        add_note(agent_client, application)

        assert receive_event(websocket)["applicationId"] == str(application.id)


def test_schedule_purges_expired_auth_session(worker, factory, agent):
    auth_session = factory.create_auth_session(agent)

    factory.update_row(auth_session, expires_at=get_now())

    assert wait_until(lambda: factory.reload_row(auth_session) is None)


def test_response_has_hsts_header(api):
    assert api.client.get("/health").headers["Strict-Transport-Security"] == "max-age=31536000"


@pytest.mark.parametrize(
    ("api_name", "expected_address"), [("api", "127.0.0.1"), ("other_api", "203.0.113.7")]
)
def test_forwarded_address_is_used_only_from_trusted_proxy(
    request, session_factory, sms_gateway, agent, api_name, expected_address
):
    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}

    request_code(request.getfixturevalue(api_name), agent, headers=headers)

    wait_for_code(sms_gateway)
    with session_factory() as session:
        assert session.scalar(select(OneTimeCode.client_address)) == expected_address


@pytest.mark.parametrize("module", ["sopan.main", "sopan.worker"])
def test_entry_refuses_to_start_without_secret(environment, tmp_path, module):
    with EntryProcess(module, environment | {"SECRET_KEY": ""}, tmp_path / "entry.log") as entry:
        exit_code = entry.process.wait(TIMEOUT_SECONDS)

    assert (exit_code, entry.read_log()) == (1, "Invalid settings:\n  SECRET_KEY: is not set\n")
