"""Vectorized operations on groups of array elements."""

import numpy as np

from nadeuri.transit.network import IntArray

UNREACHABLE_SECONDS = 10**8


def expand_ranges(starts: IntArray, ends: IntArray) -> tuple[IntArray, IntArray]:
    """Concatenate the ranges [start, end). Return each value's range index, and the values."""
    lengths = ends - starts
    range_indexes = np.repeat(np.arange(len(starts)), lengths)
    shifts = starts - (np.cumsum(lengths) - lengths)
    return range_indexes, np.arange(len(range_indexes)) + shifts[range_indexes]


def find_group_starts(sorted_keys: IntArray, key_count: int) -> IntArray:
    """Return `starts` such that key k occupies sorted_keys[starts[k] : starts[k + 1]]."""
    return np.searchsorted(sorted_keys, np.arange(key_count + 1))


def select_fastest(keys: IntArray, seconds: IntArray, key_count: int) -> IntArray:
    """Return the index of one element with the fewest `seconds` for each distinct key."""
    # Only the cells of `keys` are written and read, so the cost is independent of `key_count`.
    scratch = np.empty(key_count, dtype=np.int64)
    scratch[keys] = UNREACHABLE_SECONDS
    np.minimum.at(scratch, keys, seconds)
    tied_indexes = np.flatnonzero(seconds == scratch[keys])
    scratch[keys[tied_indexes]] = tied_indexes
    selected_indexes: IntArray = tied_indexes[scratch[keys[tied_indexes]] == tied_indexes]
    return selected_indexes
