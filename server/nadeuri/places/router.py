from typing import Annotated

from fastapi import APIRouter, Query

from nadeuri.core.database import SessionDep
from nadeuri.core.enums import Language
from nadeuri.core.schemas import CalendarDate, Page, ShortText
from nadeuri.places import service
from nadeuri.places.detail import get_place_detail
from nadeuri.places.schemas import PlaceDetail, PlaceFilter, PlaceList, PlaceMarker, ScheduleDay

router = APIRouter(prefix="/places", tags=["places"])


@router.get("")
def list_places(place_filter: Annotated[PlaceFilter, Query()], session: SessionDep) -> PlaceList:
    return service.list_places(session, place_filter)


@router.get("/markers")
def list_markers(session: SessionDep, lang: Language = Language.EN) -> Page[PlaceMarker]:
    return Page[PlaceMarker].from_items(service.list_markers(session, lang))


@router.get("/{place_id}")
def get_place(
    place_id: ShortText, session: SessionDep, lang: Language = Language.EN
) -> PlaceDetail:
    return get_place_detail(session, place_id, lang)


@router.get("/{place_id}/schedule")
def list_schedule_days(
    place_id: ShortText,
    start_date: Annotated[CalendarDate, Query(alias="from")],
    end_date: Annotated[CalendarDate, Query(alias="to")],
    session: SessionDep,
) -> Page[ScheduleDay]:
    days = service.list_schedule_days(session, place_id, start_date, end_date)
    return Page[ScheduleDay].from_items(days)
