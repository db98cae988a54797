from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from pydantic import Field

from sopan.fields import OptionalNote
from sopan.models import ActivityKind, CallOutcome, HoldReason
from sopan.schemas import ApiModel


class NoteCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    text: OptionalNote = None
    call_outcome: CallOutcome | None = None


class ActivityResponse(ApiModel):
    id: UUID
    application_id: UUID
    actor_id: UUID
    actor_name: str
    kind: ActivityKind
    from_value: str | None
    to_value: str | None
    text: str | None
    amount: Decimal | None
    disbursed_on: date | None
    hold_reason: HoldReason | None
    # The name of the member in `to_value`, for kind reassigned.
    assignee_name: str | None
    created_at: datetime
