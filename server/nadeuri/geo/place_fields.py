"""The address field of place replies."""

from sqlmodel import Session

from nadeuri.core.enums import Language
from nadeuri.geo.indexes import get_address_composer, get_labels
from nadeuri.places.catalog import Place


def compose_place_address(session: Session, place: Place, language: Language) -> str:
    labels = get_labels(session, language)
    return get_address_composer(session).compose_address(place.address_ko, labels)
