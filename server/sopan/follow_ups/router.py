from uuid import UUID

from fastapi import APIRouter

from sopan.auth.dependencies import CurrentMember
from sopan.dependencies import DatabaseSession
from sopan.follow_ups import service
from sopan.follow_ups.schemas import FollowUpCreate, FollowUpResponse, FollowUpUpdate
from sopan.schemas import ItemList

router = APIRouter(tags=["follow-ups"])


@router.get("/follow-ups")
def list_open_follow_ups(
    session: DatabaseSession, member: CurrentMember
) -> ItemList[FollowUpResponse]:
    """List the caller's open follow-ups, earliest first. Reminders and offline use need all."""
    return ItemList(items=service.list_open_follow_ups(session, member))


@router.get("/applications/{application_id}/follow-ups")
def list_application_follow_ups(
    application_id: UUID, session: DatabaseSession, member: CurrentMember
) -> ItemList[FollowUpResponse]:
    """List open follow-ups by ascending `dueAt`, then done ones by descending `doneAt`."""
    return ItemList(items=service.list_application_follow_ups(session, member, application_id))


@router.post("/applications/{application_id}/follow-ups", status_code=201)
def create_follow_up(
    application_id: UUID, body: FollowUpCreate, session: DatabaseSession, member: CurrentMember
) -> FollowUpResponse:
    return service.create_follow_up(session, member, application_id, body)


@router.patch("/follow-ups/{follow_up_id}")
def reschedule_follow_up(
    follow_up_id: UUID, body: FollowUpUpdate, session: DatabaseSession, member: CurrentMember
) -> FollowUpResponse:
    """Set `dueAt` of an open follow-up. A done follow-up is returned unchanged."""
    return service.reschedule_follow_up(session, member, follow_up_id, body)


@router.post("/follow-ups/{follow_up_id}/done")
def complete_follow_up(
    follow_up_id: UUID, session: DatabaseSession, member: CurrentMember
) -> FollowUpResponse:
    return service.complete_follow_up(session, member, follow_up_id)
