"""Makes each of the two Chinese names use only its own script."""

import re
from collections.abc import Callable, Mapping
from dataclasses import replace
from functools import cache

from nadeuri.core.enums import Language
from nadeuri.transit.feed import Feed

# Korean and Japanese character forms that publishers use, and their Traditional Chinese forms.
_HANJA_VARIANTS = str.maketrans("靑淸敎郞餠産氷栢鉢豊漑", "青清教郎餅產冰柏缽豐溉")
# Place names use these characters as they are: 里 is a village, not 裡, and 面 is not 麵.
_UNCONVERTED_CHARACTERS = re.compile("([里面谷斗松岩岳朴朱御札栗秋制])")


def normalize_chinese_names(feed: Feed) -> Feed:
    stops = {
        stop.id: replace(stop, names=_normalize_names(stop.names)) for stop in feed.stops.values()
    }
    routes = {
        route.id: replace(route, names=_normalize_names(route.names))
        for route in feed.routes.values()
    }
    return Feed(stops, routes, feed.transfers)


def _normalize_names(names: Mapping[str, str]) -> Mapping[str, str]:
    """Derive a missing name from the other script."""
    simplified = names.get(Language.ZH_HANS) or names.get(Language.ZH_HANT)
    if not simplified:
        return names
    return {
        **names,
        Language.ZH_HANS.value: _load_converter("t2s")(simplified.translate(_HANJA_VARIANTS)),
        Language.ZH_HANT.value: _convert_to_traditional(names.get(Language.ZH_HANT, simplified)),
    }


def _convert_to_traditional(name: str) -> str:
    convert = _load_converter("s2tw")
    parts = _UNCONVERTED_CHARACTERS.split(name.translate(_HANJA_VARIANTS))
    return "".join(part if _UNCONVERTED_CHARACTERS.match(part) else convert(part) for part in parts)


@cache
def _load_converter(configuration: str) -> Callable[[str], str]:
    # Imported on use, so that only the commands that convert names load OpenCC's dictionaries.
    from opencc import OpenCC

    convert: Callable[[str], str] = OpenCC(configuration).convert
    return convert
