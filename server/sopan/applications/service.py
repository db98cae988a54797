"""Creates, edits and deletes applications."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from sopan.activities.recording import record_activity
from sopan.applications.reassignment import reassign_applications
from sopan.applications.references import check_assignee, check_catalog_entries
from sopan.applications.schemas import ApplicationCreate, ApplicationUpdate
from sopan.applications.visibility import lock_visible_application
from sopan.clock import get_now
from sopan.events.publisher import publish_application_change
from sopan.idempotency import insert_once
from sopan.models import ActivityKind, Application, Member


def create_application(session: Session, member: Member, body: ApplicationCreate) -> None:
    # A replay skips the checks: its lender may have been deactivated since the first request.
    if session.get(Application, body.id):
        return
    assignee_id = body.assignee_id or member.id
    check_assignee(session, member, assignee_id)
    check_catalog_entries(session, member, body.loan_type_id, body.lender_id)

    application = insert_once(
        session,
        Application,
        **body.model_dump(exclude={"assignee_id"}),
        org_id=member.org_id,
        assignee_id=assignee_id,
        created_by=member.id,
    )
    if application:
        # A later timestamp would update the new row, and write each of its index entries again.
        created_at = application.last_activity_at
        record_activity(session, application, member, ActivityKind.CREATED, created_at=created_at)
        publish_application_change(session, application)


def update_application(
    session: Session, member: Member, application_id: UUID, update: ApplicationUpdate
) -> None:
    application = lock_visible_application(session, member, application_id)
    changes = {
        field: value
        for field, value in update.model_dump(exclude_unset=True, exclude={"assignee_id"}).items()
        if value != getattr(application, field)
    }
    if changes:
        check_catalog_entries(
            session, member, changes.get("loan_type_id"), changes.get("lender_id")
        )
        for field, value in changes.items():
            setattr(application, field, value)
        field_names = ",".join(map(to_camel, changes))
        record_activity(session, application, member, ActivityKind.EDITED, to_value=field_names)
        publish_application_change(session, application)
    if update.assignee_id and update.assignee_id != application.assignee_id:
        reassign_applications(session, member, {application.id}, update.assignee_id)


def delete_application(session: Session, manager: Member, application_id: UUID) -> None:
    application = lock_visible_application(session, manager, application_id)
    application.deleted_at = get_now()
    publish_application_change(session, application)
