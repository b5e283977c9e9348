from sqlmodel import SQLModel, func, select

from nadeuri.auth.models import RateCounter
from nadeuri.ratings.models import RatingTotal
from tests.auth.requests import request_code
from tests.ratings.requests import get_summary, post_rating
from tests.sync.devices import Device


def count_rows(session):
    return {
        name: session.exec(select(func.count()).select_from(table)).one()
        for name, table in SQLModel.metadata.tables.items()
    }


def test_deletion_removes_every_row_of_the_user(client, session, place, request):
    initial_counts = count_rows(session)
    request.getfixturevalue("filled_account")
    request_code(client, "traveler@example.com")

    client.delete("/account", headers=request.getfixturevalue("auth_headers"))

    # The place's empty total and the client address's counter belong to no user.
    shared_rows = {RatingTotal.__tablename__: 1, RateCounter.__tablename__: 1}
    assert count_rows(session) == initial_counts | shared_rows


def test_deletion_recomputes_the_average(
    client, filled_account, auth_headers, create_auth_headers, place
):
    post_rating(client, create_auth_headers("other@example.com"), place.id, stars=5)

    client.delete("/account", headers=auth_headers)

    assert get_summary(client, place.id) == {"ratingAvg": 5.0, "ratingCount": 1}


def test_deleting_the_only_rater_leaves_no_average(client, filled_account, auth_headers, place):
    client.delete("/account", headers=auth_headers)

    assert client.get(f"/places/{place.id}").json()["ratingAvg"] is None


def test_other_devices_learn_of_the_deletion(client, auth_headers, tablet):
    client.delete("/account", headers=auth_headers)

    response = client.get("/sync/changes", headers=tablet.headers)

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_same_address_starts_an_empty_account(
    client, filled_account, auth_headers, create_auth_headers
):
    client.delete("/account", headers=auth_headers)

    assert Device(client, create_auth_headers("traveler@example.com")).pull_records() == {}


def test_rating_concurrent_with_the_deletion_is_not_left_in_the_total(
    client, create_auth_headers, place, map_concurrently
):
    raters = [create_auth_headers(f"rater{index}@example.com") for index in range(15)]

    def send_request(index):
        if index % 2:
            client.delete("/account", headers=raters[index // 2])
        else:
            post_rating(client, raters[index // 2], place.id, stars=3)

    map_concurrently(send_request, range(30))

    assert get_summary(client, place.id) == {"ratingAvg": None, "ratingCount": 0}
