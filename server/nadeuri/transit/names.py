"""Stop and route names in the user's language."""

import re
from collections.abc import Mapping

from nadeuri.core.enums import Language
from nadeuri.transit.latin_names import romanize_name, translate_name

MAX_LABEL_LENGTH = 8

_ROUTE_NUMBER = re.compile(r"\d[\dA-Z-]*")
_PARENTHESES = re.compile(r"\s*\((.*\)|.*$)", re.DOTALL)
_PASS_THROUGH_MARKER = re.compile(r"미정차|\(가상\)|\(경유\)")


def localize_name(name_ko: str, names: Mapping[str, str], language: Language) -> str:
    """Return the official name in `language`, else in English, else a Latin form of `name_ko`."""
    if language is Language.KO:
        return name_ko
    if language in names:
        return names[language]
    return names.get(Language.EN) or translate_name(name_ko)


def localize_route_number(number: str, language: Language) -> str:
    """A number's prefix, as in 마을1, is read from the bus and so is romanized."""
    return number if language is Language.KO else romanize_name(number)


def remove_parentheses(name: str) -> str:
    return _PARENTHESES.sub("", name).strip()


def shorten_label(label: str) -> str:
    """Reduce a label that is too long for a badge to its number, if it has one."""
    number = _ROUTE_NUMBER.search(label)
    return number[0] if number and len(label) > MAX_LABEL_LENGTH else label


def is_pass_through(stop_name: str) -> bool:
    """Publishers list toll gates and junctions, where no bus stops, with a marker in the name."""
    return _PASS_THROUGH_MARKER.search(stop_name) is not None
