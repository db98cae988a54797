from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sopan.models.base import Base


class FollowUp(Base):
    __tablename__ = "follow_ups"
    __table_args__ = (
        CheckConstraint("done = (done_at IS NOT NULL)", name="done_has_timestamp"),
        Index("ix_follow_ups_application", "application_id", "done", "due_at"),
        Index("ix_follow_ups_due", "assignee_id", "due_at", postgresql_where=text("NOT done")),
    )

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id", ondelete="CASCADE"))
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    due_at: Mapped[datetime]
    # Empty when the member typed none.
    purpose: Mapped[str]
    done: Mapped[bool] = mapped_column(default=False)
    done_at: Mapped[datetime | None]
