"""Words the subject of a point in the user's language and in Korean."""

from typing import NamedTuple

from nadeuri.core.enums import Language
from nadeuri.geo.address_parts import format_locality
from nadeuri.geo.addresses import capitalize_first_letter
from nadeuri.geo.areas import Area, Offshore
from nadeuri.geo.labels import Labels, NamePattern, PointType
from nadeuri.geo.landmarks import Landmark
from nadeuri.geo.schemas import GeoPointKind
from nadeuri.geo.spots import Spot
from nadeuri.places.catalog import Place
from nadeuri.places.enums import Category
from nadeuri.transit.feed import TransitMode
from nadeuri.transit.names import localize_name, remove_parentheses
from nadeuri.transit.network import NearbyStop


class Description(NamedTuple):
    kind: GeoPointKind
    type_id: str
    name: str
    address_ko: str = ""
    place_id: str | None = None
    distance_meters: float = 0
    is_near: bool = False


def describe_point(area: Area | Offshore, landmark: Landmark | None, labels: Labels) -> Description:
    if isinstance(area, Area):
        if landmark:
            return _describe_landmark(landmark, area.point_address_ko, labels)
        return _describe_area(area, labels)
    # Bridges, piers and lighthouses stand in the sea.
    if landmark and landmark.contains_point:
        return _describe_landmark(landmark, "", labels)
    return Description(GeoPointKind(area), area, labels.get_text(f"name-{area}"))


def _describe_area(area: Area, labels: Labels) -> Description:
    name = area.address_ko.split()[-1]
    type_id = Category.NEIGHBORHOOD if name.endswith("동") else PointType.RURAL_AREA
    if labels.language is not Language.KO:
        name = capitalize_first_letter(format_locality(name, labels))
    return Description(
        GeoPointKind.NEIGHBORHOOD,
        type_id,
        name,
        area.address_ko,
        distance_meters=area.distance_meters,
        is_near=area.distance_meters >= 1,
    )


def _describe_landmark(landmark: Landmark, area_address_ko: str, labels: Labels) -> Description:
    description = _describe_subject(landmark.subject, labels)
    return description._replace(
        address_ko=description.address_ko or area_address_ko,
        distance_meters=landmark.distance_meters,
        is_near=not landmark.contains_point,
    )


def _describe_subject(subject: Place | NearbyStop | Spot, labels: Labels) -> Description:
    if isinstance(subject, Place):
        name = subject.get_name(labels.language)
        return Description(
            GeoPointKind.PLACE, subject.category, name, subject.address_ko, subject.id
        )
    if isinstance(subject, Spot):
        name = localize_name(subject.name_ko, subject.names, labels.language)
        return Description(GeoPointKind.SPOT, subject.type_id, name, subject.address_ko)
    return _describe_stop(subject, labels)


def _describe_stop(nearby: NearbyStop, labels: Labels) -> Description:
    name = nearby.stop.get_name(labels.language)
    if nearby.mode is TransitMode.BUS:
        return Description(GeoPointKind.STOP, PointType.BUS_STOP, name)
    # A few names, such as 서울역, include the word for station in every language.
    if not nearby.stop.name_ko.endswith("역"):
        name = labels.format_name(NamePattern.STATION, remove_parentheses(name))
    return Description(GeoPointKind.STOP, PointType.STATION, name)
