"""Every call of a pattern at a stop (a visit), as arrays in travel order."""

from typing import NamedTuple

import numpy as np

from nadeuri.routing.arrays import expand_ranges, find_group_starts
from nadeuri.transit.feed import Pattern, Route
from nadeuri.transit.network import BoolArray, IntArray, TransitNetwork

# A frequency counts the runs in this period. Integers keep every sum exact and repeatable.
FREQUENCY_PERIOD_SECONDS = 70 * 24 * 3600


class Visits(NamedTuple):
    patterns: IntArray
    stops: IntArray
    offsets_seconds: IntArray
    frequencies: IntArray
    can_board: BoolArray
    can_alight: BoolArray

    def select(self, mask: BoolArray) -> "Visits":
        return Visits._make(column[mask] for column in self)

    def reverse(self) -> "Visits":
        """Run time backwards, so that a forward search finds the rides that lead to a stop."""
        flipped = Visits._make(column[::-1].copy() for column in self)
        return flipped._replace(
            patterns=-flipped.patterns,
            offsets_seconds=-flipped.offsets_seconds,
            can_board=flipped.can_alight,
            can_alight=flipped.can_board,
        )


class VisitIndex:
    """Finds the visits at a stop, and the rides from a visit."""

    def __init__(self, visits: Visits, network: TransitNetwork) -> None:
        self.visits = visits
        self.network = network
        self._order = np.argsort(visits.stops, kind="stable")
        self._stop_starts = find_group_starts(visits.stops[self._order], len(network.stops))
        earlier, later = self._order[:-1], self._order[1:]
        is_repeat = (visits.stops[earlier] == visits.stops[later]) & (
            visits.patterns[earlier] == visits.patterns[later]
        )
        # A ride never passes its own boarding or alighting stop. Otherwise a pattern that visits a
        # stop twice would count twice towards the frequency of that ride.
        self._ride_ends = np.searchsorted(visits.patterns, visits.patterns, side="right")
        self._ride_ends[earlier[is_repeat]] = later[is_repeat]
        self._previous_visits = np.full(len(visits.stops), -1)
        self._previous_visits[later[is_repeat]] = earlier[is_repeat]

    def list_boardings(self, stops: IntArray) -> IntArray:
        """Return the visits at `stops` that take passengers, in travel order."""
        _, order_indexes = expand_ranges(self._stop_starts[stops], self._stop_starts[stops + 1])
        visits = self._order[order_indexes]
        return np.sort(visits[self.visits.can_board[visits]])

    def list_rides(self, boardings: IntArray) -> tuple[IntArray, IntArray]:
        """Return the boarding and alighting visits of every ride from `boardings`."""
        range_indexes, alightings = expand_ranges(boardings + 1, self._ride_ends[boardings])
        starts = boardings[range_indexes]
        is_valid = self.visits.can_alight[alightings] & (self._previous_visits[alightings] < starts)
        return starts[is_valid], alightings[is_valid]


def build_visits(network: TransitNetwork, patterns: list[tuple[Route, Pattern]]) -> Visits:
    """`Visits.patterns` holds indexes into `patterns`. Those without a headway have no visits."""
    dtypes = (np.int64, np.int64, np.int64, np.int64, np.bool_, np.bool_)
    parts = [Visits._make(np.empty(0, dtype) for dtype in dtypes)]
    for index, (route, pattern) in enumerate(patterns):
        if pattern.headway_seconds:
            frequency = FREQUENCY_PERIOD_SECONDS // pattern.headway_seconds
            visits = _build_pattern_visits(network, index, pattern, frequency)
            parts += _unroll_loop(visits) if route.is_loop(pattern) else [visits]
    return Visits._make(np.concatenate(columns) for columns in zip(*parts, strict=True))


def _build_pattern_visits(
    network: TransitNetwork, index: int, pattern: Pattern, frequency: int
) -> Visits:
    visit_count = len(pattern.stop_ids)
    can_board, can_alight = np.ones((2, visit_count), dtype=np.bool_)
    can_board[[*pattern.no_pickup_indexes, -1]] = False
    can_alight[[0, *pattern.no_drop_off_indexes]] = False
    return Visits(
        np.full(visit_count, index),
        np.array([network.stop_indexes[stop_id] for stop_id in pattern.stop_ids]),
        np.array(pattern.offsets_seconds),
        np.full(visit_count, frequency),
        can_board,
        can_alight,
    )


def _unroll_loop(first_lap: Visits) -> list[Visits]:
    """Append a lap for alighting only, so that a ride can pass the pattern's first stop."""
    second_lap = first_lap._replace(
        offsets_seconds=first_lap.offsets_seconds + first_lap.offsets_seconds[-1],
        can_board=np.zeros_like(first_lap.can_board),
    )
    return [first_lap, Visits._make(column[1:] for column in second_lap)]
