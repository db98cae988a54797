from datetime import datetime
from uuid import UUID

from pydantic import Field

from sopan.limits import MAX_UNATTENDED_DAYS
from sopan.schemas import ApiModel


class OrganisationResponse(ApiModel):
    id: UUID
    name: str
    unattended_days: int
    created_at: datetime


class OrganisationUpdate(ApiModel):
    unattended_days: int = Field(ge=1, le=MAX_UNATTENDED_DAYS)
