"""The walking model: a straight line, lengthened by a detour factor."""

WALKING_SPEED_METERS_PER_SECOND = 4.8 / 3.6
DETOUR_FACTOR = 1.2
WALKING_SECONDS_PER_METER = DETOUR_FACTOR / WALKING_SPEED_METERS_PER_SECOND
MAX_STOP_DISTANCE_METERS = 1500


def compute_walk_seconds(straight_line_meters: float) -> int:
    return round(straight_line_meters * WALKING_SECONDS_PER_METER)


def round_to_minutes(seconds: float) -> int:
    """Round to the nearest minute, except that a positive duration is at least one minute."""
    return max(round(seconds / 60), 1) if seconds > 0 else 0
