"""Derives the territory of other countries from the time zone boundaries that tzfpy ships.

Only the import runs this, because tzfpy's index would add 30 MB to every server process.
"""

from functools import cache

import shapely
from tzfpy import get_tz_polygon_geojson

from nadeuri.core.clock import KOREA_TIME_ZONE

# South Korea with its territorial waters, and the high seas to its west and east.
NON_FOREIGN_ZONES = (KOREA_TIME_ZONE.key, "Etc/GMT-8", "Etc/GMT-9")
SLIVER_DEGREES = 0.0001
WORLD_EXTENT = shapely.box(-180, -90, 180, 90)
EAST_ASIA_EXTENT = shapely.box(112, 21, 146, 52)


@cache
def build_foreign_territory_wkb() -> bytes:
    """Return other countries' land and territorial waters, and everything beyond East Asia."""
    zones = [shapely.from_geojson(get_tz_polygon_geojson(name)) for name in NON_FOREIGN_ZONES]
    # The buffer closes the slivers between zones that were simplified separately.
    non_foreign = shapely.union_all(shapely.make_valid(zones)).buffer(SLIVER_DEGREES, quad_segs=1)
    return (WORLD_EXTENT - (non_foreign & EAST_ASIA_EXTENT)).wkb
