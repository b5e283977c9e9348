"""Builds a city's bus feed from its stop sequences."""

import re
from collections import defaultdict
from collections.abc import Mapping
from dataclasses import replace
from itertools import chain, groupby

from nadeuri.core.enums import Language, Region
from nadeuri.core.romanization import romanize
from nadeuri.transit.convert.bus_headways import assume_headway_seconds, read_published_headways
from nadeuri.transit.convert.bus_networks import BUS_NETWORKS, RARE_HEADWAY_MINUTES, BusNetwork
from nadeuri.transit.convert.running_times import estimate_offsets_seconds
from nadeuri.transit.convert.sources import SourceFiles
from nadeuri.transit.convert.tago import read_tago_records
from nadeuri.transit.feed import (
    DEFAULT_ROUTE_COLOR,
    Feed,
    Pattern,
    Route,
    Stop,
    TransitMode,
    build_feed,
)
from nadeuri.transit.names import is_pass_through, remove_parentheses
from nadeuri.transit.records import Record

# Seoul's bus file includes the river ferries.
FERRY_NAME_PREFIX = "한강버스"
# Busan spells out numbers, as in `2(i)-dong`, and joins two names with a period.
_NUMBER_READING = re.compile(r"(?<=\d)\([a-z]+\)")
_NAME_SEPARATOR = re.compile(r"(?<=[a-z])\.(?=[A-Z])|·")


def convert_buses(files: SourceFiles, region: Region) -> Feed:
    network = BUS_NETWORKS[region]
    sequences = _read_sequences(files, network)
    points = _build_points(files, region, sequences)
    headways = read_published_headways(files, network)
    routes: dict[str, Route] = {}
    for route_id, records in sorted(sequences.items()):
        number = records[0].get_text("number")
        pattern = _build_pattern(network, records, points, headways)
        if len(pattern.stop_ids) < 2 or number.startswith(FERRY_NAME_PREFIX):
            continue
        name = remove_parentheses(number) if network.groups_by_number else number
        key = _build_id(region, name if network.groups_by_number else route_id)
        route = routes.get(
            key, Route(key, TransitMode.BUS, name, DEFAULT_ROUTE_COLOR, (), (region,))
        )
        routes[key] = replace(route, patterns=(*route.patterns, pattern))
    return build_feed({point.id: point for point in points.values()}, routes.values())


def _build_id(region: Region, publisher_id: str) -> str:
    return "-".join([region, *re.findall(r"\w+", romanize(publisher_id).lower())])


def _read_sequences(files: SourceFiles, network: BusNetwork) -> dict[str, list[Record]]:
    """Return each route's records in travel order, from the first file that has the route."""
    records = chain(
        read_tago_records(files, network.tago_file_pattern),
        files.read_records(network.sequences) if network.sequences else (),
    )
    first_file_labels: dict[str, str] = {}
    routes: dict[str, dict[tuple[str, int], Record]] = defaultdict(dict)
    for record in records:
        route_id = record.get_text("route_id")
        if first_file_labels.setdefault(route_id, record.file_label) == record.file_label:
            key = (record["direction"], record.get_integer("sequence"))
            if key in routes[route_id]:
                raise record.build_error("sequence", "duplicates an earlier row of this route")
            routes[route_id][key] = record
    return {
        route_id: [rows[key] for key in sorted(rows)]
        for route_id, rows in routes.items()
        if route_id not in network.excluded_route_ids
    }


def _build_points(
    files: SourceFiles, region: Region, sequences: Mapping[str, list[Record]]
) -> dict[str, Stop]:
    """Return stops and pass-through points by publisher's id, except those of unknown position."""
    source = BUS_NETWORKS[region].positions
    position_records = {row["stop_id"]: row for row in files.read_records(source)} if source else {}
    points: dict[str, Stop] = {}
    for record in chain.from_iterable(sequences.values()):
        publisher_id, name = record.get_text("stop_id"), record.get_text("name")
        position_record = position_records.get(publisher_id) if source else record
        position = position_record.get_position() if position_record else None
        if position and publisher_id not in points:
            name_en = _clean_english_name(record.get_optional_text("name_en"))
            names = {Language.EN.value: name_en} if name_en else {}
            points[publisher_id] = Stop(_build_id(region, publisher_id), name, *position, names)
    return points


def _clean_english_name(name: str) -> str:
    return _NAME_SEPARATOR.sub(" · ", _NUMBER_READING.sub("", name))


def _build_pattern(
    network: BusNetwork,
    records: list[Record],
    points_by_id: Mapping[str, Stop],
    headways: Mapping[str, int | None],
) -> Pattern:
    # The stop at the far end can be listed once per direction.
    stop_ids = (stop_id for stop_id, _ in groupby(record["stop_id"] for record in records))
    points = [points_by_id[stop_id] for stop_id in stop_ids if stop_id in points_by_id]
    offsets = estimate_offsets_seconds(points, network.speed)
    indexes = [index for index, point in enumerate(points) if not is_pass_through(point.name_ko)]
    # Where a city publishes frequencies, the routes that it omits are the irregular ones.
    all_day_minutes = RARE_HEADWAY_MINUTES if headways else network.assumed_headway_minutes
    route_id = records[0]["route_id"]
    return Pattern(
        tuple(points[index].id for index in indexes),
        tuple(offsets[index] - offsets[indexes[0]] for index in indexes),
        headways.get(route_id, assume_headway_seconds(records[0], all_day_minutes)),
        is_headway_estimated=route_id not in headways,
    )
