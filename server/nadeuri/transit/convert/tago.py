"""Flattens the transport ministry's TAGO route documents into one record per stop."""

from collections.abc import Iterator

from pydantic import BaseModel, ConfigDict

from nadeuri.transit.convert.sources import SourceFiles
from nadeuri.transit.records import Record

STOP_FIELDS = ("sequence", "stop_id", "name", "lat", "lng")
# Without this prefix, ids equal those in the province's own files.
GYEONGGI_ID_PREFIX = "GGB"


class _Route(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, str_strip_whitespace=True)

    routeid: str
    routeno: str
    routetp: str | None = None
    startvehicletime: str | None = None
    endvehicletime: str | None = None
    stops: list[list[str | None]]


class _Document(BaseModel):
    routes: list[_Route]


def read_tago_records(files: SourceFiles, file_pattern: str) -> Iterator[Record]:
    for path, document in files.read_documents(file_pattern, _Document):
        for route in document.routes:
            route_cells = {
                "route_id": route.routeid.removeprefix(GYEONGGI_ID_PREFIX),
                "number": route.routeno,
                "route_type": route.routetp or "",
                "first_time": _insert_colon(route.startvehicletime),
                "last_time": _insert_colon(route.endvehicletime),
            }
            label = f"{path}: route {route.routeid}"
            for number, values in enumerate(route.stops, start=1):
                cells = dict(zip(STOP_FIELDS, (value or "" for value in values), strict=False))
                cells["stop_id"] = cells.get("stop_id", "").removeprefix(GYEONGGI_ID_PREFIX)
                yield Record(label, number, route_cells | cells, {})


def _insert_colon(time: str | None) -> str:
    return f"{time[:-2]:0>2}:{time[-2:]:0>2}" if time else ""
