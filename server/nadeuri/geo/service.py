from sqlmodel import Session

from nadeuri.core.enums import Language
from nadeuri.geo.descriptions import describe_point
from nadeuri.geo.indexes import (
    get_address_composer,
    get_area_index,
    get_labels,
    get_landmark_index,
)
from nadeuri.geo.schemas import GeoPoint


def find_nearest(session: Session, lat: float, lng: float, language: Language) -> GeoPoint:
    area = get_area_index(session).find_area(lat, lng)
    landmark = get_landmark_index(session).find_landmark(lat, lng)
    labels, korean_labels = get_labels(session, language), get_labels(session, Language.KO)
    description = describe_point(area, landmark, labels)
    address = get_address_composer(session).compose_address(description.address_ko, labels)
    return GeoPoint(
        kind=description.kind,
        name=description.name,
        name_ko=describe_point(area, landmark, korean_labels).name,
        type=labels.get_type_name(description.type_id),
        type_ko=korean_labels.get_type_name(description.type_id),
        address=address or None,
        address_ko=description.address_ko or None,
        is_near=description.is_near,
        distance_meters=round(description.distance_meters),
        place_id=description.place_id,
    )
