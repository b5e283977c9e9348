"""The stop of a day that would otherwise be empty."""

from collections.abc import Set

import numpy as np

from nadeuri.core.clock import MINUTES_PER_DAY, list_dates
from nadeuri.places.catalog import Place
from nadeuri.places.schedule import Interval
from nadeuri.plans.day import DayFrame
from nadeuri.plans.opening import list_visit_intervals
from nadeuri.plans.pool import PlacePool
from nadeuri.plans.timeline import Role, Visit, round_up_to_step
from nadeuri.plans.traits import get_point, has_fixed_length, is_meal_only
from nadeuri.plans.windows import ANY_TIME, list_open_windows

FALLBACK_VISIT_MINUTES = 20
ALL_DAY_INTERVALS = (Interval(0, MINUTES_PER_DAY),)


def find_fallback_visit(pool: PlacePool, frame: DayFrame, used_ids: Set[str]) -> Visit | None:
    """Return a visit to the open place nearest to the day's center or the best-known place."""
    if not pool.places:
        return None
    best_known_place = min(pool.places, key=lambda place: place.region is not pool.region)
    distances_km = pool.compute_distances_km(frame.center or get_point(best_known_place))
    for index in np.argsort(distances_km, kind="stable"):
        place = pool.places[index]
        if place.id not in used_ids:
            visit = _build_visit(place, frame)
            if not frame.timeline.append_visit(frame.timeline.start, visit).conflict_count:
                return visit
    return None


def _build_visit(place: Place, frame: DayFrame) -> Visit:
    minutes = FALLBACK_VISIT_MINUTES
    if has_fixed_length(place) or is_meal_only(place):
        minutes = round_up_to_step(place.visit_minutes)
    stays_open_overnight = all(
        list_visit_intervals(place, day) == ALL_DAY_INTERVALS for day in list_dates(frame.date, 2)
    )
    open_windows = list_open_windows(list_visit_intervals(place, frame.date), minutes, ANY_TIME)
    windows = (ANY_TIME,) if stays_open_overnight else open_windows
    return Visit(place, get_point(place), Role.FALLBACK, minutes, minutes, windows)
