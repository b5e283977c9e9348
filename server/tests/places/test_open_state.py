from datetime import UTC, date, datetime

from nadeuri.core.clock import KOREA_TIME_ZONE
from nadeuri.places.open_state import compute_open_state
from tests.factories import NINE_TO_SIX, build_hours, build_place

MONDAY_CLOSURE = {"kind": "weekly", "weekday": "mon"}
LUNCH_BREAK_HOURS = build_hours({**NINE_TO_SIX, "breaks": [{"start": "12:00", "end": "13:00"}]})
LAST_ENTRY_HOURS = build_hours({**NINE_TO_SIX, "lastEntryAt": "17:00"})


def compute_state(hours, local_time):
    moment = datetime.fromisoformat(local_time).replace(tzinfo=KOREA_TIME_ZONE)
    return compute_open_state(build_place(hours=hours), moment)


def get_next_opening(state):
    return f"{state.next_open_date} {state.next_opens_at}"


def test_place_is_open_from_its_opening_minute():
    state = compute_state(build_hours(), "2027-03-10 09:00")

    assert (state.status, state.closes_at) == ("open", "18:00")


def test_place_is_closed_from_its_closing_minute():
    state = compute_state(build_hours(), "2027-03-10 18:00")

    assert (state.status, get_next_opening(state)) == ("closed", "2027-03-11 09:00")


def test_morning_hours_end_at_the_lunch_break():
    assert compute_state(LUNCH_BREAK_HOURS, "2027-03-10 11:00").closes_at == "12:00"


def test_place_reopens_after_its_lunch_break():
    state = compute_state(LUNCH_BREAK_HOURS, "2027-03-10 12:30")

    assert (state.status, get_next_opening(state)) == ("closed", "2027-03-10 13:00")


def test_next_opening_skips_a_holiday_closure():
    hours = build_hours(closures=[{"kind": "holiday", "holiday": "seollal-period"}])

    assert get_next_opening(compute_state(hours, "2027-02-05 19:00")) == "2027-02-09 09:00"


def test_next_opening_skips_a_seasonal_closure():
    hours = build_hours(closures=[{"kind": "seasonal", "start": "09-01", "end": "06-30"}])

    assert get_next_opening(compute_state(hours, "2027-09-01 12:00")) == "2028-07-01 09:00"


def test_closure_of_several_years_has_no_next_opening():
    closure = {"kind": "temporary", "start": "2027-01-01", "end": "2030-01-01"}

    state = compute_state(build_hours(closures=[closure]), "2027-03-10 12:00")

    assert (state.status, state.next_open_date) == ("closed", None)


def test_state_expires_at_the_last_entry():
    state = compute_state(LAST_ENTRY_HOURS, "2027-03-10 16:59")

    assert state.valid_until == datetime(2027, 3, 10, 8, 0, tzinfo=UTC)


def test_place_stays_open_past_its_last_entry():
    state = compute_state(LAST_ENTRY_HOURS, "2027-03-10 17:00")

    assert (state.status, state.is_past_last_entry) == ("open", True)


def test_sunday_night_hours_run_into_a_closed_monday():
    hours = build_hours({"opensAt": "18:00", "closesAt": "02:00"}, closures=[MONDAY_CLOSURE])

    state = compute_state(hours, "2027-03-08 01:00")

    assert (state.status, state.closes_at) == ("open", "02:00")


def test_always_open_state_never_expires():
    state = compute_state({"kind": "always"}, "2027-03-10 23:59")

    assert (state.status, state.valid_until) == ("always", None)


def test_always_open_place_closes_before_its_closed_day():
    state = compute_state({"kind": "always", "closures": [MONDAY_CLOSURE]}, "2027-03-07 20:00")

    assert (state.status, state.closes_at) == ("open", "00:00")


def test_24_hour_period_does_not_close_at_midnight():
    hours = build_hours({"opensAt": "00:00", "closesAt": "00:00"})

    assert compute_state(hours, "2027-03-10 23:00").status == "always"


def test_typical_hours_are_reported_as_typical():
    hours = {"kind": "daylight", "certainty": "typical"}

    assert compute_state(hours, "2027-03-10 12:00").certainty == "typical"


def test_unknown_hours_are_not_reported_as_open():
    state = compute_state({"kind": "unknown"}, "2027-03-10 12:00")

    assert (state.status, state.certainty) == ("unknown", "unknown")


def test_unknown_hours_are_closed_on_a_known_closed_day():
    state = compute_state({"kind": "unknown", "closures": [MONDAY_CLOSURE]}, "2027-03-08 12:00")

    assert state.status == "closed"
    assert (state.next_open_date, state.next_opens_at) == (date(2027, 3, 9), None)
