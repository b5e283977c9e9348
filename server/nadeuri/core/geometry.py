from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_METERS = 6_371_000
METERS_PER_DEGREE = EARTH_RADIUS_METERS * radians(1)

# (lat, lng) in degrees.
Point = tuple[float, float]


def compute_distance_meters(
    from_lat: float, from_lng: float, to_lat: float, to_lng: float
) -> float:
    """Return the great-circle (haversine) distance between two WGS 84 points."""
    lat_term = sin(radians(to_lat - from_lat) / 2) ** 2
    lng_term = sin(radians(to_lng - from_lng) / 2) ** 2
    haversine = lat_term + cos(radians(from_lat)) * cos(radians(to_lat)) * lng_term
    return 2 * EARTH_RADIUS_METERS * asin(min(1.0, sqrt(haversine)))
