from fastapi import APIRouter

from sopan.auth.dependencies import CurrentManager, CurrentMember
from sopan.dependencies import DatabaseSession
from sopan.members import service
from sopan.members.schemas import MemberResponse, ProfileResponse, ProfileUpdate
from sopan.schemas import ItemList

router = APIRouter(tags=["members"])


@router.get("/me")
def get_profile(member: CurrentMember) -> ProfileResponse:
    return ProfileResponse.model_validate(member)


@router.patch("/me")
def update_profile(body: ProfileUpdate, member: CurrentMember) -> ProfileResponse:
    service.update_profile(member, body)
    return ProfileResponse.model_validate(member)


@router.get("/members")
def list_members(session: DatabaseSession, manager: CurrentManager) -> ItemList[MemberResponse]:
    return ItemList(items=service.list_members(session, manager))
