"""Current time and calendar conversions. API dates and clock times are in Asia/Seoul."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from nadeuri.core.enums import Season, Weekday

KOREA_TIME_ZONE = ZoneInfo("Asia/Seoul")
MINUTES_PER_DAY = 24 * 60

_WEEKDAYS = tuple(Weekday)
_SEASONS_FROM_MARCH = tuple(Season)


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def get_korea_now() -> datetime:
    return datetime.now(KOREA_TIME_ZONE)


def get_weekday(day: date) -> Weekday:
    return _WEEKDAYS[day.weekday()]


def get_season(day: date) -> Season:
    months_since_march = (day.month - 3) % 12
    return _SEASONS_FROM_MARCH[months_since_march // 3]


def list_dates(start_date: date, day_count: int) -> list[date]:
    return [start_date + timedelta(days=offset) for offset in range(day_count)]


def get_minute_of_day(moment: datetime) -> int:
    return moment.hour * 60 + moment.minute


def parse_clock_time(clock_time: str) -> int:
    """Convert HH:MM to minutes after midnight."""
    hours, minutes = clock_time.split(":")
    return int(hours) * 60 + int(minutes)


def format_clock_time(minute: int) -> str:
    """Convert minutes after midnight to HH:MM, wrapping at MINUTES_PER_DAY."""
    hours, minutes = divmod(minute % MINUTES_PER_DAY, 60)
    return f"{hours:02}:{minutes:02}"


def build_korea_datetime(day: date, minute: int) -> datetime:
    return datetime.combine(day, time.min, KOREA_TIME_ZONE) + timedelta(minutes=minute)
