"""Checks the ids that an application refers to."""

from uuid import UUID

from sqlalchemy.orm import Session

from sopan.errors import ErrorCode, FieldErrorCode, ForbiddenError, InvalidFieldError
from sopan.models import CatalogEntry, Lender, LoanType, Member


def check_assignee(session: Session, member: Member, assignee_id: UUID) -> None:
    if assignee_id != member.id and not member.is_manager:
        raise ForbiddenError(
            ErrorCode.MANAGER_ONLY, "assigneeId of another member requires role manager"
        )
    _check_available(member, "assigneeId", session.get(Member, assignee_id))


def check_catalog_entries(
    session: Session, member: Member, loan_type_id: UUID | None, lender_id: UUID | None
) -> None:
    if loan_type_id:
        _check_available(member, "loanTypeId", session.get(LoanType, loan_type_id))
    if lender_id:
        _check_available(member, "lenderId", session.get(Lender, lender_id))


def _check_available(member: Member, field: str, row: Member | CatalogEntry | None) -> None:
    if row is None or row.org_id != member.org_id or not row.active:
        raise InvalidFieldError(
            field, FieldErrorCode.UNAVAILABLE, "is not an active row of the organisation"
        )
