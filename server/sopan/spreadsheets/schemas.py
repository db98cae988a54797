from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import NonNegativeInt

from sopan.fields import RequestedAmount
from sopan.schemas import ApiModel


class ImportField(StrEnum):
    """What a column can hold, in display order."""

    BORROWER_NAME = "borrowerName"
    BORROWER_PHONE = "borrowerPhone"
    AMOUNT_REQUESTED = "amountRequested"
    LOAN_TYPE_NAME = "loanTypeName"
    LENDER_NAME = "lenderName"
    STATUS = "status"
    CREATED_AT = "createdAt"
    ASSIGNEE_NAME = "assigneeName"
    AMOUNT_SANCTIONED = "amountSanctioned"
    AMOUNT_DISBURSED = "amountDisbursed"
    DISBURSED_ON = "disbursedOn"
    HOLD_REASON = "holdReason"
    BORROWER_LAST_NAME = "borrowerLastName"
    BORROWER_EMAIL = "borrowerEmail"
    PAN = "pan"
    CITY = "city"
    SOURCE = "source"


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class RowErrorCode(StrEnum):
    """Why a row cannot be imported. The app translates each value."""

    REQUIRED = auto()
    INVALID = auto()
    TOO_LONG = auto()
    FORMULA_ERROR = auto()
    EXTRA_CELLS = auto()
    CHARACTERS_LOST = auto()
    INVALID_PHONE = auto()
    MULTIPLE_PHONES = auto()
    DIGITS_LOST = auto()
    INVALID_EMAIL = auto()
    INVALID_PAN = auto()
    INVALID_AMOUNT = auto()
    AMOUNT_IS_RANGE = auto()
    AMOUNT_UNIT_MISSING = auto()
    AMOUNT_NOT_POSITIVE = auto()
    AMOUNT_TOO_LARGE = auto()
    ABOVE_SANCTIONED = auto()
    INVALID_DATE = auto()
    DATE_ORDER_MISMATCH = auto()
    DATE_IN_FUTURE = auto()
    UNKNOWN_STATUS = auto()
    STATUS_NOT_DISBURSED = auto()


class ImportOptions(ApiModel):
    sheet_name: str | None = None
    # A zero-based column index, or None to leave the field out. An absent field is detected.
    mapping: dict[ImportField, NonNegativeInt | None] | None = None
    date_order: DateOrder | None = None
    default_loan_type_id: UUID | None = None
    default_amount: RequestedAmount | None = None
    default_assignee_id: UUID | None = None


class SheetColumn(ApiModel):
    index: int
    header: str
    sample_value: str | None


class FieldMapping(ApiModel):
    field: ImportField
    column_index: int | None


class RowError(ApiModel):
    row_number: int
    field: ImportField
    code: RowErrorCode
    column_header: str | None
    value: str | None


class ImportPreview(ApiModel):
    options: ImportOptions
    sheet_names: list[str]
    sheet_name: str | None
    columns: list[SheetColumn]
    mapping: list[FieldMapping]
    date_order: DateOrder
    is_date_order_ambiguous: bool
    total_row_count: int
    valid_row_count: int
    duplicate_row_numbers: list[int]
    error_row_count: int
    # The first MAX_LISTED_ERROR_COUNT errors. A row can have several.
    errors: list[RowError]
    # True while a row lacks the value and `options` has no default for it.
    needs_default_loan_type: bool
    needs_default_amount: bool
    new_lender_names: list[str]
    new_loan_type_names: list[str]
    unmatched_assignee_names: list[str]


class ImportResult(ApiModel):
    # None when no row was imported.
    id: UUID | None
    imported_row_count: int
    duplicate_row_numbers: list[int]
    errors: list[RowError]


class ImportSummary(ApiModel):
    id: UUID
    file_name: str
    row_count: int
    created_at: datetime


class ImportUndoResult(ApiModel):
    deleted_row_count: int
    kept_row_count: int
