"""Create the rating total table."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "rating_total",
        sa.Column("target_type", sa.String, primary_key=True),
        sa.Column("target_id", sa.String, primary_key=True),
        sa.Column("star_sum", sa.Integer, nullable=False),
        sa.Column("rating_count", sa.Integer, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("rating_total")
