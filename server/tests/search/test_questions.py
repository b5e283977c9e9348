import pytest

from nadeuri.core.geometry import compute_distance_meters
from nadeuri.places.catalog import get_place_catalog
from nadeuri.search.proximity import WALKING_RADIUS_METERS

RAINY_DAY_IN_BUSAN = {
    "en": "Where can I go on a rainy day in Busan?",
    "ko": "비 오는 날 부산에서 갈 만한 곳",
    "ja": "雨の日に釜山で行けるところ",
    "zh-Hans": "釜山下雨天可以去哪里？",
    "zh-Hant": "釜山下雨天可以去哪裡？",
    "vi": "Trời mưa thì đi đâu ở Busan?",
    "th": "วันฝนตกไปเที่ยวไหนดีในปูซาน",
    "fr": "Que faire à Busan quand il pleut ?",
    "de": "Was kann man bei Regen in Busan machen?",
    "es": "¿Adónde ir en Busan si llueve?",
    "ru": "Куда пойти в Пусане в дождь?",
    "ne": "बुसानमा पानी परेको दिन कहाँ जाने?",
    "mn": "Бороотой өдөр Пусанд хаашаа явах вэ?",
}


@pytest.mark.parametrize(("lang", "query"), RAINY_DAY_IN_BUSAN.items())
def test_rainy_day_in_busan_returns_indoor_places(find_place_ids, shipped_session, lang, query):
    place_ids = find_place_ids(query, lang, limit=100)

    places = get_place_catalog(shipped_session).find_places(place_ids)
    assert {(place.region, place.setting) for place in places} == {("busan", "indoor")}


@pytest.mark.parametrize(
    ("lang", "query", "expected_ids"),
    [
        ("en", "free museums open on Monday", {"free", "category:museum", "weekday:mon"}),
        ("en", "hiking in autumn", {"tag:hiking", "season:autumn"}),
        ("ru", "пляжи Каннына", {"category:beach", "region:gangneung"}),
        ("mn", "Сөүлийн үнэгүй музейнүүд", {"region:seoul", "free", "category:museum"}),
        ("vi", "bao tang o seoul", {"category:museum", "region:seoul"}),
        ("vi", "mua sắm", {"category:shopping"}),
        ("de", "Schokoladenmuseum", {"category:museum"}),
        ("de", "Meerestempel", {"tag:sea", "category:temple"}),
        ("en", "musuem", {"category:museum"}),
        ("en", "музеи в Пусане", {"category:museum", "region:busan"}),
        ("ru", "где увидеть Северную Корею", {"theme:dmz"}),
        ("en", "passports", set()),
        ("ko", "비빔밥", set()),
    ],
)
def test_question_becomes_chips(find_chip_ids, lang, query, expected_ids):
    assert find_chip_ids(query, lang) == expected_ids


@pytest.mark.parametrize(
    ("lang", "query"),
    [
        ("en", "Busan, but no beaches or temples"),
        ("ko", "해변이나 절 말고 부산"),
        ("ja", "ビーチやお寺以外の釜山の観光地"),
        ("fr", "Busan sans plages ni temples"),
    ],
)
def test_negation_covers_a_list(find_chip_ids, lang, query):
    expected_ids = {"region:busan", "not category:beach", "not category:temple"}

    assert find_chip_ids(query, lang) == expected_ids


@pytest.mark.parametrize(
    ("lang", "query"),
    [
        ("en", "museums outside Busan"),
        ("es", "museos que no queden en Busan"),
        ("fr", "musées qui ne sont pas situés à Busan"),
        ("ne", "बुसानबाहिरका सङ्ग्रहालय"),
    ],
)
def test_region_is_negated(find_chip_ids, lang, query):
    assert find_chip_ids(query, lang) == {"category:museum", "not region:busan"}


def test_negated_keyword_is_excluded(find_place_ids, shipped_session):
    place_ids = find_place_ids("restaurants without beef", limit=100)

    places = get_place_catalog(shipped_session).find_places(place_ids)
    assert places
    assert [place.id for place in places if " beef " in place.get_summary("en")] == []


def test_negated_category_is_excluded(search):
    items = search("Busan without beaches", limit=100)["items"]

    assert items
    assert "beach" not in {item["category"] for item in items}


def test_negated_name_is_excluded(find_place_ids):
    expected_ids = set(find_place_ids("palaces")) - {"gyeongbokgung"}

    assert set(find_place_ids("palaces other than Gyeongbokgung")) == expected_ids


@pytest.mark.parametrize(
    ("lang", "query", "anchor_id"),
    [
        ("en", "restaurants near Seoul Station", "seoul-station"),
        ("en", "food near the airport in Incheon", "incheon-airport-terminal-1"),
        ("en", "Haeundae restaurants", "haeundae-beach"),
        ("ko", "명동 근처 맛집", "myeongdong"),
        ("ne", "सोल स्टेसननजिकको खाना", "seoul-station"),
        ("zh-Hans", "景福宫附近的餐厅", "gyeongbokgung"),
        ("ru", "рестораны рядом с дворцом Кёнбоккун", "gyeongbokgung"),
    ],
)
def test_near_resolves_its_place(find_chip_ids, lang, query, anchor_id):
    assert {f"near:{anchor_id}", "category:food"} <= find_chip_ids(query, lang)


def test_near_returns_other_places_within_walking_distance(search):
    palace = search("Gyeongbokgung")["items"][0]

    distances_meters = [
        compute_distance_meters(palace["lat"], palace["lng"], item["lat"], item["lng"])
        for item in search("near Gyeongbokgung", limit=100)["items"]
    ]

    assert 0 < min(distances_meters) <= max(distances_meters) <= WALKING_RADIUS_METERS


def test_region_without_a_match_widens_to_its_surroundings(search):
    assert [chip["label"] for chip in search("beach in Seoul")["chips"]] == [
        "Beaches",
        "Near Seoul",
    ]


def test_town_of_the_address_ranks_first(find_place_ids, shipped_session):
    place_id = find_place_ids("Paju with kids")[0]

    assert "파주시" in get_place_catalog(shipped_session).get_place(place_id).address_ko


def test_weekday_excludes_places_closed_that_day(find_place_ids, set_korea_time):
    set_korea_time("2027-03-10 12:00")

    place_ids = find_place_ids("palaces open on Tuesday")

    assert "changdeokgung" in place_ids
    assert "gyeongbokgung" not in place_ids


def test_open_now_follows_the_clock(find_place_ids, set_korea_time):
    set_korea_time("2027-03-10 12:00")
    assert "gyeongbokgung" in find_place_ids("open now")

    set_korea_time("2027-03-10 23:00")
    assert "gyeongbokgung" not in find_place_ids("open now")


def test_stations_are_not_returned_as_sights(search):
    items = search("things to do in Sokcho", limit=100)["items"]

    assert items
    assert "transport" not in {item["category"] for item in items}


def test_chip_labels_use_the_requested_language(search):
    assert [chip["label"] for chip in search("Busan beaches", "ko")["chips"]] == ["부산", "해변"]


def test_ignored_chip_no_longer_filters(search):
    result = search("beaches in Busan", ignore="region:busan")

    assert result == search("beaches")


def test_ignoring_every_chip_returns_top_sights(find_place_ids):
    assert find_place_ids("waterfalls", ignore="category:waterfall")[0] == "gyeongbokgung"


def test_unsatisfiable_question_keeps_its_chips(search):
    result = search("beaches in Daejeon")

    assert (result["totalCount"], len(result["chips"])) == (0, 2)


@pytest.mark.parametrize(
    ("query", "language"),
    [
        ("beaches in Jeju", "en"),
        ("제주도 해변", "ko"),
        ("済州島のビーチ", "ja"),
        ("ชายหาดเชจู", "th"),
        ("пляжи на Чеджу", "ru"),
    ],
)
def test_area_outside_the_guide_returns_no_beach_from_elsewhere(search, query, language):
    assert "beach" not in {item["category"] for item in search(query, language)["items"]}


def test_area_outside_the_guide_finds_the_station_that_serves_it(find_place_ids):
    assert find_place_ids("train to Yeosu") == ["yongsan-station"]
