import pytest

from tests.spreadsheets.builders import build_leads_csv, list_errors, preview_file

DISBURSED = {"Status": "DISB", "Sanc Amt": "4L", "Disb Amt": "4L", "Disb Date": "25/03/2025"}


@pytest.mark.parametrize(
    ("cells", "field", "code"),
    [
        ({"Name": ""}, "borrowerName", "required"),
        ({"Name": "a" * 121}, "borrowerName", "too_long"),
        ({"Name": "a" * 60, "Surname": "b" * 60}, "borrowerName", "too_long"),
        ({"Name": "?????? ?????"}, "borrowerName", "characters_lost"),
        ({"Name": "Asha\x00"}, "borrowerName", "invalid"),
        ({"Mobile": "9.18123E+11"}, "borrowerPhone", "digits_lost"),
        ({"Mobile": "8123400001 / 8123400002"}, "borrowerPhone", "multiple_phones"),
        ({"Email": "asha@gmail"}, "borrowerEmail", "invalid_email"),
        ({"PAN": "ABC"}, "pan", "invalid_pan"),
        ({"Amount": "5-10 lakh"}, "amountRequested", "amount_is_range"),
        ({"Amount": "-5000"}, "amountRequested", "amount_not_positive"),
        ({"Amount": "11 Cr"}, "amountRequested", "amount_too_large"),
        ({"Bank": "#N/A"}, "lenderName", "formula_error"),
        ({"Date": "31/02/2026"}, "createdAt", "invalid_date"),
        ({"Date": "01/01/2099"}, "createdAt", "date_in_future"),
        ({"Status": "Not approved"}, "status", "unknown_status"),
        ({"Status": "APPROVED"}, "amountSanctioned", "required"),
        ({"Status": "LOGIN", "Disb Amt": "4L"}, "amountDisbursed", "status_not_disbursed"),
        (DISBURSED | {"Disb Amt": ""}, "amountDisbursed", "required"),
        (DISBURSED | {"Disb Amt": "5L"}, "amountDisbursed", "above_sanctioned"),
        (DISBURSED | {"Disb Date": ""}, "disbursedOn", "required"),
        (DISBURSED | {"Disb Date": "soon"}, "disbursedOn", "invalid_date"),
        (DISBURSED | {"Disb Date": "01/01/2099"}, "disbursedOn", "date_in_future"),
    ],
)
def test_row_error_names_field_and_cause(manager_client, cells, field, code):
    assert list_errors(preview_file(manager_client, build_leads_csv(cells))) == [(2, field, code)]


def test_row_error_quotes_header_and_value(manager_client):
    [error] = preview_file(manager_client, build_leads_csv({"Mobile": "812345678"}))["errors"]

    assert (error["columnHeader"], error["value"]) == ("Mobile", "812345678")


def test_undated_row_among_dated_rows_is_an_error(manager_client):
    preview = preview_file(manager_client, build_leads_csv({"Date": "25/03/2025"}, {"Date": ""}))

    assert list_errors(preview) == [(3, "createdAt", "required")]


def test_unquoted_delimiter_is_an_error(manager_client):
    content = b"Mobile,Amount,Product,Name,City\n8123400001,5L,Home loan,Verma, Asha,Pune\n"

    assert list_errors(preview_file(manager_client, content)) == [(2, "city", "extra_cells")]


def test_error_list_is_capped_and_its_count_is_exact(manager_client):
    preview = preview_file(manager_client, build_leads_csv(*[{"Mobile": "812", "Name": ""}] * 120))

    assert (len(preview["errors"]), preview["errorRowCount"]) == (100, 120)
