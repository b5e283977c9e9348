"""Composes a Korean address in another language."""

import re
from collections.abc import Sequence

from nadeuri.core.enums import Language
from nadeuri.core.romanization import romanize
from nadeuri.geo.address_parts import (
    LocalAddress,
    format_locality,
    parse_local_address,
    romanize_number,
    romanize_road,
)
from nadeuri.geo.labels import Labels
from nadeuri.geo.records import ProvinceRecord

# These languages write the largest area first, as Korean does. The values separate the parts.
LARGEST_FIRST_SEPARATORS = {
    Language.JA: " ",
    Language.ZH_HANS: " ",
    Language.ZH_HANT: " ",
    Language.RU: ", ",
    Language.MN: ", ",
}
DISTRICT_SUFFIXES = ("시", "군", "구")
MAX_DISTRICT_LEVELS = 2
_PARENTHESIZED_NOTE = re.compile(r"\([^)]*\)?")


class AddressComposer:
    def __init__(self, provinces: Sequence[ProvinceRecord]) -> None:
        self._provinces = {
            name: province
            for province in provinces
            for name in (province.name_ko, *province.aliases)
        }
        # A district that was renamed, such as Incheon's 중구, usually has a namesake elsewhere.
        self._district_ids = {
            name: text_id for province in provinces for name, text_id in province.districts.items()
        }

    def compose_address(self, address_ko: str, labels: Labels) -> str:
        if labels.language is Language.KO:
            return address_ko
        words = _PARENTHESIZED_NOTE.sub(" ", address_ko).split()
        area_names = self._translate_areas(words, labels)
        local_address = parse_local_address(words[len(area_names) :])
        parts = [*area_names, *_format_local_address(local_address, labels)]
        if separator := LARGEST_FIRST_SEPARATORS.get(labels.language):
            return capitalize_first_letter(separator.join(parts))
        return capitalize_first_letter(", ".join(reversed(parts)))

    def _translate_areas(self, words: list[str], labels: Labels) -> list[str]:
        """Return one name for each leading word that is a province, city, county or district."""
        if not words:
            return []
        province = self._provinces.get(words[0])
        names = [labels.get_text(province.id) if province else romanize(words[0])]
        for word in words[1 : 1 + MAX_DISTRICT_LEVELS]:
            if not word.endswith(DISTRICT_SUFFIXES):
                break
            own_id = province.districts.get(word) if province else None
            text_id = own_id or self._district_ids.get(word)
            names.append(labels.get_text(text_id) if text_id else romanize(word))
        return names


def capitalize_first_letter(text: str) -> str:
    return text[:1].upper() + text[1:]


def _format_local_address(address: LocalAddress, labels: Labels) -> list[str]:
    parts = [format_locality(locality, labels) for locality in address.localities]
    if address.road:
        parts.append(romanize_road(address.road))
    if parts and address.number:
        number = romanize_number(address.number)
        is_largest_first = labels.language in LARGEST_FIRST_SEPARATORS
        parts[-1] = f"{parts[-1]} {number}" if is_largest_first else f"{number} {parts[-1]}"
    return parts
