from enum import IntEnum, StrEnum, auto
from uuid import UUID

from sopan.schemas import ApiModel


class EventType(StrEnum):
    READY = auto()
    APPLICATION_CHANGED = auto()
    # Anything in the organisation may have changed: its team, its lists, or many applications.
    ORGANISATION_CHANGED = auto()


class CloseCode(IntEnum):
    """Why the server closed a socket."""

    # The first message was late or malformed.
    POLICY_VIOLATION = 1008
    # Events may have been missed, so the client reconnects and refetches.
    TRY_AGAIN_LATER = 1013
    # The access token is invalid, expired or revoked.
    UNAUTHORIZED = 4401


class SubscriptionRequest(ApiModel):
    """The first message from the app. A token in the URL would be written to access logs."""

    access_token: str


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
