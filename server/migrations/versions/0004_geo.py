"""Create the tables of areas, boundaries and spots."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "geo_province",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("record", JSONB, nullable=False),
    )
    op.create_table(
        "geo_boundary",
        sa.Column("address_ko", sa.String, primary_key=True),
        sa.Column("geometry_wkb", sa.LargeBinary, nullable=False),
    )
    op.create_table(
        "geo_spot",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("type_id", sa.String, nullable=False),
        sa.Column("name_ko", sa.String, nullable=False),
        sa.Column("names", JSONB, nullable=False),
        sa.Column("address_ko", sa.String, nullable=False),
        sa.Column("lat", sa.Float, nullable=False),
        sa.Column("lng", sa.Float, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("geo_spot")
    op.drop_table("geo_boundary")
    op.drop_table("geo_province")
