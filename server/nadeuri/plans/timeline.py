"""Propagates time along a sequence of visits. Times are minutes after the day's midnight."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from enum import Enum, auto
from typing import NamedTuple

from nadeuri.places.catalog import Place
from nadeuri.routing.footpaths import Point
from nadeuri.routing.travel_times import TravelTime

TIME_STEP_MINUTES = 5
# Only the part of a wait above this value counts as idle time.
MAX_WAIT_MINUTES = 20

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
    travel_minutes: int = 0
    idle_minutes: int = 0
    conflict_count: int = 0


def round_up_to_step(minute: int) -> int:
    return minute + -minute % TIME_STEP_MINUTES


def round_down_to_step(minute: int) -> int:
    return minute - minute % TIME_STEP_MINUTES


@dataclass(frozen=True, slots=True)
class Timeline:
    start: Progress
    get_travel_time: GetTravelTime

    def get_travel_minutes(self, origin: Point | None, destination: Point | None) -> int:
        if origin is None or destination is None:
            return 0
        return self.get_travel_time(origin, destination).minutes

    def append_visit(self, progress: Progress, visit: Visit) -> Progress:
        """Use the first window that can be reached. Without one, the visit is a conflict."""
        point, earliest, latest, total_travel, idle_minutes, conflict_count = progress
        travel_minutes = self.get_travel_minutes(point, visit.point)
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
        total_travel += travel_minutes
        return Progress(visit.point, earliest, latest, total_travel, idle_minutes, conflict_count)

    def trace_visits(self, visits: Iterable[Visit]) -> list[Progress]:
        """Return the start, followed by the progress after each of `visits`."""
        trace = [self.start]
        for visit in visits:
            trace.append(self.append_visit(trace[-1], visit))
        return trace
