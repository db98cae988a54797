from decimal import Decimal
from enum import IntEnum, StrEnum, auto
from uuid import UUID

from pydantic import Field

from sopan.applications.schemas import ApplicationRow
from sopan.limits import MAX_REPORT_YEAR, MIN_REPORT_YEAR
from sopan.models import ApplicationStatus, Role
from sopan.pagination import PageParameters
from sopan.schemas import ApiModel


class StatusCount(ApiModel):
    status: ApplicationStatus
    application_count: int


class MemberWorkload(ApiModel):
    member_id: UUID
    name: str
    role: Role
    active: bool
    open_count: int
    status_counts: list[StatusCount]
    overdue_follow_up_count: int


class UnattendedParameters(PageParameters):
    status: ApplicationStatus | None = None
    assignee_id: UUID | None = None


class UnattendedReason(StrEnum):
    NO_ACTIVITY = auto()
    ASSIGNEE_DEACTIVATED = auto()


class UnattendedRow(ApplicationRow):
    reason: UnattendedReason


class UnattendedSummary(ApiModel):
    application_count: int


class StartMonth(IntEnum):
    """The first month of the calendar year, or of the Indian financial year."""

    JANUARY = 1
    APRIL = 4


class YearlyFlowParameters(ApiModel):
    year: int = Field(ge=MIN_REPORT_YEAR, le=MAX_REPORT_YEAR)
    start_month: StartMonth = StartMonth.JANUARY


class MonthFlow(ApiModel):
    year: int
    month: int
    created_count: int
    # None when no application was created in the whole year.
    share_percent: float | None
    disbursed_count: int
    disbursed_amount: Decimal


class YearlyFlow(ApiModel):
    year: int
    start_month: StartMonth
    created_count: int
    disbursed_count: int
    disbursed_amount: Decimal
    months: list[MonthFlow]
