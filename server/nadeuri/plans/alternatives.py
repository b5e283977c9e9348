"""Similar places that can replace a stop."""

from itertools import islice

from sqlmodel import Session

from nadeuri.core.clock import get_season, parse_clock_time
from nadeuri.places.catalog import Place, get_place_catalog
from nadeuri.plans.opening import list_visit_intervals
from nadeuri.plans.presentation import build_plan_place
from nadeuri.plans.reasons import get_role
from nadeuri.plans.schemas import AlternativePlace, AlternativesRequest
from nadeuri.plans.scoring import score_season
from nadeuri.plans.timeline import MAX_WAIT_MINUTES, Role, Window
from nadeuri.plans.traits import is_meal_only, serves_meals
from nadeuri.plans.visits import iterate_roles
from nadeuri.plans.windows import ANY_TIME, NO_LIMIT_MINUTE, list_open_windows

MAX_ALTERNATIVE_COUNT = 8
MAX_DISTANCE_METERS = 20_000
MAX_COMPARED_PLACE_COUNT = 200
SAME_CATEGORY_POINTS = 40
SHARED_TAG_POINTS = 10
POPULARITY_WEIGHT = 0.4
POINTS_PER_METER = 0.006


def list_alternatives(session: Session, request: AlternativesRequest) -> list[AlternativePlace]:
    catalog = get_place_catalog(session)
    original = catalog.get_place(request.place_id)
    excluded_ids = {original.id, *request.excluded_place_ids}
    role = get_role(request.reason_code)
    nearest = catalog.iterate_nearest(original.lat, original.lng, MAX_DISTANCE_METERS)
    matches = [
        (place, distance_meters)
        for place, distance_meters in islice(nearest, MAX_COMPARED_PLACE_COUNT)
        if place.id not in excluded_ids
        and _can_replace(place, original, role)
        and _is_open(place, request)
    ]
    matches.sort(key=lambda match: -_score_alternative(original, request, *match))
    return [
        AlternativePlace(
            place=build_plan_place(place, [request.date], request.lang),
            distance_meters=round(distance_meters),
        )
        for place, distance_meters in matches[:MAX_ALTERNATIVE_COUNT]
    ]


def _can_replace(place: Place, original: Place, role: Role) -> bool:
    if place.is_sight != original.is_sight:
        return False
    if role is not Role.SIGHT:
        return role in iterate_roles(place)
    if is_meal_only(original):
        return serves_meals(place)
    return not is_meal_only(place) and _score_similarity(place, original) > 0


def _is_open(place: Place, request: AlternativesRequest) -> bool:
    limit = ANY_TIME
    if request.arrival_time:
        arrival_minute = parse_clock_time(request.arrival_time)
        limit = Window(arrival_minute, arrival_minute + MAX_WAIT_MINUTES, NO_LIMIT_MINUTE)
    return bool(
        list_open_windows(list_visit_intervals(place, request.date), place.visit_minutes, limit)
    )


def _score_similarity(place: Place, original: Place) -> int:
    category_points = SAME_CATEGORY_POINTS if place.category is original.category else 0
    return category_points + SHARED_TAG_POINTS * len(set(place.tags) & set(original.tags))


def _score_alternative(
    original: Place, request: AlternativesRequest, place: Place, distance_meters: float
) -> float:
    return (
        _score_similarity(place, original)
        + POPULARITY_WEIGHT * place.popularity
        + score_season(place, get_season(request.date))
        - POINTS_PER_METER * distance_meters
    )
