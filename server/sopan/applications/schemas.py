from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from pydantic import Field, field_validator

from sopan.errors import FieldErrorCode, FieldValueError
from sopan.fields import (
    IndianMobile,
    Name,
    OptionalEmail,
    OptionalName,
    OptionalNote,
    OptionalPan,
    RequestedAmount,
    SanctionedAmount,
)
from sopan.limits import MAX_REASSIGNMENT_COUNT
from sopan.models import ApplicationStatus, HoldReason
from sopan.pagination import PageParameters
from sopan.schemas import ApiModel


class SummaryFilters(ApiModel):
    search: OptionalName = None
    assignee_id: UUID | None = None
    lender_id: UUID | None = None
    loan_type_id: UUID | None = None


class ApplicationFilters(SummaryFilters):
    status: ApplicationStatus | None = None


class ApplicationListParameters(ApplicationFilters, PageParameters):
    pass


class ApplicationCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    borrower_name: Name
    borrower_phone: IndianMobile
    borrower_email: OptionalEmail = None
    pan: OptionalPan = None
    city: OptionalName = None
    loan_type_id: UUID
    lender_id: UUID | None = None
    amount_requested: RequestedAmount
    source: OptionalName = None
    assignee_id: UUID | None = None


class ApplicationUpdate(ApiModel):
    """An absent field keeps its value. `null` clears an optional field."""

    borrower_name: Name | None = None
    borrower_phone: IndianMobile | None = None
    borrower_email: OptionalEmail = None
    pan: OptionalPan = None
    city: OptionalName = None
    loan_type_id: UUID | None = None
    lender_id: UUID | None = None
    amount_requested: RequestedAmount | None = None
    source: OptionalName = None
    assignee_id: UUID | None = None

    @field_validator(
        "borrower_name", "borrower_phone", "loan_type_id", "amount_requested", "assignee_id"
    )
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise FieldValueError(FieldErrorCode.REQUIRED, "must not be null")
        return value


class StatusChange(ApiModel):
    status: ApplicationStatus
    note: OptionalNote = None
    hold_reason: HoldReason | None = None
    amount_sanctioned: SanctionedAmount | None = None
    amount_disbursed: SanctionedAmount | None = None
    disbursed_on: date | None = None


class ReassignmentRequest(ApiModel):
    application_ids: list[UUID] = Field(min_length=1, max_length=MAX_REASSIGNMENT_COUNT)
    assignee_id: UUID


class ReassignmentResponse(ApiModel):
    reassigned_count: int


class NextFollowUp(ApiModel):
    id: UUID
    due_at: datetime


class ApplicationRow(ApiModel):
    id: UUID
    borrower_name: str
    borrower_phone: str
    status: ApplicationStatus
    hold_reason: HoldReason | None
    amount_requested: Decimal
    display_amount: Decimal
    loan_type_name: str
    lender_name: str | None
    assignee_id: UUID
    assignee_name: str
    last_activity_at: datetime
    next_follow_up: NextFollowUp | None


class ApplicationResponse(ApplicationRow):
    org_id: UUID
    borrower_email: str | None
    pan: str | None
    city: str | None
    loan_type_id: UUID
    lender_id: UUID | None
    amount_sanctioned: Decimal | None
    amount_disbursed: Decimal | None
    disbursed_on: date | None
    source: str | None
    created_by: UUID
    created_at: datetime
    updated_at: datetime
    allowed_statuses: list[ApplicationStatus]


class StatusSummary(ApiModel):
    status: ApplicationStatus
    application_count: int
    total_amount: Decimal


class DuplicateApplication(ApiModel):
    # None when the caller may not see the application.
    application_id: UUID | None
    assignee_name: str
