from uuid import UUID

from sqlmodel import Session

from nadeuri.core.errors import InvalidRequestError, NotFoundError
from nadeuri.core.schemas import Page
from nadeuri.sync.collections import SyncCollection
from nadeuri.sync.documents import delete_document, save_document
from nadeuri.sync.fields import WriteOrigin
from nadeuri.sync.records import count_live_records, find_record, list_record_page
from nadeuri.sync.writes import begin_write
from nadeuri.trips.schemas import TripRead, TripWrite


class TripNotFoundError(NotFoundError):
    code = "trip_not_found"


def list_trips(session: Session, user_id: UUID, limit: int, offset: int) -> Page[TripRead]:
    records = list_record_page(session, user_id, SyncCollection.TRIPS, limit, offset)
    return Page[TripRead](
        items=[TripRead.model_validate(record.data) for record in records],
        total_count=count_live_records(session, user_id, SyncCollection.TRIPS),
    )


def get_trip(session: Session, user_id: UUID, trip_id: UUID) -> TripRead:
    record = find_record(session, user_id, SyncCollection.TRIPS, str(trip_id))
    if record is None or record.data is None:
        raise TripNotFoundError(f"No trip has trip_id={trip_id}")
    return TripRead.model_validate(record.data)


def save_trip(
    session: Session, user_id: UUID, trip_id: UUID, trip: TripWrite, origin: WriteOrigin
) -> TripRead:
    if trip.end_date < trip.start_date:
        message = f"end_date={trip.end_date} is before start_date={trip.start_date}"
        raise InvalidRequestError(message, field="endDate")
    # Only fields that are set get stored, and a defaulted updated_at must be one of them.
    timestamped_trip = trip.model_copy(update={"updated_at": trip.updated_at})
    with begin_write(session, user_id, origin) as write:
        data = save_document(write, SyncCollection.TRIPS, trip_id, timestamped_trip)
        return TripRead.model_validate(data)


def delete_trip(session: Session, user_id: UUID, trip_id: UUID, origin: WriteOrigin) -> None:
    with begin_write(session, user_id, origin) as write:
        delete_document(write, SyncCollection.TRIPS, trip_id)
