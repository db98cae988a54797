from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sopan.models.base import Base
from sopan.models.member import Member


class OneTimeCode(Base):
    """One request for a code. The rows of the last hour are also the send limit's counter."""

    __tablename__ = "one_time_codes"

    phone: Mapped[str] = mapped_column(index=True)
    client_address: Mapped[str] = mapped_column(index=True)
    # NULL until the delivery job generates the code.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class FailedCodeAttempt(Base):
    __tablename__ = "failed_code_attempts"

    phone: Mapped[str] = mapped_column(index=True)


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    # The generation of the newest refresh token.
    token_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]

    member: Mapped[Member] = relationship()
