"""Splits text into tokens: words, or characters in a script that does not separate its words."""

import re
import unicodedata
from collections.abc import Collection, Iterable
from enum import StrEnum
from itertools import islice, product
from typing import NamedTuple

MIN_STEM_LENGTH = 3
# The number of combinations is exponential in the word count of a term or title.
MAX_STEM_COMBINATIONS = 256


class Script(StrEnum):
    HANGUL = "hangul"
    HAN = "han"
    HIRAGANA = "hiragana"
    KATAKANA = "katakana"
    THAI = "thai"
    SPACED = "spaced"


# Korean has spaces, but joins particles and compounds, and people space it inconsistently.
_UNSPACED_RANGES = {
    Script.HANGUL: "가-힣",
    Script.HAN: "\u3400-\u9fff々",
    Script.HIRAGANA: "ぁ-ゖ",
    Script.KATAKANA: "ァ-ヺー",
    Script.THAI: "\u0e01-\u0e4e",
}
# \w excludes the vowel signs of Devanagari.
_WORD_PATTERN = rf"(?:[^\W_{''.join(_UNSPACED_RANGES.values())}]|[\u0900-\u0963])+"
_RUN_PATTERN = re.compile(
    "|".join(f"(?P<{script}>[{letters}]+)" for script, letters in _UNSPACED_RANGES.items())
    + f"|(?P<{Script.SPACED}>{_WORD_PATTERN})"
)
# Letters that writers of Russian and Nepali interchange; joiners and the Thai repetition mark.
_LETTER_VARIANTS = str.maketrans("ёीूँईऊ", "еिुंइउ", "\u200b\u200c\u200dๆ")
_ACCENTS = re.compile("[\u0300-\u036f\u0e47-\u0e4c]")


class Run(NamedTuple):
    """Adjacent letters of one script."""

    text: str
    script: Script


class Token(NamedTuple):
    text: str
    script: Script
    is_run_start: bool


def split_runs(text: str) -> list[Run]:
    normalized = unicodedata.normalize("NFKC", text).casefold().translate(_LETTER_VARIANTS)
    return [
        Run(match[0], Script(str(match.lastgroup))) for match in _RUN_PATTERN.finditer(normalized)
    ]


def split_tokens(text: str) -> list[Token]:
    return [
        Token(token_text, run.script, index == 0)
        for run in split_runs(text)
        for index, token_text in enumerate([run.text] if run.script == Script.SPACED else run.text)
    ]


def join_tokens(tokens: Iterable[Token]) -> list[Run]:
    runs: list[Run] = []
    for token in tokens:
        prefix = runs.pop().text if runs and not token.is_run_start else ""
        runs.append(Run(prefix + token.text, token.script))
    return runs


def remove_accents(text: str) -> str:
    if text.isascii():
        return text
    letters = _ACCENTS.sub("", unicodedata.normalize("NFD", text))
    return unicodedata.normalize("NFC", letters).replace("đ", "d")


def list_stems(word: str, suffixes: Collection[str]) -> list[str]:
    """Return `word`, then what remains of it without each of `suffixes`, longest first."""
    lengths = range(len(word) - 1, MIN_STEM_LENGTH - 1, -1)
    return [word, *(word[:length] for length in lengths if word[length:] in suffixes)]


def list_stem_keys(words: Iterable[str], suffixes: Collection[str]) -> list[str]:
    """Return each way to join one stem of each of `words`."""
    combinations = product(*(list_stems(word, suffixes) for word in words))
    return ["".join(stems) for stems in islice(combinations, MAX_STEM_COMBINATIONS)]
