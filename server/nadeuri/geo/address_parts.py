"""Splits the part of a Korean address below the district, and spells each part in Latin letters."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from nadeuri.core.romanization import romanize
from nadeuri.geo.labels import Labels, NamePattern

LOCALITY_PATTERNS = {
    "동": NamePattern.DONG,
    "읍": NamePattern.EUP,
    "면": NamePattern.MYEON,
    "리": NamePattern.RI,
}
_ROAD_SUFFIXES = {
    "대로": "-daero",
    "로": "-ro",
    "길": "-gil",
    "거리": "-geori",
}
_LOCAL_ADDRESS = re.compile(
    r"""
    (?P<localities>(?:[가-힣][가-힣\d·.]*(?:[읍면동가]|(?<!거)리)(?:\ |$))*)
    (?P<road>\S+(?:로|길|거리)(?![가-힣]))?
    \ ?(?P<number>(?:지하|산)?\ ?\d+(?:-\d+)?(?=번지|[\ ,]|$))?
    """,
    re.VERBOSE,
)
_SPACE_BEFORE_BRANCH_ROAD = re.compile(r"(?<=[가-힣]) (?=\d+[가-힣]*길)")
_ROAD_NAME = re.compile(rf"(.+?)({'|'.join(_ROAD_SUFFIXES)})")
_NUMBERED_ROAD = re.compile(r"(.*\D)(\d+)(번?[가-힣]?)(로|길)")
_NUMBERED_BLOCK = re.compile(r"(?<=[가-힣])(?=\d)")


class LocalAddress(NamedTuple):
    """`number` belongs to `road`, or without one it is a lot number in the last locality."""

    localities: list[str]
    road: str
    number: str


def parse_local_address(words: Sequence[str]) -> LocalAddress:
    """Parse the leading localities, road and number. Building names and floors are dropped."""
    match = _LOCAL_ADDRESS.match(_SPACE_BEFORE_BRANCH_ROAD.sub("", " ".join(words)))
    localities, road, number = match.groups("") if match else ("", "", "")
    return LocalAddress(localities.split(), road, number.replace(" ", ""))


def romanize_road(road: str) -> str:
    """Spell `road` as its sign does: 달맞이길62번길 is Dalmaji-gil 62beon-gil."""
    if match := _NUMBERED_ROAD.fullmatch(road):
        main_road, number, counter, suffix = match.groups()
        branch = f"{number}{romanize(counter).lower()}{_ROAD_SUFFIXES[suffix]}"
        return f"{romanize_road(main_road)} {branch}"
    if match := _ROAD_NAME.fullmatch(road):
        return romanize(match[1]) + _ROAD_SUFFIXES[match[2]]
    return romanize(road)


def romanize_number(number: str) -> str:
    """Spell the prefixes for an underground address and for a forest lot."""
    return number.replace("지하", "B").replace("산", "San ")


def format_locality(locality: str, labels: Labels) -> str:
    """Return the romanized `locality` with the language's word for its level."""
    if pattern := LOCALITY_PATTERNS.get(locality[-1]):
        return labels.format_name(pattern, _romanize_blocks(locality[:-1]))
    return _romanize_blocks(locality)


def _romanize_blocks(name: str) -> str:
    """Separate block numbers: 성수1가2 is Seongsu 1-ga 2."""
    stem, *blocks = _NUMBERED_BLOCK.split(name)
    return romanize(" ".join([stem, *(re.sub("가$", "-ga", block) for block in blocks)]))
