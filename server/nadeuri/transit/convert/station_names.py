"""Official English, Japanese and Chinese station names."""

import re
import unicodedata
from collections import defaultdict

from nadeuri.core.enums import Language
from nadeuri.core.geometry import compute_distance_meters
from nadeuri.transit.convert.rail_lines import (
    RailLine,
    build_station_key,
    find_line,
    load_rail_catalog,
)
from nadeuri.transit.convert.sources import SourceFiles, SourceFormat
from nadeuri.transit.feed import Stop
from nadeuri.transit.names import remove_parentheses
from nadeuri.transit.records import Record

CAPITAL_NAMES = SourceFormat(
    "seoul_station_names*",
    {"line": "line", "name": "name", "en": "en", "ja": "ja", "zh-Hans": "zh"},
)
NATIONAL_NAMES = SourceFormat(
    "kric_station_details*",
    {
        "name": "역명(한글)",
        "en": "역명(영어)",
        "ja": "역명(일본어)",
        "zh-Hans": "역명(중국어간체)",
        "zh-Hant": "역명(중국어번체)",
        "lat": "역 위치(위도)",
        "lng": "역 위치(경도)",
    },
)
NAME_LANGUAGES = (Language.EN, Language.JA, Language.ZH_HANS, Language.ZH_HANT)
# Wide enough for the national file's position errors, and narrow enough to exclude namesakes.
SAME_NAME_RADIUS_METERS = 20_000
# Placeholders (없음, -), leftover Hangul, lost characters, and hiragana mistyped within katakana.
_DEFECTIVE_NAME = re.compile(r"[가-힣?]|^\W*$|[ァ-ン][ぁ-ん][ァ-ン]")
_HAN_SPACE = re.compile(r"(?<=[一-鿿]) (?=[一-鿿])")
# 客运站 is a bus terminal, and so is part of the name.
_STATION_WORD = re.compile(r" Station$|(?<=.[^运運])[站驛驿駅]$")


class StationNames:
    def __init__(self, files: SourceFiles) -> None:
        self._capital_records = {
            (line.id, build_station_key(record["name"])): record
            for record in files.read_records(CAPITAL_NAMES)
            if (line := find_line(record["line"]))
        }
        self._national_records: dict[str, list[Record]] = defaultdict(list)
        for record in files.read_records(NATIONAL_NAMES):
            self._national_records[build_station_key(record["name"])].append(record)

    def find_names(self, line: RailLine, station: Stop) -> dict[str, str]:
        """Prefer Seoul's list, then the station's own names, then the national list."""
        key = build_station_key(station.name_ko)
        names: dict[str, str] = {}
        for record in self._national_records[key]:
            if _is_near(record, station):
                names = read_names(record) | names
        names |= station.names
        if capital_record := self._capital_records.get((line.id, key)):
            names |= read_names(capital_record)
        return {
            language: _remove_station_word(name, station.name_ko)
            for language, name in sorted(names.items())
        }


def read_names(record: Record) -> dict[str, str]:
    names = {language.value: _clean_name(record[language]) for language in NAME_LANGUAGES}
    rejected_names = load_rail_catalog().rejected_names.get(build_station_key(record["name"]), ())
    return {
        language: name
        for language, name in names.items()
        if not _DEFECTIVE_NAME.search(name) and name not in rejected_names
    }


def _clean_name(text: str) -> str:
    name = " ".join(remove_parentheses(unicodedata.normalize("NFKC", text)).split())
    name = _HAN_SPACE.sub("", name).replace("`", "'").replace("’", "'")
    return name[:1].upper() + name[1:]


def _remove_station_word(name: str, name_ko: str) -> str:
    """Screens add the word for station, except to the names that end in it in Korean."""
    return name if name_ko.endswith("역") else _STATION_WORD.sub("", name)


def _is_near(record: Record, station: Stop) -> bool:
    """Some rows swap the coordinates or lack them. In Korea, latitude is the smaller one."""
    try:
        lat, lng = sorted((float(record["lat"]), float(record["lng"])))
    except ValueError:
        return False
    return compute_distance_meters(lat, lng, station.lat, station.lng) < SAME_NAME_RADIUS_METERS
