"""The two lists that an organisation maintains: lenders and loan types."""

from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from sopan.models.base import Base


class CatalogEntry(Base):
    __abstract__ = True

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"))
    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)


class Lender(CatalogEntry):
    __tablename__ = "lenders"


class LoanType(CatalogEntry):
    __tablename__ = "loan_types"


Index("uq_lenders_name", Lender.org_id, func.lower(Lender.name), unique=True)
Index("uq_loan_types_name", LoanType.org_id, func.lower(LoanType.name), unique=True)
