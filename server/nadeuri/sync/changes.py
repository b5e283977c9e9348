from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session

from nadeuri.core.schemas import MAX_PAGE_SIZE
from nadeuri.sync.collections import SyncCollection
from nadeuri.sync.models import SyncedRecord
from nadeuri.sync.records import list_records_after
from nadeuri.sync.schemas import SyncChange, SyncChanges

# A trip is far larger than any other record, and a page must arrive within the app's timeout.
MAX_TRIPS_PER_PAGE = 5


def list_changes(session: Session, user_id: UUID, cursor: int) -> SyncChanges:
    """Return the next page of the records whose revision is above `cursor`."""
    records = list_records_after(session, user_id, cursor, limit=MAX_PAGE_SIZE + 1)
    page = records[: _compute_page_size(records)]
    return SyncChanges(
        items=[SyncChange.model_validate(record, from_attributes=True) for record in page],
        cursor=page[-1].revision if page else cursor,
        has_more=len(page) < len(records),
    )


def _compute_page_size(records: Sequence[SyncedRecord]) -> int:
    trip_indexes = [
        index
        for index, record in enumerate(records)
        if record.collection == SyncCollection.TRIPS and record.data
    ]
    if len(trip_indexes) > MAX_TRIPS_PER_PAGE:
        return trip_indexes[MAX_TRIPS_PER_PAGE]
    return MAX_PAGE_SIZE
