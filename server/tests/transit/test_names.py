import pytest

from nadeuri.core.enums import Language
from nadeuri.transit.names import localize_name
from tests.transit_factories import build_bus


@pytest.mark.parametrize(
    ("language", "expected"),
    [("ko", "시청"), ("zh-Hans", "市厅"), ("zh-Hant", "市厅"), ("fr", "City Hall")],
)
def test_official_name_falls_back_to_the_closest_language(language, expected):
    names = {"en": "City Hall", "zh-Hans": "市厅"}

    assert localize_name("시청", names, Language(language)) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("종로2가", "Jongno 2-ga"),
        ("왕십리.신라", "Wangsimni · Silla"),
        ("KT앞(종점)", "KT Ap (Jongjeom)"),
    ],
)
def test_name_without_translation_is_romanized(name, expected):
    assert localize_name(name, {}, Language.JA) == expected


@pytest.mark.parametrize(
    ("number", "expected"), [("3(강화)", "3"), ("마포09", "Mapo 09"), ("동대문05-1", "05-1")]
)
def test_label_fits_a_badge(number, expected):
    assert build_bus(number).get_label(Language.EN) == expected
