from datetime import date

import pytest

from sopan.spreadsheets.cells import CellError
from sopan.spreadsheets.dates import detect_date_order, parse_timestamp
from tests.spreadsheets.builders import (
    build_leads_csv,
    fetch_stored_values,
    import_file,
    preview_file,
)


@pytest.mark.parametrize(
    "text",
    [
        "46115",
        "46115.75",
        "03-Apr-26",
        "2026-04-03",
        "2026/04/03",
        "20260403",
        "3.4.26",
        "April 3, 2026",
        "3rd April 2026",
        "Fri, 03/04/2026",
        "03/04/2026 11:50 PM IST",
        "Fri Apr 03 2026 22:00:00 GMT+0530",
        "2026-04-02 19:00:00 UTC",
        "2026-04-02T19:00:00Z",
    ],
)
def test_date_is_read_as_3_april(text):
    assert parse_timestamp(text, "day_first").date() == date(2026, 4, 3)


@pytest.mark.parametrize(
    "text",
    [
        "31/02/2026",
        "April 2026",
        "3 Apr",
        "03/04",
        "2026",
        "10:30",
        "12",
        "030426",
        "soon",
        "9" * 30,
    ],
)
def test_impossible_or_incomplete_date_is_refused(text):
    with pytest.raises(CellError, match="invalid_date"):
        parse_timestamp(text, "day_first")


def test_date_in_the_other_order_is_refused():
    with pytest.raises(CellError, match="date_order_mismatch"):
        parse_timestamp("04/25/2026", "day_first")


@pytest.mark.parametrize(
    ("texts", "expected_order", "is_ambiguous"),
    [
        (["25/03/2026", "03/04/2026"], "day_first", False),
        (["9/17/2026 10:19pm", "10/3/2026 9:05am"], "month_first", False),
        (["03/04/2026"], "day_first", True),
        (["25/03/2026", "03/25/2026", "03/26/2026"], "month_first", True),
        (["2026-04-03", "03-Apr-26", "04/04/2026"], "day_first", False),
    ],
)
def test_sheet_has_one_date_order(texts, expected_order, is_ambiguous):
    assert detect_date_order(texts) == (expected_order, is_ambiguous)


def test_one_date_settles_the_order_of_the_others(manager_client):
    content = build_leads_csv(
        {"Date": "10/3/2025 9:05am"}, {"Date": "9/17/2025 10:19pm", "Mobile": "8123400002"}
    )

    import_file(manager_client, content)

    assert fetch_stored_values(manager_client, "createdAt") == [
        ("2025-10-03T03:35:00Z",),
        ("2025-09-17T16:49:00Z",),
    ]


def test_preview_states_an_unsettled_order(manager_client):
    preview = preview_file(manager_client, build_leads_csv({"Date": "03/04/2025"}))

    assert (preview["dateOrder"], preview["isDateOrderAmbiguous"]) == ("day_first", True)


def test_manager_switches_the_order(manager_client):
    content = build_leads_csv({"Date": "03/04/2025 12:00"})

    import_file(manager_client, content, dateOrder="month_first")

    assert fetch_stored_values(manager_client, "createdAt") == [("2025-03-04T06:30:00Z",)]
