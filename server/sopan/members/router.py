from uuid import UUID

from fastapi import APIRouter

from sopan.auth.dependencies import CurrentManager, CurrentMember
from sopan.dependencies import AppSettings, DatabaseSession
from sopan.members import service, team
from sopan.members.schemas import (
    MemberCreate,
    MemberResponse,
    MemberUpdate,
    ProfileResponse,
    ProfileUpdate,
)
from sopan.schemas import ItemList

router = APIRouter(tags=["members"])


# Async, which saves two thread switches: authentication has loaded all that it reads.
@router.get("/me")
async def get_profile(member: CurrentMember) -> ProfileResponse:
    return ProfileResponse.model_validate(member)


@router.patch("/me")
def update_profile(body: ProfileUpdate, member: CurrentMember) -> ProfileResponse:
    service.update_profile(member, body)
    return ProfileResponse.model_validate(member)


@router.delete("/me/membership", status_code=204)
def leave_organisation(session: DatabaseSession, member: CurrentMember) -> None:
    team.leave_organisation(session, member)


@router.get("/members")
def list_members(session: DatabaseSession, manager: CurrentManager) -> ItemList[MemberResponse]:
    return ItemList(items=service.list_members(session, manager))


@router.post("/members", status_code=201)
def create_member(
    body: MemberCreate, session: DatabaseSession, settings: AppSettings, manager: CurrentManager
) -> MemberResponse:
    return MemberResponse.model_validate(team.create_member(session, settings, manager, body))


@router.patch("/members/{member_id}")
def update_member(
    member_id: UUID, body: MemberUpdate, session: DatabaseSession, manager: CurrentManager
) -> MemberResponse:
    return MemberResponse.model_validate(team.update_member(session, manager, member_id, body))
