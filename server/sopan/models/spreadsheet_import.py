from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sopan.models.base import Base


class SpreadsheetImport(Base):
    """One imported file. Its applications refer to it, so that the import can be undone."""

    __tablename__ = "spreadsheet_imports"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"))
    file_name: Mapped[str]
    row_count: Mapped[int]
