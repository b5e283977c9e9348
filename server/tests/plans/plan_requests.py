"""Builds plan requests and reads their replies."""

from datetime import date, timedelta

# A Wednesday without a public holiday.
DEFAULT_DATE = "2027-04-14"


def build_request(region="seoul", start_date=DEFAULT_DATE, day_count=1, **overrides):
    end_date = date.fromisoformat(str(start_date)) + timedelta(day_count - 1)
    dates = {"startDate": str(start_date), "endDate": str(end_date)}
    return {"region": region, **dates, "budget": "mid", "pace": "normal", **overrides}


def post_json(client, path, body):
    response = client.post(path, json=body)
    assert response.status_code == 200, response.text
    return response.json()


def post_plan(client, *arguments, **overrides):
    return post_json(client, "/plans", build_request(*arguments, **overrides))


def list_stops(plan):
    return [stop for day in plan["days"] for stop in day["stops"]]


def list_place_ids(plan):
    return [stop["placeId"] for stop in list_stops(plan)]


def list_note_codes(plan):
    return [note["code"] for note in plan["notes"]]
