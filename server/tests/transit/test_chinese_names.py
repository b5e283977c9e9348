import pytest

from nadeuri.transit.chinese_names import normalize_chinese_names
from nadeuri.transit.feed import Feed, Stop


def normalize_names(names):
    feed = Feed({"A": Stop("A", "가", 37.5, 127, names)}, {}, [])
    return normalize_chinese_names(feed).stops["A"].names


@pytest.mark.parametrize("names", [{"zh-Hans": "东大门"}, {"zh-Hant": "東大門"}])
def test_missing_script_is_derived_from_the_other(names):
    assert normalize_names(names) == {"zh-Hans": "东大门", "zh-Hant": "東大門"}


def test_mixed_names_are_converted_to_their_own_script():
    names = normalize_names({"zh-Hans": "淸凉里", "zh-Hant": "光云大學"})

    assert names == {"zh-Hans": "清凉里", "zh-Hant": "光雲大學"}


@pytest.mark.parametrize("name", ["往十里", "西面", "斗井", "朴村"])
def test_place_name_characters_are_not_converted_to_homophones(name):
    assert normalize_names({"zh-Hans": name})["zh-Hant"] == name


def test_stop_without_a_chinese_name_gets_none():
    assert normalize_names({"en": "Guro"}) == {"en": "Guro"}
