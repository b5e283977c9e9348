from enum import StrEnum


class Budget(StrEnum):
    LOW = "low"
    MID = "mid"
    HIGH = "high"


class Pace(StrEnum):
    RELAXED = "relaxed"
    NORMAL = "normal"
    PACKED = "packed"


class ReasonCode(StrEnum):
    LUNCH = "lunch"
    DINNER = "dinner"
    SUNSET = "sunset"
    NIGHT_VIEW = "night_view"
    NIGHTLIFE = "nightlife"
    CAFE_BREAK = "cafe_break"
    MARKET_DAY = "market_day"
    TOP_SIGHT = "top_sight"
    INDOOR_RAIN = "indoor_rain"
    INDOOR_HEAT = "indoor_heat"
    INDOOR_COLD = "indoor_cold"
    IN_SEASON = "in_season"
    FREE_ENTRY = "free_entry"
    NEAR_START = "near_start"
    NEARBY = "nearby"
    RECOMMENDED = "recommended"
    NEAREST_OPEN = "nearest_open"


class NoteCode(StrEnum):
    NO_FORECAST = "no_forecast"
    RAIN = "rain"
    RAINY_SEASON = "rainy_season"
    HEAT = "heat"
    COLD = "cold"
    BORROWED_PLACES = "borrowed_places"
    FEWER_STOPS = "fewer_stops"
    NO_LUNCH_STOP = "no_lunch_stop"
    LATE_START = "late_start"
    POSITION_IGNORED = "position_ignored"
