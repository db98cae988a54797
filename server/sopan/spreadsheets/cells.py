"""Parsers for the text of one cell, and for the damage that spreadsheet programs do to it."""

import re
import unicodedata
from decimal import Decimal
from functools import lru_cache

from sopan.fields import parse_email, parse_name
from sopan.phones import INDIAN_MOBILE_PATTERN, parse_indian_mobile, remove_separators
from sopan.spreadsheets.schemas import RowErrorCode

# `\w` alone would split a Devanagari word at each vowel sign. "%" keeps "Disb %" apart from "Disb".
WORD_PATTERN = re.compile(r"(?:[^\W_]|[\u0900-\u0963%])+")
SCIENTIFIC_NUMBER_PATTERN = re.compile(r"\d(?:[.,]\d+)?e\+?\d{1,2}", re.IGNORECASE)
# Meta Lead Ads writes p:+91…; other exporters write '…, ="…" or ….0.
PHONE_WRAPPER_PATTERN = re.compile(r"""^(?:p:|'|=")|(?:"|\.00?)$""", re.IGNORECASE)
PHONE_LIST_SEPARATOR_PATTERN = re.compile(r"[/,;|&\n]")
PLAIN_EMAIL_PATTERN = re.compile(r"(?=.{,64}$)([a-z0-9]+(?:[._][a-z0-9]+)*)@([a-z0-9.]+)")
LOST_CHARACTERS_PATTERN = re.compile(r"\?{3}|\ufffd")


class CellError(Exception):
    def __init__(self, code: RowErrorCode) -> None:
        super().__init__(code)
        self.code = code


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(unicodedata.normalize("NFKC", text).casefold())


def normalise_label(text: str) -> str:
    """Return a header or status without case, spaces and punctuation."""
    return "".join(split_words(text))


def parse_text_cell(text: str) -> str:
    # Excel's plain CSV format replaces each Devanagari letter with a question mark.
    if LOST_CHARACTERS_PATTERN.search(text):
        raise CellError(RowErrorCode.CHARACTERS_LOST)
    return parse_name(text)


def parse_email_cell(text: str) -> str:
    """Return `parse_email(text)`. Its slow part is the domain, which most rows share."""
    if match := PLAIN_EMAIL_PATTERN.fullmatch(text):
        return f"{match[1]}@{_parse_email_domain(match[2])}"
    return parse_email(text)


@lru_cache
def _parse_email_domain(domain: str) -> str:
    return parse_email(f"user@{domain}").removeprefix("user@")


def expand_scientific_number(text: str) -> str:
    """Return 1.25E+2 as 125, and other text unchanged. Refuse 1.25E+5, which may be rounded."""
    if not SCIENTIFIC_NUMBER_PATTERN.fullmatch(text):
        return text
    number = Decimal(text.replace(",", "."))
    if len(number.as_tuple().digits) <= number.adjusted():
        raise CellError(RowErrorCode.DIGITS_LOST)
    return f"{number.normalize():f}"


def is_mobile(text: str) -> bool:
    phone = remove_separators(PHONE_WRAPPER_PATTERN.sub("", text))
    return INDIAN_MOBILE_PATTERN.fullmatch(phone) is not None


def parse_phone_cell(text: str) -> str:
    parts = PHONE_LIST_SEPARATOR_PATTERN.split(text)
    if len(parts) > 1 and all(map(is_mobile, parts)):
        raise CellError(RowErrorCode.MULTIPLE_PHONES)
    phone = expand_scientific_number(PHONE_WRAPPER_PATTERN.sub("", text))
    # A number format with grouping saves a phone as 8,12,34,56,789.
    return parse_indian_mobile(phone.replace(",", ""))
