"""Decides which applications a member sees. Every query on applications goes through here."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from sopan.errors import NotFoundError
from sopan.models import IS_NOT_DELETED, Application, Member


class ApplicationNotFoundError(NotFoundError):
    def __init__(self, application_id: UUID) -> None:
        super().__init__(f"application {application_id} not found")


def is_visible_to(member: Member) -> ColumnElement[bool]:
    conditions = [Application.org_id == member.org_id, IS_NOT_DELETED]
    if not member.is_manager:
        conditions.append(Application.assignee_id == member.id)
    return and_(*conditions)


def check_application_visible(session: Session, member: Member, application_id: UUID) -> None:
    statement = select(Application.id).where(Application.id == application_id)
    if session.scalar(statement.where(is_visible_to(member))) is None:
        raise ApplicationNotFoundError(application_id)


def lock_visible_application(session: Session, member: Member, application_id: UUID) -> Application:
    """Lock the application until commit. Every write to it or its child rows starts here."""
    return lock_visible_applications(session, member, {application_id})[0]


def lock_visible_applications(
    session: Session, member: Member, application_ids: set[UUID]
) -> list[Application]:
    applications = list(
        session.scalars(
            select(Application)
            .where(Application.id.in_(application_ids), is_visible_to(member))
            # One lock order for all transactions prevents deadlocks.
            .order_by(Application.id)
            .with_for_update(key_share=True)
        )
    )
    if missing_ids := application_ids - {application.id for application in applications}:
        raise ApplicationNotFoundError(min(missing_ids))
    return applications
