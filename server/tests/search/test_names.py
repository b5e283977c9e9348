import pytest

from nadeuri.core.enums import Language
from nadeuri.places.catalog import get_place_catalog
from nadeuri.search.place_search import search_places


@pytest.mark.parametrize(
    "query",
    [
        "Kyongbokkung",
        "Kyŏngbokkung",
        "景福宮",
        "gyeongbok palace",
        "GYEONGBOKGUNG",
        "gyeongbokgnug",
        "gyeongb",
        "경복궁은 어디야",
        "경복굼",
        "キョンボックン",
        "Кёнбоккун",
    ],
)
def test_name_matches_across_scripts_and_spellings(find_place_ids, query):
    assert find_place_ids(query)[0] == "gyeongbokgung"


@pytest.mark.parametrize("language", Language)
def test_every_place_is_found_by_its_own_name(shipped_session, language):
    names = {
        place.id: place.get_name(language) for place in get_place_catalog(shipped_session).places
    }

    missed_names = [
        name
        for place_id, name in names.items()
        if place_id not in search_places(shipped_session, name, language, ()).place_ids[:3]
    ]

    assert missed_names == []


@pytest.mark.parametrize(
    ("lang", "query"),
    [("en", "Where was Goblin filmed?"), ("ko", "도깨비 촬영지"), ("ja", "トッケビのロケ地")],
)
def test_tv_title_returns_its_locations(find_place_ids, shipped_client, lang, query):
    expected_ids = shipped_client.get("/themes/goblin").json()["placeIds"]

    assert sorted(find_place_ids(query, lang)) == sorted(expected_ids)


def test_summary_word_ranks_within_a_category(find_place_ids):
    assert "plant-itaewon" in find_place_ids("hummus restaurant")[:3]


def test_devanagari_spelling_variant_matches_by_sound(find_place_ids):
    assert "bukchon-hanok-village" in find_place_ids("बुक्चोन", "ne")[:3]


def test_region_outranks_an_alias_in_another_region(search):
    assert {item["region"] for item in search("강릉 순두부", "ko")["items"]} == {"gangneung"}


@pytest.mark.parametrize(
    "query", ["asdfgh", "purple elephant spaceship", "뷁쉙퉭", "ฟหกดเาสว", "?!%", "'; --", "🙂"]
)
def test_nonsense_returns_nothing(search, query):
    assert search(query) == {"items": [], "totalCount": 0, "chips": []}
