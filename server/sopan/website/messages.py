"""What the sign-up forms tell the visitor about each error."""

import math
from collections.abc import Mapping

from sopan.errors import ApiError, ErrorCode, FieldErrorCode, TooManyRequestsError
from sopan.limits import MAX_NAME_LENGTH

# The key of a message that belongs to no field.
FORM_KEY = "form"
OUTAGE_MESSAGE = "Something went wrong on our side. Your details are still here, so try again."

MESSAGES_BY_ERROR_CODE = {
    FieldErrorCode.TOO_LONG: f"Use at most {MAX_NAME_LENGTH} characters.",
    FieldErrorCode.COUNTRY_NOT_ALLOWED: "We cannot send codes to that country.",
}
MESSAGES_BY_FIELD = {
    "organisation_name": "Enter your organisation's name.",
    "manager_name": "Enter your name.",
    "phone": "Enter a 10-digit mobile number that starts with 6, 7, 8 or 9.",
    "email": "Enter an address like name@example.com, or leave this empty.",
    "code": "That code is wrong or no longer valid. Check the latest SMS, or send a new code.",
}


def describe_field_errors(error_codes: Mapping[str, FieldErrorCode]) -> dict[str, str]:
    return {
        field: MESSAGES_BY_ERROR_CODE.get(error_code, MESSAGES_BY_FIELD[field])
        for field, error_code in error_codes.items()
    }


def describe_api_error(error: ApiError) -> dict[str, str]:
    if error.fields:
        return describe_field_errors(error.fields)
    if isinstance(error, TooManyRequestsError):
        return {FORM_KEY: _describe_rate_limit(error)}
    return {FORM_KEY: OUTAGE_MESSAGE}


def _describe_rate_limit(error: TooManyRequestsError) -> str:
    cause = "codes requested" if error.code == ErrorCode.TOO_MANY_CODE_SENDS else "wrong codes"
    minutes = math.ceil(error.retry_after_seconds / 60)
    return f"Too many {cause}. Try again in {minutes} {'minute' if minutes == 1 else 'minutes'}."
