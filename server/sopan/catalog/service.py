"""Lenders and loan types follow the same rules, so each function takes the model."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sopan.catalog.schemas import CatalogEntryResponse
from sopan.models import CatalogEntry, Member


def list_entries(
    session: Session, member: Member, model: type[CatalogEntry]
) -> list[CatalogEntryResponse]:
    entries = session.scalars(
        select(model).where(model.org_id == member.org_id).order_by(func.lower(model.name))
    )
    return [CatalogEntryResponse.model_validate(entry) for entry in entries]
