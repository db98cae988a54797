"""Writes applications as an XLSX file that the import reads back."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import IO

from sqlalchemy import select
from sqlalchemy.orm import Session
from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

from sopan.applications.filters import build_filter_conditions
from sopan.applications.queries import ASSIGNEE_NAME, LENDER_NAME, LOAN_TYPE_NAME
from sopan.applications.schemas import ApplicationFilters
from sopan.applications.visibility import is_visible_to
from sopan.clock import BUSINESS_TIME_ZONE
from sopan.errors import ContentTooLargeError, ErrorCode
from sopan.models import Application, Member
from sopan.spreadsheets.limits import EXCEL_MAX_ROW_COUNT

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
FETCH_ROW_COUNT = 1_000
COLUMN_WIDTH = 22

TEXT_FORMAT = "@"
DATE_FORMAT = "dd-mmm-yyyy"
TIMESTAMP_FORMAT = "dd-mmm-yyyy hh:mm"
AMOUNT_FORMAT = r"[>=10000000]##\,##\,##\,##0.00;[>=100000]##\,##\,##0.00;#,##0.00"

COLUMNS = (
    ("Borrower name", Application.borrower_name, TEXT_FORMAT),
    ("Mobile", Application.borrower_phone, TEXT_FORMAT),
    ("Email", Application.borrower_email, TEXT_FORMAT),
    ("PAN", Application.pan, TEXT_FORMAT),
    ("City", Application.city, TEXT_FORMAT),
    ("Loan type", LOAN_TYPE_NAME, TEXT_FORMAT),
    ("Lender", LENDER_NAME, TEXT_FORMAT),
    ("Status", Application.status, TEXT_FORMAT),
    ("Hold reason", Application.hold_reason, TEXT_FORMAT),
    ("Requested (₹)", Application.amount_requested, AMOUNT_FORMAT),
    ("Sanctioned (₹)", Application.amount_sanctioned, AMOUNT_FORMAT),
    ("Disbursed (₹)", Application.amount_disbursed, AMOUNT_FORMAT),
    ("Disbursed on", Application.disbursed_on, DATE_FORMAT),
    ("Source", Application.source, TEXT_FORMAT),
    ("Assigned to", ASSIGNEE_NAME, TEXT_FORMAT),
    ("Created", Application.created_at, TIMESTAMP_FORMAT),
)


def write_export(
    session: Session, manager: Member, filters: ApplicationFilters, output_file: IO[bytes]
) -> None:
    rows = session.execute(
        select(*(column for _, column, _ in COLUMNS))
        .where(is_visible_to(manager), *build_filter_conditions(filters))
        .order_by(Application.created_at, Application.id)
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    with Workbook(output_file, {"constant_memory": True}) as workbook:
        formats = [workbook.add_format({"num_format": pattern}) for _, _, pattern in COLUMNS]
        worksheet = workbook.add_worksheet("Applications")
        worksheet.set_column(0, len(COLUMNS) - 1, COLUMN_WIDTH)
        worksheet.freeze_panes(1, 1)
        headers = [header for header, _, _ in COLUMNS]
        worksheet.write_row(0, 0, headers, workbook.add_format({"bold": True}))
        for row_index, row in enumerate(rows, start=1):
            # XlsxWriter would drop further rows without an exception.
            if row_index == EXCEL_MAX_ROW_COUNT:
                raise ContentTooLargeError(
                    ErrorCode.TOO_MANY_ROWS, f"export exceeds {EXCEL_MAX_ROW_COUNT} rows"
                )
            for column_index, value in enumerate(row):
                _write_cell(worksheet, (row_index, column_index), value, formats[column_index])


def _write_cell(
    worksheet: Worksheet, position: tuple[int, int], value: object, cell_format: Format
) -> None:
    match value:
        case StrEnum():
            worksheet.write_string(*position, value.replace("_", " ").capitalize(), cell_format)
        # XlsxWriter takes a string in <r> tags for its own markup and would not escape it.
        case str() if value.startswith("<r>") and value.endswith("</r>"):
            worksheet.write_rich_string(*position, value[0], value[1], value[2:], cell_format)
        case str():
            worksheet.write_string(*position, value, cell_format)
        case Decimal():
            worksheet.write_number(*position, value, cell_format)
        case datetime():
            local_time = value.astimezone(BUSINESS_TIME_ZONE).replace(tzinfo=None)
            worksheet.write_datetime(*position, local_time, cell_format)
        case date():
            worksheet.write_datetime(*position, value, cell_format)
