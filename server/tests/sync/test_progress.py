from functools import reduce

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nadeuri.sync.progress import merge_items
from nadeuri.sync.schemas import ProgressItem
from tests.sync.devices import PRACTICE_DATE, build_progress_item

attempts = st.builds(
    build_progress_item,
    completed=st.booleans(),
    bestScore=st.integers(0, 100),
    updatedAt=st.integers(1_700_000_000, 1_900_000_000),
    review=st.fixed_dictionaries({"level": st.integers(0, 7), "dueDate": st.just("2027-03-10")}),
).map(ProgressItem.model_validate)


@pytest.fixture
def post_merge(client, auth_headers):
    return lambda **body: client.post("/progress/merge", json=body, headers=auth_headers).json()


@pytest.mark.parametrize(("account_score", "guest_score"), [(90, 40), (40, 90)])
def test_merge_keeps_the_higher_best_score(post_merge, account_score, guest_score):
    post_merge(items=[build_progress_item(bestScore=account_score)])

    merged = post_merge(items=[build_progress_item(bestScore=guest_score)])

    assert merged["items"] == [build_progress_item(bestScore=90)]


def test_completed_item_stays_completed(post_merge):
    items = [build_progress_item(completed=True), build_progress_item(completed=False)]

    assert post_merge(items=items)["items"] == [build_progress_item(completed=True)]


def test_review_state_follows_the_more_recent_attempt(post_merge):
    recent_review = {"level": 0, "dueDate": "2027-04-02"}
    post_merge(items=[build_progress_item(updatedAt="2027-04-01T00:00:00Z", review=recent_review)])

    merged = post_merge(items=[build_progress_item(review={"level": 6, "dueDate": "2027-05-04"})])

    assert merged["items"][0]["review"] == recent_review


def test_practice_dates_of_two_devices_are_united(post_merge, phone):
    next_date = {**PRACTICE_DATE, "date": "2027-03-02"}
    post_merge(practiceDates=[PRACTICE_DATE])

    post_merge(practiceDates=[{**PRACTICE_DATE, "resultCount": 1}, next_date])

    assert phone.pull_records() == {"2027-03-01": PRACTICE_DATE, "2027-03-02": next_date}


def test_invalid_item_is_named_and_nothing_is_stored(post_merge, phone):
    error = post_merge(items=[build_progress_item(), build_progress_item(bestScore=101)])

    assert (error["field"], phone.pull_records()) == ("items.1.bestScore", {})


@given(st.lists(attempts, min_size=1, unique_by=lambda item: item.updated_at), st.data())
def test_merge_ignores_order_and_repetition(items, data):
    shuffled_items = data.draw(st.permutations(items * 2))

    assert reduce(merge_items, shuffled_items) == reduce(merge_items, items)
