"""The scheduling step: fixes the times of ordered visits."""

from collections.abc import Sequence
from typing import NamedTuple

from nadeuri.plans.timeline import Timeline, Visit, round_down_to_step


class ScheduledStop(NamedTuple):
    visit: Visit
    arrival_minute: int
    departure_minute: int


def schedule_visits(visits: Sequence[Visit], timeline: Timeline) -> list[ScheduledStop]:
    """End the day as early as possible, and close its gaps with longer visits or a later start."""
    trace = timeline.trace_visits(visits)
    stops = []
    departure_deadline = trace[-1].earliest_departure
    for index, visit in reversed(list(enumerate(visits))):
        before, after = trace[index], trace[index + 1]
        departure = min(departure_deadline, after.latest_departure)
        earliest_arrival = after.earliest_departure - visit.min_minutes
        arrival = max(earliest_arrival, departure - visit.max_minutes)
        stops.append(ScheduledStop(visit, arrival, departure))
        travel_minutes = after.travel_minutes - before.travel_minutes
        departure_deadline = round_down_to_step(arrival - travel_minutes)
    return stops[::-1]
