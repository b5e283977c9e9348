"""The selection step: inserts an area's best candidate, net of its detour, until a day is full."""

from collections import Counter
from collections.abc import Iterator
from itertools import pairwise
from math import inf
from typing import NamedTuple

from nadeuri.core.clock import parse_clock_time
from nadeuri.places.enums import Category
from nadeuri.plans.areas import Area, Candidate
from nadeuri.plans.day import DayFrame
from nadeuri.plans.timeline import Progress, Role, Visit
from nadeuri.plans.traits import is_trail
from nadeuri.plans.visits import shorten_visit
from nadeuri.plans.windows import MEAL_WINDOWS

POINTS_PER_TRAVEL_MINUTE = 0.9
POINTS_PER_UNUSED_MINUTE = 0.1
# A stop overruns if it takes more than an even share of what remains of the pace's busy_minutes.
POINTS_PER_OVERRUN_MINUTE = 0.35
POINTS_PER_IDLE_MINUTE = 1.5
# Idle time that each stop yet to be selected is expected to fill.
FILLABLE_MINUTES_PER_STOP = 85
REPEATED_CATEGORY_POINTS = -16
DINNER_POINTS = 35
DINNER_DUE_MINUTE = parse_clock_time("18:00")
DINNER_OVERDUE_MINUTE = parse_clock_time("19:45")
MIN_OPTIONAL_STOP_GAIN = 25
MAX_STOPS_PER_CATEGORY = 2
MAX_TRAIL_MINUTES = 300
TRAIL_DAY_RIDE_REDUCTION_MINUTES = 15
NEAR_ORIGIN_MINUTES = 20
ONCE_A_DAY_CATEGORIES = frozenset({Category.CAFE, Category.SPA, Category.THEME_PARK})


class SelectionLimits(NamedTuple):
    area_count: int
    max_ride_minutes: int
    points_per_visit_minute: float
    shortens_visits: bool = False


def select_visits(
    area: Area, frame: DayFrame, limits: SelectionLimits, max_stop_count: int
) -> list[Visit]:
    """Return visits in a feasible order. They include the highlight, or else are empty."""
    if limits.shortens_visits:
        area = Area(*map(_shorten_candidates, area))
    visits: list[Visit] = []
    while len(visits) < max_stop_count:
        draft = DayDraft(visits, frame, limits, max_stop_count)
        extended_visits = draft.insert_best_candidate(area.candidates if visits else area.highlight)
        if extended_visits is None:
            break
        visits = extended_visits
    return visits


class DayDraft:
    """The visits selected so far, against which the next insertion is valued."""

    def __init__(
        self, visits: list[Visit], frame: DayFrame, limits: SelectionLimits, max_stop_count: int
    ) -> None:
        self._visits = visits
        self._frame = frame
        self._limits = limits
        self._later_stop_count = max_stop_count - len(visits) - 1
        self._trace = frame.timeline.trace_visits(visits)
        self._gaps = list(pairwise([*self._trace, self._trace[-1]._replace(point=None)]))
        self._place_ids = {visit.place.id for visit in visits}
        self._meals = [visit.role for visit in visits if visit.role in MEAL_WINDOWS]
        self._categories = Counter(visit.place.category for visit in visits)
        self._trail_minutes = sum(visit.min_minutes for visit in visits if is_trail(visit.place))
        busy_minutes = self._trace[-1].travel_cost + sum(visit.min_minutes for visit in visits)
        missing_stop_count = max(frame.required_stop_count - len(visits), 1)
        self._minutes_per_stop = (frame.pace.busy_minutes - busy_minutes) / missing_stop_count
        self._lacks_dinner = (
            Role.DINNER not in self._meals and frame.window.earliest_start < DINNER_OVERDUE_MINUTE
        )

    def insert_best_candidate(self, candidates: list[Candidate]) -> list[Visit] | None:
        """Return the visits with one more, or None if none fits or is worth its detour."""
        is_optional = (
            len(self._visits) >= self._frame.required_stop_count
            and not self._trace[-1].idle_minutes
        )
        best_gain = MIN_OPTIONAL_STOP_GAIN if is_optional else -inf
        best_visits = None
        for visit, value in self._rank_candidates(candidates):
            if value <= best_gain:
                break
            for index, detour_minutes in self._iterate_detours(visit):
                gain = value - self._compute_detour_cost(visit, detour_minutes)
                if gain > best_gain:
                    gain -= self._compute_timing_cost(visit, index)
                if gain > best_gain:
                    best_gain = gain
                    best_visits = [*self._visits[:index], visit, *self._visits[index:]]
        return best_visits

    def _rank_candidates(self, candidates: list[Candidate]) -> list[tuple[Visit, float]]:
        values = [
            (visit, score + self._score_fit(visit))
            for visit, score in candidates
            if self._is_allowed(visit)
        ]
        return sorted(values, key=lambda item: -item[1])

    def _is_allowed(self, visit: Visit) -> bool:
        place = visit.place
        if place.id in self._place_ids or visit.role in self._meals:
            return False
        if self._trail_minutes and is_trail(place):
            return self._trail_minutes + visit.min_minutes <= MAX_TRAIL_MINUTES
        max_count = 1 if place.category in ONCE_A_DAY_CATEGORIES else MAX_STOPS_PER_CATEGORY
        return self._categories.get(place.category, 0) < max_count

    def _score_fit(self, visit: Visit) -> float:
        points = -self._limits.points_per_visit_minute * visit.min_minutes
        if visit.place.category is not Category.FOOD:
            points += REPEATED_CATEGORY_POINTS * self._categories.get(visit.place.category, 0)
        if visit.role is Role.DINNER and self._trace[-1].earliest_departure >= DINNER_DUE_MINUTE:
            points += DINNER_POINTS
        return points

    def _iterate_detours(self, visit: Visit) -> Iterator[tuple[int, int]]:
        """Yield (index, added travel minutes) for each index at which `visit` may be inserted."""
        get_travel = self._frame.timeline.get_travel
        max_ride_minutes = self._limits.max_ride_minutes
        if self._trail_minutes or is_trail(visit.place):
            max_ride_minutes -= TRAIL_DAY_RIDE_REDUCTION_MINUTES
        latest_start = visit.windows[-1].latest_start
        for index, (before, after) in enumerate(self._gaps):
            if before.earliest_departure > latest_start:
                return
            inbound = get_travel(before.point, visit.point).cost
            # The first stop stays near the origin. Without an origin, inbound is 0 at index 0.
            leaves_origin = index == 0 and inbound > max(after.travel_cost, NEAR_ORIGIN_MINUTES)
            if inbound > max_ride_minutes or (leaves_origin and self._visits):
                continue
            outbound = get_travel(visit.point, after.point).cost
            if outbound <= max_ride_minutes:
                yield index, max(inbound + outbound - (after.travel_cost - before.travel_cost), 0)

    def _compute_detour_cost(self, visit: Visit, detour_minutes: int) -> float:
        # The minutes by which a detour exceeds the visit itself count twice.
        travel_minutes = detour_minutes + max(detour_minutes - visit.min_minutes, 0)
        overrun_minutes = max(detour_minutes + visit.min_minutes - self._minutes_per_stop, 0)
        return (
            POINTS_PER_TRAVEL_MINUTE * travel_minutes + POINTS_PER_OVERRUN_MINUTE * overrun_minutes
        )

    def _compute_timing_cost(self, visit: Visit, index: int) -> float:
        progress = self._trace[index]
        for next_visit in (visit, *self._visits[index:]):
            progress = self._frame.timeline.append_visit(progress, next_visit)
            if progress.conflict_count:
                return inf
        fillable_minutes = FILLABLE_MINUTES_PER_STOP * self._later_stop_count
        idle_cost = POINTS_PER_IDLE_MINUTE * max(progress.idle_minutes - fillable_minutes, 0)
        return idle_cost + (
            0 if self._later_stop_count else self._compute_end_cost(visit, progress)
        )

    def _compute_end_cost(self, visit: Visit, end: Progress) -> float:
        """Penalize a full day that runs late without dinner, or that ends early."""
        misses_dinner = self._lacks_dinner and visit.role is not Role.DINNER
        if misses_dinner and end.earliest_departure > DINNER_OVERDUE_MINUTE:
            return DINNER_POINTS
        unused_minutes = max(self._frame.pace.target_end_minute - end.earliest_departure, 0)
        return POINTS_PER_UNUSED_MINUTE * unused_minutes


def _shorten_candidates(candidates: list[Candidate]) -> list[Candidate]:
    return [Candidate(shorten_visit(visit), score) for visit, score in candidates]
