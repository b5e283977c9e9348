from nadeuri.core.limiter import SerialLimiter
from tests.plans.plan_requests import build_request


def test_plan_beyond_the_queue_limit_is_a_429(client, app):
    app.state.plan_limiter = SerialLimiter(max_pending_count=0)

    response = client.post("/plans", json=build_request())

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_concurrent_plans_all_succeed(shipped_client, map_concurrently):
    responses = map_concurrently(
        lambda seed: shipped_client.post("/plans", json=build_request(seed=seed)), range(12)
    )

    assert {response.status_code for response in responses} == {200}
