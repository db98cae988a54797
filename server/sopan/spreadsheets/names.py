"""Matches the names in a sheet to an organisation's lenders, loan types and members."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sopan.models import CatalogEntry, Member


@dataclass(frozen=True)
class NameIndex:
    """Looks up ids by name, ignoring case. A blank name gives `default_id`."""

    ids_by_name: dict[str, UUID]
    default_id: UUID | None

    def find_id(self, name: str | None) -> UUID | None:
        return self.ids_by_name.get(name.lower()) if name else self.default_id

    def list_unknown_names(self, names: Iterable[str | None]) -> list[str]:
        """Return each name that has no id once, in its first spelling."""
        spellings: dict[str, str] = {}
        for name in names:
            if name and self.find_id(name) is None:
                spellings.setdefault(name.lower(), name)
        return list(spellings.values())


def load_catalog_index(
    session: Session, org_id: UUID, model: type[CatalogEntry], default_id: UUID | None = None
) -> NameIndex:
    """Inactive entries match too: old rows name lenders that the agency no longer uses."""
    entries = session.scalars(select(model).where(model.org_id == org_id))
    return NameIndex({entry.name.lower(): entry.id for entry in entries}, default_id)


def load_member_index(session: Session, org_id: UUID, default_id: UUID) -> NameIndex:
    """A name that two active members share matches neither."""
    members = session.scalars(select(Member).where(Member.org_id == org_id, Member.active)).all()
    name_counts = Counter(member.name.lower() for member in members)
    ids_by_name = {
        member.name.lower(): member.id
        for member in members
        if name_counts[member.name.lower()] == 1
    }
    return NameIndex(ids_by_name, default_id)


def create_catalog_entries(
    session: Session, org_id: UUID, model: type[CatalogEntry], names: list[str], index: NameIndex
) -> None:
    """Store an entry for each of `names`, and add it to `index`."""
    # PostgreSQL and Python lower-case a few letters differently, so a name may be taken after
    # all. The update changes nothing, but makes RETURNING yield that entry.
    statement = (
        insert(model)
        .on_conflict_do_update(
            index_elements=[model.org_id, func.lower(model.name)], set_={"name": model.name}
        )
        .returning(model.id)
    )
    for name in names:
        entry_id = session.scalars(statement.values(org_id=org_id, name=name)).one()
        index.ids_by_name[name.lower()] = entry_id
