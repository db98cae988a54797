"""Create the schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "failed_code_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_code_attempts")),
    )
    op.create_index(
        op.f("ix_failed_code_attempts_phone"), "failed_code_attempts", ["phone"], unique=False
    )
    op.create_table(
        "one_time_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_codes")),
    )
    op.create_index(
        op.f("ix_one_time_codes_client_address"), "one_time_codes", ["client_address"], unique=False
    )
    op.create_index(op.f("ix_one_time_codes_phone"), "one_time_codes", ["phone"], unique=False)
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unattended_days", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "unattended_days >= 1", name=op.f("ck_organisations_unattended_days_positive")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
    )
    op.create_table(
        "lenders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_lenders_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lenders")),
    )
    op.create_index(
        "uq_lenders_name", "lenders", ["org_id", sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "loan_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_loan_types_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_loan_types")),
    )
    op.create_index(
        "uq_loan_types_name",
        "loan_types",
        ["org_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("auth_user_id", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("agent", "manager", name="member_role"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("language", sa.Enum("en", "hi", name="member_language"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_members_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("auth_user_id", name=op.f("uq_members_auth_user_id")),
    )
    op.create_index(op.f("ix_members_org_id"), "members", ["org_id"], unique=False)
    op.create_index(
        "uq_members_active_phone",
        "members",
        ["phone"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "spreadsheet_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organisations.id"],
            name=op.f("fk_spreadsheet_imports_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spreadsheet_imports")),
    )
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("borrower_name", sa.Text(), nullable=False),
        sa.Column("borrower_phone", sa.Text(), nullable=False),
        sa.Column("borrower_email", sa.Text(), nullable=True),
        sa.Column("pan", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("loan_type_id", sa.Uuid(), nullable=False),
        sa.Column("lender_id", sa.Uuid(), nullable=True),
        sa.Column("amount_requested", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("amount_sanctioned", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("amount_disbursed", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("disbursed_on", sa.Date(), nullable=True),
        sa.Column("source", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "in_progress",
                "sanctioned",
                "on_hold",
                "disbursed",
                name="application_status",
            ),
            nullable=False,
        ),
        sa.Column(
            "hold_reason",
            sa.Enum(
                "documents_pending",
                "lender_rejected",
                "not_interested",
                "unreachable",
                "other",
                name="hold_reason",
            ),
            nullable=True,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "display_amount",
            sa.Numeric(precision=12, scale=2),
            sa.Computed(
                "CASE status WHEN 'disbursed' THEN amount_disbursed"
                " WHEN 'sanctioned' THEN amount_sanctioned ELSE amount_requested END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "national_phone",
            sa.Text(),
            sa.Computed("substr(borrower_phone, 4)", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'disbursed') = (amount_disbursed IS NOT NULL)"
            " AND (status = 'disbursed') = (disbursed_on IS NOT NULL)",
            name=op.f("ck_applications_disbursement_has_amount_and_date"),
        ),
        sa.CheckConstraint(
            "status = 'on_hold' OR hold_reason IS NULL",
            name=op.f("ck_applications_reason_only_on_hold"),
        ),
        sa.CheckConstraint(
            "status NOT IN ('sanctioned', 'disbursed') OR amount_sanctioned IS NOT NULL",
            name=op.f("ck_applications_sanction_has_amount"),
        ),
        sa.CheckConstraint(
            "amount_disbursed > 0 AND amount_disbursed <= amount_sanctioned",
            name=op.f("ck_applications_disbursed_in_range"),
        ),
        sa.CheckConstraint(
            "amount_requested > 0 AND amount_requested <= 100000000",
            name=op.f("ck_applications_requested_in_range"),
        ),
        sa.CheckConstraint(
            "amount_sanctioned > 0", name=op.f("ck_applications_sanctioned_positive")
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["members.id"], name=op.f("fk_applications_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_applications_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["import_id"], ["spreadsheet_imports.id"], name=op.f("fk_applications_import_id")
        ),
        sa.ForeignKeyConstraint(
            ["lender_id"], ["lenders.id"], name=op.f("fk_applications_lender_id")
        ),
        sa.ForeignKeyConstraint(
            ["loan_type_id"], ["loan_types.id"], name=op.f("fk_applications_loan_type_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_applications_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
        postgresql_with={"autovacuum_vacuum_scale_factor": 0.01},
    )
    op.create_index(
        "ix_applications_assignee_pipeline",
        "applications",
        ["assignee_id", "status", "last_activity_at", "id", "lender_id", "loan_type_id"],
        unique=False,
        postgresql_include=["org_id", "display_amount"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_applications_import",
        "applications",
        ["import_id"],
        unique=False,
        postgresql_where=sa.text("import_id IS NOT NULL"),
    )
    op.create_index(
        "ix_applications_phone",
        "applications",
        ["org_id", "borrower_phone"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_applications_pipeline",
        "applications",
        ["org_id", "status", "last_activity_at", "id"],
        unique=False,
        postgresql_include=["display_amount"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_applications_search",
        "applications",
        ["org_id", "borrower_name", "national_phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"borrower_name": "gin_trgm_ops", "national_phone": "gin_trgm_ops"},
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_applications_lender_pipeline",
        "applications",
        ["lender_id", "status", "last_activity_at", "id", "loan_type_id"],
        unique=False,
        postgresql_include=["org_id", "display_amount"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_applications_loan_type_pipeline",
        "applications",
        ["loan_type_id", "status", "last_activity_at", "id"],
        unique=False,
        postgresql_include=["org_id", "display_amount"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_applications_latest",
        "applications",
        ["org_id", "last_activity_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_applications_assignee_latest",
        "applications",
        ["assignee_id", "last_activity_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_applications_unattended",
        "applications",
        ["org_id", "last_activity_at", "id"],
        unique=False,
        postgresql_include=["assignee_id", "status"],
        postgresql_where=sa.text("deleted_at IS NULL AND status != 'disbursed'"),
    )
    op.create_index(
        "ix_applications_workload",
        "applications",
        ["org_id", "assignee_id", "status"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL AND status != 'disbursed'"),
    )
    op.create_index(
        "ix_applications_created",
        "applications",
        ["org_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_applications_disbursed",
        "applications",
        ["org_id", "disbursed_on"],
        unique=False,
        postgresql_include=["amount_disbursed"],
        postgresql_where=sa.text("deleted_at IS NULL AND disbursed_on IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("token_generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_auth_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_member_id"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "created",
                "edited",
                "status_change",
                "note",
                "reassigned",
                "document",
                "followup_done",
                name="activity_kind",
            ),
            nullable=False,
        ),
        sa.Column("from_value", sa.Text(), nullable=True),
        sa.Column("to_value", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("disbursed_on", sa.Date(), nullable=True),
        sa.Column(
            "hold_reason",
            sa.Enum(
                "documents_pending",
                "lender_rejected",
                "not_interested",
                "unreachable",
                "other",
                name="hold_reason",
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["members.id"], name=op.f("fk_activities_actor_id")),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_activities_application_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activities")),
    )
    op.create_index(
        "ix_activities_timeline", "activities", ["application_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "aadhaar",
                "pan",
                "bank_statement",
                "salary_slip",
                "photo",
                "other",
                name="document_type",
            ),
            nullable=False,
        ),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"], ["applications.id"], name=op.f("fk_documents_application_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["members.id"], name=op.f("fk_documents_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_application_id"), "documents", ["application_id"], unique=False
    )
    op.create_table(
        "unreferenced_objects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unreferenced_objects")),
    )
    op.create_table(
        "follow_ups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "done = (done_at IS NOT NULL)", name=op.f("ck_follow_ups_done_has_timestamp")
        ),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_follow_ups_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["members.id"], name=op.f("fk_follow_ups_assignee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_follow_ups")),
    )
    op.create_index(
        "ix_follow_ups_application",
        "follow_ups",
        ["application_id", "done", "due_at"],
        unique=False,
    )
    op.create_index(
        "ix_follow_ups_due",
        "follow_ups",
        ["assignee_id", "due_at"],
        unique=False,
        postgresql_where=sa.text("NOT done"),
    )
