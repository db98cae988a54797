from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sopan.models.application import HOLD_REASON_TYPE, HoldReason
from sopan.models.base import Base, build_enum_type


class ActivityKind(StrEnum):
    CREATED = auto()
    EDITED = auto()
    STATUS_CHANGE = auto()
    NOTE = auto()
    REASSIGNED = auto()
    DOCUMENT = auto()
    FOLLOWUP_DONE = auto()


class CallOutcome(StrEnum):
    SPOKE = auto()
    NO_ANSWER = auto()
    BUSY = auto()
    SWITCHED_OFF = auto()


class Activity(Base):
    """One timeline entry. It stores codes and ids, so that it renders in either language.

    kind           from_value             to_value                       text
    created                               "import" for an imported row
    edited                                field names, comma-separated
    status_change  old status             new status                     note
    note                                  call outcome                   note
    reassigned     old assignee's id      new assignee's id
    document       type that was removed  type that was added
    followup_done                         follow-up's id                 purpose
    """

    __tablename__ = "activities"
    __table_args__ = (Index("ix_activities_timeline", "application_id", "created_at", "id"),)

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    kind: Mapped[ActivityKind] = mapped_column(build_enum_type(ActivityKind, "activity_kind"))
    from_value: Mapped[str | None]
    to_value: Mapped[str | None]
    text: Mapped[str | None]

    # What a status change set or, for a reverted disbursement, cleared.
    amount: Mapped[Decimal | None]
    disbursed_on: Mapped[date | None]
    hold_reason: Mapped[HoldReason | None] = mapped_column(HOLD_REASON_TYPE)
