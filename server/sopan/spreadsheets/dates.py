"""Reads dates, with one order of day and month for a whole sheet."""

import re
from collections import Counter
from collections.abc import Iterable
from datetime import datetime

from dateutil import parser as date_parser
from openpyxl.utils.datetime import from_excel

from sopan.clock import BUSINESS_TIME_ZONE
from sopan.spreadsheets.cells import CellError
from sopan.spreadsheets.schemas import DateOrder, RowErrorCode

MIN_YEAR = 1990
SERIAL_DATE_PATTERN = re.compile(r"\d{5}(?:\.\d+)?")
NUMERIC_DATE_PATTERN = re.compile(
    r"(?<![\w:/.-])(\d{1,2})[-/. ]{1,3}(\d{1,2})[-/. ]{1,3}(?:\d{4}|\d{2})(?![\d:])"
)
# dateutil fills a missing year or day from a default. Two defaults expose an incomplete date.
FIRST_DEFAULT = datetime(1904, 1, 1, tzinfo=BUSINESS_TIME_ZONE)
SECOND_DEFAULT = datetime(1904, 3, 2, tzinfo=BUSINESS_TIME_ZONE)


def detect_date_order(texts: Iterable[str]) -> tuple[DateOrder, bool]:
    """Return the order that most of `texts` prove, and whether they leave it in doubt."""
    number_pairs = [pair for text in texts if (pair := _find_day_and_month(text))]
    counts = Counter(_find_proven_order(*pair) for pair in number_pairs if pair[0] != pair[1])
    proven_orders = [order for order in DateOrder if counts[order]]
    is_ambiguous = bool(counts) and len(proven_orders) != 1
    return max(DateOrder, key=lambda order: counts[order]), is_ambiguous


def parse_timestamp(text: str, date_order: DateOrder) -> datetime:
    """Return `text` in the business time zone, which also applies if `text` names no zone."""
    try:
        if SERIAL_DATE_PATTERN.fullmatch(text):
            timestamp: datetime = from_excel(float(text)).replace(tzinfo=BUSINESS_TIME_ZONE)
        else:
            timestamp = _parse_written_date(text, date_order).astimezone(BUSINESS_TIME_ZONE)
    except (ValueError, ArithmeticError) as error:
        raise CellError(RowErrorCode.INVALID_DATE) from error
    if timestamp.year < MIN_YEAR:
        raise CellError(RowErrorCode.INVALID_DATE)
    return timestamp


def _parse_written_date(text: str, date_order: DateOrder) -> datetime:
    number_pair = _find_day_and_month(text)
    # dateutil would swap day and month without notice.
    if number_pair and _find_proven_order(*number_pair) not in (None, date_order):
        raise CellError(RowErrorCode.DATE_ORDER_MISMATCH)
    settings = {
        "dayfirst": number_pair is not None and date_order == DateOrder.DAY_FIRST,
        "tzinfos": {"IST": BUSINESS_TIME_ZONE},
    }
    timestamp: datetime = date_parser.parse(text, default=FIRST_DEFAULT, **settings)
    may_use_default = timestamp.day == FIRST_DEFAULT.day or timestamp.month == FIRST_DEFAULT.month
    if may_use_default and timestamp != date_parser.parse(text, default=SECOND_DEFAULT, **settings):
        raise CellError(RowErrorCode.INVALID_DATE)
    return timestamp


def _find_day_and_month(text: str) -> tuple[int, int] | None:
    match = NUMERIC_DATE_PATTERN.search(text)
    return (int(match[1]), int(match[2])) if match else None


def _find_proven_order(first_number: int, second_number: int) -> DateOrder | None:
    if second_number <= 12 < first_number:
        return DateOrder.DAY_FIRST
    if first_number <= 12 < second_number:
        return DateOrder.MONTH_FIRST
    return None
