"""Reads of applications."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Select, case, func, literal_column, select
from sqlalchemy.orm import Session

from sopan.applications.filters import build_filter_conditions
from sopan.applications.schemas import (
    ApplicationListParameters,
    ApplicationResponse,
    ApplicationRow,
    DuplicateApplication,
    StatusSummary,
    SummaryFilters,
)
from sopan.applications.status import get_allowed_statuses
from sopan.applications.visibility import ApplicationNotFoundError, is_visible_to
from sopan.limits import DEFAULT_PAGE_SIZE
from sopan.models import IS_OPEN, Application, ApplicationStatus, FollowUp, Lender, LoanType, Member
from sopan.pagination import fetch_page
from sopan.schemas import Page

SORT_COLUMNS = (Application.last_activity_at, Application.id)

# Subqueries instead of joins: PostgreSQL evaluates them only for the rows of the page.
ASSIGNEE_NAME = (
    select(Member.name).where(Member.id == Application.assignee_id).label("assignee_name")
)
LENDER_NAME = select(Lender.name).where(Lender.id == Application.lender_id).label("lender_name")
LOAN_TYPE_NAME = (
    select(LoanType.name).where(LoanType.id == Application.loan_type_id).label("loan_type_name")
)
NEXT_FOLLOW_UP = (
    select(
        func.json_build_object(
            literal_column("'id'"),
            FollowUp.id,
            literal_column("'due_at'"),
            FollowUp.due_at,
            type_=JSON,
        )
    )
    .where(FollowUp.application_id == Application.id, ~FollowUp.done)
    .order_by(FollowUp.due_at)
    .limit(1)
    .label("next_follow_up")
)
RELATED_COLUMNS = (ASSIGNEE_NAME, LENDER_NAME, LOAN_TYPE_NAME, NEXT_FOLLOW_UP)

SELECT_ROWS = select(
    Application.id,
    Application.borrower_name,
    Application.borrower_phone,
    Application.status,
    Application.hold_reason,
    Application.amount_requested,
    Application.display_amount,
    Application.assignee_id,
    Application.last_activity_at,
    *RELATED_COLUMNS,
)
SELECT_DETAILS = select(*Application.__table__.columns, *RELATED_COLUMNS)


def select_visible_rows(member: Member) -> Select[*tuple[Any, ...]]:
    """Select the fields of `ApplicationRow` for the applications that `member` sees."""
    return SELECT_ROWS.where(is_visible_to(member))


def list_applications(
    session: Session, member: Member, parameters: ApplicationListParameters
) -> Page[ApplicationRow]:
    statement = select_visible_rows(member).where(*build_filter_conditions(parameters))
    return fetch_page(session, statement, parameters, ApplicationRow, SORT_COLUMNS)


def get_application(session: Session, member: Member, application_id: UUID) -> ApplicationResponse:
    statement = SELECT_DETAILS.where(Application.id == application_id, is_visible_to(member))
    row = session.execute(statement).one_or_none()
    if row is None:
        raise ApplicationNotFoundError(application_id)
    allowed_statuses = get_allowed_statuses(row.status, member)
    return ApplicationResponse(**row._asdict(), allowed_statuses=allowed_statuses)


def summarise_applications(
    session: Session, member: Member, filters: SummaryFilters
) -> list[StatusSummary]:
    rows = session.execute(
        select(Application.status, func.count(), func.sum(Application.display_amount))
        .where(is_visible_to(member), *build_filter_conditions(filters))
        .group_by(Application.status)
    )
    totals = dict.fromkeys(ApplicationStatus, (0, Decimal("0.00")))
    totals.update((status, (count, amount)) for status, count, amount in rows)
    return [
        StatusSummary(status=status, application_count=count, total_amount=amount)
        for status, (count, amount) in totals.items()
    ]


def find_duplicates(session: Session, member: Member, phone: str) -> list[DuplicateApplication]:
    """Find open applications with `phone` in the whole organisation, visible ones first."""
    visible_id = case((is_visible_to(member), Application.id)).label("application_id")
    rows = session.execute(
        select(visible_id, ASSIGNEE_NAME)
        .where(Application.org_id == member.org_id, Application.borrower_phone == phone, IS_OPEN)
        .order_by(visible_id.nulls_last())
        .limit(DEFAULT_PAGE_SIZE)
    )
    return [DuplicateApplication.model_validate(row) for row in rows]
