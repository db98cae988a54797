from typing import TypeVar

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sopan.models import Base

ModelT = TypeVar("ModelT", bound=Base)


def insert_once(session: Session, model: type[ModelT], **values: object) -> ModelT | None:
    """Insert a row under its client-generated `id`, or return None if that `id` exists.

    A parallel replay waits for the first transaction here, and can then read its row.
    """
    statement = insert(model).on_conflict_do_nothing(index_elements=[model.id]).returning(model)
    return session.scalars(statement, [values]).one_or_none()
