from datetime import datetime

from sqlalchemy.orm import Session

from sopan.clock import get_now
from sopan.models import Activity, ActivityKind, Application, Member


def record_activity(
    session: Session,
    application: Application,
    actor: Member,
    kind: ActivityKind,
    *,
    from_value: str | None = None,
    to_value: str | None = None,
    text: str | None = None,
    created_at: datetime | None = None,
) -> Activity:
    """Add a timeline entry to a locked `application`, and advance its `last_activity_at`."""
    activity = Activity(
        application_id=application.id,
        actor_id=actor.id,
        kind=kind,
        from_value=from_value,
        to_value=to_value,
        text=text,
        created_at=created_at or get_now(),
    )
    session.add(activity)
    application.last_activity_at = activity.created_at
    return activity
