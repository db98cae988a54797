import re
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sopan.spreadsheets.amounts import find_header_multiplier, parse_amount
from sopan.spreadsheets.cells import CellError


@pytest.mark.parametrize(
    ("text", "header", "expected"),
    [
        ("Rs. 5,00,000/-", "Amount", "500000"),
        ("₹5,00,000.00", "Amount", "500000"),
        ("INR 500,000", "Amount", "500000"),
        ("5\u00a000\u00a0000", "Amount", "500000"),
        ("5 lakh", "Amount", "500000"),
        ("5L", "Amount", "500000"),
        ("५ लाख", "Amount", "500000"),
        ("５００００．５０", "Amount", "50000.50"),
        ("Rs.5 Lacs.", "Amount", "500000"),
        (".5 lakh", "Amount", "50000"),
        ("50k", "Amount", "50000"),
        ("1.2 Cr", "Amount", "12000000"),
        ("1.2 करो\u095c", "Amount", "12000000"),
        ("333333.333333", "Amount", "333333.33"),
        ("2.5", "Amount in Lakhs", "250000"),
        ("2.125", "Amount (Rs. in lacs)", "212500"),
        ("1.2 Cr", "Amount in Lakhs", "12000000"),
        ("2500", "Amount (₹ '000)", "2500000"),
        ("500", "Amount (₹)", "500"),
    ],
)
def test_amount_is_read_in_rupees(text, header, expected):
    assert parse_amount(text, find_header_multiplier(header)) == Decimal(expected)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("5-10 lakh", "amount_is_range"),
        ("5 lakh to 10 lakh", "amount_is_range"),
        ("₹5L – ₹10L", "amount_is_range"),
        ("2.5", "amount_unit_missing"),
        ("1.25E+07", "digits_lost"),
        ("500.000", "invalid_amount"),
        ("2,5 lakh", "invalid_amount"),
        ("500000,50", "invalid_amount"),
        ("5 lakh 50 thousand", "invalid_amount"),
        ("10L+", "invalid_amount"),
        ("$5000", "invalid_amount"),
        ("NaN", "invalid_amount"),
        ("9" * 40, "invalid_amount"),
    ],
)
def test_ambiguous_amount_is_refused(text, expected_code):
    with pytest.raises(CellError, match=expected_code):
        parse_amount(text, None)


@given(
    rupees=st.integers(1_000, 1_000_000_000),
    prefix=st.sampled_from(["", "₹", "Rs.", "rs ", "INR "]),
    separator=st.sampled_from(["", ",", " "]),
    suffix=st.sampled_from(["", "/-", ".00", " only"]),
)
def test_formatting_does_not_change_an_amount(rupees, prefix, separator, suffix):
    grouped_digits = re.sub(r"(?<=\d)(?=(\d\d)*\d{3}$)", separator, str(rupees))

    assert parse_amount(prefix + grouped_digits + suffix, None) == rupees


@given(rupees=st.integers(100, 1_000_000_000), unit=st.sampled_from([("L", 5), (" crore", 7)]))
def test_amount_with_a_unit_is_exact(rupees, unit):
    suffix, exponent = unit

    assert parse_amount(f"{Decimal(rupees).scaleb(-exponent):f}{suffix}", None) == rupees


@given(
    st.integers(1, 10**7), st.sampled_from(["-", " - ", " to ", "/", "+"]), st.integers(1, 10**7)
)
def test_two_numbers_are_never_read_as_one_amount(first_number, separator, second_number):
    with pytest.raises(CellError):
        parse_amount(f"{first_number}{separator}{second_number}", None)
