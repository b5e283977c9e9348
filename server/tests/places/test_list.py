import pytest

from tests.factories import build_hours


def list_ids(client, **params):
    return [item["id"] for item in client.get("/places", params=params).json()["items"]]


@pytest.fixture(autouse=True)
def places(content):
    last_entry_hours = build_hours(
        {"opensAt": "09:00", "closesAt": "18:00", "lastEntryAt": "17:00"}
    )
    content.add_place("museum", popularity=60)
    content.add_place("palace", category="palace", popularity=100, hours=last_entry_hours)
    content.add_place(
        "beach", "busan", category="beach", popularity=90, priceLevel=0, hours={"kind": "always"}
    )
    content.add_place("station", category="transport", popularity=95, hours={"kind": "unknown"})
    content.add_place("withdrawn", archived=True)
    content.add_text("ja", "places/seoul", "palace", name="王宮")
    content.import_all()


def test_sights_are_listed_by_popularity_before_transport(client):
    assert list_ids(client) == ["palace", "beach", "museum", "station"]


@pytest.mark.parametrize(
    ("params", "expected_ids"),
    [
        ({"region": "busan"}, ["beach"]),
        ({"category": "palace"}, ["palace"]),
        ({"free": True}, ["beach"]),
        ({"region": "busan", "category": "palace"}, []),
        ({"q": "palace"}, ["palace"]),
        ({"q": "palace", "region": "busan"}, []),
        ({"q": "palace", "ids": ["museum"]}, []),
    ],
)
def test_filters_select_matching_places(client, params, expected_ids):
    assert list_ids(client, **params) == expected_ids


def test_blank_query_lists_every_place(client):
    assert list_ids(client, q="  ") == list_ids(client)


@pytest.mark.parametrize(
    ("local_time", "expected_ids"),
    [
        ("2027-03-10 12:00", ["palace", "beach", "museum"]),
        ("2027-03-10 17:30", ["beach", "museum"]),
        ("2027-03-10 22:00", ["beach"]),
    ],
)
def test_open_now_selects_places_that_admit_visitors(
    client, set_korea_time, local_time, expected_ids
):
    set_korea_time(local_time)

    assert list_ids(client, openNow=True) == expected_ids


def test_ids_keep_their_order_and_drop_unknown_and_repeated_ids(client):
    assert list_ids(client, ids=["museum", "absent", "beach", "museum"]) == ["museum", "beach"]


def test_ids_reach_an_archived_place(client):
    assert list_ids(client, ids=["withdrawn"]) == ["withdrawn"]


def test_ids_are_not_truncated_to_the_default_page_size(client, content):
    place_ids = [f"extra-{index}" for index in range(25)]
    for place_id in place_ids:
        content.add_place(place_id)
    content.import_all()

    assert list_ids(client, ids=place_ids) == place_ids


def test_limit_and_offset_select_a_page(client):
    assert list_ids(client, limit=2, offset=1) == ["beach", "museum"]


def test_total_count_covers_all_pages(client):
    assert client.get("/places", params={"limit": 1}).json()["totalCount"] == 4


def test_names_are_in_lang_with_english_fallback(client):
    items = client.get("/places", params={"lang": "ja", "limit": 2}).json()["items"]

    assert [item["name"] for item in items] == ["王宮", "Beach"]


def test_unrated_place_has_no_average(client):
    item = client.get("/places").json()["items"][0]

    assert (item["ratingAvg"], item["ratingCount"]) == (None, 0)


def test_markers_cover_every_unarchived_place_in_lang(client):
    items = client.get("/places/markers", params={"lang": "ja"}).json()["items"]

    assert [item["name"] for item in items] == ["王宮", "Beach", "Museum", "Station"]


def test_markers_are_uncompressed_for_a_client_without_gzip(client):
    response = client.get("/places/markers", headers={"Accept-Encoding": "identity"})

    assert "content-encoding" not in response.headers
    assert response.json() == client.get("/places/markers").json()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("region", "tokyo"),
        ("lang", "xx"),
        ("limit", 101),
        ("offset", -1),
        ("openNow", "perhaps"),
        ("q", "a\x00b"),
        ("q", "a" * 201),
        ("ids", ["palace"] * 101),
    ],
)
def test_invalid_parameter_is_named(client, field, value):
    response = client.get("/places", params={field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)
