"""Reorders the stops of a day that the user has edited."""

from datetime import date

from sqlmodel import Session

from nadeuri.core.clock import parse_clock_time
from nadeuri.places.catalog import Place, get_place_catalog
from nadeuri.plans.opening import list_visit_intervals
from nadeuri.plans.ordering import find_best_order
from nadeuri.plans.reasons import get_role
from nadeuri.plans.schemas import BestOrder, BestOrderRequest, StopToOrder
from nadeuri.plans.timeline import Progress, Role, Timeline, Visit
from nadeuri.plans.traits import get_point
from nadeuri.plans.windows import ANY_TIME, get_role_window, list_open_windows
from nadeuri.routing.service import get_travel_times

# An edited day cannot absorb a wait in longer visits, so waiting must not outweigh travel.
IDLE_MINUTE_COST = 0.5
# The roles that keep their time of day, in successive attempts.
TIMED_ROLE_SETS = (frozenset(Role), frozenset(Role) - {Role.SIGHT}, frozenset[Role]())


def order_stops(session: Session, request: BestOrderRequest) -> BestOrder:
    catalog = get_place_catalog(session)
    start_minute = parse_clock_time(request.start_time)
    start = Progress(None, start_minute, start_minute)
    timeline = Timeline(start, get_travel_times(session).get_travel_time)
    attempts = [
        [
            _build_visit(catalog.get_place(stop.place_id), stop, request.date, timed_roles)
            for stop in request.stops
        ]
        for timed_roles in TIMED_ROLE_SETS
    ]
    indexes = _find_stop_indexes(attempts, timeline)
    visits = attempts[-1]
    ordered_visits = [visits[index] for index in indexes]
    travel_minutes = timeline.sum_travel_minutes(visit.point for visit in ordered_visits)
    return BestOrder(
        stop_indexes=indexes,
        travel_minutes=travel_minutes,
        saved_minutes=timeline.sum_travel_minutes(visit.point for visit in visits) - travel_minutes,
        conflict_count=timeline.trace_visits(ordered_visits)[-1].conflict_count,
    )


def _find_stop_indexes(attempts: list[list[Visit]], timeline: Timeline) -> list[int]:
    """Order the first attempt whose only conflicts are closed places, else the last attempt."""
    closed_count = sum(not visit.windows for visit in attempts[-1])
    for visits in attempts:
        ordered_visits = find_best_order(visits, timeline, IDLE_MINUTE_COST)
        if timeline.trace_visits(ordered_visits)[-1].conflict_count == closed_count:
            break
    return [visits.index(visit) for visit in ordered_visits]


def _build_visit(place: Place, stop: StopToOrder, day: date, timed_roles: frozenset[Role]) -> Visit:
    role, minutes = get_role(stop.reason_code), stop.visit_minutes
    limit = ANY_TIME._replace(earliest_start=parse_clock_time(stop.earliest_start or "00:00"))
    if role in timed_roles:
        # The app waits only for earliestStart and the opening time, so the role sets no wait.
        role_window = get_role_window(place, role, day, minutes)
        limit = role_window._replace(earliest_start=limit.earliest_start)
    windows = list_open_windows(list_visit_intervals(place, day), minutes, limit)
    return Visit(place, get_point(place), role, minutes, minutes, windows)
