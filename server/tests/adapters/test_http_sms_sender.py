import json

import pytest

from sopan.adapters import http_sms_sender
from sopan.adapters.http_sms_sender import HttpSmsSender, SmsSettings
from sopan.adapters.sms_sender import SmsDeliveryError
from tests.support.sms_gateway import NO_RESPONSE


@pytest.fixture
def send_code(sms_gateway):
    def send_with_settings(phone="+918123456789", **values):
        defaults = {
            "sms_gateway_url": sms_gateway.url,
            "sms_request_format": "form",
            "sms_parameters": {"to": "{phone_e164}", "text": "{message}"},
            "sms_message_template": "{code} for S&P",
        }
        HttpSmsSender(SmsSettings(**defaults | values), ("+91", "+971")).send_code(phone, "012345")
        return sms_gateway.requests[-1]

    return send_with_settings


def test_form_is_encoded_after_substitution(send_code):
    request = send_code()

    assert (request.method, request.body) == ("POST", "to=%2B918123456789&text=012345+for+S%26P")


def test_query_is_added_to_query_of_gateway_url(send_code, sms_gateway):
    request = send_code(sms_request_format="query", sms_gateway_url=f"{sms_gateway.url}?route=4")

    assert (request.method, request.path) == (
        "GET",
        "/send?route=4&to=%2B918123456789&text=012345+for+S%26P",
    )


def test_json_keeps_nesting_and_constants(send_code):
    request = send_code(
        sms_request_format="json",
        sms_parameters={"entity": 1701, "sms": [{"to": ["{phone_digits}"], "text": "{message}"}]},
        sms_message_template='कोड "{code}"',
    )

    assert json.loads(request.body) == {
        "entity": 1701,
        "sms": [{"to": ["918123456789"], "text": 'कोड "012345"'}],
    }


@pytest.mark.parametrize(
    ("phone", "expected_body"),
    [("+919123456789", "to=9123456789&otp=012345"), ("+971501234567", "to=501234567&otp=012345")],
)
def test_national_phone_has_no_country_code(send_code, phone, expected_body):
    request = send_code(phone, sms_parameters={"to": "{phone_national}", "otp": "{code}"})

    assert request.body == expected_body


def test_configured_headers_are_sent(send_code):
    assert send_code(sms_headers={"X-Api-Key": "secret"}).headers["X-Api-Key"] == "secret"


@pytest.mark.parametrize("status_code", [302, 307, 401, 500])
def test_redirect_or_error_status_fails(send_code, sms_gateway, status_code):
    sms_gateway.responses.append((status_code, ""))

    with pytest.raises(SmsDeliveryError, match=f"status {status_code}"):
        send_code()


def test_error_inside_status_200_fails(send_code, sms_gateway):
    sms_gateway.responses.append((200, "error: template mismatch"))

    with pytest.raises(SmsDeliveryError, match="SMS_SUCCESS_PATTERN"):
        send_code(sms_success_pattern="^sent")


def test_body_that_matches_success_pattern_succeeds(send_code, sms_gateway):
    send_code(sms_success_pattern="^sent")

    assert len(sms_gateway.requests) == 1


def test_unresponsive_gateway_times_out(send_code, sms_gateway, monkeypatch):
    monkeypatch.setattr(http_sms_sender, "TIMEOUT_SECONDS", 0.1)
    sms_gateway.responses.append(NO_RESPONSE)

    with pytest.raises(SmsDeliveryError, match="Timeout"):
        send_code()
