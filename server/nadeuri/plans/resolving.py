"""Supplies an edited trip with current facts, schedules and routes."""

from itertools import pairwise

from sqlmodel import Session

from nadeuri.places.catalog import get_place_catalog
from nadeuri.plans.presentation import build_plan_place
from nadeuri.plans.schemas import ResolvedDay, ResolvedTrip, ResolveRequest
from nadeuri.plans.traits import get_point
from nadeuri.routing.service import get_travel_times


def resolve_trip(session: Session, request: ResolveRequest) -> ResolvedTrip:
    catalog = get_place_catalog(session)
    travel_times = get_travel_times(session)
    days = []
    for day in request.days:
        places = catalog.find_places(day.place_ids)
        routes = [
            travel_times.find_journey(origin, destination, request.lang)
            for origin, destination in pairwise(map(get_point, places))
        ]
        place_ids = [place.id for place in places]
        days.append(ResolvedDay(date=day.date, place_ids=place_ids, routes=routes))
    dates = sorted({day.date for day in days})
    unique_ids = dict.fromkeys(place_id for day in days for place_id in day.place_ids)
    plan_places = [
        build_plan_place(place, dates, request.lang) for place in catalog.find_places(unique_ids)
    ]
    return ResolvedTrip(places=plan_places, days=days)
