from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import FileResponse

from nadeuri.core.database import SessionDep
from nadeuri.core.enums import Language
from nadeuri.core.http_cache import build_precompressed_response
from nadeuri.core.schemas import CalendarDate, Page, ShortText
from nadeuri.places import markers, service
from nadeuri.places.detail import get_place_detail
from nadeuri.places.photos import PHOTO_RESPONSES, PhotoFileName, build_photo_response
from nadeuri.places.schemas import PlaceDetail, PlaceFilter, PlaceList, PlaceMarker, ScheduleDay
from nadeuri.settings import SettingsDep

router = APIRouter(prefix="/places", tags=["places"])


@router.get("")
def list_places(place_filter: Annotated[PlaceFilter, Query()], session: SessionDep) -> PlaceList:
    return service.list_places(session, place_filter)


@router.get("/markers", response_model=Page[PlaceMarker])
def list_markers(request: Request, session: SessionDep, lang: Language = Language.EN) -> Response:
    return build_precompressed_response(request, markers.get_gzipped_markers(session, lang))


@router.get("/photos/{file_name}", response_class=FileResponse, responses=PHOTO_RESPONSES)
def get_photo(file_name: PhotoFileName, settings: SettingsDep) -> FileResponse:
    """Serves an editor's own photo from content/photos/."""
    return build_photo_response(settings.content_directory, file_name)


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
