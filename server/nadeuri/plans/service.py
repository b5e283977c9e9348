from collections.abc import Mapping
from datetime import date
from statistics import median

from sqlmodel import Session

from nadeuri.core.clock import list_dates, parse_clock_time
from nadeuri.core.enums import Language, Region
from nadeuri.core.errors import InvalidRequestError
from nadeuri.core.geometry import Point
from nadeuri.places.catalog import PlaceCatalog, get_place_catalog
from nadeuri.plans.day import DayStart, Preferences
from nadeuri.plans.enums import NoteCode
from nadeuri.plans.notes import list_day_notes
from nadeuri.plans.planner import plan_days
from nadeuri.plans.pool import get_place_pools
from nadeuri.plans.presentation import PlanPresenter
from nadeuri.plans.schemas import (
    MAX_PLAN_DAYS,
    IndoorDayRequest,
    Plan,
    PlanNote,
    PlanOptions,
    PlanRequest,
)
from nadeuri.routing.service import get_travel_times
from nadeuri.weather.conditions import Condition, DayWeather
from nadeuri.weather.service import get_weather

MAX_START_DISTANCE_METERS = 25_000


class EndBeforeStartError(InvalidRequestError):
    code = "end_before_start"


class PlanTooLongError(InvalidRequestError):
    code = "plan_too_long"


def create_plan(session: Session, request: PlanRequest) -> Plan:
    dates = _list_plan_dates(request.start_date, request.end_date)
    region, origin = _locate_start(get_place_catalog(session), request)
    preferences = Preferences(request.budget, request.pace, request.seed)
    start = DayStart(_get_start_minute(request), origin, center=origin)
    weather_by_date = get_weather(session, region, dates)
    plan = _build_plan(session, region, preferences, weather_by_date, start, request.lang)
    if request.start_position and not origin:
        plan.notes.append(PlanNote(code=NoteCode.POSITION_IGNORED, date=request.start_date))
    return plan


def create_indoor_day(session: Session, request: IndoorDayRequest) -> Plan:
    preferences = Preferences(
        request.budget,
        request.pace,
        request.seed,
        is_indoor_only=True,
        preferred_place_ids=frozenset(request.current_place_ids),
        excluded_place_ids=frozenset(request.excluded_place_ids),
    )
    center = None
    if places := get_place_catalog(session).find_places(request.current_place_ids):
        center = median(place.lat for place in places), median(place.lng for place in places)
    start = DayStart(_get_start_minute(request), center=center)
    weather_by_date = {request.date: DayWeather(Condition.RAIN, is_seasonal=False)}
    return _build_plan(session, request.region, preferences, weather_by_date, start, request.lang)


def _build_plan(
    session: Session,
    region: Region,
    preferences: Preferences,
    weather_by_date: Mapping[date, DayWeather],
    start: DayStart,
    language: Language,
) -> Plan:
    travel_times = get_travel_times(session)
    pool = get_place_pools(session)[region]
    days = plan_days(pool, preferences, weather_by_date, start, travel_times.get_travel_time)
    presenter = PlanPresenter(list(weather_by_date), preferences.budget, language, travel_times)
    return Plan(
        region=region,
        days=[presenter.build_day(day) for day in days],
        notes=[note for day in days for note in list_day_notes(day, region)],
    )


def _list_plan_dates(start_date: date, end_date: date) -> list[date]:
    day_count = (end_date - start_date).days + 1
    if day_count < 1:
        message = f"endDate={end_date} is before startDate={start_date}"
        raise EndBeforeStartError(message, field="endDate")
    if day_count > MAX_PLAN_DAYS:
        message = f"endDate={end_date} gives {day_count} days; MAX_PLAN_DAYS={MAX_PLAN_DAYS}"
        raise PlanTooLongError(message, field="endDate")
    return list_dates(start_date, day_count)


def _locate_start(catalog: PlaceCatalog, request: PlanRequest) -> tuple[Region, Point | None]:
    """Return the region to plan, and the start position if one of its places is near it."""
    if request.start_position:
        point = request.start_position.lat, request.start_position.lng
        for place, _ in catalog.iterate_nearest(*point, MAX_START_DISTANCE_METERS):
            if request.infer_region or place.region is request.region:
                return place.region, point
    return request.region, None


def _get_start_minute(options: PlanOptions) -> int | None:
    return parse_clock_time(options.start_time) if options.start_time else None
