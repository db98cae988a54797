import pytest
from hypothesis import given
from hypothesis import strategies as st

from sopan.errors import FieldValueError
from sopan.fields import parse_email
from sopan.spreadsheets.cells import CellError, parse_email_cell, parse_phone_cell
from sopan.spreadsheets.statuses import parse_status

MOBILE_NUMBERS = st.integers(6_000_000_000, 9_999_999_999)
PHONE_FORMATS = ["{}", "{}.0", "p:+91{}", "'0{}", '="91{}"', "+91 {}", "{:,}", "{:.9E}"]


@given(MOBILE_NUMBERS, st.sampled_from(PHONE_FORMATS))
def test_formatting_does_not_change_a_phone(number, phone_format):
    assert parse_phone_cell(phone_format.format(number)) == f"+91{number}"


@given(MOBILE_NUMBERS, st.integers(0, 8))
def test_rounded_phone_is_refused(number, precision):
    with pytest.raises(CellError, match="digits_lost"):
        parse_phone_cell(f"{number:.{precision}E}")


@given(MOBILE_NUMBERS, st.sampled_from(["{}1", "7{}", "+44{}", "{}.5"]))
def test_phone_with_extra_digits_is_refused(number, phone_format):
    with pytest.raises(FieldValueError):
        parse_phone_cell(phone_format.format(number))


@pytest.mark.parametrize("text", ["asha.v_1@gmail.com", "Asha@Gmail.COM", "INFO@example.com"])
def test_email_cell_equals_the_form_value(text):
    assert parse_email_cell(text) == parse_email(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("LOGIN", ("in_progress", None)),
        ("PENDING", ("in_progress", None)),
        ("In-Progress", ("in_progress", None)),
        ("APPROVED", ("sanctioned", None)),
        ("DISB.", ("disbursed", None)),
        ("REJECT", ("on_hold", "lender_rejected")),
        ("CANCEL", ("on_hold", "not_interested")),
        ("complete", ("new", None)),
        ("Intake", ("new", None)),
    ],
)
def test_status_word_gives_status_and_hold_reason(text, expected):
    assert parse_status(text) == expected
