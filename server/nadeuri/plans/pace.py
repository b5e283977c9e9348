from typing import NamedTuple

from nadeuri.core.clock import parse_clock_time
from nadeuri.plans.enums import Pace


class PaceProfile(NamedTuple):
    """`target_end_minute` and `busy_minutes` (visits plus travel) are soft limits."""

    min_stop_count: int
    max_stop_count: int
    earliest_start_minute: int
    latest_start_minute: int
    target_end_minute: int
    end_minute: int
    busy_minutes: int
    visit_length_factor: float


PACE_PROFILES = {
    Pace.RELAXED: PaceProfile(
        min_stop_count=2,
        max_stop_count=3,
        earliest_start_minute=parse_clock_time("10:00"),
        latest_start_minute=parse_clock_time("15:00"),
        target_end_minute=parse_clock_time("16:00"),
        end_minute=parse_clock_time("21:30"),
        busy_minutes=420,
        visit_length_factor=1.2,
    ),
    Pace.NORMAL: PaceProfile(
        min_stop_count=4,
        max_stop_count=5,
        earliest_start_minute=parse_clock_time("09:30"),
        latest_start_minute=parse_clock_time("11:00"),
        target_end_minute=parse_clock_time("17:00"),
        end_minute=parse_clock_time("21:30"),
        busy_minutes=600,
        visit_length_factor=1.0,
    ),
    Pace.PACKED: PaceProfile(
        min_stop_count=6,
        max_stop_count=7,
        earliest_start_minute=parse_clock_time("08:30"),
        latest_start_minute=parse_clock_time("10:00"),
        target_end_minute=parse_clock_time("18:00"),
        end_minute=parse_clock_time("22:00"),
        busy_minutes=690,
        visit_length_factor=0.85,
    ),
}
