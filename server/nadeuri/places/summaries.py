"""Builds the parts of place replies that other features' replies also contain."""

from collections.abc import Sequence
from datetime import date
from typing import Any

from sqlmodel import Session

from nadeuri.core.clock import format_clock_time, get_korea_now
from nadeuri.core.enums import Language
from nadeuri.places.catalog import Place
from nadeuri.places.open_state import compute_open_state
from nadeuri.places.records import PlaceRecord
from nadeuri.places.schedule import DaySchedule, Interval, resolve_schedule
from nadeuri.places.schemas import OpeningInterval, PlaceSummary, ScheduleDay
from nadeuri.ratings.place_fields import get_place_ratings
from nadeuri.transit.place_fields import get_transit_ratings


def get_location_fields(place: Place, language: Language) -> dict[str, Any]:
    """Return the fields of PlaceLocation."""
    return {
        "id": place.id,
        "name": place.get_name(language),
        "name_ko": place.name_ko,
        "region": place.region,
        "category": place.category,
        "lat": place.lat,
        "lng": place.lng,
    }


def build_place_summaries(
    session: Session, places: Sequence[Place], language: Language
) -> list[PlaceSummary]:
    """Return one summary per place, in order. The query count does not depend on len(places)."""
    ratings = get_place_ratings(session, [place.id for place in places])
    transit_ratings = get_transit_ratings(session, places)
    now = get_korea_now()
    return [
        PlaceSummary(
            **get_location_fields(place, language),
            rating_avg=ratings[place.id].rating_avg if place.id in ratings else None,
            rating_count=ratings[place.id].rating_count if place.id in ratings else 0,
            transit_rating=transit_ratings.get(place.id),
            cover_photo_url=place.cover_photo_url,
            visit_minutes=place.visit_minutes,
            open_state=compute_open_state(place, now),
        )
        for place in places
    ]


def build_schedule_day(place: PlaceRecord, day: date) -> ScheduleDay:
    return format_schedule_day(resolve_schedule(place, day), day)


def format_schedule_day(schedule: DaySchedule, day: date) -> ScheduleDay:
    intervals = [_format_interval(interval) for interval in schedule.intervals]
    return ScheduleDay(date=day, status=schedule.status, intervals=intervals)


def _format_interval(interval: Interval) -> OpeningInterval:
    last_entry_minute = interval.last_entry_minute
    return OpeningInterval(
        opens_at=format_clock_time(interval.opens_minute),
        closes_at=format_clock_time(interval.closes_minute),
        last_entry_at=None if last_entry_minute is None else format_clock_time(last_entry_minute),
    )
