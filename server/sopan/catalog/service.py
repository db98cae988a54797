"""Lenders and loan types follow the same rules, so each function takes the model."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sopan.catalog.schemas import CatalogEntryCreate, CatalogEntryResponse, CatalogEntryUpdate
from sopan.errors import ConflictError, ErrorCode, FieldErrorCode, NotFoundError
from sopan.events.publisher import publish_organisation_change
from sopan.models import CatalogEntry, Member
from sopan.organisations.service import lock_organisation


def list_entries(
    session: Session, member: Member, model: type[CatalogEntry]
) -> list[CatalogEntryResponse]:
    entries = session.scalars(
        select(model).where(model.org_id == member.org_id).order_by(func.lower(model.name))
    )
    return [CatalogEntryResponse.model_validate(entry) for entry in entries]


def create_entry(
    session: Session, manager: Member, model: type[CatalogEntry], body: CatalogEntryCreate
) -> CatalogEntryResponse:
    # A parallel replay waits here, and then finds the row of the first request.
    lock_organisation(session, manager.org_id)
    if session.get(model, body.id) is None:
        _save_entry(session, model(id=body.id, org_id=manager.org_id, name=body.name))
        publish_organisation_change(session, manager.org_id)
    return CatalogEntryResponse.model_validate(_load_entry(session, manager, model, body.id))


def update_entry(
    session: Session,
    manager: Member,
    model: type[CatalogEntry],
    entry_id: UUID,
    update: CatalogEntryUpdate,
) -> CatalogEntryResponse:
    entry = _load_entry(session, manager, model, entry_id)
    if update.name is not None:
        entry.name = update.name
    if update.active is not None:
        entry.active = update.active
    _save_entry(session, entry)
    publish_organisation_change(session, manager.org_id)
    return CatalogEntryResponse.model_validate(entry)


def _load_entry(
    session: Session, manager: Member, model: type[CatalogEntry], entry_id: UUID
) -> CatalogEntry:
    entry = session.scalar(select(model).filter_by(id=entry_id, org_id=manager.org_id))
    if entry is None:
        raise NotFoundError(f"{model.__name__} {entry_id} not found")
    return entry


def _save_entry(session: Session, entry: CatalogEntry) -> None:
    # The unique index decides, because an import adds names without the organisation's lock.
    session.add(entry)
    try:
        session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise ConflictError(
            ErrorCode.NAME_TAKEN,
            f"name is used by another {type(entry).__name__}",
            {"name": FieldErrorCode.NAME_TAKEN},
        ) from error
