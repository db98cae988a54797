from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """Base of request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ItemList(ApiModel, Generic[ItemT]):
    items: list[ItemT]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
