from enum import StrEnum, auto
from uuid import UUID

from sopan.schemas import ApiModel


class EventType(StrEnum):
    READY = auto()
    APPLICATION_CHANGED = auto()
    # Anything in the organisation may have changed: its team, its lists, or many applications.
    ORGANISATION_CHANGED = auto()


class Event(ApiModel):
    """A message to the app. It holds ids only, and the app fetches what it may see."""

    type: EventType
    application_id: UUID | None = None


class EventEnvelope(ApiModel):
    """An event with its recipients, as it travels between server processes."""

    event: Event
    org_id: UUID
    # The recipients besides the managers. None means every member.
    member_ids: set[UUID] | None
