import pytest
from websockets import ConnectionClosed

from tests.documents.api import add_document, list_documents
from tests.integration.api import (
    add_note,
    receive_event,
    request_code,
    sign_up,
    subscribe_to_events,
    verify_code,
    wait_for_code,
)
from tests.integration.processes import wait_until
from tests.support.responses import get_error, get_item_values
from tests.support.sms_gateway import NO_RESPONSE


@pytest.mark.parametrize("path", ["/health", "/me"])
def test_database_outage_gives_503(agent_client, database_proxy, path):
    with database_proxy.drop_connections():
        assert get_error(agent_client.get(path)) == (503, "service_unavailable")


def test_first_request_after_database_outage_succeeds(agent_client, database_proxy):
    agent_client.get("/me")

    with database_proxy.drop_connections():
        pass

    assert agent_client.get("/me").status_code == 200


def test_events_resume_after_database_outage(
    agent_client, other_api, access_token, database_proxy, application
):
    with (
        subscribe_to_events(other_api, access_token) as websocket,
        database_proxy.drop_connections(),
        pytest.raises(ConnectionClosed, match="1013"),
    ):
        receive_event(websocket)

    with subscribe_to_events(other_api, access_token) as websocket:
        add_note(agent_client, application)

        assert receive_event(websocket)["applicationId"] == str(application.id)


@pytest.mark.parametrize("outage", ["drop_connections", "suspend_forwarding"])
def test_code_request_during_redis_outage_gives_503(api, redis_proxy, agent, outage):
    with getattr(redis_proxy, outage)():
        assert get_error(request_code(api, agent, timeout=10)) == (503, "service_unavailable")


def test_document_upload_works_during_redis_outage(agent_client, redis_proxy, application):
    with redis_proxy.drop_connections():
        add_document(agent_client, application)

        assert get_item_values(list_documents(agent_client, application), "type") == ["pan"]


def test_events_work_during_redis_outage(
    agent_client, other_api, access_token, redis_proxy, application
):
    with redis_proxy.drop_connections(), subscribe_to_events(other_api, access_token) as websocket:
        add_note(agent_client, application)

        assert receive_event(websocket)["applicationId"] == str(application.id)


def test_first_code_after_redis_outage_is_delivered(api, redis_proxy, sms_gateway, agent):
    request_code(api, agent).raise_for_status()
    wait_for_code(sms_gateway)
    with redis_proxy.drop_connections():
        pass

    request_code(api, agent).raise_for_status()

    assert verify_code(api, agent, wait_for_code(sms_gateway, 1)).status_code == 200


def test_code_of_timed_out_sms_is_sent_again_and_works(api, sms_gateway, agent):
    sms_gateway.responses.append(NO_RESPONSE)

    request_code(api, agent)

    [code] = {wait_for_code(sms_gateway, 0), wait_for_code(sms_gateway, 1)}
    assert verify_code(api, agent, code).status_code == 200


def test_welcome_mail_is_retried_after_temporary_refusal(api, sms_gateway, smtp_server):
    smtp_server.recipient_replies.append("451 try again later")

    sign_up(api, sms_gateway, email="anita@example.com")

    assert wait_until(lambda: smtp_server.messages).pop()["To"] == "anita@example.com"
