"""The transit fields of place replies."""

from collections.abc import Sequence

from sqlmodel import Session

from nadeuri.core.enums import Language
from nadeuri.places.catalog import Place
from nadeuri.transit.place_schemas import NearestStop


def get_transit_ratings(session: Session, places: Sequence[Place]) -> dict[str, int]:
    """Return ratings from 1 to 5 by place id, omitting the places whose rating is unknown."""
    return {}


def get_nearest_stop(session: Session, place: Place, language: Language) -> NearestStop | None:
    return None
