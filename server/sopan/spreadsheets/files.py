"""Reads XLSX, XLS and CSV files as rows of text. The content decides the format, not the name."""

import csv
import io
import math
import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from itertools import islice
from typing import NamedTuple
from zipfile import ZipFile

import charset_normalizer
import openpyxl
import xlrd
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from sopan.errors import (
    ApiError,
    ContentTooLargeError,
    ErrorCode,
    UnprocessableContentError,
    UnsupportedMediaTypeError,
)
from sopan.spreadsheets.headers import detect_mapping
from sopan.spreadsheets.limits import (
    EXCEL_MAX_ROW_COUNT,
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_UNPACKED_BYTES,
)

CSV_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
CSV_DELIMITERS = ",;\t|"
# HTML, PDF, or the signature of a binary file.
OTHER_FORMAT_PATTERN = re.compile(r"\s*<|%PDF|.{0,16}\x00", re.DOTALL)
# An encrypted XLSX file is a container like an XLS file, with a stream of this name.
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")


class Row(NamedTuple):
    number: int
    cells: list[str]
    # Counts the trailing blank cells too, which `cells` omits.
    cell_count: int

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    # None for a CSV file.
    name: str | None
    read_values: Callable[[], Iterable[Sequence[object]]]

    def read_rows(self) -> Iterator[Row]:
        """Yield the rows that are not blank, numbered as a spreadsheet program shows them."""
        with _refuse_unreadable_file():
            for row_number, values in enumerate(self.read_values(), start=1):
                cells = [_format_value(value) for value in values[:MAX_COLUMN_COUNT]]
                while cells and not cells[-1]:
                    cells.pop()
                if cells:
                    yield Row(row_number, cells, len(values))


def open_sheets(content: bytes) -> list[Sheet]:
    """Return the sheets that are not hidden."""
    with _refuse_unreadable_file():
        file_format = xlrd.inspect_format(content=content) if content else None
        if file_format == "xlsx":
            return _open_xlsx(content)
        if file_format == "xls":
            return _open_xls(content)
        return [_open_csv(content)]


@contextmanager
def _refuse_unreadable_file() -> Iterator[None]:
    try:
        yield
    except ApiError:
        raise
    # On a damaged file the readers raise many unrelated types, from KeyError to zlib.error.
    except Exception as error:
        raise UnprocessableContentError(
            ErrorCode.FILE_UNREADABLE, f"file is damaged: {type(error).__name__}: {error}"
        ) from error


def _open_xlsx(content: bytes) -> list[Sheet]:
    with ZipFile(io.BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise ContentTooLargeError(
                ErrorCode.WORKBOOK_TOO_LARGE, f"unpacked file exceeds {MAX_UNPACKED_BYTES} bytes"
            )
    workbook = openpyxl.load_workbook(
        io.BytesIO(content), read_only=True, data_only=True, keep_links=False
    )
    return [
        Sheet(worksheet.title, partial(_read_xlsx_values, worksheet))
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def _read_xlsx_values(worksheet: Worksheet) -> Iterator[list[object]]:
    # Some exporters declare a wrong sheet size, at which openpyxl would stop reading.
    worksheet.reset_dimensions()
    for values in islice(worksheet.iter_rows(values_only=True), EXCEL_MAX_ROW_COUNT):
        yield [
            unescape(value) if isinstance(value, str) else value
            for value in values[:MAX_COLUMN_COUNT]
        ]


def _open_xls(content: bytes) -> list[Sheet]:
    try:
        workbook = xlrd.open_workbook(
            file_contents=content, ragged_rows=True, logfile=io.StringIO()
        )
    except xlrd.XLRDError as error:
        if "encrypted" in str(error) or ENCRYPTED_STREAM_NAME in content:
            raise UnprocessableContentError(
                ErrorCode.FILE_PASSWORD_PROTECTED, "file is encrypted with a password"
            ) from error
        raise
    return [
        Sheet(worksheet.name, partial(_read_xls_values, worksheet, workbook.datemode))
        for worksheet in workbook.sheets()
        if worksheet.visibility == 0
    ]


def _read_xls_values(worksheet: xlrd.sheet.Sheet, date_mode: int) -> Iterator[list[object]]:
    for cells in worksheet.get_rows():
        yield [_get_xls_value(cell, date_mode) for cell in cells]


def _get_xls_value(cell: xlrd.sheet.Cell, date_mode: int) -> object:
    if cell.ctype == xlrd.XL_CELL_ERROR:
        return xlrd.error_text_from_code[cell.value]
    # A larger number in a date format, such as a phone number, overflows `datetime`.
    if cell.ctype == xlrd.XL_CELL_DATE and 0 < cell.value < 100_000:
        return xlrd.xldate_as_datetime(cell.value, date_mode)
    return cell.value


def _open_csv(content: bytes) -> Sheet:
    matches = charset_normalizer.from_bytes(content, cp_isolation=CSV_ENCODINGS, threshold=math.inf)
    # `matches.best()` takes a short UTF-8 file with ₹ for Windows-1252.
    match = min(matches, key=lambda match: match.encoding != "utf_8", default=None)
    text = str(match)
    if match is None or OTHER_FORMAT_PATTERN.match(text):
        raise UnsupportedMediaTypeError(
            ErrorCode.UNSUPPORTED_FILE_TYPE, "file is not XLSX, XLS or CSV"
        )
    lines = io.StringIO(text, newline="").readlines()
    delimiter = _find_header_delimiter(lines[:HEADER_SEARCH_ROW_COUNT])
    # Without `strict`, an unclosed quote would swallow every later row.
    return Sheet(
        None, partial(csv.reader, lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    )


def _find_header_delimiter(lines: list[str]) -> str:
    """`csv.Sniffer` is misled by title rows and by the commas of 12,50,000."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        rows = [line.split(delimiter, MAX_COLUMN_COUNT) for line in lines if delimiter in line]
        return max((len(detect_mapping(cells)) for cells in rows), default=0), len(rows)

    return max(CSV_DELIMITERS, key=score_delimiter)


def _format_value(value: object) -> str:
    if value is None:
        return ""
    # Excel keeps 15 significant digits. Further digits are binary rounding noise.
    return f"{value:.15g}" if isinstance(value, float) else str(value).strip()
