from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from sopan.fields import Name, Phone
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


class MemberCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    phone: Phone
    name: Name
    role: Role


class MemberUpdate(ApiModel):
    role: Role | None = None
    active: bool | None = None
