"""The text of the geo domain: area names, type names and name patterns."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from nadeuri.content.texts import RecordText
from nadeuri.core.enums import Language
from nadeuri.places.enums import Category

TEXT_FIELD = "name"
NAME_PLACEHOLDER = "{name}"
_FRENCH_ELISION = re.compile(r"\bde (?=[AEIOU])")


class PointType(StrEnum):
    """The types of a map point that are not place categories."""

    ATTRACTION = "attraction"
    NATURE = "nature"
    CAMPSITE = "campsite"
    LODGING = "lodging"
    SPORTS = "sports"
    WORSHIP = "worship"
    CULTURE = "culture"
    STATION = "station"
    BUS_STOP = "bus-stop"
    RURAL_AREA = "rural-area"
    SEA = "sea"
    ABROAD = "abroad"


class NamePattern(StrEnum):
    STATION = "pattern-station"
    DONG = "pattern-dong"
    EUP = "pattern-eup"
    MYEON = "pattern-myeon"
    RI = "pattern-ri"


LABEL_IDS = (
    *(f"type-{type_id}" for type_id in (*Category, *PointType)),
    *(f"name-{type_id}" for type_id in (PointType.SEA, PointType.ABROAD)),
    *NamePattern,
)


@dataclass(frozen=True, slots=True)
class Labels:
    """The geo text in one language. Before any content import, a label is its id."""

    texts: Mapping[str, RecordText]
    language: Language

    def get_text(self, text_id: str, default: str | None = None) -> str:
        text = self.texts.get(text_id)
        return text.get_field(TEXT_FIELD, self.language) if text else default or text_id

    def get_type_name(self, type_id: str) -> str:
        return self.get_text(f"type-{type_id}")

    def format_name(self, pattern: NamePattern, name: str) -> str:
        text = self.get_text(pattern, NAME_PLACEHOLDER).replace(NAME_PLACEHOLDER, name)
        return _FRENCH_ELISION.sub("d’", text) if self.language is Language.FR else text
