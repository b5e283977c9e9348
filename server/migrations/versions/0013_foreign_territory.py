"""Create the table of the area in which a point is abroad."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "geo_foreign_territory",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("geometry_wkb", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("geo_foreign_territory")
