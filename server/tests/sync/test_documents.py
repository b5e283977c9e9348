import json
from uuid import uuid4

import pytest

from nadeuri.sync.collections import MAX_RECORDS_PER_ACCOUNT, SyncCollection
from nadeuri.sync.documents import MAX_DOCUMENT_BYTES
from tests.sync.devices import TRIP_ID, TRIP_PATH, build_taxi_card, build_trip


@pytest.fixture
def list_titles(client, auth_headers):
    return lambda: sorted(
        trip["title"] for trip in client.get("/trips", headers=auth_headers).json()["items"]
    )


@pytest.fixture
def shared_trip(phone, tablet):
    phone.send_write(TRIP_PATH, build_trip("Original"))
    phone.pull_page()
    tablet.pull_page()


def test_saved_trip_is_read_back(client, auth_headers):
    client.put(TRIP_PATH, json=build_trip(), headers=auth_headers)

    assert client.get(TRIP_PATH, headers=auth_headers).json() == build_trip(id=TRIP_ID)


def test_other_device_downloads_exactly_what_was_uploaded(phone, tablet):
    days = [{"stops": [{"placeId": "a", "note": r"\u0000", "route": {"minutes": 1.5}}]}]
    trip = build_trip(id=TRIP_ID, days=days)

    phone.send_write(TRIP_PATH, trip)

    assert tablet.pull_records() == {TRIP_ID: trip}


def test_taxi_card_comes_back_marked_as_synced(phone):
    phone.send_write(f"/taxi-cards/{TRIP_ID}", {**build_taxi_card(), "synced": False})

    assert phone.pull_records()[TRIP_ID] == {**build_taxi_card(), "id": TRIP_ID, "synced": True}


def test_consecutive_edits_of_one_device_do_not_conflict(phone, list_titles):
    phone.send_write(TRIP_PATH, build_trip("First"))
    phone.send_write(TRIP_PATH, build_trip("Second"))

    assert list_titles() == ["Second"]


def test_concurrent_edits_keep_both_versions(shared_trip, phone, tablet):
    phone.send_write(TRIP_PATH, build_trip("Phone"))
    tablet.send_write(TRIP_PATH, build_trip("Tablet"))

    versions = [
        (change["data"]["title"], change["conflictOf"]) for change in phone.pull_page()["items"]
    ]

    assert versions == [("Phone", None), ("Tablet", TRIP_ID)]


def test_simultaneous_requests_keep_both_versions(
    shared_trip, phone, tablet, list_titles, map_concurrently
):
    devices = {"Phone": phone, "Tablet": tablet}

    map_concurrently(lambda title: devices[title].send_write(TRIP_PATH, build_trip(title)), devices)

    assert list_titles() == ["Phone", "Tablet"]


def test_identical_concurrent_edits_make_no_copy(shared_trip, phone, tablet, list_titles):
    phone.send_write(TRIP_PATH, build_trip("Same"))
    tablet.send_write(TRIP_PATH, build_trip("Same"))

    assert list_titles() == ["Same"]


def test_further_conflicting_edits_update_one_copy(shared_trip, phone, tablet, list_titles):
    phone.send_write(TRIP_PATH, build_trip("Phone"))
    tablet.send_write(TRIP_PATH, build_trip("Tablet 1"))
    tablet.send_write(TRIP_PATH, build_trip("Tablet 2"))

    assert list_titles() == ["Phone", "Tablet 2"]


def test_edited_copy_is_not_overwritten(shared_trip, phone, tablet, list_titles):
    phone.send_write(TRIP_PATH, build_trip("Phone"))
    tablet.send_write(TRIP_PATH, build_trip("Tablet 1"))
    [copy_id] = phone.pull_records().keys() - {TRIP_ID}
    phone.send_write(f"/trips/{copy_id}", build_trip("Edited copy"))

    tablet.send_write(TRIP_PATH, build_trip("Tablet 2"))

    assert list_titles() == ["Edited copy", "Phone", "Tablet 2"]


def test_deletion_reaches_the_other_device(shared_trip, phone, tablet):
    phone.send_write(TRIP_PATH, None)

    assert tablet.pull_records() == {TRIP_ID: None}


def test_repeated_request_does_not_restore_a_deleted_trip(client, phone, tablet, list_titles):
    request = phone.send_write(TRIP_PATH, build_trip())
    tablet.pull_page()
    tablet.send_write(TRIP_PATH, None)

    response = client.send(request)

    assert (response.status_code, list_titles()) == (200, [])


def test_undo_restores_a_deleted_trip_under_its_id(shared_trip, phone, tablet):
    phone.send_write(TRIP_PATH, None)

    phone.send_write(TRIP_PATH, build_trip())

    assert tablet.pull_records() == {TRIP_ID: build_trip(id=TRIP_ID)}


@pytest.mark.parametrize("bodies", [(None, build_trip("Edited")), (build_trip("Edited"), None)])
def test_edit_concurrent_with_a_deletion_survives_as_a_copy(
    shared_trip, phone, tablet, list_titles, bodies
):
    phone.send_write(TRIP_PATH, bodies[0])
    tablet.send_write(TRIP_PATH, bodies[1])

    assert (phone.pull_records()[TRIP_ID], list_titles()) == (None, ["Edited"])


@pytest.mark.parametrize(
    "value",
    [
        pytest.param("a\0b", id="nul"),
        pytest.param("\ud800", id="lone-surrogate"),
        pytest.param("x" * MAX_DOCUMENT_BYTES, id="oversized"),
        pytest.param(json.loads("[" * 300 + "]" * 300), id="deeply-nested"),
    ],
)
def test_unstorable_unknown_field_is_refused(client, auth_headers, value):
    headers = {**auth_headers, "Content-Type": "application/json"}

    response = client.put(TRIP_PATH, content=json.dumps(build_trip(note=value)), headers=headers)

    assert response.status_code == 422


def test_end_before_start_names_the_field(client, auth_headers):
    response = client.put(TRIP_PATH, json=build_trip(endDate="2027-03-09"), headers=auth_headers)

    assert response.json()["field"] == "endDate"


def test_incomplete_write_parameters_are_refused(client, auth_headers):
    response = client.delete(TRIP_PATH, params={"clientId": TRIP_ID}, headers=auth_headers)

    assert response.status_code == 422


def test_trip_beyond_the_quota_is_refused(
    shared_trip, client, auth_headers, list_titles, monkeypatch
):
    monkeypatch.setitem(MAX_RECORDS_PER_ACCOUNT, SyncCollection.TRIPS, 1)

    response = client.put(f"/trips/{uuid4()}", json=build_trip(), headers=auth_headers)

    assert (response.json()["code"], list_titles()) == ("quota_exceeded", ["Original"])
