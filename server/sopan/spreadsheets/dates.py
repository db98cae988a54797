"""Reads dates, with one order of day and month for a whole sheet."""

import re
from collections import Counter
from collections.abc import Iterable
from datetime import datetime
from functools import partial

from dateutil import parser as date_parser
from openpyxl.utils.datetime import from_excel

from sopan.clock import BUSINESS_TIME_ZONE
from sopan.spreadsheets.cells import CellError
from sopan.spreadsheets.schemas import DateOrder, RowErrorCode

MIN_YEAR = 1990
SERIAL_DATE_PATTERN = re.compile(r"\d{5}(?:\.\d+)?")
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d(?:[T ]\d\d:[\d:.]+(?:Z|[+-]\d\d:\d\d)?)?", re.ASCII)
NUMERIC_DATE_PATTERN = re.compile(
    r"(?<![\w:/.-])(\d{1,2})[-/. ]{1,3}(\d{1,2})[-/. ]{1,3}(?:\d{4}|\d{2})(?![\d:])"
)
YEAR_FIRST_PATTERN = re.compile(r"(?:19|20)\d\d(?:\d{4}|[-/. ])")
MONTH_NAME_PATTERN = re.compile("jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec", re.IGNORECASE)
# dateutil reverses the sign of the offset in GMT+0530.
OFFSET_PREFIX_PATTERN = re.compile(r"(?:GMT|UTC)(?=[+-])")
# dateutil completes a date from a default. A missing year falls below MIN_YEAR, and a missing
# month or day makes the results of the two defaults differ.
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
            timestamp: datetime = from_excel(float(text))
        # Every date cell has this form, and dateutil is far slower.
        elif ISO_DATE_PATTERN.fullmatch(text):
            timestamp = datetime.fromisoformat(text)
        else:
            timestamp = _parse_written_date(text, date_order)
        timestamp = timestamp.replace(tzinfo=timestamp.tzinfo or BUSINESS_TIME_ZONE)
        timestamp = timestamp.astimezone(BUSINESS_TIME_ZONE)
    except (ValueError, ArithmeticError) as error:
        raise CellError(RowErrorCode.INVALID_DATE) from error
    if timestamp.year < MIN_YEAR:
        raise CellError(RowErrorCode.INVALID_DATE)
    return timestamp


def _parse_written_date(text: str, date_order: DateOrder) -> datetime:
    number_pair = _find_day_and_month(text)
    # In any other form, such as 030426, dateutil would guess which number is the month.
    if not (number_pair or YEAR_FIRST_PATTERN.match(text) or MONTH_NAME_PATTERN.search(text)):
        raise CellError(RowErrorCode.INVALID_DATE)
    # dateutil would swap day and month without notice.
    if number_pair and _find_proven_order(*number_pair) not in (None, date_order):
        raise CellError(RowErrorCode.DATE_ORDER_MISMATCH)
    parse_text = partial(
        date_parser.parse,
        OFFSET_PREFIX_PATTERN.sub("", text),
        dayfirst=number_pair is not None and date_order == DateOrder.DAY_FIRST,
        tzinfos={"IST": BUSINESS_TIME_ZONE},
    )
    timestamp: datetime = parse_text(default=FIRST_DEFAULT)
    may_use_default = timestamp.day == FIRST_DEFAULT.day or timestamp.month == FIRST_DEFAULT.month
    if may_use_default and timestamp != parse_text(default=SECOND_DEFAULT):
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
