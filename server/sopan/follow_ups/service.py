from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sopan.activities.recording import record_activity
from sopan.applications.visibility import (
    check_application_visible,
    is_visible_to,
    lock_visible_application,
)
from sopan.clock import get_now
from sopan.errors import NotFoundError
from sopan.events.publisher import publish_application_change
from sopan.follow_ups.schemas import FollowUpCreate, FollowUpResponse, FollowUpUpdate
from sopan.idempotency import insert_once
from sopan.models import ActivityKind, Application, FollowUp, Member

SELECT_FOLLOW_UPS = select(
    *FollowUp.__table__.columns, Application.borrower_name, Application.borrower_phone
).join_from(FollowUp, Application)


def list_open_follow_ups(session: Session, member: Member) -> list[FollowUpResponse]:
    statement = SELECT_FOLLOW_UPS.where(
        FollowUp.assignee_id == member.id, ~FollowUp.done, is_visible_to(member)
    ).order_by(FollowUp.due_at, FollowUp.id)
    return [FollowUpResponse.model_validate(row) for row in session.execute(statement)]


def list_application_follow_ups(
    session: Session, member: Member, application_id: UUID
) -> list[FollowUpResponse]:
    check_application_visible(session, member, application_id)
    statement = SELECT_FOLLOW_UPS.where(FollowUp.application_id == application_id).order_by(
        FollowUp.done, FollowUp.done_at.desc(), FollowUp.due_at, FollowUp.id
    )
    return [FollowUpResponse.model_validate(row) for row in session.execute(statement)]


def create_follow_up(
    session: Session, member: Member, application_id: UUID, body: FollowUpCreate
) -> FollowUpResponse:
    application = lock_visible_application(session, member, application_id)
    follow_up = insert_once(
        session,
        FollowUp,
        id=body.id,
        application_id=application.id,
        assignee_id=application.assignee_id,
        due_at=body.due_at,
        purpose=body.purpose or "",
    )
    if follow_up:
        publish_application_change(session, application)
    return _get_follow_up(session, application, body.id)


def reschedule_follow_up(
    session: Session, member: Member, follow_up_id: UUID, update: FollowUpUpdate
) -> FollowUpResponse:
    application = _lock_parent_application(session, member, follow_up_id)
    follow_up = session.get_one(FollowUp, follow_up_id)
    if not follow_up.done and follow_up.due_at != update.due_at:
        follow_up.due_at = update.due_at
        publish_application_change(session, application)
    return _get_follow_up(session, application, follow_up_id)


def complete_follow_up(session: Session, member: Member, follow_up_id: UUID) -> FollowUpResponse:
    application = _lock_parent_application(session, member, follow_up_id)
    follow_up = session.get_one(FollowUp, follow_up_id)
    if not follow_up.done:
        follow_up.done = True
        follow_up.done_at = get_now()
        record_activity(
            session,
            application,
            member,
            ActivityKind.FOLLOWUP_DONE,
            to_value=str(follow_up.id),
            text=follow_up.purpose or None,
        )
        publish_application_change(session, application)
    return _get_follow_up(session, application, follow_up_id)


def _lock_parent_application(session: Session, member: Member, follow_up_id: UUID) -> Application:
    """Lock the follow-up's application. A `FollowUp` loaded before this call can be stale."""
    application_id = session.scalar(
        select(FollowUp.application_id)
        .join(Application)
        .where(FollowUp.id == follow_up_id, is_visible_to(member))
    )
    if application_id is None:
        raise NotFoundError(f"follow-up {follow_up_id} not found")
    return lock_visible_application(session, member, application_id)


def _get_follow_up(
    session: Session, application: Application, follow_up_id: UUID
) -> FollowUpResponse:
    row = session.execute(
        SELECT_FOLLOW_UPS.where(FollowUp.id == follow_up_id, Application.id == application.id)
    ).one_or_none()
    if row is None:
        raise NotFoundError(f"follow-up {follow_up_id} not found in application {application.id}")
    return FollowUpResponse.model_validate(row)
