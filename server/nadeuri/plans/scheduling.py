"""The scheduling step: fixes the times of ordered visits."""

from collections.abc import Sequence
from typing import NamedTuple

from nadeuri.plans.timeline import Timeline, Visit, round_down_to_step


class ScheduledStop(NamedTuple):
    visit: Visit
    arrival_minute: int
    departure_minute: int


def schedule_visits(
    visits: Sequence[Visit], timeline: Timeline, target_end_minute: int = 0
) -> list[ScheduledStop]:
    """Close gaps with longer visits or a later start. A short day gets longer visits too."""
    trace = timeline.trace_visits(visits)
    stops = []
    earliest_end = trace[-1].earliest_departure
    extension_minutes = sum(visit.max_minutes - visit.min_minutes for visit in visits)
    departure_deadline = max(earliest_end, min(earliest_end + extension_minutes, target_end_minute))
    for index, visit in reversed(list(enumerate(visits))):
        before, after = trace[index], trace[index + 1]
        departure = min(departure_deadline, after.latest_departure)
        earliest_arrival = after.earliest_departure - visit.min_minutes
        arrival = max(earliest_arrival, departure - visit.max_minutes)
        stops.append(ScheduledStop(visit, arrival, departure))
        travel_minutes = timeline.get_travel(before.point, visit.point).minutes
        departure_deadline = round_down_to_step(arrival - travel_minutes)
    return stops[::-1]
