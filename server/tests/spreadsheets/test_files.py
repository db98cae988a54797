import csv
import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.spreadsheets.builders import (
    ASHA,
    HEADER,
    IMRAN,
    build_compound_file,
    build_csv,
    build_leads_csv,
    build_xls,
    build_xlsx,
    fetch_stored_values,
    import_file,
    post_file,
)
from tests.support.responses import get_error

ROWS = [HEADER, ["José D’Souza", *ASHA[1:]], IMRAN]
PADDED_ROWS = [[f" {cell} " for cell in row] for row in [map(str.upper, HEADER), *ROWS[1:]]]
READABLE_FILES = {
    "clean": build_csv(ROWS),
    "semicolons": build_csv(ROWS, delimiter=";"),
    "pipes": build_csv(ROWS, delimiter="|"),
    "utf-8 with BOM": build_csv(ROWS, "utf-8-sig"),
    "utf-16 with tabs": build_csv(ROWS, "utf-16", delimiter="\t"),
    "windows-1252": build_csv(ROWS, "cp1252"),
    "LF": build_csv(ROWS, lineterminator="\n"),
    "CR": build_csv(ROWS, lineterminator="\r"),
    "all quoted": build_csv(ROWS, quoting=csv.QUOTE_ALL),
    "case and spaces": build_csv(PADDED_ROWS),
    "title rows": build_csv([["MIS, April, Pune"], [], *ROWS], delimiter=";"),
    "xlsx": build_xlsx({"Leads": ROWS}),
    "xls": build_xls(ROWS),
}
REFUSED_FILES = {
    "no bytes": (b"", 422, "file_empty"),
    "header only": (build_csv([HEADER]), 422, "file_empty"),
    "blank workbook": (build_xlsx({"Leads": []}), 422, "file_empty"),
    "truncated xlsx": (build_xlsx({"Leads": ROWS})[:2000], 422, "file_unreadable"),
    "truncated xls": (build_xls(ROWS)[:600], 422, "file_unreadable"),
    "unclosed quote": (b'Name,Mobile\n"Asha,1\nImran,2\n', 422, "file_unreadable"),
    "encrypted xlsx": (
        build_compound_file("EncryptedPackage", b""),
        422,
        "file_password_protected",
    ),
    "encrypted xls": (build_xls(ROWS, is_encrypted=True), 422, "file_password_protected"),
    "pdf": (b"%PDF-1.7\n1 0 obj\n", 415, "unsupported_file_type"),
    "jpeg": (b"\xff\xd8\xff\xe0\x00\x10JFIF\x00", 415, "unsupported_file_type"),
    "html": (b"<table>\n<tr><td>Name</td></tr>", 415, "unsupported_file_type"),
}


@pytest.mark.parametrize("variant", READABLE_FILES)
def test_file_format_does_not_change_the_result(manager_client, variant):
    import_file(manager_client, READABLE_FILES[variant])

    stored_values = fetch_stored_values(
        manager_client, "borrowerName", "borrowerPhone", "amountRequested"
    )
    assert stored_values == [
        ("José D’Souza", "+918123400001", "500000.00"),
        ("Imran Shaikh", "+918123400002", "1250000.00"),
    ]


@pytest.mark.parametrize("cells", [{"Amount": "₹5,00,000"}, {"Mobile": "\u202a8123400001\u202c"}])
def test_short_utf_8_file_is_not_read_as_windows_1252(manager_client, cells):
    assert import_file(manager_client, build_leads_csv(cells))["importedRowCount"] == 1


@pytest.mark.parametrize("build_file", [build_xls, lambda rows: build_xlsx({"Leads": rows})])
def test_number_and_date_cells_are_read(manager_client, build_file):
    rows = [[*HEADER, "Date"], ["Asha", 8123456789.0, "Home loan", 1.1 * 100_000, date(2025, 4, 3)]]

    import_file(manager_client, build_file(rows), dateOrder="month_first")

    stored_values = fetch_stored_values(
        manager_client, "borrowerPhone", "amountRequested", "createdAt"
    )
    assert stored_values == [("+918123456789", "110000.00", "2025-04-02T18:30:00Z")]


@pytest.mark.parametrize("variant", REFUSED_FILES)
def test_refusal_names_the_cause(manager_client, variant):
    content, status_code, code = REFUSED_FILES[variant]

    assert get_error(post_file(manager_client, "/imports/preview", content)) == (status_code, code)


def test_file_above_10_mb_is_refused(manager_client):
    response = post_file(manager_client, "/imports", b"a" * (10 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "file_too_large")


def test_sheet_above_50000_rows_is_refused(manager_client):
    response = post_file(manager_client, "/imports", build_csv([HEADER, *[ASHA] * 50_001]))

    assert get_error(response) == (413, "too_many_rows")


def test_workbook_that_unpacks_above_100_mb_is_refused(manager_client):
    content = io.BytesIO(build_xlsx({"Leads": ROWS}))
    with ZipFile(content, "a", ZIP_DEFLATED, compresslevel=1) as archive:
        for index in range(100):
            archive.writestr(f"xl/media/{index}.bin", bytes(1024 * 1024))

    response = post_file(manager_client, "/imports", content.getvalue())

    assert get_error(response) == (413, "workbook_too_large")
