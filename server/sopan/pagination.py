"""Keyset pagination on (timestamp, id), which costs the same at any depth."""

import base64
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from sopan.errors import FieldErrorCode, InvalidFieldError
from sopan.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from sopan.schemas import ApiModel, Page

ItemT = TypeVar("ItemT", bound=ApiModel)


class PageParameters(ApiModel):
    cursor: str | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    parameters: PageParameters,
    item_type: type[ItemT],
    sort_columns: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    *,
    newest_first: bool = True,
) -> Page[ItemT]:
    """Return one page of `statement`, which selects `sort_columns` and the item's fields."""
    if parameters.cursor:
        sort_key, position = tuple_(*sort_columns), _decode_cursor(parameters.cursor)
        statement = statement.where(sort_key < position if newest_first else sort_key > position)
    ordering = [column.desc() if newest_first else column.asc() for column in sort_columns]
    statement = statement.order_by(*ordering).limit(parameters.limit + 1)

    rows = [row._asdict() for row in session.execute(statement)]
    next_cursor = None
    if len(rows) > parameters.limit:
        rows.pop()
        timestamp_column, id_column = sort_columns
        next_cursor = encode_cursor(rows[-1][timestamp_column.key], rows[-1][id_column.key])
    return Page(items=[item_type.model_validate(row) for row in rows], next_cursor=next_cursor)


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return base64.urlsafe_b64encode(f"{timestamp.isoformat()}|{row_id}".encode()).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = base64.urlsafe_b64decode(cursor).decode().split("|")
        return datetime.fromisoformat(timestamp), UUID(row_id)
    except ValueError as error:
        raise InvalidFieldError(
            "cursor", FieldErrorCode.INVALID, "is not a nextCursor value"
        ) from error
