"""Revised Romanization of Korean names, including the sound changes between syllables."""

import re
import unicodedata
from typing import NamedTuple

_HANGUL_WORD = re.compile("[가-힣]+")
_INITIALS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ"
_VOWELS = "a,ae,ya,yae,eo,e,yeo,ye,o,wa,wae,oe,yo,u,wo,we,wi,yu,eu,ui,i".split(",")  # noqa: SIM905
# Consonant clusters are spelled as two jamo so that the second can move to the next syllable.
_FINALS = (
    *("", "ㄱ", "ㄲ", "ㄱㅅ", "ㄴ", "ㄴㅈ", "ㄴㅎ", "ㄷ", "ㄹ", "ㄹㄱ", "ㄹㅁ", "ㄹㅂ"),
    *("ㄹㅅ", "ㄹㅌ", "ㄹㅍ", "ㄹㅎ", "ㅁ", "ㅂ", "ㅂㅅ", *"ㅅㅆㅇㅈㅊㅋㅌㅍㅎ"),
)
_INITIAL_LETTERS = dict(
    zip(_INITIALS, "g,kk,n,d,tt,r,m,b,pp,s,ss,,j,jj,ch,k,t,p,h".split(","), strict=True)  # noqa: SIM905
)
_FINALS_BY_SOUND = {
    "": ("",),
    "k": ("ㄱ", "ㄲ", "ㅋ", "ㄱㅅ", "ㄹㄱ"),
    "n": ("ㄴ", "ㄴㅈ", "ㄴㅎ"),
    "t": tuple("ㄷㅅㅆㅈㅊㅌㅎ"),
    "l": ("ㄹ", "ㄹㅂ", "ㄹㅅ", "ㄹㅌ", "ㄹㅎ"),
    "m": ("ㅁ", "ㄹㅁ"),
    "p": ("ㅂ", "ㅍ", "ㅂㅅ", "ㄹㅍ"),
    "ng": ("ㅇ",),
}
_FINAL_SOUNDS = {final: sound for sound, finals in _FINALS_BY_SOUND.items() for final in finals}
_NASALIZED = {"k": "ng", "t": "n", "p": "m"}
_ASPIRATED = {"ㄱ": "k", "ㄷ": "t", "ㅈ": "ch", "ㅅ": "s"}
_PALATALIZED = {"ㄷ": "j", "ㅌ": "ch"}


class _Syllable(NamedTuple):
    initial: str
    vowel: str
    final: str


def romanize(text: str) -> str:
    """Return `text` with each Hangul word romanized and capitalized; other characters are kept."""
    composed = unicodedata.normalize("NFC", text)
    return _HANGUL_WORD.sub(lambda match: _romanize_word(match[0]).capitalize(), composed)


def _romanize_word(word: str) -> str:
    syllables = [_decompose_syllable(character) for character in word]
    letters = [_INITIAL_LETTERS[syllables[0].initial], syllables[0].vowel]
    for index, syllable in enumerate(syllables[1:], start=1):
        final = syllables[index - 1].final
        # The road suffix after a complete word turns ㄴㄹ into nn, not ll: 신문로 Sinmunno.
        is_road_suffix = final == "ㄴ" and word[index] == "로" and index >= 2
        letters += ["nn" if is_road_suffix else _romanize_boundary(final, syllable), syllable.vowel]
    return "".join(letters) + _FINAL_SOUNDS[syllables[-1].final]


def _decompose_syllable(character: str) -> _Syllable:
    leading_index, final_index = divmod(ord(character) - ord("가"), len(_FINALS))
    initial_index, vowel_index = divmod(leading_index, len(_VOWELS))
    return _Syllable(_INITIALS[initial_index], _VOWELS[vowel_index], _FINALS[final_index])


def _romanize_boundary(final: str, following: _Syllable) -> str:
    """Return the letters for `final` and the initial consonant of `following`."""
    if not final:
        return _INITIAL_LETTERS[following.initial]
    if following.initial == "ㅇ":
        return _romanize_liaison(final.removesuffix("ㅎ"), following.vowel)
    if final.endswith("ㅎ") and following.initial in _ASPIRATED:
        return _FINAL_SOUNDS[final[:-1]] + _ASPIRATED[following.initial]
    return _assimilate_consonants(_FINAL_SOUNDS[final], _INITIAL_LETTERS[following.initial])


def _romanize_liaison(final: str, vowel: str) -> str:
    if final in ("", "ㅇ"):
        return _FINAL_SOUNDS[final]
    remaining, moved = _FINAL_SOUNDS[final[:-1]], final[-1]
    if vowel == "i" and moved in _PALATALIZED:
        return remaining + _PALATALIZED[moved]
    return remaining + _INITIAL_LETTERS[moved]


def _assimilate_consonants(final: str, initial: str) -> str:
    if (final, initial) in (("l", "r"), ("n", "r"), ("l", "n")):
        return "ll"
    if initial == "r":
        initial = "n"
    if initial in ("n", "m"):
        final = _NASALIZED.get(final, final)
    return final + initial
