"""Create the audio clip table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "audio_clip",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("checksum", sa.String, nullable=False, index=True),
        sa.Column("record", JSONB, nullable=False),
        sa.Column("data", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("audio_clip")
