from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Column, Field, SQLModel


class SyncedRecord(SQLModel, table=True):
    """The latest version of a user's record. `data` is read whole, and is NULL once deleted."""

    __tablename__ = "synced_record"
    __table_args__ = (Index("ix_synced_record_revision", "user_id", "revision"),)

    user_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    collection: str = Field(primary_key=True)
    record_id: str = Field(primary_key=True)
    data: dict[str, Any] | None = Field(default=None, sa_column=Column(JSONB(none_as_null=True)))
    revision: int = Field(sa_type=BigInteger)
    # The client that wrote this revision.
    client_id: UUID | None = None
    # Set on a conflict copy: the id of the record that two clients changed concurrently.
    conflict_of: str | None = None


class SyncClient(SQLModel, table=True):
    """An installation of the app, and the sequence number of its last applied write."""

    __tablename__ = "sync_client"

    user_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    client_id: UUID = Field(primary_key=True)
    sequence: int = Field(sa_type=BigInteger)
