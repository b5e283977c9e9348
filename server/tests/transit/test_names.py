import pytest

from nadeuri.core.enums import Language
from nadeuri.transit.names import localize_name
from tests.transit_factories import build_bus


@pytest.mark.parametrize(
    ("language", "expected"),
    [("ko", "시청"), ("zh-Hans", "市厅"), ("zh-Hant", "City Hall"), ("fr", "City Hall")],
)
def test_official_name_falls_back_to_english(language, expected):
    names = {"en": "City Hall", "zh-Hans": "市厅"}

    assert localize_name("시청", names, Language(language)) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("종로2가", "Jongno 2-ga"),
        ("왕십리.신라", "Wangsimni · Silla"),
    ],
)
def test_name_without_translation_is_romanized(name, expected):
    assert localize_name(name, {}, Language.JA) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("KT앞(종점)", "KT (Terminus)"),
        ("종로3가역9번출구", "Jongno 3-ga Station Exit 9"),
        ("강월초교입구사거리", "Gangwol Elementary School Entrance Intersection"),
        ("가회동주민센터", "Gahoe-dong Community Center"),
        ("목2동주민센터", "Mok 2-dong Community Center"),
        ("중구청앞", "Jung-gu Office"),
        ("벽산아파트5단지", "Byeoksan Apt. Complex 5"),
        ("광장시장", "Gwangjang Market"),
        ("시청광장입구", "City Hall Square Entrance"),
        ("부전시장", "Bujeon Market"),
        ("수원남부소방서", "Suwon Nambu Fire Station"),
    ],
)
def test_generic_parts_are_translated(name, expected):
    assert localize_name(name, {}, Language.DE) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [("역삼동", "Yeoksamdong"), ("무역", "Muyeok"), ("구청", "Gucheong"), ("앞", "Ap")],
)
def test_term_that_is_not_a_suffix_stays_romanized(name, expected):
    assert localize_name(name, {}, Language.EN) == expected


@pytest.mark.parametrize(("number", "expected"), [("마을1", "Maeul 1"), ("시티1", "City 1")])
def test_route_number_prefix_is_romanized_unless_a_loanword(number, expected):
    assert build_bus(number).get_name(Language.EN) == expected


@pytest.mark.parametrize(
    ("number", "expected"), [("3(강화)", "3"), ("마포09", "Mapo 09"), ("동대문05-1", "05-1")]
)
def test_label_fits_a_badge(number, expected):
    assert build_bus(number).get_label(Language.EN) == expected
