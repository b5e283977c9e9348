import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nadeuri.core.romanization import romanize


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("종로", "Jongno"),
        ("왕십리", "Wangsimni"),
        ("신라", "Silla"),
        ("별내", "Byeollae"),
        ("백마", "Baengma"),
        ("독립문", "Dongnimmun"),
        ("신문로", "Sinmunno"),
        ("설악", "Seorak"),
        ("해돋이", "Haedoji"),
        ("같이", "Gachi"),
        ("좋고", "Joko"),
        ("많이", "Mani"),
        ("묵호", "Mukho"),
        ("압구정", "Apgujeong"),
        ("벚꽃", "Beotkkot"),
        ("맑은", "Malgeun"),
        ("중앙", "Jungang"),
        ("광희문", "Gwanghuimun"),
    ],
)
def test_applies_sound_changes(text, expected):
    assert romanize(text) == expected


def test_keeps_non_hangul_characters():
    assert romanize("KT 광화문 (서울)") == "KT Gwanghwamun (Seoul)"


def test_reads_decomposed_hangul():
    assert romanize(unicodedata.normalize("NFD", "강릉")) == "Gangneung"


@given(st.text(st.characters(min_codepoint=ord("가"), max_codepoint=ord("힣")), min_size=1))
def test_any_hangul_word_becomes_ascii_letters(word):
    assert romanize(word).encode("ascii").isalpha()
