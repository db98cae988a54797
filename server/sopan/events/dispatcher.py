from itertools import chain
from uuid import UUID

import anyio
from fastapi.concurrency import run_in_threadpool

from sopan.auth.service import find_authenticated_members
from sopan.database import Database
from sopan.errors import ServiceUnavailableError, UnauthorizedError
from sopan.events.schemas import CloseCode, EventEnvelope, EventType
from sopan.events.subscription import Subscription
from sopan.models import Member

LISTENER_TIMEOUT_SECONDS = 5


class EventDispatcher:
    """Routes events to the subscriptions of one process. Only the event loop's thread calls it."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._subscriptions_by_org_id: dict[UUID, set[Subscription]] = {}
        self._listening = anyio.Event()
        # Counts the changes that invalidate a subscription which is still being opened.
        self._invalidation_count = 0

    async def add_subscription(self, auth_session_id: UUID) -> Subscription:
        """Return a subscription that receives every event committed from now on, or is closed."""
        while True:
            await self._wait_until_listening()
            invalidation_count = self._invalidation_count
            member = (await self._fetch_members({auth_session_id})).get(auth_session_id)
            if invalidation_count == self._invalidation_count:
                break
        if member is None:
            raise UnauthorizedError("access token is revoked")
        subscription = Subscription(auth_session_id, member)
        self._subscriptions_by_org_id.setdefault(member.org_id, set()).add(subscription)
        return subscription

    def remove_subscription(self, subscription: Subscription) -> None:
        org_id = subscription.member.org_id
        self._subscriptions_by_org_id[org_id].remove(subscription)
        if not self._subscriptions_by_org_id[org_id]:
            del self._subscriptions_by_org_id[org_id]

    async def dispatch_envelope(self, envelope: EventEnvelope) -> None:
        if envelope.event.type == EventType.ORGANISATION_CHANGED:
            self._invalidation_count += 1
            await self._refresh_members(envelope.org_id)
        for subscription in self._subscriptions_by_org_id.get(envelope.org_id, ()):
            subscription.deliver_envelope(envelope)

    def handle_revocation(self, auth_session_id: UUID) -> None:
        self._invalidation_count += 1
        for subscription in self._list_subscriptions():
            if subscription.auth_session_id == auth_session_id:
                subscription.close(CloseCode.UNAUTHORIZED)

    def handle_listener_connect(self) -> None:
        self._listening.set()

    def handle_listener_disconnect(self) -> None:
        """Close every subscription, because PostgreSQL keeps no event for an absent listener."""
        self._listening = anyio.Event()
        self._invalidation_count += 1
        for subscription in self._list_subscriptions():
            subscription.close(CloseCode.TRY_AGAIN_LATER)

    async def _wait_until_listening(self) -> None:
        with anyio.move_on_after(LISTENER_TIMEOUT_SECONDS):
            await self._listening.wait()
        if not self._listening.is_set():
            raise ServiceUnavailableError("event listener is disconnected")

    async def _refresh_members(self, org_id: UUID) -> None:
        subscriptions = list(self._subscriptions_by_org_id.get(org_id, ()))
        if not subscriptions:
            return
        members = await self._fetch_members(
            {subscription.auth_session_id for subscription in subscriptions}
        )
        for subscription in subscriptions:
            if member := members.get(subscription.auth_session_id):
                subscription.member = member
            else:
                subscription.close(CloseCode.UNAUTHORIZED)

    async def _fetch_members(self, auth_session_ids: set[UUID]) -> dict[UUID, Member]:
        async with self._database.open_session() as session:
            return await run_in_threadpool(find_authenticated_members, session, auth_session_ids)

    def _list_subscriptions(self) -> list[Subscription]:
        return list(chain.from_iterable(self._subscriptions_by_org_id.values()))
