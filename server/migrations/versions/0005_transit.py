"""Create the transit feed, stop, route and transfer tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "transit_feed",
        sa.Column("name", sa.String, primary_key=True),
        sa.Column("priority", sa.Integer, nullable=False),
    )
    op.create_table(
        "transit_stop",
        _build_feed_column(),
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("name_ko", sa.String, nullable=False),
        sa.Column("lat", sa.Float, nullable=False),
        sa.Column("lng", sa.Float, nullable=False),
        sa.Column("names", JSONB, nullable=False),
    )
    op.create_table(
        "transit_route",
        _build_feed_column(),
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("record", JSONB, nullable=False),
    )
    op.create_table(
        "transit_transfer",
        _build_feed_column(),
        sa.Column("from_stop_id", sa.String, primary_key=True),
        sa.Column("to_stop_id", sa.String, primary_key=True),
        sa.Column("seconds", sa.Integer, nullable=False),
    )


def downgrade() -> None:
    for table_name in ("transit_transfer", "transit_route", "transit_stop", "transit_feed"):
        op.drop_table(table_name)


def _build_feed_column() -> sa.Column[str]:
    foreign_key = sa.ForeignKey("transit_feed.name", ondelete="CASCADE")
    return sa.Column("feed_name", sa.String, foreign_key, primary_key=True)
