"""What users have stored survives an import that changes or withdraws its place."""

import pytest

from tests.factories import build_place_record
from tests.ratings.requests import post_rating
from tests.sync.devices import TRIP_ID, TRIP_PATH, build_trip


@pytest.fixture(params=["edited", "withdrawn"])
def import_changed_place(request, content, place):
    if request.param == "edited":
        content.write_json("places/seoul.json", [build_place_record(place.id, popularity=1)])
    else:
        content.write_json("places/seoul.json", [])
        content.write_json("text/en/places/seoul.json", {})
    return content.import_all


def test_rating_survives_an_import(client, auth_headers, place, import_changed_place):
    post_rating(client, auth_headers, place.id, stars=4)

    assert import_changed_place()

    detail = client.get(f"/places/{place.id}").json()
    assert (detail["ratingAvg"], detail["ratingCount"]) == (4.0, 1)


def test_saved_trip_survives_an_import(client, auth_headers, place, import_changed_place):
    client.put(TRIP_PATH, json=build_trip(), headers=auth_headers)

    assert import_changed_place()

    assert client.get(TRIP_PATH, headers=auth_headers).json() == {**build_trip(), "id": TRIP_ID}
    day = {"date": "2027-03-10", "placeIds": [place.id]}
    resolved_trip = client.post("/plans/resolve", json={"days": [day]}).json()
    assert resolved_trip["days"][0]["placeIds"] == [place.id]
