"""Calls every operation of the OpenAPI file with the ids of another user's records."""

import json
from collections import defaultdict

import pytest

from nadeuri.cli import OPENAPI_PATH
from nadeuri.sync.collections import SyncCollection
from tests.sync.devices import (
    MEMBERSHIP,
    PRACTICE_DATE,
    TRIP_ID,
    build_progress_item,
    build_taxi_card,
    build_trip,
)

OPERATIONS = {
    (method, path): operation
    for path, operations in json.loads(OPENAPI_PATH.read_text("utf-8"))["paths"].items()
    for method, operation in operations.items()
}
PROTECTED_OPERATIONS = [key for key, operation in OPERATIONS.items() if "security" in operation]
OWNER_PATH_PARAMETERS = {
    "trip_id": TRIP_ID,
    "card_id": TRIP_ID,
    "place_id": "private-place",
    "phrase_id": "private-phrase",
}
REQUEST_BODIES = {
    ("put", "/trips/{trip_id}"): build_trip(),
    ("put", "/taxi-cards/{card_id}"): build_taxi_card(),
    ("put", "/bookmarks/{place_id}"): MEMBERSHIP,
    ("put", "/favorite-phrases/{phrase_id}"): MEMBERSHIP,
    ("post", "/progress/merge"): {
        "items": [build_progress_item(bestScore=99)],
        "practiceDates": [PRACTICE_DATE],
    },
    ("post", "/ratings"): {"targetType": "place", "targetId": "sample-museum", "stars": 5},
}


def call_protected_operation(client, method, path, headers):
    url = path.format(**OWNER_PATH_PARAMETERS)
    return client.request(method, url, json=REQUEST_BODIES.get((method, path)), headers=headers)


@pytest.fixture
def owner(filled_account, phone):
    """The owner's device, with nothing left to download."""
    assert {change["collection"] for change in phone.pull_page()["items"]} == set(SyncCollection)
    return phone


def test_protected_operations_refuse_a_guest(client):
    statuses = {
        call_protected_operation(client, *key, headers={}).status_code
        for key in PROTECTED_OPERATIONS
    }

    assert statuses == {401}


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_user_neither_reads_nor_changes_another_users_data(
    client, owner, create_auth_headers, method, path
):
    headers = create_auth_headers("other@example.com")

    response = call_protected_operation(client, method, path, headers)

    # A new operation fails here until REQUEST_BODIES lets its request reach the handler.
    assert response.status_code in {200, 204, 404}
    assert "private" not in response.text
    assert owner.pull_records() == {}


def test_public_operations_neither_read_nor_change_a_users_data(client, owner, place):
    path_parameters = defaultdict(
        lambda: TRIP_ID, place_id=place.id, target_type="place", target_id=place.id
    )

    responses = [
        client.request(method, path.format_map(path_parameters))
        for method, path in OPERATIONS.keys() - PROTECTED_OPERATIONS
    ]

    assert [response.url for response in responses if "private" in response.text] == []
    assert owner.pull_records() == {}
