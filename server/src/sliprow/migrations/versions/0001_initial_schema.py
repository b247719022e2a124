"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("google_subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("spreadsheet_id", sa.Text(), nullable=True),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=False),
        sa.Column("encrypted_access_token", sa.Text(), nullable=True),
        sa.Column("access_token_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("access_lost_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("accounts_pkey")),
        sa.UniqueConstraint("google_subject", name=op.f("accounts_google_subject_key")),
    )
    op.create_table(
        "deleted_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "deleted_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("deleted_accounts_pkey")),
    )
    op.create_table(
        "pending_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("arguments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column(
            "due_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pending_jobs_pkey")),
    )
    op.create_index(op.f("pending_jobs_due_at_index"), "pending_jobs", ["due_at"], unique=False)
    op.create_table(
        "sign_in_attempts",
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("state", name=op.f("sign_in_attempts_pkey")),
    )
    op.create_table(
        "spreadsheets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_trashed", sa.Boolean(), nullable=False),
        sa.Column("marker_id", sa.Integer(), nullable=False),
        sa.Column("is_outcome_unknown", sa.Boolean(), nullable=False),
        sa.Column(
            "unverified_batch",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("spreadsheets_pkey")),
    )
    op.create_table(
        "exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("download_token", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("is_business_only", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("receipt_count", sa.Integer(), nullable=False),
        sa.Column("missing_image_count", sa.Integer(), nullable=False),
        sa.Column("unreadable_rows", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("unreadable_transaction_rows", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("exports_account_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("exports_pkey")),
        sa.UniqueConstraint("download_token", name=op.f("exports_download_token_key")),
    )
    op.create_index(op.f("exports_account_id_index"), "exports", ["account_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("link_token", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("is_saved", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("media_account_id_fkey")
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("media_pkey")),
        sa.UniqueConstraint("link_token", name=op.f("media_link_token_key")),
    )
    op.create_index(op.f("media_account_id_index"), "media", ["account_id"], unique=False)
    op.create_table(
        "row_owners",
        sa.Column("spreadsheet_id", sa.Text(), nullable=False),
        sa.Column("target", sa.Text(), nullable=False),
        sa.Column("row_id", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("row_owners_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["spreadsheet_id"],
            ["spreadsheets.id"],
            name=op.f("row_owners_spreadsheet_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("spreadsheet_id", "target", "row_id", name=op.f("row_owners_pkey")),
    )
    op.create_index(
        op.f("row_owners_account_id_spreadsheet_id_target_index"),
        "row_owners",
        ["account_id", "spreadsheet_id", "target"],
        unique=False,
    )
    op.create_table(
        "spreadsheet_links",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("spreadsheet_id", sa.Text(), nullable=False),
        sa.Column("recreated_targets", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("displaced_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("reported_request_hash", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("spreadsheet_links_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["spreadsheet_id"],
            ["spreadsheets.id"],
            name=op.f("spreadsheet_links_spreadsheet_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "account_id", "spreadsheet_id", name=op.f("spreadsheet_links_pkey")
        ),
    )
    op.create_index(
        op.f("spreadsheet_links_spreadsheet_id_index"),
        "spreadsheet_links",
        ["spreadsheet_id"],
        unique=False,
    )
    op.create_table(
        "spreadsheet_tabs",
        sa.Column("spreadsheet_id", sa.Text(), nullable=False),
        sa.Column("target", sa.Text(), nullable=False),
        sa.Column("sheet_id", sa.Integer(), nullable=False),
        sa.Column("column_indexes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["spreadsheet_id"],
            ["spreadsheets.id"],
            name=op.f("spreadsheet_tabs_spreadsheet_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("spreadsheet_id", "target", name=op.f("spreadsheet_tabs_pkey")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("user_sessions_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("user_sessions_pkey")),
    )
    op.create_index(
        op.f("user_sessions_account_id_index"), "user_sessions", ["account_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("user_sessions_account_id_index"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("spreadsheet_tabs")
    op.drop_index(op.f("spreadsheet_links_spreadsheet_id_index"), table_name="spreadsheet_links")
    op.drop_table("spreadsheet_links")
    op.drop_index(
        op.f("row_owners_account_id_spreadsheet_id_target_index"), table_name="row_owners"
    )
    op.drop_table("row_owners")
    op.drop_index(op.f("media_account_id_index"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("exports_account_id_index"), table_name="exports")
    op.drop_table("exports")
    op.drop_table("spreadsheets")
    op.drop_table("sign_in_attempts")
    op.drop_index(op.f("pending_jobs_due_at_index"), table_name="pending_jobs")
    op.drop_table("pending_jobs")
    op.drop_table("deleted_accounts")
    op.drop_table("accounts")
