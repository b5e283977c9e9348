"""Converts planned days to API replies."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import lru_cache

from nadeuri.core.clock import format_clock_time
from nadeuri.core.enums import Language
from nadeuri.core.geometry import Point
from nadeuri.places.catalog import Place
from nadeuri.places.summaries import format_schedule_day, get_location_fields
from nadeuri.plans.enums import Budget
from nadeuri.plans.opening import resolve_visit_schedule
from nadeuri.plans.planner import PlannedDay
from nadeuri.plans.reasons import ROLE_REASONS, build_reason
from nadeuri.plans.schemas import PlanDay, PlanPlace, PlanStop
from nadeuri.plans.timeline import round_up_to_step
from nadeuri.plans.windows import get_role_window
from nadeuri.routing.schemas import Journey
from nadeuri.routing.travel_times import TravelTimes

# Most places share their hours with others, so a trip has few distinct schedule days.
_format_schedule_day = lru_cache(maxsize=2048)(format_schedule_day)


def build_plan_place(place: Place, dates: Sequence[date], language: Language) -> PlanPlace:
    return PlanPlace(
        **get_location_fields(place, language),
        names=place.text.get_all_languages("name"),
        address_ko=place.address_ko,
        drop_off=place.get_drop_off(),
        cover_photo_url=place.cover_photo_url,
        visit_minutes=place.visit_minutes,
        is_archived=place.archived,
        schedule=[_format_schedule_day(resolve_visit_schedule(place, day), day) for day in dates],
    )


@dataclass(frozen=True)
class PlanPresenter:
    dates: Sequence[date]
    budget: Budget
    language: Language
    travel_times: TravelTimes

    def build_day(self, day: PlannedDay) -> PlanDay:
        first_stop = day.stops[0]
        origin = day.frame.timeline.start.point
        return PlanDay(
            index=self.dates.index(day.frame.date),
            date=day.frame.date,
            start_time=format_clock_time(first_stop.arrival_minute),
            route_from_start=self._find_route(origin, first_stop.visit.point),
            stops=[self._build_stop(day, index) for index in range(len(day.stops))],
        )

    def _build_stop(self, day: PlannedDay, index: int) -> PlanStop:
        visit, arrival_minute, departure_minute = day.stops[index]
        next_point = day.stops[index + 1].visit.point if index + 1 < len(day.stops) else None
        route = self._find_route(visit.point, next_point)
        earliest_start = _find_earliest_start(day, index)
        return PlanStop(
            place_id=visit.place.id,
            order=index,
            arrival_time=format_clock_time(arrival_minute),
            departure_time=format_clock_time(departure_minute),
            visit_minutes=departure_minute - arrival_minute,
            earliest_start=None if earliest_start is None else format_clock_time(earliest_start),
            reason=build_reason(day, index, self.budget),
            place=build_plan_place(visit.place, self.dates, self.language),
            travel_min_next=route.duration_minutes if route else None,
            route_to_next=route,
        )

    def _find_route(self, origin: Point | None, destination: Point | None) -> Journey | None:
        if origin is None or destination is None:
            return None
        return self.travel_times.find_journey(origin, destination, self.language)


def _find_earliest_start(day: PlannedDay, index: int) -> int | None:
    """Return the bound with which the app's re-timing reproduces the stop's arrival."""
    visit, arrival_minute, _ = day.stops[index]
    if index > 0:
        previous = day.stops[index - 1]
        travel = day.frame.timeline.get_travel(previous.visit.point, visit.point)
        if arrival_minute > round_up_to_step(previous.departure_minute + travel.minutes):
            return arrival_minute
    if visit.role not in ROLE_REASONS:
        return None
    window = get_role_window(visit.place, visit.role, day.frame.date, visit.min_minutes)
    return round_up_to_step(window.earliest_start)
