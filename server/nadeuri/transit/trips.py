"""Reduces timetabled trips to patterns with a running time and a daytime headway."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import replace
from functools import cache
from typing import NamedTuple

import numpy as np

from nadeuri.transit.feed import Pattern

DAY_SECONDS = 24 * 3600
DAYTIME_START_SECONDS = 7 * 3600
DAYTIME_END_SECONDS = 21 * 3600
DAYTIME_SECONDS = DAYTIME_END_SECONDS - DAYTIME_START_SECONDS

_CLOCK_TIME = re.compile(r"(\d{1,2}):([0-5]\d)(?::([0-5]\d))?")


class Trip(NamedTuple):
    """`pattern` has no offsets or headway yet. One trip can stand for several daytime runs."""

    pattern: Pattern
    times_seconds: Sequence[int]
    daytime_run_count: float


@cache
def parse_clock_seconds(text: str) -> int:
    """Parse H:MM or H:MM:SS. Hours above 23 continue the service day."""
    match = _CLOCK_TIME.fullmatch(text)
    if match is None:
        raise ValueError("expected a 24-hour time such as 08:30:00")
    return int(match[1]) * 3600 + int(match[2]) * 60 + int(match[3] or 0)


def is_daytime(seconds: int) -> bool:
    return DAYTIME_START_SECONDS <= seconds < DAYTIME_END_SECONDS


def count_daytime_runs(start_seconds: int, end_seconds: int, headway_seconds: float) -> float:
    overlap = min(end_seconds, DAYTIME_END_SECONDS) - max(start_seconds, DAYTIME_START_SECONDS)
    return max(overlap, 0) / headway_seconds


def compute_headway_seconds(daytime_run_count: float) -> int | None:
    """Spread the runs over the whole daytime, so that a peak-only service is not frequent."""
    return max(1, round(DAYTIME_SECONDS / max(daytime_run_count, 1))) if daytime_run_count else None


def summarize_trips(trips: Iterable[Trip]) -> tuple[Pattern, ...]:
    """Return one pattern per stop sequence, with the median offsets of its trips."""
    trips_by_pattern: dict[Pattern, list[Trip]] = defaultdict(list)
    for trip in trips:
        trips_by_pattern[trip.pattern].append(trip)
    return tuple(_summarize_pattern(pattern, group) for pattern, group in trips_by_pattern.items())


def _summarize_pattern(pattern: Pattern, trips: list[Trip]) -> Pattern:
    times = np.array([trip.times_seconds for trip in trips])
    offsets = np.median(times - times[:, :1], axis=0).astype(int)
    return replace(
        pattern,
        offsets_seconds=tuple(offsets.tolist()),
        headway_seconds=compute_headway_seconds(sum(trip.daytime_run_count for trip in trips)),
    )
