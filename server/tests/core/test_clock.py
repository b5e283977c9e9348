from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nadeuri.core.clock import MINUTES_PER_DAY, format_clock_time, get_season, parse_clock_time


@pytest.mark.parametrize(
    ("month", "expected_season"),
    [(2, "winter"), (3, "spring"), (6, "summer"), (9, "autumn"), (11, "autumn"), (12, "winter")],
)
def test_seasons_are_three_months_from_march(month, expected_season):
    assert get_season(date(2027, month, 1)) == expected_season


@given(st.integers(0, 2 * MINUTES_PER_DAY))
def test_clock_time_round_trips_modulo_one_day(minute):
    assert parse_clock_time(format_clock_time(minute)) == minute % MINUTES_PER_DAY
