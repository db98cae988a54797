"""Decides what an upload would add. The preview reports this plan and the import stores it."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, literal, select
from sqlalchemy.orm import Session

from sopan.applications.references import check_assignee, check_catalog_entries
from sopan.applications.visibility import is_visible_to
from sopan.clock import BUSINESS_TIME_ZONE
from sopan.models import Application, Lender, LoanType, Member
from sopan.spreadsheets.names import NameIndex, load_catalog_index, load_member_index
from sopan.spreadsheets.rows import ValidRow
from sopan.spreadsheets.upload import ParsedUpload

# Phone, loan type id, lender id and requested amount.
MatchKey = tuple[str, UUID | None, UUID | None, Decimal]


@dataclass(frozen=True)
class ImportPlan:
    ready_rows: list[ValidRow]
    duplicate_row_numbers: list[int]
    loan_types: NameIndex
    lenders: NameIndex
    assignees: NameIndex
    new_loan_type_names: list[str]
    new_lender_names: list[str]
    unmatched_assignee_names: list[str]


def plan_import(session: Session, manager: Member, upload: ParsedUpload) -> ImportPlan:
    default_loan_type_id = upload.options.default_loan_type_id
    default_assignee_id = upload.options.default_assignee_id or manager.id
    check_catalog_entries(session, manager, default_loan_type_id, lender_id=None)
    check_assignee(session, manager, default_assignee_id)
    loan_types = load_catalog_index(session, manager.org_id, LoanType, default_loan_type_id)
    lenders = load_catalog_index(session, manager.org_id, Lender)
    assignees = load_member_index(session, manager.org_id, default_assignee_id)

    rows_by_number = upload.validation.rows_by_number
    phones = {row.borrower_phone for row in rows_by_number.values()}
    creation_dates = _load_creation_dates(session, manager, phones)
    rows, duplicate_row_numbers, earlier_rows = [], [], set()
    for row_number, row in rows_by_number.items():
        if row in earlier_rows or _is_stored(row, creation_dates, loan_types, lenders):
            duplicate_row_numbers.append(row_number)
        else:
            rows.append(row)
            earlier_rows.add(row)

    return ImportPlan(
        ready_rows=rows,
        duplicate_row_numbers=duplicate_row_numbers,
        loan_types=loan_types,
        lenders=lenders,
        assignees=assignees,
        new_loan_type_names=loan_types.list_unknown_names(row.loan_type_name for row in rows),
        new_lender_names=lenders.list_unknown_names(row.lender_name for row in rows),
        unmatched_assignee_names=assignees.list_unknown_names(row.assignee_name for row in rows),
    )


def _load_creation_dates(
    session: Session, manager: Member, phones: set[str]
) -> dict[MatchKey, set[date]]:
    applications = session.execute(
        select(
            Application.borrower_phone,
            Application.loan_type_id,
            Application.lender_id,
            Application.amount_requested,
            Application.created_at,
        ).where(
            is_visible_to(manager),
            Application.borrower_phone == any_(literal(list(phones), ARRAY(Text))),
        )
    )
    creation_dates: dict[MatchKey, set[date]] = defaultdict(set)
    for phone, loan_type_id, lender_id, amount, created_at in applications:
        created_on = created_at.astimezone(BUSINESS_TIME_ZONE).date()
        creation_dates[phone, loan_type_id, lender_id, amount].add(created_on)
    return creation_dates


def _is_stored(
    row: ValidRow,
    creation_dates: dict[MatchKey, set[date]],
    loan_types: NameIndex,
    lenders: NameIndex,
) -> bool:
    lender_id = lenders.find_id(row.lender_name)
    # A lender that does not exist yet must not match an application without a lender.
    if row.lender_name and lender_id is None:
        return False
    loan_type_id = loan_types.find_id(row.loan_type_name)
    dates = creation_dates.get((row.borrower_phone, loan_type_id, lender_id, row.amount_requested))
    return dates is not None and (row.created_at is None or row.created_at.date() in dates)
