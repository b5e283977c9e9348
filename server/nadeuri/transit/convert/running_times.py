"""Estimates running times from stop spacing, for routes whose publisher gives none."""

from collections.abc import Sequence
from itertools import accumulate, pairwise
from typing import NamedTuple

from nadeuri.transit.feed import Stop
from nadeuri.transit.names import is_pass_through

# The distance after a stop in which acceleration and traffic lights hold a vehicle back.
SLOW_ZONE_METERS = 800


class SpeedProfile(NamedTuple):
    dwell_seconds: int
    slow_zone_kmh: int
    cruise_kmh: int


CITY_BUS = SpeedProfile(dwell_seconds=25, slow_zone_kmh=22, cruise_kmh=45)
RURAL_BUS = SpeedProfile(dwell_seconds=15, slow_zone_kmh=33, cruise_kmh=50)
LIGHT_RAIL = SpeedProfile(dwell_seconds=30, slow_zone_kmh=42, cruise_kmh=65)


def estimate_offsets_seconds(points: Sequence[Stop], profile: SpeedProfile) -> tuple[int, ...]:
    """`points` may include pass-through points, which add distance but no dwell."""
    segments = (_estimate_segment_seconds(start, end, profile) for start, end in pairwise(points))
    return tuple(accumulate(segments, initial=0))


def _estimate_segment_seconds(start: Stop, end: Stop, profile: SpeedProfile) -> int:
    meters = start.compute_distance_meters(end)
    if is_pass_through(start.name_ko):
        return round(3.6 * meters / profile.cruise_kmh)
    slow_meters = min(meters, SLOW_ZONE_METERS)
    slow_seconds = 3.6 * slow_meters / profile.slow_zone_kmh
    cruise_seconds = 3.6 * (meters - slow_meters) / profile.cruise_kmh
    return round(profile.dwell_seconds + slow_seconds + cruise_seconds)
