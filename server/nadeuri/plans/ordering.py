"""The ordering step: an exact depth-first search with pruning."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from nadeuri.plans.order_bounds import OrderBounds
from nadeuri.plans.timeline import Progress, Timeline, Visit, round_up_to_step

# Costs are in minutes of travel.
CONFLICT_COST = 1_000_000
IDLE_MINUTE_COST = 10


def find_best_order(
    visits: Sequence[Visit], timeline: Timeline, idle_minute_cost: float = IDLE_MINUTE_COST
) -> list[Visit]:
    """Minimize conflicts, then travel and idle time. A tie keeps the order of `visits`."""
    search = _OrderSearch(tuple(visits), timeline, idle_minute_cost)
    search.extend_order((), tuple(visits), timeline.start)
    return list(search.best_order)


class _Branch(NamedTuple):
    visit: Visit
    rest: tuple[Visit, ...]
    progress: Progress
    cost: float
    min_total_cost: float


class _OrderSearch:
    def __init__(
        self, visits: tuple[Visit, ...], timeline: Timeline, idle_minute_cost: float
    ) -> None:
        self._timeline = timeline
        self._idle_minute_cost = idle_minute_cost
        self._explored: dict[tuple[Visit, ...], list[tuple[float, Progress]]] = defaultdict(list)
        self._best_cost = self._compute_cost(timeline.trace_visits(visits)[-1])
        self._bounds = OrderBounds(visits, timeline)
        self.best_order = visits

    def extend_order(
        self, order: tuple[Visit, ...], remaining: tuple[Visit, ...], progress: Progress
    ) -> None:
        branches = [
            self._build_branch(remaining, index, progress) for index in range(len(remaining))
        ]
        # The most promising branch comes first, so that its result prunes the others.
        branches.sort(key=lambda branch: branch.min_total_cost)
        for visit, rest, next_progress, cost, min_total_cost in branches:
            if min_total_cost >= self._best_cost:
                break
            if not rest:
                self._best_cost, self.best_order = cost, (*order, visit)
            elif not self._is_dominated(state := (visit, *rest), cost, next_progress):
                self._explored[state].append((cost, next_progress))
                self.extend_order((*order, visit), rest, next_progress)

    def _compute_cost(self, progress: Progress) -> float:
        return (
            CONFLICT_COST * progress.conflict_count
            + self._idle_minute_cost * progress.idle_minutes
            + progress.travel_cost
        )

    def _build_branch(
        self, remaining: tuple[Visit, ...], index: int, progress: Progress
    ) -> _Branch:
        visit, rest = remaining[index], remaining[:index] + remaining[index + 1 :]
        next_progress = self._timeline.append_visit(progress, visit)
        cost = self._compute_cost(next_progress)
        min_total_cost = cost + self._bounds.sum_travel_costs(rest)
        if min_total_cost < self._best_cost:
            conflict_count = self._bounds.count_conflicts(rest, next_progress.earliest_departure)
            min_total_cost += CONFLICT_COST * conflict_count
        return _Branch(visit, rest, next_progress, cost, min_total_cost)

    def _is_dominated(self, state: tuple[Visit, ...], cost: float, progress: Progress) -> bool:
        """Whether `state` was already reached at no more cost, with as wide a departure range."""
        return any(
            other.earliest_departure <= progress.earliest_departure
            and other_cost + self._compute_wait_cost(other, progress) <= cost
            for other_cost, other in self._explored[state]
        )

    def _compute_wait_cost(self, other: Progress, progress: Progress) -> float:
        """Bound the idle cost that `other` may incur later by having to leave sooner."""
        lead_minutes = max(progress.latest_departure - other.latest_departure, 0)
        return self._idle_minute_cost * round_up_to_step(lead_minutes)
