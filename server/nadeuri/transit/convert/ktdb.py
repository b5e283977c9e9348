"""The Korea Transport Database's patterns: the lines without a timetable file, and transfers."""

import re
from collections.abc import Iterator
from itertools import accumulate
from typing import Self

from pydantic import Field, NonNegativeInt, PositiveInt, model_validator

from nadeuri.core.schemas import CamelModel, Latitude, Longitude
from nadeuri.transit.convert.rail_lines import RailLine, find_line
from nadeuri.transit.convert.stations import StationDirectory, build_stop_id
from nadeuri.transit.feed import Pattern, Stop, Transfer

KTDB_FILE_PATTERN = "capital_patterns*"
KTDB_TRACK_CODE = "KTDB"
RAIL_MODE = "rail"


class _Stop(CamelModel):
    id: str
    name: str
    lat: Latitude
    lng: Longitude


class _Pattern(CamelModel):
    name: str
    mode: str
    stops: list[str]
    seconds: list[NonNegativeInt]
    dwell_seconds: list[NonNegativeInt]
    wait_seconds: PositiveInt

    def find_line(self) -> RailLine | None:
        """Names read like `서울2호선(본선)<외선>`."""
        name = re.split("[(<]", self.name)[0].removeprefix("서울")
        return find_line(name) if self.mode == RAIL_MODE else None


class _Transfer(CamelModel):
    from_id: str = Field(alias="from")
    to_id: str = Field(alias="to")
    seconds: NonNegativeInt


class KtdbDocument(CamelModel):
    stops: list[_Stop]
    lines: list[_Pattern]
    transfers: list[_Transfer]

    @model_validator(mode="after")
    def check_patterns(self) -> Self:
        stop_ids = {stop.id for stop in self.stops}
        for index, pattern in enumerate(self.lines):
            if not stop_ids.issuperset(pattern.stops):
                raise ValueError(f"lines.{index} names a stop that is not in stops")
            if not len(pattern.stops) == len(pattern.dwell_seconds) == len(pattern.seconds) + 1:
                raise ValueError(f"lines.{index} needs a dwell per stop and a time per segment")
        return self

    def list_patterns(self, line: RailLine, stations: StationDirectory) -> Iterator[Pattern]:
        stops = {stop.id: stop for stop in self.stops}
        for pattern in self.lines:
            if pattern.find_line() is not line:
                continue
            called_stops = [
                Stop(stop.id, stop.name, round(stop.lat, 5), round(stop.lng, 5))
                for stop in (stops[stop_id] for stop_id in pattern.stops)
            ]
            stations.add_stations(KTDB_TRACK_CODE, called_stops)
            segments = zip(pattern.seconds, [0, *pattern.dwell_seconds[1:-1]], strict=True)
            yield Pattern(
                tuple(stations.resolve_stop(line, stop.name_ko).id for stop in called_stops),
                tuple(accumulate((running + dwell for running, dwell in segments), initial=0)),
                headway_seconds=2 * pattern.wait_seconds,
            )

    def list_transfers(self) -> Iterator[Transfer]:
        names = {stop.id: stop.name for stop in self.stops}
        stop_ids = {
            stop_id: build_stop_id(line, names[stop_id])
            for pattern in self.lines
            if (line := pattern.find_line())
            for stop_id in pattern.stops
        }
        for transfer in self.transfers:
            if transfer.from_id in stop_ids and transfer.to_id in stop_ids:
                from_id, to_id = stop_ids[transfer.from_id], stop_ids[transfer.to_id]
                yield Transfer(from_id, to_id, transfer.seconds)
