import pytest

from tests.factories import build_hours
from tests.plans.plan_requests import DEFAULT_DATE, post_json


@pytest.fixture(autouse=True)
def district(content):
    late_hours = build_hours({"opensAt": "09:00", "closesAt": "22:00"})
    content.add_place("art-museum", lng=126.95)
    content.add_place("near-museum", lng=126.96)
    content.add_place("far-museum", lng=127.05, hours=late_hours)
    content.add_place("city-park", lng=126.95, category="park")
    content.add_place("noodle-house", lng=126.95, category="food")
    content.add_place("food-market", lng=126.96, category="market", tags=["street-food"])
    content.import_all()


def list_alternative_ids(client, place_id, **fields):
    body = {"placeId": place_id, "date": DEFAULT_DATE, **fields}
    return [item["place"]["id"] for item in post_json(client, "/plans/alternatives", body)["items"]]


def test_similar_places_are_listed_nearest_first(client):
    assert list_alternative_ids(client, "art-museum") == ["near-museum", "far-museum"]


def test_places_of_trip_are_excluded(client):
    place_ids = list_alternative_ids(client, "art-museum", excludedPlaceIds=["near-museum"])

    assert place_ids == ["far-museum"]


def test_place_that_closes_during_visit_is_excluded(client):
    assert list_alternative_ids(client, "art-museum", arrivalTime="17:30") == ["far-museum"]


def test_meal_is_replaced_by_meal(client):
    assert list_alternative_ids(client, "noodle-house", reasonCode="lunch") == ["food-market"]
