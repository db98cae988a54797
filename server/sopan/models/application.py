from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from sopan.clock import get_now
from sopan.models.base import Base, build_enum_type


class ApplicationStatus(StrEnum):
    NEW = auto()
    IN_PROGRESS = auto()
    SANCTIONED = auto()
    ON_HOLD = auto()
    DISBURSED = auto()


class HoldReason(StrEnum):
    DOCUMENTS_PENDING = auto()
    LENDER_REJECTED = auto()
    NOT_INTERESTED = auto()
    UNREACHABLE = auto()
    OTHER = auto()


HOLD_REASON_TYPE = build_enum_type(HoldReason, "hold_reason")


class Application(Base):
    __tablename__ = "applications"
    __table_args__ = (
        CheckConstraint(
            "amount_requested > 0 AND amount_requested <= 100000000", name="requested_in_range"
        ),
        CheckConstraint("amount_sanctioned > 0", name="sanctioned_positive"),
        CheckConstraint(
            "amount_disbursed > 0 AND amount_disbursed <= amount_sanctioned",
            name="disbursed_in_range",
        ),
        CheckConstraint(
            "status NOT IN ('sanctioned', 'disbursed') OR amount_sanctioned IS NOT NULL",
            name="sanction_has_amount",
        ),
        CheckConstraint(
            "(status = 'disbursed') = (amount_disbursed IS NOT NULL)"
            " AND (status = 'disbursed') = (disbursed_on IS NOT NULL)",
            name="disbursement_has_amount_and_date",
        ),
        CheckConstraint("status = 'on_hold' OR hold_reason IS NULL", name="reason_only_on_hold"),
        # An index-only count still reads each table page that changed since the last vacuum.
        {"postgresql_with": {"autovacuum_vacuum_scale_factor": 0.01}},
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    borrower_name: Mapped[str]
    borrower_phone: Mapped[str]
    borrower_email: Mapped[str | None]
    pan: Mapped[str | None]
    city: Mapped[str | None]
    loan_type_id: Mapped[UUID] = mapped_column(ForeignKey("loan_types.id"))
    lender_id: Mapped[UUID | None] = mapped_column(ForeignKey("lenders.id"))
    amount_requested: Mapped[Decimal]
    amount_sanctioned: Mapped[Decimal | None]
    amount_disbursed: Mapped[Decimal | None]
    disbursed_on: Mapped[date | None]
    source: Mapped[str | None]
    status: Mapped[ApplicationStatus] = mapped_column(
        build_enum_type(ApplicationStatus, "application_status"), default=ApplicationStatus.NEW
    )
    hold_reason: Mapped[HoldReason | None] = mapped_column(HOLD_REASON_TYPE)
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    import_id: Mapped[UUID | None] = mapped_column(ForeignKey("spreadsheet_imports.id"))
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)
    last_activity_at: Mapped[datetime] = mapped_column(default=get_now)
    deleted_at: Mapped[datetime | None]

    # The amount that rows and totals show.
    display_amount: Mapped[Decimal] = mapped_column(
        Computed(
            "CASE status WHEN 'disbursed' THEN amount_disbursed"
            " WHEN 'sanctioned' THEN amount_sanctioned ELSE amount_requested END",
            persisted=True,
        )
    )
    # borrower_phone without "+91", so that a search for 918 does not match the country code.
    national_phone: Mapped[str] = mapped_column(
        Computed("substr(borrower_phone, 4)", persisted=True)
    )


IS_NOT_DELETED = Application.deleted_at.is_(None)
IS_OPEN = and_(IS_NOT_DELETED, Application.status != ApplicationStatus.DISBURSED)

# A page of one status, and the status counts: for the organisation, and for each filter.
# The columns after `id` let a combination of filters skip rows without reading the table.
Index(
    "ix_applications_pipeline",
    Application.org_id,
    Application.status,
    Application.last_activity_at,
    Application.id,
    postgresql_include=["display_amount"],
    postgresql_where=IS_NOT_DELETED,
)
Index(
    "ix_applications_assignee_pipeline",
    Application.assignee_id,
    Application.status,
    Application.last_activity_at,
    Application.id,
    Application.lender_id,
    Application.loan_type_id,
    postgresql_include=["org_id", "display_amount"],
    postgresql_where=IS_NOT_DELETED,
)
Index(
    "ix_applications_lender_pipeline",
    Application.lender_id,
    Application.status,
    Application.last_activity_at,
    Application.id,
    Application.loan_type_id,
    postgresql_include=["org_id", "display_amount"],
    postgresql_where=IS_NOT_DELETED,
)
Index(
    "ix_applications_loan_type_pipeline",
    Application.loan_type_id,
    Application.status,
    Application.last_activity_at,
    Application.id,
    postgresql_include=["org_id", "display_amount"],
    postgresql_where=IS_NOT_DELETED,
)

# A page of all statuses.
Index(
    "ix_applications_latest",
    Application.org_id,
    Application.last_activity_at,
    Application.id,
    postgresql_where=IS_NOT_DELETED,
)
Index(
    "ix_applications_assignee_latest",
    Application.assignee_id,
    Application.last_activity_at,
    Application.id,
    postgresql_where=IS_NOT_DELETED,
)

# The reports. Each index holds every column that its count reads.
Index(
    "ix_applications_unattended",
    Application.org_id,
    Application.last_activity_at,
    Application.id,
    postgresql_include=["assignee_id", "status"],
    postgresql_where=IS_OPEN,
)
Index(
    "ix_applications_workload",
    Application.org_id,
    Application.assignee_id,
    Application.status,
    postgresql_where=IS_OPEN,
)
Index(
    "ix_applications_created",
    Application.org_id,
    Application.created_at,
    postgresql_where=IS_NOT_DELETED,
)
Index(
    "ix_applications_disbursed",
    Application.org_id,
    Application.disbursed_on,
    postgresql_include=["amount_disbursed"],
    postgresql_where=and_(IS_NOT_DELETED, Application.disbursed_on.is_not(None)),
)

Index(
    "ix_applications_phone",
    Application.org_id,
    Application.borrower_phone,
    postgresql_where=IS_NOT_DELETED,
)
Index(
    "ix_applications_search",
    Application.org_id,
    Application.borrower_name,
    Application.national_phone,
    postgresql_using="gin",
    postgresql_ops={"borrower_name": "gin_trgm_ops", "national_phone": "gin_trgm_ops"},
    postgresql_where=IS_NOT_DELETED,
)
Index(
    "ix_applications_import",
    Application.import_id,
    postgresql_where=Application.import_id.is_not(None),
)
