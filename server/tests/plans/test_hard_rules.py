from datetime import date

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from nadeuri.core.enums import Region
from nadeuri.plans.enums import Budget, Pace
from tests.plans.plan_requests import build_request, post_json

DATES = st.dates(date(2027, 1, 1), date(2028, 12, 31))
OPTIONS = {
    "region": st.sampled_from(Region),
    "budget": st.sampled_from(Budget),
    "pace": st.sampled_from(Pace),
    "seed": st.integers(0, 1000),
}
CLOCK_TIMES = st.times().map(lambda time: f"{time:%H:%M}")
# The fixtures are read-only, so examples may share them.
SHARED_FIXTURES = settings(suppress_health_check=[HealthCheck.function_scoped_fixture])


def list_violations(validator, request):
    return validator.list_violations(request, post_json(validator.client, "/plans", request))


def test_acceptance_check_5_gangneung_plan_has_three_valid_normal_days(validator):
    request = build_request("gangneung", "2027-04-11", day_count=3, pace="normal")

    assert list_violations(validator, request) == []


@settings(SHARED_FIXTURES, max_examples=30)
@given(
    plan_request=st.builds(build_request, start_date=DATES, day_count=st.integers(1, 7), **OPTIONS)
)
def test_any_plan_follows_hard_rules(validator, plan_request):
    assert list_violations(validator, plan_request) == []


@settings(SHARED_FIXTURES, max_examples=40)
@given(plan_request=st.builds(build_request, start_date=DATES, startTime=CLOCK_TIMES, **OPTIONS))
def test_day_from_any_start_time_follows_hard_rules(validator, plan_request):
    assert list_violations(validator, plan_request) == []


@pytest.mark.parametrize("month", range(1, 13))
def test_plan_in_each_month_follows_hard_rules(validator, month):
    request = build_request(
        list(Region)[month % len(Region)],
        date(2027, month, 10),
        day_count=month % 7 + 1,
        pace=list(Pace)[month % len(Pace)],
        budget=list(Budget)[month // len(Pace) % len(Budget)],
    )

    assert list_violations(validator, request) == []


@pytest.mark.parametrize("region", Region)
def test_packed_low_budget_week_over_seollal_follows_hard_rules(validator, region):
    request = build_request(region, "2027-02-03", day_count=7, pace="packed", budget="low")

    assert list_violations(validator, request) == []


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"placeId": "atlantis"}, "unknown ids"),
        ({"placeId": "haeundae-beach"}, "stops are in"),
        ({"placeId": "jongmyo", "arrivalTime": "06:00"}, "not open"),
        ({"placeId": "inwangsan", "departureTime": "23:00"}, "after dark"),
        ({"travelMinNext": 0}, "minutes of travel"),
    ],
)
def test_validator_reports_broken_rule(validator, changes, expected):
    request = build_request()
    plan = post_json(validator.client, "/plans", request)

    plan["days"][0]["stops"][0].update(changes)

    assert expected in " ".join(validator.list_violations(request, plan))
