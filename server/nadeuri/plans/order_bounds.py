"""Lower bounds on what the visits that are not yet ordered will cost."""

from collections.abc import Sequence
from heapq import heappop, heappush

from nadeuri.plans.timeline import Timeline, Visit


class OrderBounds:
    """Assumes that every visit is reached from its nearest neighbor, and starts without a wait."""

    def __init__(self, visits: Sequence[Visit], timeline: Timeline) -> None:
        self._travel_costs: dict[Visit, int] = {}
        # Each visit's (latest departure, minutes of travel and visit).
        self._jobs: dict[Visit, tuple[int, int]] = {}
        for visit in visits:
            travels = [
                timeline.get_travel(other.point, visit.point)
                for other in visits
                if other is not visit
            ]
            travel_minutes = min((travel.minutes for travel in travels), default=0)
            latest_start = visit.windows[-1].latest_start if visit.windows else -1
            self._travel_costs[visit] = min((travel.cost for travel in travels), default=0)
            self._jobs[visit] = latest_start + visit.min_minutes, travel_minutes + visit.min_minutes

    def sum_travel_costs(self, visits: Sequence[Visit]) -> int:
        return sum([self._travel_costs[visit] for visit in visits])

    def count_conflicts(self, visits: Sequence[Visit], start_minute: int) -> int:
        """Return the fewest late visits of any order, by the Moore-Hodgson algorithm."""
        end_minute = start_minute
        # A max-heap of the jobs that are on time.
        negated_durations: list[int] = []
        for deadline, minutes in sorted([self._jobs[visit] for visit in visits]):
            heappush(negated_durations, -minutes)
            end_minute += minutes
            if end_minute > deadline:
                end_minute += heappop(negated_durations)
        return len(visits) - len(negated_durations)
