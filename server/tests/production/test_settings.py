import os
from unittest.mock import patch

import pytest

from sopan.production.settings import load_production_settings

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///sopan",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://sopan.test",
    "TRUSTED_PROXIES": '["127.0.0.1"]',
    "REDIS_URL": "redis://127.0.0.1",
    "S3_ENDPOINT_URL": "https://files.sopan.test",
    "S3_BUCKET": "documents",
    "S3_ACCESS_KEY_ID": "access-key",
    "S3_SECRET_ACCESS_KEY": "secret-key",
    "SMS_GATEWAY_URL": "https://sms.test/send",
    "SMS_REQUEST_FORMAT": "form",
    "SMS_PARAMETERS": '{"to": "{phone_digits}", "text": "{message}"}',
    "SMTP_HOST": "mail.test",
    "SMTP_SENDER": "sopan@example.com",
}


def load_settings(environment):
    with patch.dict(os.environ, environment, clear=True):
        return load_production_settings()


def get_problems(environment):
    with pytest.raises(SystemExit) as exit_info:
        load_settings(environment)
    return [line.strip() for line in exit_info.value.code.splitlines()[1:]]


def test_every_missing_setting_is_named():
    assert get_problems({"SECRET_KEY": ""}) == [
        "DATABASE_URL: is not set",
        "PUBLIC_URL: is not set",
        "REDIS_URL: is not set",
        "S3_ACCESS_KEY_ID: is not set",
        "S3_BUCKET: is not set",
        "S3_ENDPOINT_URL: is not set",
        "S3_SECRET_ACCESS_KEY: is not set",
        "SECRET_KEY: is not set",
        "SMS_GATEWAY_URL: is not set",
        "SMS_PARAMETERS: is not set",
        "SMS_REQUEST_FORMAT: is not set",
    ]


@pytest.mark.parametrize(
    ("name", "value", "expected_problem"),
    [
        ("SECRET_KEY", "change-me", "SECRET_KEY: Value should have at least 32"),
        ("PUBLIC_URL", "http://sopan.test", "PUBLIC_URL: must use https"),
        ("PUBLIC_URL", "http://localhost.sopan.test", "PUBLIC_URL: must use https"),
        ("PUBLIC_URL", "https://sopan.test/api", "PUBLIC_URL: must have no path"),
        ("S3_ENDPOINT_URL", "http://files.test", "S3_ENDPOINT_URL: must use https"),
        ("S3_ENDPOINT_URL", "http://127.0.0.1:9000", "S3_PUBLIC_URL must name a host"),
        ("S3_PUBLIC_URL", "http://files.test", "S3_PUBLIC_URL: must use https"),
        ("SMS_GATEWAY_URL", "http://sms.test", "SMS_GATEWAY_URL: must use https"),
        ("SMS_PARAMETERS", "to={phone_digits}", '"sms_parameters"'),
        ("SMS_PARAMETERS", '{"to": "{phone}"}', "unknown placeholders ['phone']"),
        ("SMS_PARAMETERS", '{"to": "{phone_e164}"}', "placeholders ['code', 'message']"),
        ("SMS_MESSAGE_TEMPLATE", "{#var#} is your code", "needs the placeholder {code}"),
        ("SMS_SUCCESS_PATTERN", "(", "SMS_SUCCESS_PATTERN: Input should be a valid regular"),
        ("SMTP_SECURITY", "none", "SMTP_SECURITY must use TLS"),
        ("SMTP_SENDER", "", "SMTP_SENDER is required"),
        ("TRUSTED_PROXIES", "", "TRUSTED_PROXIES must list"),
        ("TRUSTED_PROXIES", '["*"]', "TRUSTED_PROXIES: value is not a valid"),
    ],
)
def test_invalid_setting_is_refused(name, value, expected_problem):
    [problem] = get_problems(VALID_ENVIRONMENT | {name: value})

    assert expected_problem in problem


@pytest.mark.parametrize("host", ["localhost", "127.0.0.1", "[::1]"])
def test_loopback_host_needs_no_tls(host):
    settings = load_settings(VALID_ENVIRONMENT | {"SMS_GATEWAY_URL": f"http://{host}:13013/send"})

    assert settings.sms_gateway_url.host == host


def test_mail_is_optional():
    assert load_settings(VALID_ENVIRONMENT | {"SMTP_HOST": "", "SMTP_SENDER": ""}).smtp_host == ""
