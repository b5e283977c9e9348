from itertools import islice

from sqlmodel import Session

from nadeuri.core.clock import get_korea_now, list_dates
from nadeuri.core.enums import Language
from nadeuri.geo.place_fields import compose_place_address
from nadeuri.places.catalog import Place, PlaceCatalog, get_place_catalog
from nadeuri.places.closures import list_closed_weekdays
from nadeuri.places.practical_facts import get_category_norm, resolve_fact
from nadeuri.places.schemas import (
    HoursFields,
    NearbyPlace,
    PlaceCertainty,
    PlaceDetail,
    PracticalFields,
)
from nadeuri.places.summaries import build_place_summaries, build_schedule_day
from nadeuri.transit.place_fields import get_nearest_stop

DAYS_PER_WEEK = 7
MAX_NEARBY_PLACES = 6
NEARBY_RADIUS_METERS = 10_000


def get_place_detail(session: Session, place_id: str, language: Language) -> PlaceDetail:
    catalog = get_place_catalog(session)
    place = catalog.get_place(place_id)
    neighbors = _find_neighbors(catalog, place)
    summary, *neighbor_summaries = build_place_summaries(
        session, [place, *(neighbor for neighbor, _ in neighbors)], language
    )
    return PlaceDetail(
        **dict(summary),
        **dict(_build_hours_fields(place)),
        **dict(_build_practical_fields(place)),
        names=place.text.get_all_languages("name"),
        summary=place.get_summary(language),
        address=compose_place_address(session, place, language),
        address_ko=place.address_ko,
        drop_off=place.get_drop_off(),
        tags=place.tags,
        setting=place.setting,
        price_level=place.price_level,
        seasons=place.seasons,
        photos=place.photos,
        sources=place.sources,
        nearby=[
            NearbyPlace(**dict(neighbor), distance_meters=round(distance_meters))
            for neighbor, (_, distance_meters) in zip(neighbor_summaries, neighbors, strict=True)
        ],
        nearest_stop=get_nearest_stop(session, place, language),
        is_archived=place.archived,
    )


def _find_neighbors(catalog: PlaceCatalog, place: Place) -> list[tuple[Place, float]]:
    candidates = catalog.iterate_nearest(place.lat, place.lng, NEARBY_RADIUS_METERS)
    sights = (
        (other, distance_meters)
        for other, distance_meters in candidates
        if other.is_sight and other.id != place.id
    )
    return list(islice(sights, MAX_NEARBY_PLACES))


def _build_hours_fields(place: Place) -> HoursFields:
    dates = list_dates(get_korea_now().date(), DAYS_PER_WEEK)
    week = [build_schedule_day(place, day) for day in dates]
    intervals = next((day.intervals for day in week if day.intervals), [])
    open_hours = ", ".join(f"{interval.opens_at}-{interval.closes_at}" for interval in intervals)
    return HoursFields(
        open_hours=open_hours or None,
        last_entry=intervals[-1].last_entry_at if intervals else None,
        closed_days=list_closed_weekdays(place.hours),
        hours_kind=place.hours.kind,
        closures=place.hours.closures,
        closures_unknown=place.hours.closures_unknown,
        market_days=place.hours.market_days,
        week=week,
    )


def _build_practical_fields(place: Place) -> PracticalFields:
    norm = get_category_norm(place.category, place.price_level)
    foreign_card_ok, card_certainty = resolve_fact(place.foreign_card_ok, norm.foreign_card_ok)
    english_level, english_certainty = resolve_fact(place.english_level, norm.english_level)
    booking_needed, booking_certainty = resolve_fact(place.booking_needed, norm.booking_needed)
    return PracticalFields(
        foreign_card_ok=foreign_card_ok,
        english_level=english_level,
        booking_needed=booking_needed,
        certainty=PlaceCertainty(
            hours=place.hours.get_certainty(),
            foreign_card_ok=card_certainty,
            english_level=english_certainty,
            booking_needed=booking_certainty,
        ),
    )
