"""Propagates time along a sequence of visits. Times are minutes after the day's midnight."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache, partial
from itertools import pairwise
from typing import NamedTuple

from nadeuri.core.geometry import Point
from nadeuri.places.catalog import Place
from nadeuri.routing.travel_times import TravelTime

TIME_STEP_MINUTES = 5
# Only the part of a wait above this value counts as idle time.
MAX_WAIT_MINUTES = 20

# An estimate ignores terrain and the wait for a taxi, so it would beat every routed ride.
ESTIMATE_COST_FACTOR = 1.5
ESTIMATE_COST_MINUTES = 15

GetTravelTime = Callable[[Point, Point], TravelTime]


class Role(Enum):
    SIGHT = auto()
    LUNCH = auto()
    DINNER = auto()
    SUNSET = auto()
    NIGHT_VIEW = auto()
    FALLBACK = auto()


class Window(NamedTuple):
    earliest_start: int
    latest_start: int
    latest_end: int


@dataclass(frozen=True, slots=True, eq=False)
class Visit:
    """One way to visit a place. It lasts longer than `min_minutes` only to avoid a wait."""

    place: Place
    point: Point
    role: Role
    min_minutes: int
    max_minutes: int
    windows: tuple[Window, ...]


class Progress(NamedTuple):
    """The state after some visits. `point` is None at the start of a day without an origin."""

    point: Point | None
    earliest_departure: int
    latest_departure: int
    travel_cost: int = 0
    idle_minutes: int = 0
    conflict_count: int = 0


class Travel(NamedTuple):
    """`minutes` advances the clock. `cost`, also in minutes, is what a plan minimizes."""

    minutes: int
    cost: int


def round_up_to_step(minute: int) -> int:
    return minute + -minute % TIME_STEP_MINUTES


def round_down_to_step(minute: int) -> int:
    return minute - minute % TIME_STEP_MINUTES


class Timeline:
    def __init__(self, start: Progress, get_travel_time: GetTravelTime) -> None:
        self.start = start
        self.get_travel = cache(partial(_compute_travel, get_travel_time))

    def sum_travel_minutes(self, points: Iterable[Point]) -> int:
        return sum(self.get_travel(*pair).minutes for pair in pairwise(points))

    def append_visit(self, progress: Progress, visit: Visit) -> Progress:
        """Use the first window that can be reached. Without one, the visit is a conflict."""
        point, earliest, latest, total_cost, idle_minutes, conflict_count = progress
        travel_minutes, travel_cost = self.get_travel(point, visit.point)
        earliest = round_up_to_step(earliest + travel_minutes)
        latest = round_up_to_step(latest + travel_minutes)
        for earliest_start, latest_start, latest_end in visit.windows:
            if earliest <= latest_start:
                if latest < earliest_start:
                    idle_minutes += max(earliest_start - latest - MAX_WAIT_MINUTES, 0)
                    latest = earliest_start
                earliest = max(earliest, earliest_start) + visit.min_minutes
                latest = min(min(latest, latest_start) + visit.max_minutes, latest_end)
                break
        else:
            conflict_count += 1
            earliest = latest = earliest + visit.min_minutes
        total_cost += travel_cost
        return Progress(visit.point, earliest, latest, total_cost, idle_minutes, conflict_count)

    def trace_visits(self, visits: Iterable[Visit]) -> list[Progress]:
        """Return the start, followed by the progress after each of `visits`."""
        trace = [self.start]
        for visit in visits:
            trace.append(self.append_visit(trace[-1], visit))
        return trace


def _compute_travel(
    get_travel_time: GetTravelTime, origin: Point | None, destination: Point | None
) -> Travel:
    if origin is None or destination is None:
        return Travel(0, 0)
    minutes, is_estimated = get_travel_time(origin, destination)
    if is_estimated:
        return Travel(minutes, round(ESTIMATE_COST_FACTOR * minutes) + ESTIMATE_COST_MINUTES)
    return Travel(minutes, minutes)
