"""Builds files in memory and sends them to the import routes."""

import csv
import io
import json
import struct
from datetime import date

import xlsxwriter

HEADER = ["Name", "Mobile", "Loan Type", "Amount"]
ASHA = ["Asha Verma", "8123400001", "Home loan", "500000"]
IMRAN = ["Imran Shaikh", "8123400002", "Car loan", "12,50,000"]


def build_csv(rows, encoding="utf-8", **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


def build_leads_csv(*overrides):
    """Return a CSV file with a valid row for each dict, whose items replace or add columns."""
    records = [dict(zip(HEADER, ASHA, strict=True)) | override for override in overrides]
    return build_csv([records[0].keys(), *(record.values() for record in records)])


def build_xlsx(rows_by_sheet_name, hidden_sheet_name=None):
    output = io.BytesIO()
    with xlsxwriter.Workbook(output, {"default_date_format": "dd/mm/yyyy"}) as workbook:
        for sheet_name, rows in rows_by_sheet_name.items():
            worksheet = workbook.add_worksheet(sheet_name)
            if sheet_name == hidden_sheet_name:
                worksheet.hide()
            for row_index, row in enumerate(rows):
                worksheet.write_row(row_index, 0, row)
    return output.getvalue()


def build_xls(rows, is_encrypted=False):
    """Return a BIFF8 workbook with one sheet. No dependency writes this format."""
    end_record = pack_record(0x000A, "")
    workbook = pack_record(0x0809, "HH12x", 0x0600, 0x0005)
    if is_encrypted:
        workbook += pack_record(0x002F, "6x")
    # Cell format 0 is General and cell format 1 is a date.
    workbook += pack_record(0x00E0, "HH16x", 0, 0) + pack_record(0x00E0, "HH16x", 0, 14)
    sheet_offset = len(workbook) + 17 + len(end_record)
    workbook += pack_record(0x0085, "I2xBx5s", sheet_offset, 5, b"Leads") + end_record
    workbook += pack_record(0x0809, "HH12x", 0x0600, 0x0010)
    for row_index, row in enumerate(rows):
        for column_index, value in enumerate(row):
            workbook += pack_cell((row_index, column_index), value)
    return build_compound_file("Workbook", workbook + end_record)


def pack_record(record_type, layout, *values):
    payload = struct.pack(f"<{layout}", *values)
    return struct.pack("<HH", record_type, len(payload)) + payload


def pack_cell(position, value):
    if isinstance(value, str):
        text = value.encode("utf-16-le")
        return pack_record(0x0204, f"HHHHB{len(text)}s", *position, 0, len(value), 1, text)
    if isinstance(value, date):
        return pack_record(0x0203, "HHHd", *position, 1, (value - date(1899, 12, 30)).days)
    return pack_record(0x0203, "HHHd", *position, 0, value)


def build_compound_file(stream_name, stream):
    """Return an OLE2 file: header, allocation table, directory, and a stream of 8 sectors."""

    def pack_entry(name, entry_type, child_index, first_sector, size):
        encoded_name = f"{name}\0".encode("utf-16-le")
        values = (len(encoded_name), entry_type, -1, -1, child_index, first_sector, size)
        return struct.pack("<64sHBx3i36x2i4x", encoded_name, *values)

    header = bytes.fromhex("d0cf11e0a1b11ae1") + struct.pack(
        "<16x5H10x9i", 0x3E, 3, 0xFFFE, 9, 6, 1, 1, 0, 4096, -2, 0, -2, 0, 0
    )
    allocation_table = struct.pack("<10i", -3, -2, *range(3, 10), -2)
    directory = pack_entry("Root Entry", 5, 1, -2, 0) + pack_entry(stream_name, 2, -1, 2, 4096)
    return (
        header.ljust(512, b"\xff")
        + allocation_table.ljust(512, b"\xff")
        + directory.ljust(512, b"\0")
        + stream.ljust(4096, b"\0")
    )


def post_file(client, path, content, **options):
    files = {"file": ("leads.csv", content)}
    return client.post(path, files=files, data={"options": json.dumps(options, default=str)})


def preview_file(client, content, **options):
    return post_file(client, "/imports/preview", content, **options).raise_for_status().json()


def import_file(client, content, **options):
    return post_file(client, "/imports", content, **options).raise_for_status().json()


def list_errors(body):
    return [(error["rowNumber"], error["field"], error["code"]) for error in body["errors"]]


def fetch_stored_values(client, *fields):
    """Return `fields` of each application that `client` sees, in the order of their phones."""
    rows = sorted(client.get("/applications").json()["items"], key=lambda row: row["borrowerPhone"])
    applications = [client.get(f"/applications/{row['id']}").json() for row in rows]
    return [tuple(application[field] for field in fields) for application in applications]
