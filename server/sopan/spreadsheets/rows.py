"""Validates the rows of a table. Nothing here needs the database."""

import dataclasses
from datetime import date, datetime
from decimal import Decimal
from typing import Any, NamedTuple

from sopan.applications.status import check_disbursement
from sopan.errors import InvalidFieldError
from sopan.limits import MAX_NAME_LENGTH
from sopan.models import ApplicationStatus, HoldReason
from sopan.spreadsheets.cells import CellError
from sopan.spreadsheets.columns import CellParser, build_cell_parser
from sopan.spreadsheets.dates import detect_date_order
from sopan.spreadsheets.files import Row
from sopan.spreadsheets.limits import MAX_LISTED_ERROR_COUNT, MAX_QUOTED_LENGTH
from sopan.spreadsheets.schemas import DateOrder, ImportOptions, RowError, RowErrorCode
from sopan.spreadsheets.schemas import ImportField as Field
from sopan.spreadsheets.tables import Table

FieldValues = dict[Field, Any]
FieldErrors = dict[Field, RowErrorCode]

DEFAULT_STATUS = (ApplicationStatus.NEW, None)
DISBURSEMENT_FIELDS = (Field.AMOUNT_DISBURSED, Field.DISBURSED_ON)


class ValidRow(NamedTuple):
    borrower_name: str
    borrower_phone: str
    borrower_email: str | None
    pan: str | None
    city: str | None
    source: str | None
    amount_requested: Decimal
    amount_sanctioned: Decimal | None
    amount_disbursed: Decimal | None
    disbursed_on: date | None
    status: ApplicationStatus
    hold_reason: HoldReason | None
    created_at: datetime | None
    loan_type_name: str | None
    lender_name: str | None
    assignee_name: str | None


@dataclasses.dataclass
class RowValidation:
    date_order: DateOrder
    is_date_order_ambiguous: bool
    rows_by_number: dict[int, ValidRow] = dataclasses.field(default_factory=dict)
    error_row_count: int = 0
    errors: list[RowError] = dataclasses.field(default_factory=list)
    missing_fields: set[Field] = dataclasses.field(default_factory=set)


def validate_rows(table: Table, options: ImportOptions) -> RowValidation:
    created_texts = _list_filled_cells(table, Field.CREATED_AT)
    date_texts = created_texts + _list_filled_cells(table, Field.DISBURSED_ON)
    detected_order, is_ambiguous = detect_date_order(date_texts)
    validation = RowValidation(options.date_order or detected_order, is_ambiguous)
    parsers = {
        field: build_cell_parser(field, table.header.get_cell(index), validation.date_order)
        for field, index in table.mapping.items()
    }
    required_fields = _list_required_fields(options, has_dates=bool(created_texts))

    for row in table.rows:
        values, errors = _parse_cells(table, row, parsers)
        for field in required_fields:
            if field not in values and field not in errors:
                errors[field] = RowErrorCode.REQUIRED
                validation.missing_fields.add(field)
        if Field.STATUS not in errors:
            errors = _find_status_errors(values) | errors
        if errors:
            _record_errors(validation, table, row, errors)
        else:
            values.setdefault(Field.AMOUNT_REQUESTED, options.default_amount)
            validation.rows_by_number[row.number] = _build_valid_row(values)
    return validation


def _list_filled_cells(table: Table, field: Field) -> list[str]:
    if field not in table.mapping:
        return []
    return [text for row in table.rows if (text := row.get_cell(table.mapping[field]))]


def _list_required_fields(options: ImportOptions, has_dates: bool) -> list[Field]:
    required_fields = [Field.BORROWER_NAME, Field.BORROWER_PHONE]
    if options.default_amount is None:
        required_fields.append(Field.AMOUNT_REQUESTED)
    if options.default_loan_type_id is None:
        required_fields.append(Field.LOAN_TYPE_NAME)
    # Among dated rows, today's date for an undated one would put it in the wrong month.
    if has_dates:
        required_fields.append(Field.CREATED_AT)
    return required_fields


def _parse_cells(
    table: Table, row: Row, parsers: dict[Field, CellParser]
) -> tuple[FieldValues, FieldErrors]:
    values, errors = {}, {}
    for field, column_index in table.mapping.items():
        try:
            if (value := parsers[field](row.get_cell(column_index))) is not None:
                values[field] = value
        except CellError as error:
            errors[field] = error.code
    if last_name := values.get(Field.BORROWER_LAST_NAME):
        values[Field.BORROWER_NAME] = _join_names(values.get(Field.BORROWER_NAME, ""), last_name)
        if len(values[Field.BORROWER_NAME]) > MAX_NAME_LENGTH:
            errors[Field.BORROWER_NAME] = RowErrorCode.TOO_LONG
    if table.mapping and _has_extra_cells(table, row):
        last_field = max(table.mapping, key=lambda field: table.mapping[field])
        errors[last_field] = RowErrorCode.EXTRA_CELLS
    return values, errors


def _has_extra_cells(table: Table, row: Row) -> bool:
    """In a CSV file, an unquoted delimiter shifts every later cell into the wrong column."""
    return table.sheet_name is None and 0 < table.header.cell_count < len(row.cells)


def _join_names(name: str, last_name: str) -> str:
    is_full_name = f" {last_name} ".casefold() in f" {name} ".casefold()
    return name if is_full_name else f"{name} {last_name}".strip()


def _find_status_errors(values: FieldValues) -> FieldErrors:
    status, _ = values.get(Field.STATUS, DEFAULT_STATUS)
    if status == ApplicationStatus.DISBURSED:
        return _find_disbursement_errors(values)
    if status == ApplicationStatus.SANCTIONED and Field.AMOUNT_SANCTIONED not in values:
        return {Field.AMOUNT_SANCTIONED: RowErrorCode.REQUIRED}
    return {
        field: RowErrorCode.STATUS_NOT_DISBURSED for field in DISBURSEMENT_FIELDS if field in values
    }


def _find_disbursement_errors(values: FieldValues) -> FieldErrors:
    if missing_fields := [field for field in DISBURSEMENT_FIELDS if field not in values]:
        return dict.fromkeys(missing_fields, RowErrorCode.REQUIRED)
    amount: Decimal = values[Field.AMOUNT_DISBURSED]
    try:
        check_disbursement(
            values.get(Field.AMOUNT_SANCTIONED, amount), amount, values[Field.DISBURSED_ON]
        )
    except InvalidFieldError as error:
        return {Field(name): RowErrorCode(code) for name, code in (error.fields or {}).items()}
    return {}


def _record_errors(validation: RowValidation, table: Table, row: Row, errors: FieldErrors) -> None:
    validation.error_row_count += 1
    remaining_count = MAX_LISTED_ERROR_COUNT - len(validation.errors)
    for field in [field for field in Field if field in errors][:remaining_count]:
        index = table.mapping.get(field)
        validation.errors.append(
            RowError(
                row_number=row.number,
                field=field,
                code=errors[field],
                column_header=None if index is None else table.columns[index].header,
                value=None if index is None else row.get_cell(index)[:MAX_QUOTED_LENGTH] or None,
            )
        )


def _build_valid_row(values: FieldValues) -> ValidRow:
    status, hold_reason = values.get(Field.STATUS, DEFAULT_STATUS)
    if status == ApplicationStatus.ON_HOLD:
        hold_reason = hold_reason or values.get(Field.HOLD_REASON)
    return ValidRow(
        borrower_name=values[Field.BORROWER_NAME],
        borrower_phone=values[Field.BORROWER_PHONE],
        borrower_email=values.get(Field.BORROWER_EMAIL),
        pan=values.get(Field.PAN),
        city=values.get(Field.CITY),
        source=values.get(Field.SOURCE),
        amount_requested=values[Field.AMOUNT_REQUESTED],
        amount_sanctioned=values.get(Field.AMOUNT_SANCTIONED, values.get(Field.AMOUNT_DISBURSED)),
        amount_disbursed=values.get(Field.AMOUNT_DISBURSED),
        disbursed_on=values.get(Field.DISBURSED_ON),
        status=status,
        hold_reason=hold_reason,
        created_at=values.get(Field.CREATED_AT),
        loan_type_name=values.get(Field.LOAN_TYPE_NAME),
        lender_name=values.get(Field.LENDER_NAME),
        assignee_name=values.get(Field.ASSIGNEE_NAME),
    )
