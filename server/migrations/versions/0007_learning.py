"""Create the curriculum and content manifest tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "curriculum_record",
        sa.Column("collection", sa.String, primary_key=True),
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("sort_index", sa.Integer, nullable=False),
        sa.Column("record", JSONB, nullable=False),
    )
    op.create_table(
        "content_manifest",
        sa.Column("version", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("digest", sa.String, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("content_manifest")
    op.drop_table("curriculum_record")
