import pytest

from tests.ratings.requests import post_rating
from tests.sync.devices import (
    MEMBERSHIP,
    PRACTICE_DATE,
    TRIP_ID,
    TRIP_PATH,
    Device,
    build_progress_item,
    build_taxi_card,
    build_trip,
)


@pytest.fixture
def phone(client, auth_headers):
    return Device(client, auth_headers)


@pytest.fixture
def tablet(client, create_auth_headers):
    return Device(client, create_auth_headers("traveler@example.com"))


@pytest.fixture
def filled_account(client, phone, auth_headers, place):
    """Store one record of each collection. Free text and ids contain the word "private"."""
    phone.send_write(TRIP_PATH, build_trip("private"))
    phone.send_write(f"/taxi-cards/{TRIP_ID}", build_taxi_card("private"))
    phone.send_write("/bookmarks/private-place", MEMBERSHIP)
    phone.send_write("/favorite-phrases/private-phrase", MEMBERSHIP)
    progress = {"items": [build_progress_item()], "practiceDates": [PRACTICE_DATE]}
    client.post("/progress/merge", json=progress, headers=auth_headers).raise_for_status()
    post_rating(client, auth_headers, place.id, stars=1)
