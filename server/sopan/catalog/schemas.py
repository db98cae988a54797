from uuid import UUID, uuid4

from pydantic import Field

from sopan.fields import Name
from sopan.schemas import ApiModel


class CatalogEntryResponse(ApiModel):
    id: UUID
    name: str
    active: bool


class CatalogEntryCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name


class CatalogEntryUpdate(ApiModel):
    name: Name | None = None
    active: bool | None = None
