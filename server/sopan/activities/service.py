from uuid import UUID

from sqlalchemy import Uuid, case, cast, select
from sqlalchemy.orm import Session

from sopan.activities.recording import record_activity
from sopan.activities.schemas import ActivityResponse, NoteCreate
from sopan.applications.visibility import check_application_visible, lock_visible_application
from sopan.errors import FieldErrorCode, InvalidFieldError, NotFoundError
from sopan.events.publisher import publish_application_change
from sopan.models import Activity, ActivityKind, Member
from sopan.pagination import PageParameters, fetch_page
from sopan.schemas import Page

NEW_ASSIGNEE_ID = case((Activity.kind == ActivityKind.REASSIGNED, cast(Activity.to_value, Uuid)))
SELECT_ACTIVITIES = select(
    *Activity.__table__.columns,
    select(Member.name).where(Member.id == Activity.actor_id).label("actor_name"),
    select(Member.name).where(Member.id == NEW_ASSIGNEE_ID).label("assignee_name"),
)


def list_activities(
    session: Session, member: Member, application_id: UUID, parameters: PageParameters
) -> Page[ActivityResponse]:
    check_application_visible(session, member, application_id)
    statement = SELECT_ACTIVITIES.where(Activity.application_id == application_id)
    return fetch_page(
        session, statement, parameters, ActivityResponse, (Activity.created_at, Activity.id)
    )


def add_note(
    session: Session, member: Member, application_id: UUID, note: NoteCreate
) -> ActivityResponse:
    if note.text is None and note.call_outcome is None:
        raise InvalidFieldError("text", FieldErrorCode.REQUIRED, "is required without callOutcome")

    # The lock also serialises parallel replays, so only the first finds no row.
    application = lock_visible_application(session, member, application_id)
    if session.get(Activity, note.id) is None:
        activity = record_activity(
            session,
            application,
            member,
            ActivityKind.NOTE,
            to_value=note.call_outcome,
            text=note.text,
        )
        activity.id = note.id
        publish_application_change(session, application)

    row = session.execute(
        SELECT_ACTIVITIES.where(Activity.id == note.id, Activity.application_id == application_id)
    ).one_or_none()
    if row is None:
        raise NotFoundError(f"note {note.id} not found in application {application_id}")
    return ActivityResponse.model_validate(row)
