from datetime import date

import pytest

from nadeuri.core.clock import get_utc_now
from nadeuri.weather.models import WeatherForecast
from tests.factories import build_hours
from tests.plans.plan_requests import (
    DEFAULT_DATE,
    build_request,
    list_note_codes,
    list_place_ids,
    list_stops,
    post_plan,
)

CLOSED_ON_WEDNESDAY = build_hours(closures=[{"kind": "weekly", "weekday": "wed"}])


def add_forecast(session, temperature=18, precipitation=0):
    session.add(
        WeatherForecast(
            region="seoul",
            forecast_date=date.fromisoformat(DEFAULT_DATE),
            max_temperature_celsius=temperature,
            precipitation_percent=precipitation,
            issued_at=get_utc_now(),
        )
    )
    session.commit()


@pytest.fixture
def mixed_places(content):
    for category in ("park", "palace", "fortress"):
        content.add_place(
            f"outdoor-{category}", category=category, setting="outdoor", popularity=80
        )
    for category in ("museum", "shopping", "entertainment"):
        content.add_place(f"indoor-{category}", category=category, popularity=72)
    content.import_all()


@pytest.mark.parametrize(
    ("overrides", "code", "field"),
    [
        ({"day_count": 8}, "plan_too_long", "endDate"),
        ({"day_count": 0}, "end_before_start", "endDate"),
        ({"region": "jeju"}, "invalid_request", "region"),
        ({"startTime": "24:00"}, "invalid_request", "startTime"),
        ({"startDate": "9999-01-01"}, "invalid_request", "startDate"),
        ({"seed": -1}, "invalid_request", "seed"),
    ],
)
def test_bad_request_names_field(client, overrides, code, field):
    response = client.post("/plans", json=build_request(**overrides))

    assert response.status_code == 422
    assert (response.json()["code"], response.json()["field"]) == (code, field)


def test_region_without_places_is_rejected(client):
    response = client.post("/plans", json=build_request())

    assert (response.status_code, response.json()["code"]) == (422, "no_open_places")


@pytest.mark.parametrize(
    "overrides", [{"hours": CLOSED_ON_WEDNESDAY}, {"archived": True}, {"category": "transport"}]
)
def test_unusable_place_never_makes_up_stop_count(client, content, overrides):
    content.add_place("open-museum")
    content.add_place("unusable-place", popularity=100, **overrides)
    content.import_all()

    plan = post_plan(client)

    assert list_place_ids(plan) == ["open-museum"]
    assert "fewer_stops" in list_note_codes(plan)


def test_few_places_are_spread_so_that_no_day_is_empty(client, mixed_places):
    plan = post_plan(client, day_count=3, pace="packed")

    assert [len(day["stops"]) for day in plan["days"]] == [2, 2, 2]


@pytest.mark.parametrize(
    "overrides", [{"pace": "relaxed"}, {"pace": "packed"}, {"startTime": "20:00"}]
)
def test_cruise_keeps_its_length(client, content, overrides):
    hours = build_hours({"opensAt": "10:00", "closesAt": "22:00"})
    content.add_place("cruise", category="waterside", priceLevel=2, visitMinutes=70, hours=hours)
    content.import_all()

    [stop] = list_stops(post_plan(client, **overrides))

    assert stop["visitMinutes"] == 70


def test_stop_carries_facts_for_offline_use(client, content):
    content.add_place("art-museum")
    content.add_place("city-museum", hours=CLOSED_ON_WEDNESDAY)
    content.add_text("fr", "places/seoul", "city-museum", name="Musée de la ville")
    content.import_all()

    place = list_stops(post_plan(client, day_count=2, lang="fr"))[1]["place"]

    assert (place["name"], place["names"]["de"]) == ("Musée de la ville", "City Museum")
    assert [day["status"] for day in place["schedule"]] == ["closed", "open"]


def test_mild_forecast_follows_popularity(client, session, mixed_places):
    add_forecast(session)

    place_ids = list_place_ids(post_plan(client, pace="relaxed"))

    assert {place_id.split("-")[0] for place_id in place_ids} == {"outdoor"}


@pytest.mark.parametrize(
    ("forecast", "code"),
    [({"precipitation": 80}, "rain"), ({"temperature": 34}, "heat"), ({"temperature": -5}, "cold")],
)
def test_bad_weather_favors_indoor_stops(client, session, mixed_places, forecast, code):
    add_forecast(session, **forecast)

    plan = post_plan(client, pace="relaxed")

    assert [stop["reason"]["code"] for stop in list_stops(plan)] == [f"indoor_{code}"] * 3
    assert code in list_note_codes(plan)


def test_only_day_without_forecast_has_note(client, session, mixed_places):
    add_forecast(session)

    notes = post_plan(client, day_count=2, pace="relaxed")["notes"]

    assert [note["date"] for note in notes if note["code"] == "no_forecast"] == ["2027-04-15"]
