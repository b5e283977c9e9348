"""Reads a user's synced records."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, func, select

from nadeuri.sync.collections import SyncCollection
from nadeuri.sync.models import SyncedRecord


def find_record(
    session: Session, user_id: UUID, collection: SyncCollection, record_id: str
) -> SyncedRecord | None:
    """Return the record, which is a tombstone if it was deleted."""
    return session.get(SyncedRecord, (user_id, collection, record_id), populate_existing=True)


def list_live_records(
    session: Session,
    user_id: UUID,
    collection: SyncCollection,
    record_ids: Collection[str] | None = None,
) -> Sequence[SyncedRecord]:
    statement = select(SyncedRecord).where(_match_live_records(user_id, collection))
    if record_ids is not None:
        statement = statement.where(col(SyncedRecord.record_id).in_(record_ids))
    return session.exec(statement.order_by(SyncedRecord.record_id)).all()


def list_record_page(
    session: Session, user_id: UUID, collection: SyncCollection, limit: int, offset: int
) -> Sequence[SyncedRecord]:
    """Return live records, the most recently changed first."""
    return session.exec(
        select(SyncedRecord)
        .where(_match_live_records(user_id, collection))
        .order_by(col(SyncedRecord.revision).desc())
        .limit(limit)
        .offset(offset)
    ).all()


def count_live_records(session: Session, user_id: UUID, collection: SyncCollection) -> int:
    return session.exec(select(func.count()).where(_match_live_records(user_id, collection))).one()


def list_records_after(
    session: Session, user_id: UUID, revision: int, limit: int
) -> Sequence[SyncedRecord]:
    return session.exec(
        select(SyncedRecord)
        .where(SyncedRecord.user_id == user_id, SyncedRecord.revision > revision)
        .order_by(col(SyncedRecord.revision))
        .limit(limit)
    ).all()


def _match_live_records(user_id: UUID, collection: SyncCollection) -> ColumnElement[bool]:
    return and_(
        SyncedRecord.user_id == user_id,
        SyncedRecord.collection == collection,
        col(SyncedRecord.data).is_not(None),
    )
