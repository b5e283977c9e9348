import asyncio

import pytest

from nadeuri.core.errors import RateLimitedError
from nadeuri.core.limiter import SerialLimiter
from tests.plans.plan_requests import build_request


def test_plan_beyond_the_queue_limit_is_a_429(client, app):
    app.state.plan_limiter = SerialLimiter(max_pending_count=0)

    response = client.post("/plans", json=build_request())

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_plan_does_not_wait_for_a_shared_connection(client, app, place):
    app.state.session_semaphore = asyncio.Semaphore(0)

    assert client.post("/plans/resolve", json={"days": []}).status_code == 200


def test_request_that_waits_too_long_is_refused(monkeypatch):
    monkeypatch.setattr("nadeuri.core.limiter.MAX_WAIT_SECONDS", 0)
    limiter = SerialLimiter(max_pending_count=2)

    async def acquire_two_slots():
        async with limiter.acquire_slot(), limiter.acquire_slot():
            pass

    with pytest.raises(RateLimitedError):
        asyncio.run(acquire_two_slots())


def test_concurrent_plans_all_succeed(shipped_client, map_concurrently):
    responses = map_concurrently(
        lambda seed: shipped_client.post("/plans", json=build_request(seed=seed)), range(12)
    )

    assert {response.status_code for response in responses} == {200}
