"""Tells South Korea's land from the sea, without a coastline."""

from math import cos, radians

import shapely

from nadeuri.core.geometry import METERS_PER_DEGREE
from nadeuri.geo.centers import CenterIndex

# Neighborhoods are not round, so circles of their exact area would leave gaps along the coast.
LAND_RADIUS_RATIO = 1.4
# Shortens longitudes so that a circle in degrees is round at the country's mean latitude.
LONGITUDE_SCALE = cos(radians(36))


class LandEstimate:
    """The circles around all neighborhood centers, and whatever those circles enclose."""

    def __init__(self, centers: CenterIndex) -> None:
        coordinates = centers.coordinates
        points = shapely.points(coordinates.lngs * LONGITUDE_SCALE, coordinates.lats)
        radii_degrees = centers.radii_meters * LAND_RADIUS_RATIO / METERS_PER_DEGREE
        circles = shapely.union_all(shapely.buffer(points, radii_degrees, quad_segs=4))
        self._outlines = shapely.STRtree(
            [shapely.Polygon(part.exterior) for part in shapely.get_parts(circles)]
        )

    def contains_point(self, lat: float, lng: float) -> bool:
        point = shapely.Point(lng * LONGITUDE_SCALE, lat)
        return self._outlines.query(point, predicate="intersects").size > 0
