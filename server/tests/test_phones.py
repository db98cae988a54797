import pytest
from hypothesis import given
from hypothesis import strategies as st

from sopan.errors import FieldValueError
from sopan.phones import parse_indian_mobile

national_numbers = st.integers(6_000_000_000, 9_999_999_999).map(str)


@pytest.mark.parametrize(
    ("text", "expected_phone"),
    [
        ("+91 81234 56789", "+918123456789"),
        ("081234-56789", "+918123456789"),
        ("918123456789", "+918123456789"),
        ("८१२३४५६७८९", "+918123456789"),
        ("\u202a+91 81234 56789\u202c", "+918123456789"),
        ("9123456789", "+919123456789"),
        ("919123456789", "+919123456789"),
    ],
)
def test_typed_number_becomes_e164(text, expected_phone):
    assert parse_indian_mobile(text) == expected_phone


@pytest.mark.parametrize(
    "text", ["+9198123456789", "+447700900123", "812345678", "5123456789", "+9123456789", ""]
)
def test_other_number_is_refused(text):
    with pytest.raises(FieldValueError):
        parse_indian_mobile(text)


@given(
    national_numbers,
    st.sampled_from(["", "0", "91", "+91", "(+91)", "0091"]),
    st.sampled_from(["", " ", "-", ".", "\u00a0"]),
    st.integers(0, 10),
)
def test_prefix_and_separators_do_not_change_number(number, prefix, separator, split_index):
    text = separator.join([prefix, number[:split_index], number[split_index:]])

    assert parse_indian_mobile(text) == f"+91{number}"


@given(national_numbers, st.integers(0, 9))
def test_extra_digit_is_never_dropped(number, extra_digit):
    with pytest.raises(FieldValueError):
        parse_indian_mobile(f"+91{number}{extra_digit}")
