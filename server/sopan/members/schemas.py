from datetime import datetime
from uuid import UUID

from sopan.fields import Name
from sopan.models import Language, Role
from sopan.schemas import ApiModel


class MemberResponse(ApiModel):
    id: UUID
    org_id: UUID
    phone: str
    name: str
    role: Role
    active: bool
    language: Language
    created_at: datetime


class ProfileResponse(MemberResponse):
    organisation_name: str


class ProfileUpdate(ApiModel):
    name: Name | None = None
    language: Language | None = None
