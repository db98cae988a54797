"""Publishes events with NOTIFY, which PostgreSQL delivers only if the transaction commits."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from sopan.events.schemas import Event, EventEnvelope, EventType
from sopan.models import Application

EVENT_CHANNEL = "sopan_events"
REVOCATION_CHANNEL = "sopan_revocations"
NOTIFY_EACH = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


def publish_application_change(session: Session, application: Application) -> None:
    publish_application_changes(
        session, application.org_id, {application.id: {application.assignee_id}}
    )


def publish_application_changes(
    session: Session, org_id: UUID, member_ids_by_application_id: Mapping[UUID, set[UUID]]
) -> None:
    envelopes = [
        EventEnvelope(
            event=Event(type=EventType.APPLICATION_CHANGED, application_id=application_id),
            org_id=org_id,
            member_ids=member_ids,
        )
        for application_id, member_ids in member_ids_by_application_id.items()
    ]
    _publish_envelopes(session, envelopes)


def publish_organisation_change(session: Session, org_id: UUID) -> None:
    event = Event(type=EventType.ORGANISATION_CHANGED)
    _publish_envelopes(session, [EventEnvelope(event=event, org_id=org_id, member_ids=None)])


def publish_revocation(session: Session, auth_session_id: UUID) -> None:
    """Make every server process close the sockets of `auth_session_id`."""
    session.execute(select(func.pg_notify(REVOCATION_CHANNEL, str(auth_session_id))))


def _publish_envelopes(session: Session, envelopes: list[EventEnvelope]) -> None:
    payloads = [envelope.model_dump_json() for envelope in envelopes]
    session.execute(NOTIFY_EACH, {"channel": EVENT_CHANNEL, "payloads": payloads})
