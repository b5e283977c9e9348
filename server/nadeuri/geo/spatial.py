"""Conversions between meters and the degrees that Shapely's planar geometry works in."""

from math import cos, radians

import shapely

from nadeuri.core.geometry import METERS_PER_DEGREE


def convert_to_degrees(distance_meters: float) -> float:
    """Return the difference in latitude that spans `distance_meters`."""
    return distance_meters / METERS_PER_DEGREE


def build_search_box(lat: float, lng: float, radius_meters: float) -> shapely.Polygon:
    lat_span = convert_to_degrees(radius_meters)
    lng_span = lat_span / cos(radians(lat))
    return shapely.box(lng - lng_span, lat - lat_span, lng + lng_span, lat + lat_span)
