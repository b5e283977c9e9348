"""Create the content version, text and place tables."""

from uuid import uuid4

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    content_version = op.create_table(
        "content_version", sa.Column("version", sa.Uuid, primary_key=True)
    )
    op.bulk_insert(content_version, [{"version": uuid4()}])
    op.create_table(
        "content_text",
        sa.Column("domain", sa.String, primary_key=True),
        sa.Column("record_id", sa.String, primary_key=True),
        sa.Column("translations", JSONB, nullable=False),
    )
    op.create_table(
        "place",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("region", sa.String, nullable=False),
        sa.Column("record", JSONB, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("place")
    op.drop_table("content_text")
    op.drop_table("content_version")
