"""The address field of place replies."""

from sqlmodel import Session

from nadeuri.core.enums import Language
from nadeuri.places.catalog import Place


def compose_place_address(session: Session, place: Place, language: Language) -> str:
    return place.address_ko
