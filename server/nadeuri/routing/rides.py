"""The expected duration of a ride, with the headways of overlapping patterns merged."""

from typing import NamedTuple

import numpy as np

from nadeuri.routing.arrays import select_fastest
from nadeuri.routing.visits import FREQUENCY_PERIOD_SECONDS, VisitIndex
from nadeuri.transit.network import IntArray

# A rarer ride needs its timetable; an average wait would misrepresent it.
MAX_HEADWAY_SECONDS = 90 * 60
# Traffic bunches buses, so the mean wait exceeds half of the headway.
BUS_IRREGULARITY_SECONDS = 30
# Exceeds any running time, so that one integer sorts by stop pair and then by running time.
_RUNNING_TIME_BITS = 20


class Rides(NamedTuple):
    """One element per stop pair. `seconds` includes the wait."""

    from_stops: IntArray
    to_stops: IntArray
    seconds: IntArray


class _Choices(NamedTuple):
    """For stop pair i, the rides order[firsts[i] : lasts[i] + 1] are worth boarding."""

    order: IntArray
    firsts: IntArray
    lasts: IntArray
    seconds: IntArray


def compute_rides(index: VisitIndex, boardings: IntArray) -> Rides:
    starts, ends = index.list_rides(boardings)
    choices = _choose_patterns(index, starts, ends)
    fastest = choices.order[choices.firsts]
    from_stops, to_stops = index.visits.stops[starts[fastest]], index.visits.stops[ends[fastest]]
    is_bus = ~index.network.is_station[from_stops]
    return Rides(from_stops, to_stops, choices.seconds + is_bus * BUS_IRREGULARITY_SECONDS)


def find_ride_options(index: VisitIndex, from_stop: int, to_stop: int) -> list[tuple[int, int]]:
    """Return the (boarding, alighting) visits behind a stop pair that `compute_rides` offered."""
    starts, ends = index.list_rides(index.list_boardings(np.array([from_stop])))
    is_match = index.visits.stops[ends] == to_stop
    starts, ends = starts[is_match], ends[is_match]
    choices = _choose_patterns(index, starts, ends)
    chosen = choices.order[: choices.lasts[0] + 1]
    return list(zip(starts[chosen].tolist(), ends[chosen].tolist(), strict=True))


def _choose_patterns(index: VisitIndex, starts: IntArray, ends: IntArray) -> _Choices:
    """Solve the common-lines problem (Chriqui and Robillard, 1975) for each stop pair.

    A passenger takes the first vehicle of the k fastest patterns and waits half of their merged
    headway. The k with the lowest expected duration wins.
    """
    visits = index.visits
    pairs = visits.stops[starts] * len(index.network.stops) + visits.stops[ends]
    running_seconds = visits.offsets_seconds[ends] - visits.offsets_seconds[starts]
    order = np.argsort(pairs << _RUNNING_TIME_BITS | running_seconds)
    is_first = np.diff(pairs[order], prepend=-1) != 0
    pair_indexes = np.cumsum(is_first) - 1
    firsts = np.flatnonzero(is_first)[pair_indexes]

    frequencies = visits.frequencies[starts[order]]
    merged_frequencies = _accumulate_groups(frequencies, firsts)
    weighted_seconds = _accumulate_groups(frequencies * running_seconds[order], firsts)
    seconds = (FREQUENCY_PERIOD_SECONDS // 2 + weighted_seconds) // merged_frequencies
    offered = np.flatnonzero(merged_frequencies * MAX_HEADWAY_SECONDS >= FREQUENCY_PERIOD_SECONDS)
    lasts = offered[select_fastest(pair_indexes[offered], seconds[offered], len(order))]
    return _Choices(order, firsts[lasts], lasts, seconds[lasts])


def _accumulate_groups(values: IntArray, firsts: IntArray) -> IntArray:
    """Return running totals that restart at each element's index in `firsts`."""
    totals = np.cumsum(values)
    return totals - (totals - values)[firsts]
