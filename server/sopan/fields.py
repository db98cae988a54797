"""Field types that accept values as people type them and return the stored form."""

import re
import unicodedata
from collections.abc import Callable
from decimal import Decimal
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from sopan.errors import FieldErrorCode, FieldValueError
from sopan.limits import (
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_REQUESTED_AMOUNT,
    MAX_SANCTIONED_AMOUNT,
)
from sopan.phones import parse_indian_mobile, parse_phone, remove_separators

PAN_PATTERN = re.compile(r"[A-Z]{5}[0-9]{4}[A-Z]")
# PostgreSQL stores neither NUL nor an unpaired surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")
ONE_PAISA = Decimal("0.01")


def normalise_text(text: str, max_length: int) -> str:
    """Trim `text` and convert it to NFC, so that equal Devanagari text has equal code points."""
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise FieldValueError(FieldErrorCode.INVALID, "contains NUL or an unpaired surrogate")
    normalised_text = unicodedata.normalize("NFC", text).strip()
    if len(normalised_text) > max_length:
        raise FieldValueError(FieldErrorCode.TOO_LONG, f"exceeds {max_length} characters")
    return normalised_text


def parse_name(text: str) -> str:
    name = normalise_text(" ".join(text.split()), MAX_NAME_LENGTH)
    if not name:
        raise FieldValueError(FieldErrorCode.REQUIRED, "must not be blank")
    return name


def parse_note(text: str) -> str:
    return normalise_text(text, MAX_NOTE_LENGTH)


def parse_pan(text: str) -> str:
    pan = remove_separators(text).upper()
    if not PAN_PATTERN.fullmatch(pan):
        raise FieldValueError(FieldErrorCode.INVALID_PAN, "must be 5 letters, 4 digits, 1 letter")
    return pan


def parse_email(text: str) -> str:
    try:
        return validate_email(text.strip(), check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise FieldValueError(FieldErrorCode.INVALID_EMAIL, "is not an e-mail address") from error


def _allow_blank(parse: Callable[[str], str]) -> AfterValidator:
    return AfterValidator(lambda text: parse(text) if text and not text.isspace() else None)


def _limit_amount(max_amount: Decimal) -> AfterValidator:
    def validate_amount(amount: Decimal) -> Decimal:
        if amount <= 0:
            raise FieldValueError(FieldErrorCode.AMOUNT_NOT_POSITIVE, "must be greater than 0")
        if amount > max_amount:
            raise FieldValueError(FieldErrorCode.AMOUNT_TOO_LARGE, f"exceeds {max_amount}")
        return amount.quantize(ONE_PAISA)

    return AfterValidator(validate_amount)


Name = Annotated[str, AfterValidator(parse_name)]
OptionalName = Annotated[str | None, _allow_blank(parse_name)]
OptionalNote = Annotated[str | None, _allow_blank(parse_note)]
OptionalPan = Annotated[str | None, _allow_blank(parse_pan)]
OptionalEmail = Annotated[str | None, _allow_blank(parse_email)]
Phone = Annotated[str, AfterValidator(parse_phone)]
IndianMobile = Annotated[str, AfterValidator(parse_indian_mobile)]
RequestedAmount = Annotated[Decimal, Field(decimal_places=2), _limit_amount(MAX_REQUESTED_AMOUNT)]
SanctionedAmount = Annotated[Decimal, Field(decimal_places=2), _limit_amount(MAX_SANCTIONED_AMOUNT)]
