from dataclasses import replace
from uuid import uuid4

import pytest
from sqlmodel import delete, update

from nadeuri.auth.models import Account
from nadeuri.sync import writes
from nadeuri.sync.changes import MAX_TRIPS_PER_PAGE
from nadeuri.sync.models import SyncedRecord
from tests.sync.devices import MEMBERSHIP, build_progress_item, build_trip

MEMBER_PATHS = ["/bookmarks/member", "/favorite-phrases/member"]


@pytest.mark.parametrize("path", MEMBER_PATHS)
def test_removed_member_stays_removed_after_a_repeated_request(client, phone, tablet, path):
    request = phone.send_write(path, MEMBERSHIP)
    tablet.pull_page()
    tablet.send_write(path, None)

    client.send(request)

    assert phone.pull_records() == {"member": None}


@pytest.mark.parametrize("path", MEMBER_PATHS)
def test_removal_does_not_undo_an_addition_that_it_has_not_seen(phone, tablet, path):
    phone.send_write(path, MEMBERSHIP)
    tablet.pull_page()
    phone.send_write(path, None)
    phone.send_write(path, MEMBERSHIP)

    tablet.send_write(path, None)

    assert tablet.pull_records() == {"member": MEMBERSHIP}


def test_pages_cover_every_record_once(client, auth_headers, phone):
    items = [build_progress_item(itemId=f"item-{index}") for index in range(250)]
    client.post("/progress/merge", json={"items": items}, headers=auth_headers)

    pages = [phone.pull_page() for _ in range(3)]

    assert [page["hasMore"] for page in pages] == [True, True, False]
    assert [change["data"] for page in pages for change in page["items"]] == items


def test_page_holds_a_limited_number_of_trips(phone):
    for _ in range(MAX_TRIPS_PER_PAGE + 1):
        phone.send_write(f"/trips/{uuid4()}", build_trip())

    assert [len(phone.pull_records()) for _ in range(2)] == [MAX_TRIPS_PER_PAGE, 1]


def test_concurrent_writes_get_distinct_revisions(client, auth_headers, phone, map_concurrently):
    def put_bookmark(index):
        client.put(f"/bookmarks/place-{index}", json=MEMBERSHIP, headers=auth_headers)

    map_concurrently(put_bookmark, range(30))

    assert len({change["revision"] for change in phone.pull_page()["items"]}) == 30


def test_write_after_a_database_restore_reaches_a_device(phone, tablet, session, set_korea_time):
    set_korea_time("2027-01-01 12:00")
    phone.send_write("/bookmarks/lost", MEMBERSHIP)
    tablet.pull_page()
    session.exec(delete(SyncedRecord))
    session.exec(update(Account).values(revision=0))
    session.commit()

    set_korea_time("2027-01-01 12:05")
    phone.send_write("/bookmarks/later", MEMBERSHIP)

    assert tablet.pull_records() == {"later": MEMBERSHIP}


def test_writes_beyond_the_account_limit_get_429(client, auth_headers, monkeypatch):
    limit = replace(writes.WRITES_PER_ACCOUNT, max_requests=1)
    monkeypatch.setattr(writes, "WRITES_PER_ACCOUNT", limit)

    statuses = [client.delete("/bookmarks/a", headers=auth_headers).status_code for _ in range(2)]

    assert statuses == [204, 429]


def test_changes_are_kept_out_of_http_caches(client, auth_headers):
    assert client.get("/sync/changes", headers=auth_headers).headers["Cache-Control"] == "no-store"
