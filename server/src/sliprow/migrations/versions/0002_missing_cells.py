"""Track the empty cells of restored columns."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "missing_cells",
        sa.Column("spreadsheet_id", sa.Text(), nullable=False),
        sa.Column("target", sa.Text(), nullable=False),
        sa.Column("row_id", sa.Text(), nullable=False),
        sa.Column("field", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["spreadsheet_id"],
            ["spreadsheets.id"],
            name=op.f("missing_cells_spreadsheet_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "spreadsheet_id", "target", "row_id", "field", name=op.f("missing_cells_pkey")
        ),
    )


def downgrade() -> None:
    op.drop_table("missing_cells")
