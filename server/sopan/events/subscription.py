import asyncio
from uuid import UUID

from sopan.events.schemas import CloseCode, Event, EventEnvelope
from sopan.limits import MAX_REASSIGNMENT_COUNT
from sopan.models import Member

# A reassignment publishes one event per application at once.
MAX_PENDING_EVENT_COUNT = 4 * MAX_REASSIGNMENT_COUNT


class Subscription:
    """The events that one socket has yet to send."""

    def __init__(self, auth_session_id: UUID, member: Member) -> None:
        self.auth_session_id = auth_session_id
        self.member = member
        self.pending_events: asyncio.Queue[Event] = asyncio.Queue(MAX_PENDING_EVENT_COUNT)
        self.closed = asyncio.Event()
        self.close_code: CloseCode | None = None

    def deliver_envelope(self, envelope: EventEnvelope) -> None:
        """Queue an event of the member's organisation, if the member is one of its recipients."""
        if self.closed.is_set() or not self._is_recipient(envelope):
            return
        try:
            self.pending_events.put_nowait(envelope.event)
        except asyncio.QueueFull:
            self.close(CloseCode.TRY_AGAIN_LATER)

    def close(self, close_code: CloseCode) -> None:
        self.close_code = close_code
        self.closed.set()

    def _is_recipient(self, envelope: EventEnvelope) -> bool:
        member_ids = envelope.member_ids
        return member_ids is None or self.member.is_manager or self.member.id in member_ids
