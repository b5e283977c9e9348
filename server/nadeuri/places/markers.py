"""The map's list of all places. It grows with the content, so each language is encoded once."""

import gzip
from collections.abc import Callable
from functools import cache, partial

from sqlmodel import Session

from nadeuri.content.cache import cache_by_content_version
from nadeuri.core.enums import Language
from nadeuri.core.schemas import Page
from nadeuri.places.catalog import PlaceCatalog, get_place_catalog
from nadeuri.places.schemas import PlaceMarker
from nadeuri.places.summaries import get_location_fields


def get_gzipped_markers(session: Session, language: Language) -> bytes:
    encode_markers = _create_marker_encoder(session)
    return encode_markers(language)


@cache_by_content_version
def _create_marker_encoder(session: Session) -> Callable[[Language], bytes]:
    return cache(partial(_encode_markers, get_place_catalog(session)))


def _encode_markers(catalog: PlaceCatalog, language: Language) -> bytes:
    markers = [
        PlaceMarker(**get_location_fields(place, language), popularity=place.popularity)
        for place in catalog.places
    ]
    page = Page[PlaceMarker].from_items(markers)
    # Without a timestamp, all processes produce the same bytes and so the same ETag.
    return gzip.compress(page.model_dump_json().encode(), mtime=0)
