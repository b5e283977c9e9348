"""Spells a Korean name in Latin letters, for stops and routes without an official English name."""

import re
import tomllib
from functools import lru_cache
from pathlib import Path

from nadeuri.core.romanization import romanize

# A suffix after a single syllable is usually part of a name: 무역 is trade, not Mu Station.
MIN_STEM_LENGTH = 2

_VOCABULARY = tomllib.loads(Path(__file__).with_name("name_terms.toml").read_text(encoding="utf-8"))
_TERMS: dict[str, str] = _VOCABULARY["terms"]
_SUFFIXES: dict[str, str] = _VOCABULARY["suffixes"]
_PREFIXES: dict[str, str] = _VOCABULARY["prefixes"]
_COUNTERS: dict[str, str] = _VOCABULARY["counters"]
_ROUTE_WORDS: dict[str, str] = _VOCABULARY["route_words"]
_SUFFIX_LENGTHS = sorted({len(suffix) for suffix in _SUFFIXES}, reverse=True)

_HANGUL_WORD = re.compile("[가-힣]+")
_TERM = re.compile(f"({'|'.join(sorted(_TERMS, key=len, reverse=True))})")
# A city name keeps a following 시, 역 or 대, which would otherwise join the next word.
_PREFIX = re.compile(f"({'|'.join(_PREFIXES)})(?![시역대]).{{{MIN_STEM_LENGTH}}}")
_LEADING_NAME = re.compile(f"({'|'.join(_VOCABULARY['leading_names'])}).")
_COUNTED_TERM = re.compile(rf"(\d+(?:[.,~·]\d+)*) ?({'|'.join(_COUNTERS)})")
# Korean names omit the spaces that a Latin spelling needs to be readable.
_SEPARATOR = re.compile(r"(?<=[가-힣)])\s*[.·,/]\s*|\s*[.·,/]\s*(?=[가-힣])")
_SCRIPT_BOUNDARY = re.compile(r"(?<=[가-힣])(?=[\dA-Za-z(])|(?<=[\dA-Za-z)])(?=[가-힣(])")
_NUMBERED_UNIT = re.compile(r"\d(?:가|동|리|차(?!고))(?=[가-힣])")
_NUMBER_SUFFIX = re.compile(r" (?<=\d )(Ga|Dong|Ri|Cha)\b")


@lru_cache(maxsize=2_000)
def romanize_name(name: str) -> str:
    text = _HANGUL_WORD.sub(lambda word: _ROUTE_WORDS.get(word[0], word[0]), _insert_spaces(name))
    return _normalize_punctuation(romanize(text))


@lru_cache(maxsize=20_000)
def translate_name(name: str) -> str:
    """Translate the generic parts of `name` and romanize the rest, as Korean bus signs do."""
    text = _COUNTED_TERM.sub(_translate_counted_term, _insert_spaces(name))
    text = _HANGUL_WORD.sub(lambda match: _translate_word(match[0]), text)
    return _normalize_punctuation(romanize(text)) or romanize_name(name)


def _insert_spaces(name: str) -> str:
    text = _NUMBERED_UNIT.sub(lambda match: f"{match[0]} ", _SEPARATOR.sub(" · ", name))
    return _SCRIPT_BOUNDARY.sub(" ", text)


def _normalize_punctuation(text: str) -> str:
    text = " ".join(text.split()).replace(" )", ")").replace(" ()", "")
    return _NUMBER_SUFFIX.sub(lambda match: f"-{match[1].lower()}", text).strip(" ·")


def _translate_counted_term(match: re.Match[str]) -> str:
    return f"{_COUNTERS[match[2]].format(number=match[1])} "


def _translate_word(word: str) -> str:
    parts = filter(None, _TERM.split(word))
    text = " ".join(_TERMS.get(part) or _translate_affixes(part) for part in parts)
    if (match := _LEADING_NAME.match(word)) and text.startswith(_SUFFIXES[match[1]]):
        text = text.replace(_SUFFIXES[match[1]], match[1], 1)
    # A term such as `-gu Office` needs a name before it.
    return word if text.startswith("-") else text.replace(" -", "-")


def _translate_affixes(word: str) -> str:
    if word in _SUFFIXES:
        return _SUFFIXES[word]
    for length in _SUFFIX_LENGTHS:
        stem, suffix = word[:-length], word[-length:]
        if suffix in _SUFFIXES and _can_precede(stem, suffix):
            return f"{_translate_affixes(stem)} {_SUFFIXES[suffix]}"
    if match := _PREFIX.match(word):
        return f"{_PREFIXES[match[1]]} {_translate_affixes(word.removeprefix(match[1]))}"
    return word


def _can_precede(stem: str, suffix: str) -> bool:
    is_joined = _SUFFIXES[suffix].startswith("-")
    return len(stem) >= MIN_STEM_LENGTH or stem in _SUFFIXES or is_joined
