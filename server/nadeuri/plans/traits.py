"""What a place's category and tags mean to a plan."""

from nadeuri.core.enums import Season
from nadeuri.core.geometry import Point
from nadeuri.places.catalog import Place
from nadeuri.places.enums import Category, Setting, Tag, TimeOfDay

MEAL_TAGS = frozenset({Tag.STREET_FOOD, Tag.SEAFOOD})
WATER_SPORT_TAGS = frozenset({Tag.SWIMMING, Tag.SURFING})
AFTER_DARK_TAGS = frozenset({Tag.NIGHT_VIEW, Tag.NIGHTLIFE})
FIXED_LENGTH_CATEGORIES = frozenset({Category.ENTERTAINMENT, Category.THEME_PARK, Category.SPA})
# With a ticket, these are cruises, cable cars, observatories and guided tours.
TICKETED_RIDE_CATEGORIES = frozenset({Category.WATERSIDE, Category.VIEWPOINT, Category.HERITAGE})


def get_point(place: Place) -> Point:
    return place.lat, place.lng


def is_trail(place: Place) -> bool:
    return Tag.HIKING in place.tags


def serves_meals(place: Place) -> bool:
    if place.category is Category.FOOD:
        return True
    return place.category is not Category.CAFE and not MEAL_TAGS.isdisjoint(place.tags)


def is_meal_only(place: Place) -> bool:
    """A free street with food stalls is also a sight; a restaurant or a food market is not."""
    return place.category is Category.FOOD or (serves_meals(place) and place.price_level > 0)


def is_night_market(place: Place) -> bool:
    return (
        place.category is not Category.FOOD
        and Tag.NIGHTLIFE in place.tags
        and TimeOfDay.MORNING not in place.times_of_day
    )


def has_fixed_length(place: Place) -> bool:
    return (
        place.category in FIXED_LENGTH_CATEGORIES
        or (place.category in TICKETED_RIDE_CATEGORIES and place.price_level > 0)
        or Tag.CABLE_CAR in place.tags
        or is_trail(place)
    )


def needs_daylight(place: Place) -> bool:
    return (
        place.setting is Setting.OUTDOOR
        and TimeOfDay.NIGHT not in place.times_of_day
        and AFTER_DARK_TAGS.isdisjoint(place.tags)
    )


def is_best_after_dark(place: Place) -> bool:
    return Tag.NIGHT_VIEW in place.tags and TimeOfDay.MORNING not in place.times_of_day


def is_off_season_swimming(place: Place, season: Season) -> bool:
    if WATER_SPORT_TAGS.isdisjoint(place.tags) or season is Season.SUMMER:
        return False
    if season is Season.WINTER and place.setting is Setting.OUTDOOR:
        return True
    return bool(place.seasons) and season not in place.seasons
