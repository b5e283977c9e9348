"""Adjustments to a place's popularity (1 to 100), in the same points."""

from math import inf

from nadeuri.core.enums import Region, Season
from nadeuri.places.catalog import Place
from nadeuri.places.enums import Category, Setting, Tag
from nadeuri.places.hours import HoursKind
from nadeuri.plans.enums import Budget
from nadeuri.plans.traits import is_off_season_swimming, is_trail
from nadeuri.weather.conditions import Condition

EXCLUDED = -inf
BORROWED_POINTS = -45
UNKNOWN_HOURS_POINTS = -10
UNKNOWN_SHOWTIME_POINTS = -35
BOOKING_NEEDED_POINTS = -15

IN_SEASON_POINTS = 5
OFF_SEASON_POINTS = -4
WINTER_GARDEN_POINTS = -18
OFF_SEASON_BEACH_POINTS = -8
WINTER_BEACH_POINTS = -22
WINTER_TRAIL_POINTS = -20

# Indexed by price level.
BUDGET_POINTS = {
    Budget.LOW: (3, 0, -18, EXCLUDED),
    Budget.MID: (0, 0, 0, -8),
    Budget.HIGH: (-3, 0, 7, 14),
}
SETTING_POINTS = {
    Condition.MILD: {Setting.INDOOR: 0, Setting.MIXED: 0, Setting.OUTDOOR: 0},
    Condition.RAIN: {Setting.INDOOR: 12, Setting.MIXED: -5, Setting.OUTDOOR: -30},
    Condition.RAINY_SEASON: {Setting.INDOOR: 5, Setting.MIXED: 1, Setting.OUTDOOR: -3},
    Condition.HEAT: {Setting.INDOOR: 8, Setting.MIXED: 2, Setting.OUTDOOR: -4},
    Condition.COLD: {Setting.INDOOR: 8, Setting.MIXED: 2, Setting.OUTDOOR: -4},
}
TRAIL_POINTS = {Condition.RAIN: EXCLUDED, Condition.HEAT: -15}

MIN_TOP_SIGHT_POPULARITY = 90
# Popularity is compressed at the top of its scale, where the differences matter most.
TOP_SIGHT_POINTS_PER_POPULARITY = 2


def score_base(place: Place, region: Region) -> float:
    top_sight_margin = max(place.popularity - MIN_TOP_SIGHT_POPULARITY, 0)
    score = place.popularity
    if place.region is region:
        score += TOP_SIGHT_POINTS_PER_POPULARITY * top_sight_margin
    else:
        score += BORROWED_POINTS
    if place.hours.kind is HoursKind.UNKNOWN:
        is_venue = place.category is Category.ENTERTAINMENT
        score += UNKNOWN_SHOWTIME_POINTS if is_venue else UNKNOWN_HOURS_POINTS
    if place.booking_needed:
        score += BOOKING_NEEDED_POINTS
    return score


def score_budget(place: Place, budget: Budget) -> float:
    return BUDGET_POINTS[budget][place.price_level]


def score_season(place: Place, season: Season) -> float:
    if is_off_season_swimming(place, season):
        if place.category is Category.THEME_PARK:
            return EXCLUDED
        return WINTER_BEACH_POINTS if season is Season.WINTER else OFF_SEASON_BEACH_POINTS
    if not place.seasons:
        return 0
    if season in place.seasons:
        return IN_SEASON_POINTS
    return _score_off_season(place, season)


def score_weather(place: Place, condition: Condition) -> float:
    trail_points = TRAIL_POINTS.get(condition, 0) if is_trail(place) else 0
    return SETTING_POINTS[condition][place.setting] + trail_points


def _score_off_season(place: Place, season: Season) -> float:
    if season is not Season.WINTER:
        return OFF_SEASON_POINTS
    if is_trail(place):
        return WINTER_TRAIL_POINTS
    is_floral = place.category is Category.GARDEN or Tag.FLOWERS in place.tags
    return WINTER_GARDEN_POINTS if is_floral else OFF_SEASON_POINTS
