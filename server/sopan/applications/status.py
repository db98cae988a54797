"""The status transitions and what each one requires."""

from datetime import date
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from sopan.activities.recording import record_activity
from sopan.applications.schemas import StatusChange
from sopan.applications.visibility import lock_visible_application
from sopan.clock import get_today
from sopan.errors import ConflictError, ErrorCode, FieldErrorCode, ForbiddenError, InvalidFieldError
from sopan.events.publisher import publish_application_change
from sopan.models import ActivityKind, Application, Member
from sopan.models import ApplicationStatus as Status

ValueT = TypeVar("ValueT")

TRANSITIONS = {
    Status.NEW: [Status.IN_PROGRESS, Status.ON_HOLD],
    Status.IN_PROGRESS: [Status.SANCTIONED, Status.ON_HOLD],
    Status.SANCTIONED: [Status.DISBURSED, Status.ON_HOLD],
    Status.ON_HOLD: [Status.IN_PROGRESS],
    Status.DISBURSED: [Status.SANCTIONED],
}


def get_allowed_statuses(status: Status, member: Member) -> list[Status]:
    if status == Status.DISBURSED and not member.is_manager:
        return []
    return TRANSITIONS[status]


def change_status(
    session: Session, member: Member, application_id: UUID, change: StatusChange
) -> None:
    application = lock_visible_application(session, member, application_id)
    _check_transition(application.status, change.status, member)
    activity = record_activity(
        session,
        application,
        member,
        ActivityKind.STATUS_CHANGE,
        from_value=application.status,
        to_value=change.status,
        text=change.note,
    )

    if application.status == Status.DISBURSED:
        _require_field("note", change.note)
        activity.amount = application.amount_disbursed
        activity.disbursed_on = application.disbursed_on
        application.amount_disbursed = None
        application.disbursed_on = None
    elif change.status == Status.SANCTIONED:
        amount = _require_field("amountSanctioned", change.amount_sanctioned)
        application.amount_sanctioned = activity.amount = amount
    elif change.status == Status.DISBURSED:
        amount, disbursed_on = _validate_disbursement(application, change)
        application.amount_disbursed = activity.amount = amount
        application.disbursed_on = activity.disbursed_on = disbursed_on

    hold_reason = change.hold_reason if change.status == Status.ON_HOLD else None
    application.hold_reason = activity.hold_reason = hold_reason
    application.status = change.status
    publish_application_change(session, application)


def _check_transition(current_status: Status, target_status: Status, member: Member) -> None:
    if target_status not in TRANSITIONS[current_status]:
        raise ConflictError(
            ErrorCode.STATUS_NOT_ALLOWED,
            f"status cannot change from {current_status} to {target_status}",
        )
    if target_status not in get_allowed_statuses(current_status, member):
        raise ForbiddenError(
            ErrorCode.MANAGER_ONLY, f"leaving status {current_status} requires role manager"
        )


def _validate_disbursement(application: Application, change: StatusChange) -> tuple[Decimal, date]:
    amount = _require_field("amountDisbursed", change.amount_disbursed)
    disbursed_on = _require_field("disbursedOn", change.disbursed_on)
    check_disbursement(
        _require_field("amountSanctioned", application.amount_sanctioned), amount, disbursed_on
    )
    return amount, disbursed_on


def check_disbursement(
    amount_sanctioned: Decimal, amount_disbursed: Decimal, disbursed_on: date
) -> None:
    if amount_disbursed > amount_sanctioned:
        raise InvalidFieldError(
            "amountDisbursed",
            FieldErrorCode.ABOVE_SANCTIONED,
            f"{amount_disbursed} exceeds amountSanctioned {amount_sanctioned}",
        )
    if disbursed_on > get_today():
        raise InvalidFieldError(
            "disbursedOn", FieldErrorCode.DATE_IN_FUTURE, f"{disbursed_on} is in the future"
        )


def _require_field(field: str, value: ValueT | None) -> ValueT:
    if value is None:
        raise InvalidFieldError(field, FieldErrorCode.REQUIRED, "is required for this change")
    return value
