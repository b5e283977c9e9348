"""Builds the in-memory indexes from the database."""

import shapely
from sqlmodel import Session, col, select

from nadeuri.content.cache import cache_by_content_version
from nadeuri.content.domains import Domain
from nadeuri.content.texts import get_domain_texts
from nadeuri.core.enums import Language
from nadeuri.geo.addresses import AddressComposer
from nadeuri.geo.areas import AreaIndex
from nadeuri.geo.centers import CenterIndex
from nadeuri.geo.labels import Labels
from nadeuri.geo.landmarks import LandmarkIndex
from nadeuri.geo.models import BoundaryRow, ForeignTerritoryRow, ProvinceRow, SpotRow
from nadeuri.geo.records import ProvinceRecord
from nadeuri.geo.spots import Spot, SpotIndex
from nadeuri.places.catalog import get_place_catalog
from nadeuri.places.enums import SourceName
from nadeuri.transit.service import get_transit_network


def get_labels(session: Session, language: Language) -> Labels:
    return Labels(get_domain_texts(session, Domain.GEO), language)


@cache_by_content_version
def get_address_composer(session: Session) -> AddressComposer:
    return AddressComposer(_get_provinces(session))


@cache_by_content_version
def get_area_index(session: Session) -> AreaIndex:
    boundaries = {
        row.address_ko: shapely.from_wkb(row.geometry_wkb)
        for row in session.exec(select(BoundaryRow).order_by(col(BoundaryRow.address_ko)))
    }
    territory_wkb = session.exec(select(ForeignTerritoryRow.geometry_wkb)).first()
    return AreaIndex(CenterIndex(_get_provinces(session)), territory_wkb, boundaries)


@cache_by_content_version
def get_landmark_index(session: Session) -> LandmarkIndex:
    catalog = get_place_catalog(session)
    # A spot that is also a catalog place would hide the place's translations and its page.
    catalog_spot_ids = {
        source.reference
        for place in catalog.places
        for source in place.sources
        if source.name is SourceName.TOURAPI
    }
    spots = [
        Spot(row.type_id, row.name_ko, row.names, row.address_ko, row.lat, row.lng)
        for row in session.exec(select(SpotRow).order_by(col(SpotRow.id)))
        if row.id not in catalog_spot_ids
    ]
    return LandmarkIndex(catalog, get_transit_network(session), SpotIndex(spots))


@cache_by_content_version
def _get_provinces(session: Session) -> list[ProvinceRecord]:
    rows = session.exec(select(ProvinceRow).order_by(col(ProvinceRow.id)))
    return [ProvinceRecord.model_validate(row.record) for row in rows]
