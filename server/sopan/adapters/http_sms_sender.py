import json
import re
import ssl
from typing import Literal

import httpx
from pydantic import BaseModel, Field, JsonValue, field_validator

from sopan.adapters.sms_sender import DEFAULT_MESSAGE_TEMPLATE, SmsDeliveryError
from sopan.tls import SecureUrl

TIMEOUT_SECONDS = 5
PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
PHONE_PLACEHOLDERS = {"phone_e164", "phone_digits", "phone_national"}
CODE_PLACEHOLDERS = {"message", "code"}


class SmsSettings(BaseModel):
    sms_gateway_url: SecureUrl
    sms_request_format: Literal["query", "form", "json"]
    sms_headers: dict[str, str] = Field(default={}, repr=False)
    sms_parameters: dict[str, JsonValue] = Field(repr=False)
    sms_message_template: str = DEFAULT_MESSAGE_TEMPLATE
    sms_success_pattern: re.Pattern[str] | None = None

    @field_validator("sms_parameters")
    @classmethod
    def check_parameters(cls, parameters: dict[str, JsonValue]) -> dict[str, JsonValue]:
        names = set(PLACEHOLDER_PATTERN.findall(json.dumps(parameters)))
        if unknown_names := names - PHONE_PLACEHOLDERS - CODE_PLACEHOLDERS:
            raise ValueError(f"has unknown placeholders {sorted(unknown_names)}")
        for required_names in (PHONE_PLACEHOLDERS, CODE_PLACEHOLDERS):
            if names.isdisjoint(required_names):
                raise ValueError(f"needs one of the placeholders {sorted(required_names)}")
        return parameters

    @field_validator("sms_message_template")
    @classmethod
    def check_message_template(cls, template: str) -> str:
        if set(PLACEHOLDER_PATTERN.findall(template)) != {"code"}:
            raise ValueError("needs the placeholder {code}, and takes no other")
        return template


class HttpSmsSender:
    def __init__(self, settings: SmsSettings, country_codes: tuple[str, ...]) -> None:
        self._settings = settings
        self._country_codes = country_codes
        self._client = httpx.Client(
            headers=settings.sms_headers,
            timeout=TIMEOUT_SECONDS,
            # A redirect or a proxy variable could send the code to another host, or without TLS.
            follow_redirects=False,
            trust_env=False,
            verify=ssl.create_default_context(),
        )

    def send_code(self, phone: str, code: str) -> None:
        # The error messages omit the URL and the response body, which can hold `phone` and `code`.
        try:
            response = self._send_request(self._build_parameters(phone, code))
        except httpx.HTTPError as error:
            raise SmsDeliveryError(f"request failed with {type(error).__name__}") from None
        if not response.is_success:
            raise SmsDeliveryError(f"gateway answered with status {response.status_code}")
        success_pattern = self._settings.sms_success_pattern
        if success_pattern and not success_pattern.search(response.text):
            raise SmsDeliveryError("response body does not match SMS_SUCCESS_PATTERN")

    def _build_parameters(self, phone: str, code: str) -> dict[str, JsonValue]:
        country_code = next(filter(phone.startswith, self._country_codes))
        values = {
            "phone_e164": phone,
            "phone_digits": phone.removeprefix("+"),
            "phone_national": phone.removeprefix(country_code),
            "message": self._settings.sms_message_template.replace("{code}", code),
            "code": code,
        }
        return {
            name: _substitute_placeholders(template, values)
            for name, template in self._settings.sms_parameters.items()
        }

    def _send_request(self, parameters: dict[str, JsonValue]) -> httpx.Response:
        url = httpx.URL(str(self._settings.sms_gateway_url))
        match self._settings.sms_request_format:
            case "query":
                return self._client.get(url.copy_merge_params(httpx.QueryParams(**parameters)))
            case "form":
                return self._client.post(url, data=parameters)
            case "json":
                return self._client.post(url, json=parameters)


def _substitute_placeholders(template: JsonValue, values: dict[str, str]) -> JsonValue:
    match template:
        case str():
            return PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], template)
        case list():
            return [_substitute_placeholders(item, values) for item in template]
        case dict():
            return {name: _substitute_placeholders(item, values) for name, item in template.items()}
        case _:
            return template
