from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from nadeuri.app import create_app
from nadeuri.auth import rate_limits, service
from nadeuri.auth.dependencies import get_client_network
from tests.auth.requests import request_code, verify_code


@pytest.fixture
def exhausted_client(client, set_korea_time):
    set_korea_time("2027-03-10 12:00")
    for _ in range(rate_limits.CODES_PER_EMAIL.max_requests):
        request_code(client)
    return client


def test_address_limit_holds_across_concurrent_servers(
    client, settings, mailer, job_queue, map_concurrently
):
    with TestClient(create_app(settings, mailer, job_queue)) as second_client:
        responses = map_concurrently(request_code, [client, second_client] * 10)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [429] * 15


def test_refusal_says_when_to_retry(exhausted_client, set_korea_time):
    set_korea_time("2027-03-10 12:14")

    assert request_code(exhausted_client).headers["Retry-After"] == "60"


def test_address_limit_ends_with_its_window(exhausted_client, set_korea_time):
    set_korea_time("2027-03-10 12:15")

    assert request_code(exhausted_client).status_code == 200


def test_address_gets_twenty_codes_a_day(client, set_korea_time):
    statuses = []
    for hour in range(21):
        set_korea_time(f"2027-03-10 {hour:02}:00")
        statuses.append(request_code(client).status_code)

    assert statuses == [200] * 20 + [429]


def test_two_hundred_travelers_behind_one_address_get_codes(client):
    responses = [request_code(client, f"guest{index}@example.com") for index in range(200)]

    assert {response.status_code for response in responses} == {200}


def test_client_limit_spans_addresses_and_ignores_forwarding_headers(client, monkeypatch):
    limit = replace(rate_limits.CODES_PER_CLIENT, max_requests=1)
    monkeypatch.setattr(rate_limits, "CODES_PER_CLIENT", limit)
    request_code(client, "first@example.com")

    client.headers["X-Forwarded-For"] = "192.0.2.7"

    assert request_code(client, "second@example.com").status_code == 429


def test_refused_verifications_count_against_the_client(client, monkeypatch):
    limit = replace(rate_limits.VERIFICATIONS_PER_CLIENT, max_requests=2)
    monkeypatch.setattr(service, "VERIFICATIONS_PER_CLIENT", limit)

    statuses = [verify_code(client, "000000").status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_network(host, expected_network):
    assert get_client_network(host) == expected_network
