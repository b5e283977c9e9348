from collections.abc import Sequence
from datetime import date, datetime
from functools import lru_cache

from sqlmodel import Session

from nadeuri.core.clock import get_korea_now, list_dates
from nadeuri.core.errors import InvalidRequestError
from nadeuri.core.schemas import DEFAULT_PAGE_SIZE
from nadeuri.places.catalog import Place, PlaceCatalog, get_place_catalog
from nadeuri.places.open_state import is_open_at
from nadeuri.places.schemas import PlaceFilter, PlaceList, ScheduleDay
from nadeuri.places.summaries import build_place_summaries, build_schedule_day
from nadeuri.search.place_schemas import Chip
from nadeuri.search.place_search import search_places

MAX_SCHEDULE_DAYS = 366


def list_places(session: Session, place_filter: PlaceFilter) -> PlaceList:
    candidates, chips = _find_candidates(session, place_filter)
    places = _filter_places(get_place_catalog(session), candidates, place_filter)
    limit = place_filter.limit or len(place_filter.ids) or DEFAULT_PAGE_SIZE
    page = places[place_filter.offset : place_filter.offset + limit]
    items = build_place_summaries(session, page, place_filter.lang)
    return PlaceList(items=items, total_count=len(places), chips=chips)


def list_schedule_days(
    session: Session, place_id: str, start_date: date, end_date: date
) -> list[ScheduleDay]:
    day_count = (end_date - start_date).days + 1
    if not 1 <= day_count <= MAX_SCHEDULE_DAYS:
        raise InvalidRequestError(
            f"from={start_date} and to={end_date} must span 1 to {MAX_SCHEDULE_DAYS} days",
            field="to",
        )
    place = get_place_catalog(session).get_place(place_id)
    return [build_schedule_day(place, day) for day in list_dates(start_date, day_count)]


def _find_candidates(
    session: Session, place_filter: PlaceFilter
) -> tuple[Sequence[Place], list[Chip]]:
    """Apply `q` and `ids`, the parameters that also determine the order."""
    catalog = get_place_catalog(session)
    if query := place_filter.q.strip():
        result = search_places(session, query, place_filter.lang, place_filter.ignore)
        places = catalog.find_places(result.place_ids)
        if place_filter.ids:
            places = [place for place in places if place.id in place_filter.ids]
        return places, result.chips
    if place_filter.ids:
        return catalog.find_places(dict.fromkeys(place_filter.ids)), []
    return catalog.places, []


def _filter_places(
    catalog: PlaceCatalog, places: Sequence[Place], place_filter: PlaceFilter
) -> Sequence[Place]:
    if region := place_filter.region:
        places = [place for place in places if place.region == region]
    if category := place_filter.category:
        places = [place for place in places if place.category == category]
    if place_filter.free:
        places = [place for place in places if place.price_level == 0]
    if place_filter.open_now:
        open_ids = _find_open_place_ids(catalog, get_korea_now().replace(second=0, microsecond=0))
        places = [place for place in places if place.id in open_ids]
    return places


@lru_cache(maxsize=1)
def _find_open_place_ids(catalog: PlaceCatalog, minute_start: datetime) -> frozenset[str]:
    return frozenset(place.id for place in catalog.places if is_open_at(place, minute_start))
