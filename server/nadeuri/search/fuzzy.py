"""Approximate matching of single words, by spelling and by sound."""

import re
from collections import defaultdict
from collections.abc import Callable, Iterable

from anyascii import anyascii
from rapidfuzz import process
from rapidfuzz.distance import OSA

# The shortest key that may be matched with 0, 1 and 2 edits.
MIN_KEY_LENGTHS = (4, 6, 10)

# Applied in order, these merge what the romanizations of Korean (Revised, McCune-Reischauer,
# French and German habit) and its Cyrillic, Devanagari and kana transcriptions disagree on.
_SOUND_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        ("[^a-z0-9]", ""),
        ("t?s?chh?|d?zh|dj|jh|z", "j"),
        ("(?<=[kpts])h", ""),
        ("ng", "n"),
        ("[gcq]", "k"),
        ("[bf]", "p"),
        ("d", "t"),
        ("r", "l"),
        ("ae", "e"),
        ("eo", "o"),
        ("eu|oo|ou|[vw]", "u"),
        ("ee|y", "i"),
        (r"(.)\1+", r"\1"),
        ("ji(?=[aou])", "j"),
        ("io", "e"),
    )
]
# anyascii reads х as "kh", ы as "y", च as "c" and the Devanagari nasal mark as "m", and spells
# out the kana length marks.
_LETTER_SOUNDS = str.maketrans("хыच\u0902", "hujn", "ッー")
# Thai writes these vowels before the consonant that they follow in speech.
_THAI_LEADING_VOWEL = re.compile("([เแโใไ])(.)")


def build_sound_key(text: str) -> str:
    key = anyascii(_THAI_LEADING_VOWEL.sub(r"\2\1", text).translate(_LETTER_SOUNDS)).lower()
    for pattern, replacement in _SOUND_RULES:
        key = pattern.sub(replacement, key)
    return key


class FuzzyTable:
    """Compares a key only with keys of similar length that share its first or last two letters."""

    def __init__(self, words: Iterable[str], build_key: Callable[[str], str]) -> None:
        self._build_key = build_key
        self._words_by_key: dict[str, str] = {}
        for word in dict.fromkeys(words):
            self._words_by_key.setdefault(build_key(word), word)
        self._buckets: dict[tuple[str, int], list[str]] = defaultdict(list)
        for key in self._words_by_key:
            for affix in _list_affixes(key):
                self._buckets[affix, len(key)].append(key)

    def find_closest(self, word: str) -> tuple[int, str] | None:
        """Return (edit count, word) of the closest key within the limits of MIN_KEY_LENGTHS."""
        key = self._build_key(word)
        max_edits = sum(len(key) >= length for length in MIN_KEY_LENGTHS) - 1
        candidates: list[str] = []
        for affix in _list_affixes(key):
            for length in range(len(key) - max_edits, len(key) + max_edits + 1):
                candidates += self._buckets.get((affix, length), [])
        if not candidates:
            return None
        match = process.extractOne(key, candidates, scorer=OSA.distance, score_cutoff=max_edits)
        return (int(match[1]), self._words_by_key[match[0]]) if match else None


def _list_affixes(key: str) -> tuple[str, str]:
    return f"{key[:2]}-", f"-{key[-2:]}"
