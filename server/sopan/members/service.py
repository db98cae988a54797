from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sopan.members.schemas import MemberResponse, ProfileUpdate
from sopan.models import Member


def list_members(session: Session, manager: Member) -> list[MemberResponse]:
    members = session.scalars(
        select(Member).where(Member.org_id == manager.org_id).order_by(func.lower(Member.name))
    )
    return [MemberResponse.model_validate(member) for member in members]


def update_profile(member: Member, update: ProfileUpdate) -> None:
    member.name = update.name or member.name
    member.language = update.language or member.language
