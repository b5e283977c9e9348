import pytest
from sqlmodel import select

from nadeuri.auth.codes import MAX_ATTEMPTS_PER_CODE
from nadeuri.auth.models import SignInCode
from tests.auth.requests import EMAIL, get_wrong_code, request_code, verify_code


def test_mailed_code_grants_a_working_token(client, code):
    token = verify_code(client, code).json()["token"]

    response = client.post("/auth/sign-out", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 204


def test_wrong_code_is_refused(client, code):
    response = verify_code(client, get_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_code_is_refused_for_another_address(client, code):
    assert verify_code(client, code, "other@example.com").status_code == 401


def test_code_is_accepted_once_under_concurrent_requests(client, code, map_concurrently):
    statuses = map_concurrently(lambda _: verify_code(client, code).status_code, range(10))

    assert sorted(statuses) == [200] + [401] * 9


@pytest.mark.parametrize(("clock_time", "expected_status"), [("12:09:59", 200), ("12:10", 401)])
def test_code_is_valid_for_ten_minutes(client, mailer, set_korea_time, clock_time, expected_status):
    set_korea_time("2027-03-10 12:00")
    request_code(client)

    set_korea_time(f"2027-03-10 {clock_time}")

    assert verify_code(client, mailer.get_code(EMAIL)).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, monkeypatch):
    random_numbers = iter([111111, 42])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(random_numbers))
    request_code(client)
    request_code(client)

    statuses = [verify_code(client, code).status_code for code in ("111111", "000042")]

    assert statuses == [401, 200]


def test_last_allowed_attempt_succeeds(client, code):
    for _ in range(MAX_ATTEMPTS_PER_CODE - 1):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).status_code == 200


def test_concurrent_wrong_attempts_lock_the_code(client, code, map_concurrently):
    wrong_codes = [get_wrong_code(code)] * MAX_ATTEMPTS_PER_CODE
    map_concurrently(lambda wrong_code: verify_code(client, wrong_code), wrong_codes)

    assert verify_code(client, code).status_code == 401


def test_concurrent_guesses_beyond_the_limit_are_not_compared(
    client, code, session, map_concurrently
):
    map_concurrently(lambda _: verify_code(client, get_wrong_code(code)), range(30))

    assert session.exec(select(SignInCode.attempt_count)).one() == MAX_ATTEMPTS_PER_CODE


def test_database_holds_neither_the_code_nor_the_unverified_address(code, session):
    stored_values = session.exec(select(SignInCode)).one().model_dump().values()

    assert {code, EMAIL}.isdisjoint(stored_values)


@pytest.mark.parametrize("typed_email", [" Name@Example.com ", "ｎａｍｅ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
def test_spellings_of_an_address_share_one_account(client, mailer, code, typed_email):
    expected_user_id = verify_code(client, code).json()["userId"]

    request_code(client, typed_email)
    grant = verify_code(client, mailer.get_code(EMAIL), typed_email).json()

    assert (grant["userId"], grant["email"]) == (expected_user_id, EMAIL)


@pytest.mark.parametrize(
    "email", ["", "name", "a@example.com, b@example.com", "a@example.com\nBcc: b", "a\0@b.com"]
)
def test_malformed_address_names_the_field(client, email):
    response = request_code(client, email)

    assert (response.status_code, response.json()["field"]) == (422, "email")


def test_replies_do_not_reveal_whether_an_account_exists(client, mailer, create_auth_headers):
    create_auth_headers("known@example.com")

    def collect_replies(email):
        receipt = request_code(client, email)
        refusal = verify_code(client, get_wrong_code(mailer.get_code(email)), email)
        return [(reply.status_code, reply.json()) for reply in (receipt, refusal)]

    assert collect_replies("known@example.com") == collect_replies("unknown@example.com")
