import re
import unicodedata

from sopan.errors import FieldErrorCode, FieldValueError, InvalidFieldError

INDIA_COUNTRY_CODE = "+91"

# White space, punctuation, dashes, and the invisible marks that contact apps put around a number.
SEPARATOR_PATTERN = re.compile(r"[\s().\-\u200b-\u2015\u202a-\u202e\u2060-\u2069\ufeff]")
NON_ASCII_DIGIT_PATTERN = re.compile(r"(?![0-9])\d")
INDIAN_MOBILE_PATTERN = re.compile(r"(?:\+91|0091|91)?0?([6-9][0-9]{9})")
FOREIGN_PHONE_PATTERN = re.compile(r"\+(?!91)[1-9][0-9]{7,14}")


def remove_separators(text: str) -> str:
    """Return `text` without separators, and with the digits of any script as ASCII digits."""
    compact_text = SEPARATOR_PATTERN.sub("", text)
    return NON_ASCII_DIGIT_PATTERN.sub(lambda match: str(unicodedata.digit(match[0])), compact_text)


def parse_indian_mobile(text: str) -> str:
    """Return the Indian mobile number in `text` in E.164."""
    match = INDIAN_MOBILE_PATTERN.fullmatch(remove_separators(text))
    if match is None:
        raise FieldValueError(
            FieldErrorCode.INVALID_PHONE, "must be 10 digits, the first from 6 to 9"
        )
    return INDIA_COUNTRY_CODE + match[1]


def parse_phone(text: str) -> str:
    """Return `text` in E.164. A number without a country code is Indian."""
    phone = remove_separators(text)
    return phone if FOREIGN_PHONE_PATTERN.fullmatch(phone) else parse_indian_mobile(phone)


def check_country_code(phone: str, allowed_country_codes: tuple[str, ...]) -> None:
    if not phone.startswith(allowed_country_codes):
        raise InvalidFieldError(
            "phone",
            FieldErrorCode.COUNTRY_NOT_ALLOWED,
            f"country code must be one of {', '.join(allowed_country_codes)}",
        )
