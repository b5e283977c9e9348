"""Builds each day in five steps: filter, score, group by area, order, schedule."""

from collections.abc import Iterator, Mapping, Set
from datetime import date
from itertools import islice
from typing import NamedTuple

import numpy as np

from nadeuri.core.clock import get_season
from nadeuri.core.coordinates import FloatArray
from nadeuri.core.errors import InvalidRequestError
from nadeuri.plans.areas import AreaFinder
from nadeuri.plans.day import DayFrame, DayStart, Preferences, build_day_frame
from nadeuri.plans.fallback import find_fallback_visit
from nadeuri.plans.ordering import find_best_order
from nadeuri.plans.pool import PlacePool
from nadeuri.plans.scheduling import ScheduledStop, schedule_visits
from nadeuri.plans.scoring import EXCLUDED
from nadeuri.plans.selection import SelectionLimits, select_visits
from nadeuri.plans.timeline import GetTravelTime, Visit
from nadeuri.weather.conditions import DayWeather

MAX_SEED_POINTS = 14
PREFERRED_PLACE_POINTS = 30
TOLERATED_IDLE_MINUTES = 15
# With fewer unused places per remaining stop, a day takes only its pace's minimum.
MIN_PLACES_PER_STOP = 2
# Later passes run only while every draft has a shortfall.
SELECTION_PASSES = (
    SelectionLimits(area_count=4, max_ride_minutes=65, points_per_visit_minute=0),
    SelectionLimits(
        area_count=10, max_ride_minutes=75, points_per_visit_minute=0.4, shortens_visits=True
    ),
    SelectionLimits(
        area_count=40, max_ride_minutes=120, points_per_visit_minute=0.9, shortens_visits=True
    ),
)


class NoOpenPlacesError(InvalidRequestError):
    code = "no_open_places"


class PlannedDay(NamedTuple):
    frame: DayFrame
    stops: list[ScheduledStop]


class Shortfall(NamedTuple):
    """What a draft of a day lacks, most serious first."""

    missing_stop_count: int
    idle_minutes: int


def plan_days(
    pool: PlacePool,
    preferences: Preferences,
    weather_by_date: Mapping[date, DayWeather],
    first_start: DayStart,
    get_travel_time: GetTravelTime,
) -> list[PlannedDay]:
    """Plan one day per key of `weather_by_date`. Equal arguments give equal plans."""
    used_ids = set(preferences.excluded_place_ids)
    days: list[PlannedDay] = []
    for day, weather in weather_by_date.items():
        start = DayStart() if days else first_start
        frame = build_day_frame(day, weather, preferences.pace, start, get_travel_time)
        scores = _score_places(pool, preferences, frame, used_ids)
        remaining_day_count = len(weather_by_date) - len(days)
        max_stop_count = _limit_stop_count(scores, frame, remaining_day_count)
        finder = AreaFinder(pool, scores, frame, remaining_day_count)
        visits = find_best_order(_choose_visits(finder, frame, max_stop_count), frame.timeline)
        visits = visits or [_get_fallback_visit(pool, frame, used_ids)]
        used_ids.update(visit.place.id for visit in visits)
        stops = schedule_visits(visits, frame.timeline, frame.pace.target_end_minute)
        days.append(PlannedDay(frame, stops))
    return days


def _score_places(
    pool: PlacePool, preferences: Preferences, frame: DayFrame, used_ids: Set[str]
) -> FloatArray:
    season = get_season(frame.date)
    scores = pool.compute_scores(preferences.budget, season, frame.weather.condition)
    if preferences.seed:
        generator = np.random.default_rng(preferences.seed)
        scores += generator.uniform(-MAX_SEED_POINTS, MAX_SEED_POINTS, len(scores))
    scores[pool.find_indexes(preferences.preferred_place_ids)] += PREFERRED_PLACE_POINTS
    scores[pool.find_indexes(used_ids)] = EXCLUDED
    if preferences.is_indoor_only:
        scores[pool.is_outdoor] = EXCLUDED
    return scores


def _limit_stop_count(scores: FloatArray, frame: DayFrame, remaining_day_count: int) -> int:
    places_per_day = int(np.count_nonzero(scores > EXCLUDED)) // remaining_day_count
    if (
        remaining_day_count == 1
        or places_per_day >= MIN_PLACES_PER_STOP * frame.pace.max_stop_count
    ):
        return frame.pace.max_stop_count
    return min(frame.pace.min_stop_count, max(places_per_day, 1))


def _choose_visits(finder: AreaFinder, frame: DayFrame, max_stop_count: int) -> list[Visit]:
    """Return the first draft without a shortfall, else the draft with the smallest."""
    drafts = []
    for visits in _iterate_drafts(finder, frame, max_stop_count):
        if not any(_measure_shortfall(visits, frame)):
            return visits
        drafts.append(visits)
    return min(drafts, key=lambda visits: _measure_shortfall(visits, frame), default=[])


def _iterate_drafts(
    finder: AreaFinder, frame: DayFrame, max_stop_count: int
) -> Iterator[list[Visit]]:
    for limits in SELECTION_PASSES:
        for area in islice(finder.iterate_areas(), limits.area_count):
            yield select_visits(area, frame, limits, max_stop_count)


def _measure_shortfall(visits: list[Visit], frame: DayFrame) -> Shortfall:
    idle_minutes = frame.timeline.trace_visits(visits)[-1].idle_minutes
    return Shortfall(
        missing_stop_count=max(frame.required_stop_count - len(visits), 0),
        idle_minutes=max(idle_minutes - TOLERATED_IDLE_MINUTES, 0),
    )


def _get_fallback_visit(pool: PlacePool, frame: DayFrame, used_ids: Set[str]) -> Visit:
    visit = find_fallback_visit(pool, frame, used_ids)
    if visit is None:
        message = f"region={pool.region} has no unused place that is open on date={frame.date}"
        raise NoOpenPlacesError(message, field="region")
    return visit
