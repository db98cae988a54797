from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, Field

from sopan.errors import FieldErrorCode, FieldValueError
from sopan.fields import normalise_text
from sopan.limits import MAX_PURPOSE_LENGTH
from sopan.schemas import ApiModel

MIN_DUE_YEAR = 2000
MAX_DUE_YEAR = 2100


def validate_due_at(due_at: datetime) -> datetime:
    """Accept a past `due_at` too, because a queued write can arrive late."""
    if not MIN_DUE_YEAR <= due_at.year <= MAX_DUE_YEAR:
        raise FieldValueError(
            FieldErrorCode.INVALID, f"year must be from {MIN_DUE_YEAR} to {MAX_DUE_YEAR}"
        )
    return due_at


def parse_purpose(text: str) -> str:
    return normalise_text(text, MAX_PURPOSE_LENGTH)


DueAt = Annotated[AwareDatetime, AfterValidator(validate_due_at)]
Purpose = Annotated[str, AfterValidator(parse_purpose)]


class FollowUpCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    due_at: DueAt
    purpose: Purpose | None = None


class FollowUpUpdate(ApiModel):
    due_at: DueAt


class FollowUpResponse(ApiModel):
    id: UUID
    application_id: UUID
    assignee_id: UUID
    due_at: datetime
    purpose: str
    done: bool
    done_at: datetime | None
    borrower_name: str
    borrower_phone: str
