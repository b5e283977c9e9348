"""Card, English and booking facts: confirmed by a source, typical of the category, or unknown."""

from typing import NamedTuple, TypeVar

from nadeuri.places.enums import Category, EnglishLevel
from nadeuri.places.hours import Certainty
from nadeuri.places.records import Unknown

ValueT = TypeVar("ValueT")


class CategoryNorm(NamedTuple):
    """None means that the category has no norm."""

    foreign_card_ok: bool | None
    english_level: EnglishLevel | None
    booking_needed: bool | None


_STAFFED = CategoryNorm(
    foreign_card_ok=True, english_level=EnglishLevel.BASIC, booking_needed=False
)
_UNSTAFFED = CategoryNorm(foreign_card_ok=None, english_level=None, booking_needed=False)
_STALLS = CategoryNorm(foreign_card_ok=False, english_level=EnglishLevel.NONE, booking_needed=False)

CATEGORY_NORMS = {
    Category.PALACE: _STAFFED._replace(english_level=EnglishLevel.GOOD),
    Category.TEMPLE: _UNSTAFFED._replace(english_level=EnglishLevel.BASIC),
    Category.HANOK: _STAFFED,
    Category.FORTRESS: _STAFFED,
    Category.HERITAGE: _STAFFED,
    Category.MUSEUM: _STAFFED,
    Category.MARKET: _STALLS,
    Category.FOOD: _STAFFED,
    Category.CAFE: _STAFFED,
    Category.SHOPPING: _STAFFED,
    Category.NEIGHBORHOOD: _STAFFED,
    Category.PARK: _UNSTAFFED,
    Category.GARDEN: _STAFFED,
    Category.WATERSIDE: _UNSTAFFED,
    Category.BEACH: _UNSTAFFED,
    Category.HARBOR: _STALLS._replace(foreign_card_ok=None),
    Category.ISLAND: _UNSTAFFED._replace(booking_needed=None),
    Category.MOUNTAIN: _UNSTAFFED,
    Category.WATERFALL: _UNSTAFFED,
    Category.VIEWPOINT: _UNSTAFFED,
    Category.THEME_PARK: _STAFFED,
    Category.ENTERTAINMENT: _STAFFED._replace(booking_needed=None),
    Category.SPA: _STAFFED,
    Category.TRANSPORT: _STAFFED,
}


def get_category_norm(category: Category, price_level: int) -> CategoryNorm:
    norm = CATEGORY_NORMS[category]
    # A park or viewpoint that charges admission has a ticket office.
    return _STAFFED if norm == _UNSTAFFED and price_level > 0 else norm


def resolve_fact(
    recorded_value: ValueT | Unknown | None, typical_value: ValueT | None
) -> tuple[ValueT | None, Certainty]:
    if recorded_value == "unknown":
        return None, Certainty.UNKNOWN
    if recorded_value is not None:
        return recorded_value, Certainty.CONFIRMED
    return typical_value, Certainty.UNKNOWN if typical_value is None else Certainty.TYPICAL
