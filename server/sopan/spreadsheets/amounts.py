"""Reads rupee amounts as Indian offices write them."""

import re
import unicodedata
from decimal import ROUND_HALF_UP, Decimal

from sopan.fields import ONE_PAISA
from sopan.spreadsheets.cells import CellError, expand_scientific_number, split_words
from sopan.spreadsheets.schemas import RowErrorCode

MULTIPLIERS = {
    **dict.fromkeys(["rs", "inr", "rupees", "रुपये", "₹"], 1),
    **dict.fromkeys(["k", "000", "thousand", "thousands", "हजार", "हज\u093cार"], 1_000),
    **dict.fromkeys(["l", "lac", "lacs", "lakh", "lakhs", "लाख"], 100_000),
    **dict.fromkeys(["cr", "crs", "crore", "crores", "करोड\u093c"], 10_000_000),
}
# No loan is this small, so a smaller number without a unit means lakhs, crores or thousands.
MIN_AMOUNT_WITHOUT_UNIT = 1_000

AMOUNT_PATTERN = re.compile(
    r"""
    (?P<sign>-)?
    (?:(?:₹|rs|inr|रु)\.?\s*)?
    (?P<whole>\d{1,15}|\d{1,3}(?:[,\s]\d{2,3}){0,3}[,\s]\d{3}|(?=\.\d))
    (?:\.(?P<fraction>\d+))?
    \s*(?:(?P<unit>[^\d\s./=-]+)\.?)?
    \s*(?:/[-=]?)?
    """,
    re.VERBOSE,
)
RANGE_PATTERN = re.compile(r"\d[^\d/]{0,12}(?:[-\u2013\u2014~]|to|से)\D{0,6}\d")


def find_header_multiplier(header: str) -> int | None:
    """Return the rupees in one unit of a column such as "Amount (Rs. in lakhs)"."""
    words = split_words(header.replace("₹", " rs "))
    return max((MULTIPLIERS[word] for word in words if word in MULTIPLIERS), default=None)


def parse_amount(text: str, header_multiplier: int | None) -> Decimal:
    """Return `text` in rupees. A unit in `text` overrides `header_multiplier`."""
    words = unicodedata.normalize("NFKC", text).casefold().split()
    amount_text = expand_scientific_number(" ".join(words).removesuffix(" only"))
    match = AMOUNT_PATTERN.fullmatch(amount_text)
    if match is None or (match["unit"] and match["unit"] not in MULTIPLIERS):
        is_range = RANGE_PATTERN.search(amount_text)
        raise CellError(RowErrorCode.AMOUNT_IS_RANGE if is_range else RowErrorCode.INVALID_AMOUNT)

    sign, whole, fraction, unit = match.groups("")
    number = Decimal(f"{sign}0{whole}.{fraction}".replace(",", "").replace(" ", ""))
    multiplier = MULTIPLIERS.get(unit, header_multiplier)
    # In "500.000" the point may group thousands.
    if multiplier in (None, 1) and len(whole) <= 3 and len(fraction) == 3:
        raise CellError(RowErrorCode.INVALID_AMOUNT)
    if multiplier is None and 0 < number < MIN_AMOUNT_WITHOUT_UNIT:
        raise CellError(RowErrorCode.AMOUNT_UNIT_MISSING)
    return (number * (multiplier or 1)).quantize(ONE_PAISA, ROUND_HALF_UP)
