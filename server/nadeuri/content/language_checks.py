"""Heuristics for text that is not in its file's language."""

import re
import unicodedata
from functools import cache

from nadeuri.content.domains import Domain
from nadeuri.content.text_files import TextKey
from nadeuri.core.enums import Language

LATIN = "LATIN"
HANGUL = "HANGUL"
# Each script is the first word of its letters' Unicode names.
NON_LATIN_SCRIPTS = {
    Language.KO: {HANGUL},
    Language.JA: {"CJK", "HIRAGANA", "KATAKANA"},
    Language.ZH_HANS: {"CJK"},
    Language.ZH_HANT: {"CJK"},
    Language.TH: {"THAI"},
    Language.RU: {"CYRILLIC"},
    Language.MN: {"CYRILLIC"},
    Language.NE: {"DEVANAGARI"},
}
CHECKED_SCRIPTS = {script for scripts in NON_LATIN_SCRIPTS.values() for script in scripts}

# None of these is a word of another supported language. Titles capitalize most of them.
ENGLISH_FUNCTION_WORDS = re.compile(
    r"\b(?:the|and|with|from|this|that|your|you|its|is|are|for|where|which|when|into)\b"
)
MIN_ENGLISH_FUNCTION_WORDS = 3
# Shorter text, such as "Taxi" or "Hotel", is often the same in another Latin-script language.
MIN_UNTRANSLATED_WORDS = 4
PROPER_NAME_FIELDS = {"name", "title"}

CHINESE_ENCODINGS = {Language.ZH_HANS: "gb2312", Language.ZH_HANT: "big5"}
# Each of the two character sets lacks a few characters that its own variant uses in names.
MIN_OTHER_VARIANT_CHARACTERS = 3


def find_language_problem(
    key: TextKey, language: Language, text: str, english_text: str, korean_text: str | None
) -> str | None:
    # Search vocabulary lists what people type, which mixes languages and scripts.
    if key.domain == Domain.SEARCH:
        return None
    if foreign_scripts := _find_foreign_scripts(key, language, text, english_text):
        return f"contains {', '.join(sorted(foreign_scripts))} letters"
    if language in CHINESE_ENCODINGS and _is_other_chinese_variant(language, text):
        return f"contains characters of the other Chinese variant, expected {language}"
    if language != Language.EN and _is_english(key, language, text, english_text, korean_text):
        return f"looks like English, expected {language}"
    return None


def detect_scripts(text: str) -> set[str]:
    return {_get_script(character) for character in set(text) if character.isalpha()}


@cache
def _get_script(character: str) -> str:
    return unicodedata.name(character, "").partition(" ")[0]


def _find_foreign_scripts(
    key: TextKey, language: Language, text: str, english_text: str
) -> set[str]:
    allowed_scripts = set(NON_LATIN_SCRIPTS.get(language, ()))
    if language == Language.KO:
        allowed_scripts.add("CJK")
    if language != Language.EN:
        allowed_scripts |= detect_scripts(english_text)
    # Lessons, phrases and guides quote Korean in every language.
    if key.domain != Domain.PLACES:
        allowed_scripts.add(HANGUL)
    return (detect_scripts(text) & CHECKED_SCRIPTS) - allowed_scripts


def _is_other_chinese_variant(language: Language, text: str) -> bool:
    other_variant_count = sum(
        bool(variants) and language not in variants
        for variants in map(_get_chinese_variants, set(text))
    )
    return other_variant_count >= MIN_OTHER_VARIANT_CHARACTERS


@cache
def _get_chinese_variants(character: str) -> set[Language]:
    return {
        language
        for language, encoding in CHINESE_ENCODINGS.items()
        if _get_script(character) == "CJK" and character.encode(encoding, "ignore")
    }


def _is_english(
    key: TextKey, language: Language, text: str, english_text: str, korean_text: str | None
) -> bool:
    if len(set(ENGLISH_FUNCTION_WORDS.findall(text))) >= MIN_ENGLISH_FUNCTION_WORDS:
        return True
    if language not in NON_LATIN_SCRIPTS:
        is_name = key.field in PROPER_NAME_FIELDS or key.field.endswith(("Name", "Title"))
        return not is_name and text == english_text and len(text.split()) >= MIN_UNTRANSLATED_WORDS
    # An acronym, or a brand that even Korean writes in Latin letters, stays so in any script.
    is_latin_name = text.isupper() or detect_scripts(korean_text or "") == {LATIN}
    return detect_scripts(text) == {LATIN} and not is_latin_name
