"""The filter step: the ways in which a place can be visited on a day, if any."""

from collections.abc import Iterator
from dataclasses import replace
from math import ceil

from nadeuri.core.clock import get_season
from nadeuri.core.enums import Season
from nadeuri.places.catalog import Place
from nadeuri.places.enums import Category, Tag, TimeOfDay
from nadeuri.plans.day import DayFrame
from nadeuri.plans.opening import list_visit_intervals
from nadeuri.plans.timeline import Role, Visit, round_down_to_step, round_up_to_step
from nadeuri.plans.traits import (
    get_point,
    has_fixed_length,
    is_meal_only,
    is_night_market,
    serves_meals,
)
from nadeuri.plans.windows import get_role_window, intersect_windows, list_open_windows

MAX_EXTENSION_SHARE = 0.34
MAX_EXTENSION_MINUTES = 30
SHORT_VISIT_FACTOR = 0.55
WINTER_BEACH_EXTENSION_MINUTES = 15
LUNCH_TIMES = frozenset({TimeOfDay.MORNING, TimeOfDay.AFTERNOON})
DINNER_TIMES = frozenset({TimeOfDay.EVENING, TimeOfDay.NIGHT})


def list_visits(place: Place, frame: DayFrame) -> list[Visit]:
    min_minutes, max_minutes = _compute_visit_lengths(place, frame)
    intervals = list_visit_intervals(place, frame.date)
    visits = []
    for role in iterate_roles(place):
        role_window = get_role_window(place, role, frame.date, min_minutes)
        limit = intersect_windows(role_window, frame.window)
        if windows := list_open_windows(intervals, min_minutes, limit):
            visits.append(Visit(place, get_point(place), role, min_minutes, max_minutes, windows))
    return visits


def iterate_roles(place: Place) -> Iterator[Role]:
    if serves_meals(place):
        times_of_day = place.times_of_day or tuple(TimeOfDay)
        if not LUNCH_TIMES.isdisjoint(times_of_day) and not is_night_market(place):
            yield Role.LUNCH
        if not DINNER_TIMES.isdisjoint(times_of_day):
            yield Role.DINNER
    if is_meal_only(place):
        return
    yield Role.SIGHT
    if Tag.SUNSET in place.tags:
        yield Role.SUNSET
    if Tag.NIGHT_VIEW in place.tags:
        yield Role.NIGHT_VIEW


def shorten_visit(visit: Visit) -> Visit:
    """Lower the minimum length of `visit`, for a day that otherwise has too few stops."""
    if has_fixed_length(visit.place) or is_meal_only(visit.place) or visit.role is Role.SUNSET:
        return visit
    return replace(visit, min_minutes=_compute_short_minutes(visit.place))


def _compute_short_minutes(place: Place) -> int:
    return round_up_to_step(ceil(place.visit_minutes * SHORT_VISIT_FACTOR))


def _compute_visit_lengths(place: Place, frame: DayFrame) -> tuple[int, int]:
    usual_minutes = round_up_to_step(place.visit_minutes)
    if has_fixed_length(place):
        return usual_minutes, usual_minutes
    extension = min(int(usual_minutes * MAX_EXTENSION_SHARE), MAX_EXTENSION_MINUTES)
    max_minutes = usual_minutes + round_down_to_step(extension)
    if place.category is Category.FOOD:
        return usual_minutes, max_minutes
    short_minutes = _compute_short_minutes(place)
    if place.category is Category.BEACH and get_season(frame.date) is Season.WINTER:
        return short_minutes, min(short_minutes + WINTER_BEACH_EXTENSION_MINUTES, usual_minutes)
    if frame.starts_late:
        return short_minutes, usual_minutes
    paced_minutes = round_up_to_step(int(usual_minutes * frame.pace.visit_length_factor))
    return min(paced_minutes, max_minutes), max_minutes
