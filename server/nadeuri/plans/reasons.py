"""Why a stop is in the plan. The first reason that applies is given."""

from itertools import pairwise

from nadeuri.core.clock import format_clock_time, get_season
from nadeuri.places.catalog import Place
from nadeuri.places.enums import Category, Setting, Tag
from nadeuri.plans.day import DayFrame
from nadeuri.plans.enums import Budget, ReasonCode
from nadeuri.plans.opening import get_sunset_minute
from nadeuri.plans.planner import PlannedDay
from nadeuri.plans.scheduling import ScheduledStop
from nadeuri.plans.schemas import StopReason
from nadeuri.plans.scoring import MIN_TOP_SIGHT_POPULARITY
from nadeuri.plans.timeline import Role
from nadeuri.plans.traits import is_off_season_swimming
from nadeuri.weather.conditions import Condition

MAX_NEARBY_MINUTES = 15

ROLE_REASONS = {
    Role.LUNCH: ReasonCode.LUNCH,
    Role.DINNER: ReasonCode.DINNER,
    Role.SUNSET: ReasonCode.SUNSET,
    Role.NIGHT_VIEW: ReasonCode.NIGHT_VIEW,
}
INDOOR_REASONS = {
    Condition.RAIN: ReasonCode.INDOOR_RAIN,
    Condition.RAINY_SEASON: ReasonCode.INDOOR_RAIN,
    Condition.HEAT: ReasonCode.INDOOR_HEAT,
    Condition.COLD: ReasonCode.INDOOR_COLD,
}


def get_role(reason_code: ReasonCode | None) -> Role:
    return next((role for role, code in ROLE_REASONS.items() if code is reason_code), Role.SIGHT)


def build_reason(day: PlannedDay, index: int, budget: Budget) -> StopReason:
    stop = day.stops[index]
    sunset = get_sunset_minute(stop.visit.place, day.frame.date)
    code = (
        _find_time_reason(stop, sunset)
        or _find_place_reason(stop.visit.place, day.frame, budget)
        or _get_distance_reason(day, index)
    )
    has_time = code in (ReasonCode.SUNSET, ReasonCode.NIGHT_VIEW)
    return StopReason(code=code, time=format_clock_time(sunset) if has_time else None)


def _find_time_reason(stop: ScheduledStop, sunset: int) -> ReasonCode | None:
    role, tags = stop.visit.role, stop.visit.place.tags
    if role is Role.FALLBACK:
        return ReasonCode.NEAREST_OPEN
    if role in ROLE_REASONS:
        return ROLE_REASONS[role]
    if stop.arrival_minute >= sunset and Tag.NIGHT_VIEW in tags:
        return ReasonCode.NIGHT_VIEW
    if stop.arrival_minute >= sunset and Tag.NIGHTLIFE in tags:
        return ReasonCode.NIGHTLIFE
    return None


def _find_place_reason(place: Place, frame: DayFrame, budget: Budget) -> ReasonCode | None:
    season = get_season(frame.date)
    if place.hours.market_days:
        return ReasonCode.MARKET_DAY
    if place.popularity >= MIN_TOP_SIGHT_POPULARITY and not is_off_season_swimming(place, season):
        return ReasonCode.TOP_SIGHT
    if place.category is Category.CAFE:
        return ReasonCode.CAFE_BREAK
    if place.setting is Setting.INDOOR and frame.weather.condition in INDOOR_REASONS:
        return INDOOR_REASONS[frame.weather.condition]
    if season in place.seasons:
        return ReasonCode.IN_SEASON
    if budget is Budget.LOW and place.price_level == 0:
        return ReasonCode.FREE_ENTRY
    return None


def _get_distance_reason(day: PlannedDay, index: int) -> ReasonCode:
    timeline = day.frame.timeline
    origin = timeline.start.point
    points = [stop.visit.point for stop in day.stops[max(index - 1, 0) : index + 2]]
    if index == 0 and origin and timeline.get_travel(origin, points[0]).cost <= MAX_NEARBY_MINUTES:
        return ReasonCode.NEAR_START
    if any(timeline.get_travel(*pair).cost <= MAX_NEARBY_MINUTES for pair in pairwise(points)):
        return ReasonCode.NEARBY
    return ReasonCode.RECOMMENDED
