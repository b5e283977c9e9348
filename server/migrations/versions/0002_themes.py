"""Create the theme and signature route tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"

TABLE_NAMES = ("theme", "signature_route")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.create_table(
            table_name,
            sa.Column("id", sa.String, primary_key=True),
            sa.Column("sort_index", sa.Integer, nullable=False),
            sa.Column("record", JSONB, nullable=False),
        )


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_table(table_name)
