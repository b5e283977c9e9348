"""Stop and route names in the user's language."""

import re
from collections.abc import Mapping
from functools import lru_cache

from nadeuri.core.enums import Language
from nadeuri.core.romanization import romanize

MAX_LABEL_LENGTH = 8

_ROUTE_NUMBER = re.compile(r"\d[\dA-Z-]*")
_PARENTHESES = re.compile(r"\s*\((.*\)|.*$)", re.DOTALL)
_PASS_THROUGH_MARKER = re.compile(r"미정차|\(가상\)|\(경유\)")
_NUMBER_SUFFIX = re.compile(r"(?<=\d)-(Ga|Dong|Ri)\b")
# Korean names omit the spaces that a Latin spelling needs to be readable.
_SPACING_RULES = (
    (re.compile(r"(?<=[가-힣)])\s*[.·,]\s*|\s*[.·,]\s*(?=[가-힣])"), " · "),
    (re.compile(r"(?<=\d)(?=[가동리](?![가-힣]))"), "-"),
    (re.compile(r"(?<=[가-힣])(?=[\dA-Za-z(])|(?<=[\dA-Za-z)])(?=[가-힣(])"), " "),
)


def localize_name(name_ko: str, names: Mapping[str, str], language: Language) -> str:
    """Return the official name in `language`, else in English, else the romanized `name_ko`."""
    if language is Language.KO:
        return name_ko
    if language in names:
        return names[language]
    if language is Language.ZH_HANT and Language.ZH_HANS in names:
        return names[Language.ZH_HANS]
    return names.get(Language.EN) or _romanize_name(name_ko)


def remove_parentheses(name: str) -> str:
    return _PARENTHESES.sub("", name).strip()


def shorten_label(label: str) -> str:
    """Reduce a label that is too long for a badge to its number, if it has one."""
    number = _ROUTE_NUMBER.search(label)
    return number[0] if number and len(label) > MAX_LABEL_LENGTH else label


def is_pass_through(stop_name: str) -> bool:
    """Publishers list toll gates and junctions, where no bus stops, with a marker in the name."""
    return _PASS_THROUGH_MARKER.search(stop_name) is not None


@lru_cache(maxsize=20_000)
def _romanize_name(name: str) -> str:
    for pattern, replacement in _SPACING_RULES:
        name = pattern.sub(replacement, name)
    return _NUMBER_SUFFIX.sub(lambda match: match[0].lower(), romanize(name)).strip(" ·")
