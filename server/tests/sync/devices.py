from itertools import count
from uuid import uuid4

TIMESTAMP = "2027-03-01T09:30:00.120Z"
TRIP_ID = "6f1f0c1e-0000-4000-8000-000000000001"
TRIP_PATH = f"/trips/{TRIP_ID}"
MEMBERSHIP = {"createdAt": TIMESTAMP}
PRACTICE_DATE = {"date": "2027-03-01", "resultCount": 3, "utcOffsetMinutes": 540}


def build_trip(title="Spring", **overrides):
    return {
        "title": title,
        "region": "seoul",
        "startDate": "2027-03-10",
        "endDate": "2027-03-10",
        "budget": "mid",
        "pace": "normal",
        "source": "manual",
        "days": [
            {"index": 0, "stops": [{"placeId": "sample-museum", "order": 0, "travelMinNext": None}]}
        ],
        "updatedAt": TIMESTAMP,
        **overrides,
    }


def build_taxi_card(drop_off="광화문 앞"):
    return {
        "nameKo": "경복궁",
        "dropOff": drop_off,
        "addressKo": "사직로 161",
        "createdAt": TIMESTAMP,
    }


def build_progress_item(**overrides):
    return {
        "itemId": "letter-a",
        "kind": "lesson",
        "completed": False,
        "bestScore": 50,
        "updatedAt": TIMESTAMP,
        "review": None,
        **overrides,
    }


class Device:
    """Sends the parameters that the app's queue sends."""

    def __init__(self, client, headers):
        self.client = client
        self.headers = headers
        self.client_id = str(uuid4())
        self.sequences = count(1)
        self.cursor = 0

    def send_write(self, path, body):
        """PUT `body`, or DELETE if it is None. Return the request, which a test can repeat."""
        params = {
            "clientId": self.client_id,
            "sequence": next(self.sequences),
            "baseRevision": self.cursor,
        }
        method = "DELETE" if body is None else "PUT"
        response = self.client.request(method, path, json=body, params=params, headers=self.headers)
        return response.raise_for_status().request

    def pull_page(self):
        params = {"cursor": self.cursor}
        page = self.client.get("/sync/changes", params=params, headers=self.headers).json()
        self.cursor = page["cursor"]
        return page

    def pull_records(self):
        return {change["recordId"]: change["data"] for change in self.pull_page()["items"]}
