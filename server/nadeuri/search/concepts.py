"""The record ids of content/text/<language>/search.json, and what a query can mean."""

from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple

from nadeuri.core.enums import Region, Season, Weekday
from nadeuri.places.enums import Category, Setting, Tag, TimeOfDay
from nadeuri.search.place_schemas import ChipKind

SUFFIXES_RECORD_ID = "grammar:suffixes"
NEAR_LABEL_RECORD_ID = "template:near"
NAME_PLACEHOLDER = "{name}"
RELATIVE_DAY_OFFSETS = {"today": 0, "tomorrow": 1}
DIETS = ("halal", "kosher", "vegan", "vegetarian", "pork-free", "gluten-free", "allergen-free")
DESCRIPTIVE_KIND_WEIGHTS = {
    ChipKind.THEME: 4.0,
    ChipKind.SETTING: 3.0,
    ChipKind.CATEGORY: 1.4,
    ChipKind.TAG: 1.0,
    ChipKind.SEASON: 1.0,
    ChipKind.TIME_OF_DAY: 1.0,
}


class Marker(StrEnum):
    """A word without a chip. BEFORE and AFTER give its position relative to its operand."""

    NEGATION_BEFORE = "grammar:negation-before"
    NEGATION_AFTER = "grammar:negation-after"
    NEAR_BEFORE = "grammar:near-before"
    NEAR_AFTER = "grammar:near-after"
    CONJUNCTION = "grammar:conjunctions"
    UNCOVERED_AREA = "grammar:uncovered-areas"
    STOP_WORD = "grammar:stop-words"


class Concept(NamedTuple):
    kind: ChipKind
    value: str = ""

    @property
    def id(self) -> str:
        return f"{self.kind}:{self.value}" if self.value else str(self.kind)


@dataclass(frozen=True)
class Constraint:
    """`is_widened` extends a region or the surroundings of a place to a larger radius."""

    concept: Concept
    is_negated: bool = False
    is_widened: bool = False

    @property
    def is_descriptive(self) -> bool:
        """A descriptive constraint may be dropped when no place satisfies all of them."""
        return self.concept.kind in DESCRIPTIVE_KIND_WEIGHTS and not self.is_negated


_VALUES_BY_KIND: dict[ChipKind, list[str]] = {
    ChipKind.REGION: [*Region],
    ChipKind.CATEGORY: [*Category],
    ChipKind.TAG: [*Tag],
    ChipKind.SEASON: [*Season],
    ChipKind.SETTING: [*Setting],
    ChipKind.TIME_OF_DAY: [*TimeOfDay],
    ChipKind.WEEKDAY: [*Weekday, *RELATIVE_DAY_OFFSETS],
    ChipKind.DIET: [*DIETS],
    ChipKind.FREE: [""],
    ChipKind.LOW_PRICE: [""],
    ChipKind.OPEN_NOW: [""],
}
_CONCEPTS = [Concept(kind, value) for kind, values in _VALUES_BY_KIND.items() for value in values]

MEANINGS_BY_RECORD_ID: dict[str, Concept | Marker] = {
    **{concept.id: concept for concept in _CONCEPTS},
    **{marker.value: marker for marker in Marker},
}
