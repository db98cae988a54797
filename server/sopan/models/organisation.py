from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sopan.models.base import Base


class Organisation(Base):
    __tablename__ = "organisations"
    __table_args__ = (CheckConstraint("unattended_days >= 1", name="unattended_days_positive"),)

    name: Mapped[str]
    unattended_days: Mapped[int] = mapped_column(default=3)
