"""Chooses between transit, walking and the straight-line estimate."""

from enum import Enum, auto
from functools import lru_cache
from typing import NamedTuple

from nadeuri.core.enums import Language
from nadeuri.core.geometry import Point, compute_distance_meters
from nadeuri.routing.catchment import NO_STOP, Step
from nadeuri.routing.legs import build_legs
from nadeuri.routing.schemas import Journey
from nadeuri.routing.search import Connection, PathFinder
from nadeuri.transit.walking import compute_walk_seconds, round_to_minutes

ESTIMATE_SPEED_METERS_PER_SECOND = 20 / 3.6
MAX_WALK_METERS = 2500
MIN_TRANSIT_SAVING_SECONDS = 180
CACHED_POINT_COUNT = 256
CACHED_PAIR_COUNT = 100_000


class TravelTime(NamedTuple):
    minutes: int
    is_estimated: bool


class _Method(Enum):
    TRANSIT = auto()
    WALK = auto()
    ESTIMATE = auto()


class TravelTimes:
    """Travel between any two (lat, lng) points. Memoized, because plans reuse the same places."""

    def __init__(self, finder: PathFinder) -> None:
        self._finder = finder
        self._search_origin = lru_cache(CACHED_POINT_COUNT)(finder.search_origin)
        self._search_destination = lru_cache(CACHED_POINT_COUNT)(finder.search_destination)
        self.get_travel_time = lru_cache(CACHED_PAIR_COUNT)(self._compute_travel_time)

    def find_journey(self, origin: Point, destination: Point, language: Language) -> Journey:
        searches = self._search_origin(origin), self._search_destination(destination)
        connection = self._finder.find_connection(*searches)
        method, seconds = _choose_method(origin, destination, connection)
        steps = []
        if method is _Method.WALK:
            steps = [Step(NO_STOP, NO_STOP, seconds)]
        elif method is _Method.TRANSIT and connection:
            steps = self._finder.trace_steps(*searches, connection.stop)
        return Journey(
            duration_minutes=round_to_minutes(seconds),
            is_estimated=method is _Method.ESTIMATE,
            distance_meters=round(compute_distance_meters(*origin, *destination)),
            transfer_count=max(sum(step.is_ride for step in steps) - 1, 0),
            legs=build_legs(self._finder, steps, (origin, destination), language),
        )

    def _compute_travel_time(self, origin: Point, destination: Point) -> TravelTime:
        searches = self._search_origin(origin), self._search_destination(destination)
        connection = self._finder.find_connection(*searches)
        method, seconds = _choose_method(origin, destination, connection)
        return TravelTime(round_to_minutes(seconds), is_estimated=method is _Method.ESTIMATE)


def estimate_travel_time(origin: Point, destination: Point) -> TravelTime:
    seconds = _estimate_seconds(compute_distance_meters(*origin, *destination))
    return TravelTime(round_to_minutes(seconds), is_estimated=True)


def _estimate_seconds(distance_meters: float) -> int:
    return round(distance_meters / ESTIMATE_SPEED_METERS_PER_SECOND)


def _choose_method(
    origin: Point, destination: Point, connection: Connection | None
) -> tuple[_Method, int]:
    distance_meters = compute_distance_meters(*origin, *destination)
    walk_seconds = compute_walk_seconds(distance_meters)
    if connection and connection.total_seconds + MIN_TRANSIT_SAVING_SECONDS <= walk_seconds:
        return _Method.TRANSIT, connection.total_seconds
    if distance_meters <= MAX_WALK_METERS:
        return _Method.WALK, walk_seconds
    return _Method.ESTIMATE, _estimate_seconds(distance_meters)
