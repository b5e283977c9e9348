"""The inputs of the planner, and the limits that they set for one day."""

from dataclasses import dataclass
from datetime import date

from nadeuri.core.clock import parse_clock_time
from nadeuri.core.geometry import Point
from nadeuri.plans.enums import Budget, Pace
from nadeuri.plans.pace import PACE_PROFILES, PaceProfile
from nadeuri.plans.timeline import GetTravelTime, Progress, Timeline, Window
from nadeuri.weather.conditions import DayWeather

EARLIEST_START_MINUTE = parse_clock_time("08:00")
USUAL_OPENING_MINUTE = parse_clock_time("10:00")
LATE_START_MINUTE = parse_clock_time("19:00")
LATEST_END_MINUTE = parse_clock_time("23:55")
# A day that starts in the evening may end after its pace's end_minute.
MIN_DAY_MINUTES = 240


@dataclass(frozen=True)
class Preferences:
    budget: Budget
    pace: Pace
    seed: int = 0
    is_indoor_only: bool = False
    preferred_place_ids: frozenset[str] = frozenset()
    excluded_place_ids: frozenset[str] = frozenset()


@dataclass(frozen=True)
class DayStart:
    """Travel is counted from `origin`. The day's area is chosen near `center`."""

    minute: int | None = None
    origin: Point | None = None
    center: Point | None = None


@dataclass(frozen=True)
class DayFrame:
    date: date
    weather: DayWeather
    pace: PaceProfile
    center: Point | None
    timeline: Timeline
    window: Window
    required_stop_count: int

    @property
    def starts_late(self) -> bool:
        return self.window.earliest_start >= LATE_START_MINUTE


def build_day_frame(
    day: date, weather: DayWeather, pace: Pace, start: DayStart, get_travel_time: GetTravelTime
) -> DayFrame:
    profile = PACE_PROFILES[pace]
    start_minute, latest_start_minute = profile.earliest_start_minute, profile.latest_start_minute
    if start.minute is not None:
        start_minute = max(start.minute, EARLIEST_START_MINUTE)
        latest_start_minute = max(start_minute, USUAL_OPENING_MINUTE)
    end_minute = min(max(profile.end_minute, start_minute + MIN_DAY_MINUTES), LATEST_END_MINUTE)
    progress = Progress(start.origin, start_minute, latest_start_minute)
    return DayFrame(
        date=day,
        weather=weather,
        pace=profile,
        center=start.center,
        timeline=Timeline(progress, get_travel_time),
        window=Window(start_minute, end_minute, end_minute),
        required_stop_count=_count_required_stops(profile, start_minute),
    )


def _count_required_stops(profile: PaceProfile, start_minute: int) -> int:
    """Scale the pace's minimum to the share of a full day that remains at `start_minute`."""
    full_day_minutes = profile.end_minute - profile.latest_start_minute
    remaining_share = min((profile.end_minute - start_minute) / full_day_minutes, 1)
    return max(int(profile.min_stop_count * remaining_share), 1)
