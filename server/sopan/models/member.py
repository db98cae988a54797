from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sopan.models.base import Base, build_enum_type
from sopan.models.organisation import Organisation


class Role(StrEnum):
    AGENT = auto()
    MANAGER = auto()


class Language(StrEnum):
    EN = auto()
    HI = auto()


class Member(Base):
    __tablename__ = "members"
    __table_args__ = (
        Index("uq_members_active_phone", "phone", unique=True, postgresql_where=text("active")),
    )

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), index=True
    )
    # The subject of the member's access tokens.
    auth_user_id: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    phone: Mapped[str]
    name: Mapped[str]
    role: Mapped[Role] = mapped_column(build_enum_type(Role, "member_role"))
    active: Mapped[bool] = mapped_column(default=True)
    language: Mapped[Language] = mapped_column(
        build_enum_type(Language, "member_language"), default=Language.EN
    )

    organisation: Mapped[Organisation] = relationship()

    @property
    def is_manager(self) -> bool:
        return self.role == Role.MANAGER

    @property
    def organisation_name(self) -> str:
        return self.organisation.name
