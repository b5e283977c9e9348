"""Merges learning progress. A merge is idempotent, so it needs no sequence number."""

from collections.abc import Callable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlmodel import Session

from nadeuri.sync.collections import SyncCollection
from nadeuri.sync.fields import WriteOrigin
from nadeuri.sync.records import list_live_records
from nadeuri.sync.schemas import LearningProgress, PracticeDate, ProgressItem
from nadeuri.sync.writes import AccountWrite, begin_write

RecordT = TypeVar("RecordT", ProgressItem, PracticeDate)


def merge_items(stored: ProgressItem, incoming: ProgressItem) -> ProgressItem:
    """Keep the higher best_score, and the review state of the more recent attempt."""
    older, newer = sorted([stored, incoming], key=lambda item: item.updated_at)
    return newer.model_copy(
        update={
            "completed": older.completed or newer.completed,
            "best_score": max(older.best_score, newer.best_score),
            "review": newer.review or older.review,
        }
    )


def merge_practice_dates(stored: PracticeDate, incoming: PracticeDate) -> PracticeDate:
    return stored.model_copy(
        update={"result_count": max(stored.result_count, incoming.result_count)}
    )


def merge_progress(session: Session, user_id: UUID, progress: LearningProgress) -> LearningProgress:
    """Merge `progress` into the account, and return the result for each of its records."""
    items = [(item.item_id, item) for item in progress.items]
    dates = [(entry.date.isoformat(), entry) for entry in progress.practice_dates]
    with begin_write(session, user_id, WriteOrigin()) as write:
        return LearningProgress(
            items=_merge_records(write, SyncCollection.PROGRESS, items, merge_items),
            practice_dates=_merge_records(
                write, SyncCollection.PRACTICE_DATES, dates, merge_practice_dates
            ),
        )


def _merge_records(
    write: AccountWrite,
    collection: SyncCollection,
    entries: Sequence[tuple[str, RecordT]],
    merge_pair: Callable[[RecordT, RecordT], RecordT],
) -> list[RecordT]:
    if not entries:
        return []
    record_ids = [record_id for record_id, _ in entries]
    model = type(entries[0][1])
    merged = {
        row.record_id: model.model_validate(row.data)
        for row in list_live_records(write.session, write.account.id, collection, record_ids)
    }
    for record_id, incoming in entries:
        merged[record_id] = merge_pair(merged.get(record_id, incoming), incoming)
    # An unchanged result also gets a revision, so a sender with lower values downloads it.
    write.store_records(
        collection,
        {record_id: record.model_dump(mode="json") for record_id, record in merged.items()},
    )
    return list(merged.values())
