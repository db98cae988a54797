from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from sopan.activities.recording import record_activity
from sopan.applications.references import check_assignee
from sopan.applications.visibility import lock_visible_applications
from sopan.events.publisher import publish_application_changes
from sopan.models import ActivityKind, FollowUp, Member


def reassign_applications(
    session: Session, member: Member, application_ids: set[UUID], assignee_id: UUID
) -> int:
    """Move applications and their open follow-ups to `assignee_id`. Return how many moved."""
    applications = lock_visible_applications(session, member, application_ids)
    check_assignee(session, member, assignee_id)

    recipient_ids: dict[UUID, set[UUID]] = {}
    for application in applications:
        if application.assignee_id == assignee_id:
            continue
        recipient_ids[application.id] = {application.assignee_id, assignee_id}
        record_activity(
            session,
            application,
            member,
            ActivityKind.REASSIGNED,
            from_value=str(application.assignee_id),
            to_value=str(assignee_id),
        )
        application.assignee_id = assignee_id

    session.execute(
        update(FollowUp)
        .where(FollowUp.application_id.in_(recipient_ids), ~FollowUp.done)
        .values(assignee_id=assignee_id)
    )
    publish_application_changes(session, member.org_id, recipient_ids)
    return len(recipient_ids)
