"""Resolves the station names in timetables to one stop per line and station."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import replace

from nadeuri.core.romanization import romanize
from nadeuri.transit.convert.rail_lines import RailLine, build_station_key, load_rail_catalog
from nadeuri.transit.convert.sources import SourceFiles, SourceFormat
from nadeuri.transit.convert.station_names import StationNames, read_names
from nadeuri.transit.feed import Stop
from nadeuri.transit.names import remove_parentheses

STATIONS = SourceFormat(
    "kric_stations*",
    {
        "number": "역번호",
        "name": "역사명",
        "track_code": "노선번호",
        "en": "영문역사명",
        "lat": "역위도",
        "lng": "역경도",
    },
)
# Signs keep 역 on the stations that are named after a main-line railway station.
MAIN_LINE_STATION_NAMES = ("서울", "부산", "대전")


class StationDirectory:
    """`stops` collects the stations that `resolve_stop` has returned."""

    def __init__(self, files: SourceFiles) -> None:
        self.stops: dict[str, Stop] = {}
        self._resolved_stops: dict[tuple[str, str], Stop] = {}
        self._names = StationNames(files)
        self._tracks: dict[str, dict[str, Stop]] = defaultdict(dict)
        for record in files.read_records(STATIONS):
            lat, lng = record.get_position()
            station = Stop(record["number"], record.get_text("name"), lat, lng, read_names(record))
            self.add_stations(record.get_text("track_code"), [station])

    def add_stations(self, track_code: str, stations: Iterable[Stop]) -> None:
        for station in stations:
            self._tracks[track_code].setdefault(build_station_key(station.name_ko), station)

    def list_station_names(self, line: RailLine) -> list[str]:
        """Return the names on the line's first track, ordered by station number."""
        stations = sorted(self._tracks[line.track_codes[0]].values(), key=lambda stop: stop.id)
        return [station.name_ko for station in stations]

    def resolve_stop(self, line: RailLine, name: str) -> Stop:
        key = build_station_key(name)
        if (line.id, key) not in self._resolved_stops:
            stop = self._build_stop(line, self._find_station(line, key))
            self._resolved_stops[line.id, key] = self.stops[stop.id] = stop
        return self._resolved_stops[line.id, key]

    def _find_station(self, line: RailLine, key: str) -> Stop:
        for track_code in line.track_codes:
            if key in self._tracks[track_code]:
                return self._tracks[track_code][key]
        raise ValueError(f"{STATIONS.file_pattern} has no station {key!r} on {line.name_ko}")

    def _build_stop(self, line: RailLine, station: Stop) -> Stop:
        stop_id = build_stop_id(line, station.name_ko)
        name = remove_parentheses(station.name_ko).removesuffix("역")
        suffix = "역" if name in MAIN_LINE_STATION_NAMES else ""
        lat, lng = load_rail_catalog().station_positions.get(stop_id, (station.lat, station.lng))
        stop = Stop(stop_id, name + suffix, lat, lng, station.names)
        return replace(stop, names=self._names.find_names(line, stop))


def build_stop_id(line: RailLine, station_name: str) -> str:
    return f"{line.id}-{romanize(build_station_key(station_name)).lower()}"
