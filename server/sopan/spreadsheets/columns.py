"""Chooses the parser of each mapped column."""

import re
from collections.abc import Callable
from datetime import datetime
from decimal import Decimal
from functools import lru_cache, partial
from typing import Any

from pydantic import TypeAdapter, ValidationError

from sopan.clock import get_today
from sopan.error_handlers import get_field_error_code
from sopan.errors import FieldValueError
from sopan.fields import RequestedAmount, SanctionedAmount, parse_pan
from sopan.spreadsheets.amounts import find_header_multiplier, parse_amount
from sopan.spreadsheets.cells import CellError, parse_email_cell, parse_phone_cell, parse_text_cell
from sopan.spreadsheets.dates import parse_timestamp
from sopan.spreadsheets.schemas import DateOrder, ImportField, RowErrorCode
from sopan.spreadsheets.statuses import parse_hold_reason, parse_status

CellParser = Callable[[str], Any]

REQUESTED_AMOUNT = TypeAdapter[Decimal](RequestedAmount)
SANCTIONED_AMOUNT = TypeAdapter[Decimal](SanctionedAmount)
FORMULA_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!", "#ERROR!"}
PLACEHOLDER_PATTERN = re.compile(r"₹? *[-\u2013\u2014]+|n[./]?a\.?|nil|null|none", re.IGNORECASE)
# Free text is stored as written: "Nil" is also a name.
FREE_TEXT_FIELDS = {ImportField.BORROWER_NAME, ImportField.CITY, ImportField.SOURCE}


def build_cell_parser(field: ImportField, header: str, date_order: DateOrder) -> CellParser:
    """Return a function that gives a cell's value, or None if blank, or raises `CellError`."""
    parse_value = _select_value_parser(field, find_header_multiplier(header), date_order)

    # Most columns repeat a few values.
    @lru_cache(maxsize=1024)
    def parse_cell(text: str) -> object:
        if not text or (field not in FREE_TEXT_FIELDS and PLACEHOLDER_PATTERN.fullmatch(text)):
            return None
        if text in FORMULA_ERRORS:
            raise CellError(RowErrorCode.FORMULA_ERROR)
        try:
            return parse_value(text)
        except FieldValueError as error:
            raise CellError(RowErrorCode(error.code)) from error
        except ValidationError as error:
            raise CellError(RowErrorCode(get_field_error_code(error.errors()[0]))) from error

    return parse_cell


def _select_value_parser(
    field: ImportField, header_multiplier: int | None, date_order: DateOrder
) -> CellParser:
    def parse_requested_amount(text: str) -> Decimal:
        return REQUESTED_AMOUNT.validate_python(parse_amount(text, header_multiplier))

    def parse_granted_amount(text: str) -> Decimal | None:
        # Sheets hold 0 where nothing is sanctioned or disbursed yet.
        amount = parse_amount(text, header_multiplier)
        return SANCTIONED_AMOUNT.validate_python(amount) if amount else None

    parsers: dict[ImportField, CellParser] = {
        ImportField.BORROWER_PHONE: parse_phone_cell,
        ImportField.BORROWER_EMAIL: parse_email_cell,
        ImportField.PAN: parse_pan,
        ImportField.STATUS: parse_status,
        ImportField.HOLD_REASON: parse_hold_reason,
        ImportField.AMOUNT_REQUESTED: parse_requested_amount,
        ImportField.AMOUNT_SANCTIONED: parse_granted_amount,
        ImportField.AMOUNT_DISBURSED: parse_granted_amount,
        ImportField.CREATED_AT: partial(_parse_past_timestamp, date_order=date_order),
        ImportField.DISBURSED_ON: lambda text: parse_timestamp(text, date_order).date(),
    }
    return parsers.get(field, parse_text_cell)


def _parse_past_timestamp(text: str, date_order: DateOrder) -> datetime:
    timestamp = parse_timestamp(text, date_order)
    if timestamp.date() > get_today():
        raise CellError(RowErrorCode.DATE_IN_FUTURE)
    return timestamp
