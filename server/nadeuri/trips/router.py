from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from nadeuri.auth.dependencies import CurrentUser
from nadeuri.core.database import SessionDep
from nadeuri.core.schemas import DEFAULT_PAGE_SIZE, Limit, Offset, Page
from nadeuri.sync.fields import WriteOriginQuery
from nadeuri.trips import service
from nadeuri.trips.schemas import TripRead, TripWrite

router = APIRouter(prefix="/trips", tags=["trips"])


@router.get("", response_model_exclude_unset=True)
def list_trips(
    session: SessionDep, user: CurrentUser, limit: Limit = DEFAULT_PAGE_SIZE, offset: Offset = 0
) -> Page[TripRead]:
    return service.list_trips(session, user.id, limit, offset)


@router.get("/{trip_id}", response_model_exclude_unset=True)
def get_trip(trip_id: UUID, session: SessionDep, user: CurrentUser) -> TripRead:
    return service.get_trip(session, user.id, trip_id)


@router.put("/{trip_id}", response_model_exclude_unset=True)
def save_trip(
    trip_id: UUID, body: TripWrite, origin: WriteOriginQuery, session: SessionDep, user: CurrentUser
) -> TripRead:
    """After a concurrent change, the body is saved as a conflict copy with a new id."""
    return service.save_trip(session, user.id, trip_id, body, origin)


@router.delete("/{trip_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_trip(
    trip_id: UUID, origin: WriteOriginQuery, session: SessionDep, user: CurrentUser
) -> None:
    service.delete_trip(session, user.id, trip_id, origin)
