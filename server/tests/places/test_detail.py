import pytest

from nadeuri.core.enums import Language
from nadeuri.places.enums import Category
from nadeuri.places.practical_facts import CATEGORY_NORMS
from tests.factories import NINE_TO_SIX, build_hours

PALACE_HOURS = build_hours(
    {**NINE_TO_SIX, "lastEntryAt": "17:00"},
    closures=[{"kind": "weekly", "weekday": "tue", "onHoliday": "postponed"}],
)


@pytest.fixture
def fetch_detail(client, content):
    def import_and_fetch(**overrides):
        content.add_place("subject", **overrides)
        content.import_all()
        return client.get("/places/subject", params={"lang": "fr"}).json()

    return import_and_fetch


def build_photo(license_code):
    return {
        "url": f"https://example.org/{license_code}.jpg",
        "credit": "KTO",
        "license": license_code,
    }


def test_text_is_in_lang_with_english_fallback_per_field(fetch_detail, content):
    content.add_text("fr", "places/seoul", "subject", name="Sujet")

    detail = fetch_detail()

    assert (detail["name"], detail["summary"]) == ("Sujet", "Worth a visit.")


def test_names_cover_all_languages(fetch_detail):
    assert list(fetch_detail()["names"]) == list(Language)


def test_drop_off_defaults_to_the_front_of_the_place(fetch_detail):
    assert fetch_detail(nameKo="경복궁")["dropOff"] == "경복궁 앞"


def test_cover_is_never_a_photo_that_forbids_cropping(fetch_detail):
    detail = fetch_detail(photos=[build_photo("KOGL-3"), build_photo("KOGL-1")])

    assert detail["coverPhotoUrl"] == "https://example.org/KOGL-1.jpg"


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"foreignCardOk": False}, (False, "confirmed")),
        ({"foreignCardOk": "unknown"}, (None, "unknown")),
        ({"category": "museum"}, (True, "typical")),
        ({"category": "viewpoint", "priceLevel": 2}, (True, "typical")),
        ({"category": "viewpoint", "priceLevel": 0}, (None, "unknown")),
    ],
)
def test_card_acceptance_carries_its_certainty(fetch_detail, overrides, expected):
    detail = fetch_detail(**overrides)

    assert (detail["foreignCardOk"], detail["certainty"]["foreignCardOk"]) == expected


def test_every_category_has_a_norm_entry():
    assert set(CATEGORY_NORMS) == set(Category)


def test_week_starts_on_the_date_in_korea(fetch_detail, set_korea_time):
    set_korea_time("2027-03-10 00:30")

    week = fetch_detail()["week"]

    assert [day["date"] for day in week] == [f"2027-03-{day}" for day in range(10, 17)]


def test_hours_summary_on_a_closed_day_shows_the_next_open_day(fetch_detail, set_korea_time):
    set_korea_time("2027-03-09 12:00")

    detail = fetch_detail(hours=PALACE_HOURS)

    assert (detail["openHours"], detail["lastEntry"]) == ("09:00-18:00", "17:00")


@pytest.mark.parametrize(
    ("hours", "expected_days"),
    [
        (PALACE_HOURS, ["tue"]),
        (build_hours({**NINE_TO_SIX, "days": ["mon", "tue", "wed", "thu", "fri"]}), ["sat", "sun"]),
        (build_hours(closures=[{"kind": "weekly", "weekday": "sun", "weeks": [2]}]), []),
        ({"kind": "always"}, []),
    ],
)
def test_closed_days_are_those_of_every_week(fetch_detail, hours, expected_days):
    assert fetch_detail(hours=hours)["closedDays"] == expected_days


def test_nearby_lists_other_sights_nearest_first(fetch_detail, content):
    content.add_place("second", lat=37.51, lng=127.0)
    content.add_place("first", lat=37.501, lng=127.0)
    content.add_place("too-far", lat=37.7, lng=127.0)
    content.add_place("station", lat=37.5, lng=127.0, category="transport")
    content.add_place("withdrawn", lat=37.5, lng=127.0, archived=True)

    nearby = fetch_detail(lat=37.5, lng=127.0)["nearby"]

    distances = [(place["id"], place["distanceMeters"]) for place in nearby]
    assert distances == [("first", 111), ("second", 1112)]


def test_unknown_place_is_not_found(client):
    response = client.get("/places/absent")

    assert (response.status_code, response.json()["code"]) == (404, "place_not_found")


def test_schedule_lists_each_date_of_the_range(client, content):
    content.add_place("palace", hours=PALACE_HOURS)
    content.import_all()

    response = client.get("/places/palace/schedule?from=2027-02-09&to=2027-02-10")

    interval = {"opensAt": "09:00", "closesAt": "18:00", "lastEntryAt": "17:00"}
    assert response.json()["items"] == [
        {"date": "2027-02-09", "status": "open", "intervals": [interval]},
        {"date": "2027-02-10", "status": "closed", "intervals": []},
    ]


@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        ("from=2027-02-09&to=2027-02-08", "to"),
        ("from=2027-02-09&to=2029-02-09", "to"),
        ("from=9999-12-31&to=9999-12-31", "from"),
        ("to=2027-02-09", "from"),
    ],
)
def test_invalid_schedule_range_names_the_field(client, place, query, expected_field):
    response = client.get(f"/places/{place.id}/schedule?{query}")

    assert (response.status_code, response.json()["field"]) == (422, expected_field)
