from uuid import UUID

from sopan.schemas import ApiModel


class CatalogEntryResponse(ApiModel):
    id: UUID
    name: str
    active: bool
