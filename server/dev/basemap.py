"""Draws dev/map/basemap.json from content/. Run `python -m dev.basemap` after a transit update.

Bus routes stand in for streets, and the land around them for towns. The result is a sketch.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import pairwise
from statistics import median

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from dev.basemap_rivers import RIVERS
from nadeuri.content.domains import Domain
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import load_domain_texts, write_json_file
from nadeuri.core.enums import Language
from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY
from nadeuri.geo import content as geo_content
from nadeuri.geo.records import CenterRecord, ProvinceRecord
from nadeuri.geo.spatial import convert_to_degrees
from nadeuri.places import content as place_content
from nadeuri.places.enums import Category
from nadeuri.places.records import PlaceRecord
from nadeuri.transit import content as transit_content
from nadeuri.transit.feed import Feed, Route, Stop, TransitMode

OUTPUT_PATH = DEFAULT_CONTENT_DIRECTORY.parent / "dev" / "map" / "basemap.json"
UNITS_PER_DEGREE = 10_000
# A longer hop between bus stops follows an expressway.
MAX_STREET_SEGMENT_METERS = 2200
MAX_TOWN_SEGMENT_METERS = 750
MAX_URBAN_RADIUS_METERS = 1000
# A larger area that streets enclose can be a bay.
MAX_HILL_WIDTH_METERS = 2000
GREEN_CATEGORIES = {Category.PARK, Category.GARDEN, Category.MOUNTAIN, Category.PALACE}


def encode_layer(geometry: BaseGeometry, tolerance_meters: float = 12) -> str:
    """Return the lines, rings and points of `geometry` as "lng lat Δlng Δlat …;…"."""
    shapes = []
    for part in shapely.get_parts(geometry.simplify(convert_to_degrees(tolerance_meters))):
        for line in shapely.get_rings(part) if isinstance(part, shapely.Polygon) else [part]:
            units = np.rint(shapely.get_coordinates(line) * UNITS_PER_DEGREE).astype(int)
            shapes.append(" ".join(map(str, np.diff(units, axis=0, prepend=0).ravel())))
    return ";".join(shapes)


def buffer_by_meters(geometry: BaseGeometry, *distances_meters: float) -> BaseGeometry:
    for distance_meters in distances_meters:
        geometry = geometry.buffer(convert_to_degrees(distance_meters), quad_segs=6)
    return geometry


def fill_small_holes(geometry: BaseGeometry) -> BaseGeometry:
    max_area = convert_to_degrees(MAX_HILL_WIDTH_METERS) ** 2
    holes = [
        shapely.Polygon(ring) for part in shapely.get_parts(geometry) for ring in part.interiors
    ]
    return shapely.union_all([geometry, *(hole for hole in holes if hole.area <= max_area)])


def build_disks(
    points: Iterable[Stop | PlaceRecord | CenterRecord], radius_meters: float
) -> BaseGeometry:
    centers = (shapely.Point(point.lng, point.lat) for point in points)
    return shapely.union_all([buffer_by_meters(center, radius_meters) for center in centers])


def list_segments(feed: Feed, routes: Iterable[Route]) -> list[tuple[Stop, Stop]]:
    id_pairs = {
        tuple(sorted(pair))
        for route in routes
        for pattern in route.patterns
        if not pattern.is_express
        for pair in pairwise(pattern.stop_ids)
    }
    return [(feed.stops[first], feed.stops[second]) for first, second in sorted(id_pairs)]


def build_rail_line(feed: Feed, routes: Iterable[Route]) -> BaseGeometry:
    lines = [[(stop.lng, stop.lat) for stop in pair] for pair in list_segments(feed, routes)]
    return shapely.line_merge(shapely.MultiLineString(lines))


def build_streets(feed: Feed, max_segment_meters: float) -> BaseGeometry:
    buses = (route for route in feed.routes.values() if route.mode is TransitMode.BUS)
    segments = list_segments(feed, buses)
    junctions = merge_nearby_stops(
        list({stop.id: stop for pair in segments for stop in pair}.values())
    )
    tree = shapely.STRtree([shapely.Point(position) for position in junctions.values()])
    position_pairs = {
        tuple(sorted((junctions[first.id], junctions[second.id])))
        for first, second in segments
        if first.compute_distance_meters(second) <= max_segment_meters
    }
    # A hop with another junction near its midpoint skips stops, and would cut across blocks.
    lines = [
        line
        for line in map(shapely.LineString, sorted(position_pairs))
        if line.length and not tree.query(line.centroid, "dwithin", line.length * 0.3).size
    ]
    return shapely.line_merge(shapely.MultiLineString(lines))


def merge_nearby_stops(stops: Sequence[Stop]) -> dict[str, tuple[float, float]]:
    """Give the stops on both sides of a street one position, so that it is drawn once."""
    points = [shapely.Point(stop.lng, stop.lat) for stop in stops]
    tree = shapely.STRtree(points)
    positions: dict[str, tuple[float, float]] = {}
    for stop, point in zip(stops, points, strict=True):
        if stop.id in positions:
            continue
        indexes = tree.query(point, "dwithin", convert_to_degrees(150))
        group = [index for index in indexes if stops[index].id not in positions]
        center = shapely.MultiPoint([points[index] for index in group]).centroid
        positions.update({stops[index].id: (center.x, center.y) for index in group})
    return positions


def build_rivers() -> BaseGeometry:
    courses = [
        buffer_by_meters(shapely.from_wkt(f"LINESTRING ({course})"), width * 4, width * -3.5)
        for width, course in RIVERS.values()
    ]
    return shapely.union_all(courses)


def build_labels(source: ContentSource, provinces: Iterable[ProvinceRecord]) -> list[str]:
    """Return "text|lat|lng|minimum zoom" rows, with the largest areas first."""
    texts = load_domain_texts(source, Domain.GEO, Language.EN)
    groups: dict[tuple[float, str, str], list[CenterRecord]] = defaultdict(list)
    for province in provinces:
        for center in province.centers:
            *districts, neighborhood = center.area.split()
            groups[5, texts[province.id]["name"], province.id].append(center)
            for district in districts:
                name = texts[province.districts[district]]["name"]
                groups[10 if district.endswith("구") else 8, name, province.id].append(center)
            if center.radius_meters <= MAX_URBAN_RADIUS_METERS and neighborhood.endswith("동"):
                groups[13.5, neighborhood, province.id + center.area].append(center)
    return [
        f"{name.removesuffix(' Province').removesuffix(' County').removesuffix(' District')}"
        f"|{median(center.lat for center in centers):.4f}"
        f"|{median(center.lng for center in centers):.4f}|{min_zoom}"
        for (min_zoom, name, _), centers in sorted(groups.items())
    ]


def build_ground_layers(source: ContentSource, streets: BaseGeometry) -> dict[str, str]:
    provinces = geo_content.load_content(source)
    places = [entry.record for entry in place_content.load_content(source)]
    urban_centers = [
        center
        for province in provinces.values()
        for center in province.centers
        if center.area.endswith("동") and 250 < center.radius_meters <= MAX_URBAN_RADIUS_METERS
    ]
    roadside = shapely.union_all(
        [buffer_by_meters(line, 160) for line in shapely.get_parts(streets)]
    )
    towns = buffer_by_meters(roadside | build_disks(urban_centers, 550), 380, -620, 240)
    # The map's coarse coastline lacks reclaimed land, which would leave streets in the sea.
    settled_land = shapely.union_all([towns, roadside, build_disks(places, 120)])
    greens = build_disks((place for place in places if place.category in GREEN_CATEGORIES), 330)
    parks = buffer_by_meters(greens - buffer_by_meters(streets & greens, 45), -70, 70)
    return {
        "settledLand": encode_layer(
            fill_small_holes(buffer_by_meters(settled_land, 350, -350)), 50
        ),
        "towns": encode_layer(towns, 25),
        "parks": encode_layer(parks & towns),
    }


def build_rail_layers(feed: Feed) -> dict[str, object]:
    routes_by_color: dict[str, list[Route]] = defaultdict(list)
    for route in feed.routes.values():
        if route.mode is TransitMode.SUBWAY:
            routes_by_color[f"#{route.color.removeprefix('#')}"].append(route)
    lines = {color: build_rail_line(feed, routes) for color, routes in routes_by_color.items()}
    stations = shapely.extract_unique_points(shapely.GeometryCollection(list(lines.values())))
    return {
        "rails": {color: encode_layer(line, 0) for color, line in lines.items()},
        "stations": encode_layer(stations),
    }


def write_basemap() -> None:
    source = ContentSource(DEFAULT_CONTENT_DIRECTORY)
    feed = transit_content.load_content(source) or Feed({}, {}, [])
    layers = {
        **build_ground_layers(source, build_streets(feed, MAX_TOWN_SEGMENT_METERS)),
        "rivers": encode_layer(build_rivers()),
        "streets": encode_layer(build_streets(feed, MAX_STREET_SEGMENT_METERS), 25),
        **build_rail_layers(feed),
        "labels": build_labels(source, geo_content.load_content(source).values()),
    }
    write_json_file(OUTPUT_PATH, layers)


if __name__ == "__main__":
    write_basemap()
