"""Finds the table in a file: its sheet, its header, its columns and its data rows."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice, takewhile

from openpyxl.utils import get_column_letter

from sopan.errors import (
    ContentTooLargeError,
    ErrorCode,
    FieldErrorCode,
    InvalidFieldError,
    UnprocessableContentError,
)
from sopan.spreadsheets.cells import is_mobile, split_words
from sopan.spreadsheets.files import Row, Sheet, open_sheets
from sopan.spreadsheets.headers import detect_mapping, normalise_header
from sopan.spreadsheets.limits import HEADER_SEARCH_ROW_COUNT, MAX_QUOTED_LENGTH, MAX_ROW_COUNT
from sopan.spreadsheets.schemas import ImportField, ImportOptions, SheetColumn

IDENTIFYING_FIELDS = {ImportField.BORROWER_NAME, ImportField.BORROWER_PHONE}
MISSING_HEADER = Row(number=0, cells=[], cell_count=0)
TOTAL_LABEL_PATTERN = re.compile(r"(?:\w+ ){0,2}(?:sub)?totals?(?: amount| \d.*)?|कुल(?: योग)?")


@dataclass(frozen=True)
class Table:
    sheet_names: list[str]
    sheet_name: str | None
    header: Row
    columns: list[SheetColumn]
    mapping: dict[ImportField, int]
    rows: list[Row]


def read_table(content: bytes, options: ImportOptions) -> Table:
    sheets = open_sheets(content)
    sheet, header = _select_sheet(sheets, options.sheet_name)
    mapping = _build_mapping(header, options.mapping or {})
    rows = list(islice(_read_data_rows(sheet, header, mapping), MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise ContentTooLargeError(ErrorCode.TOO_MANY_ROWS, f"sheet exceeds {MAX_ROW_COUNT} rows")
    columns = _describe_columns(header, rows)
    if any(column_index >= len(columns) for column_index in mapping.values()):
        raise InvalidFieldError(
            "mapping", FieldErrorCode.INVALID, f"column index must be below {len(columns)}"
        )
    sheet_names = [sheet.name for sheet in sheets if sheet.name]
    return Table(sheet_names, sheet.name, header, columns, mapping, rows)


def _select_sheet(sheets: list[Sheet], sheet_name: str | None) -> tuple[Sheet, Row]:
    """Return the named sheet, or else the first with the most known columns, and its header."""
    candidates = []
    for sheet in sheets:
        top_rows = list(islice(sheet.read_rows(), HEADER_SEARCH_ROW_COUNT + 1))
        header = _find_header(top_rows[:HEADER_SEARCH_ROW_COUNT])
        if sheet_name and sheet.name == sheet_name:
            return sheet, header
        if top_rows and top_rows[-1] != header:
            candidates.append((sheet, header))
    if sheet_name:
        raise InvalidFieldError("sheetName", FieldErrorCode.INVALID, "is not a sheet of the file")
    if not candidates:
        raise UnprocessableContentError(ErrorCode.FILE_EMPTY, "file has no data row")
    return max(candidates, key=lambda candidate: _score_header(candidate[1]))


def _score_header(row: Row) -> tuple[bool, int]:
    fields = detect_mapping(row.cells).keys()
    return fields >= IDENTIFYING_FIELDS, len(fields)


def _find_header(top_rows: list[Row]) -> Row:
    for row in top_rows:
        if detect_mapping(row.cells).keys() >= IDENTIFYING_FIELDS:
            return row
    # The spellings are unknown, so the manager will map the columns. A header precedes the
    # first mobile number and has no numeric cell.
    leading_rows = takewhile(lambda row: not _has_mobile(row), top_rows)
    candidates = [row for row in leading_rows if not any(map(str.isdigit, row.cells))]
    return max(
        candidates,
        key=lambda row: (_score_header(row), sum(map(bool, row.cells))),
        default=MISSING_HEADER,
    )


def _build_mapping(header: Row, overrides: dict[ImportField, int | None]) -> dict[ImportField, int]:
    detected_mapping = {
        field: column_index
        for field, column_index in detect_mapping(header.cells).items()
        if column_index not in overrides.values()
    }
    return {
        field: column_index
        for field, column_index in (detected_mapping | overrides).items()
        if column_index is not None
    }


def _read_data_rows(sheet: Sheet, header: Row, mapping: dict[ImportField, int]) -> Iterator[Row]:
    for row in sheet.read_rows():
        if row.number > header.number and (
            _has_mobile(row) or not _is_layout_row(row, header, mapping)
        ):
            yield row


def _is_layout_row(row: Row, header: Row, mapping: dict[ImportField, int]) -> bool:
    """Recognise a total, a repeated header, and a row that is blank in every mapped column."""
    first_text = next(filter(None, row.cells))
    if TOTAL_LABEL_PATTERN.fullmatch(" ".join(split_words(first_text))):
        return True
    return bool(mapping) and all(
        not row.get_cell(index)
        or normalise_header(row.get_cell(index)) == normalise_header(header.get_cell(index))
        for index in mapping.values()
    )


def _has_mobile(row: Row) -> bool:
    return any(map(is_mobile, row.cells))


def _describe_columns(header: Row, rows: list[Row]) -> list[SheetColumn]:
    columns = []
    for index in range(max(len(row.cells) for row in [header, *rows])):
        sample_value = next(filter(None, (row.get_cell(index) for row in rows)), "")
        columns.append(
            SheetColumn(
                index=index,
                header=header.get_cell(index)[:MAX_QUOTED_LENGTH] or get_column_letter(index + 1),
                sample_value=sample_value[:MAX_QUOTED_LENGTH] or None,
            )
        )
    return columns
