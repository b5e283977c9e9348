"""Create the synced record and sync client tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "synced_record",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("account.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("collection", sa.String, primary_key=True),
        sa.Column("record_id", sa.String, primary_key=True),
        sa.Column("data", JSONB),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("client_id", sa.Uuid),
        sa.Column("conflict_of", sa.String),
        sa.Index("ix_synced_record_revision", "user_id", "revision"),
    )
    op.create_table(
        "sync_client",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("account.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("client_id", sa.Uuid, primary_key=True),
        sa.Column("sequence", sa.BigInteger, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("sync_client")
    op.drop_table("synced_record")
