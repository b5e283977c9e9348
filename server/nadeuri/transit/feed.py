"""A transit network as plain values, which the converter, GTFS and the database exchange."""

import sys
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator

from nadeuri.core.enums import Language, Region
from nadeuri.core.geometry import compute_distance_meters
from nadeuri.transit.names import (
    localize_name,
    localize_route_number,
    remove_parentheses,
    shorten_label,
)

DEFAULT_ROUTE_COLOR = "#3D5BAB"

# Patterns loaded from the database share one string per stop instead of holding one per visit.
StopId = Annotated[str, AfterValidator(sys.intern)]


class TransitMode(StrEnum):
    SUBWAY = "subway"
    BUS = "bus"


@dataclass(frozen=True, slots=True)
class Stop:
    id: str
    name_ko: str
    lat: float
    lng: float
    names: Mapping[str, str] = field(default_factory=dict)

    def get_name(self, language: Language) -> str:
        return localize_name(self.name_ko, self.names, language)

    def get_translations(self) -> dict[str, str]:
        """Return the English name, and the name of each language that has its own."""
        return {**self.names, Language.EN.value: self.get_name(Language.EN)}

    def compute_distance_meters(self, other: "Stop") -> float:
        return compute_distance_meters(self.lat, self.lng, other.lat, other.lng)


@dataclass(frozen=True, slots=True)
class Pattern:
    """A stop sequence. `headway_seconds` is None without weekday daytime service."""

    stop_ids: tuple[StopId, ...]
    offsets_seconds: tuple[int, ...] = ()
    headway_seconds: int | None = None
    is_headway_estimated: bool = False
    is_express: bool = False
    no_pickup_indexes: tuple[int, ...] = ()
    no_drop_off_indexes: tuple[int, ...] = ()


@dataclass(frozen=True, slots=True)
class Route:
    """`names` translates `long_name`. A bus usually has only a `short_name`."""

    id: str
    mode: TransitMode
    short_name: str
    color: str
    patterns: tuple[Pattern, ...]
    regions: tuple[Region, ...] = ()
    long_name: str = ""
    names: Mapping[str, str] = field(default_factory=dict)

    def get_name(self, language: Language) -> str:
        if self._is_named_by_number():
            return localize_route_number(self.short_name, language)
        return localize_name(self.long_name, self.names, language)

    def get_translations(self) -> dict[str, str]:
        """Return the English name, and the name of each language that has its own."""
        names = {} if self._is_named_by_number() else self.names
        return {**names, Language.EN.value: self.get_name(Language.EN)}

    def _is_named_by_number(self) -> bool:
        return bool(self.short_name) and (self.mode is TransitMode.BUS or not self.long_name)

    def get_label(self, language: Language) -> str:
        label = localize_route_number(remove_parentheses(self.short_name), language)
        return shorten_label(label) or self.get_name(language)

    def is_loop(self, pattern: Pattern) -> bool:
        """A train continues past a repeated first stop; a bus ends its run there."""
        return self.mode is TransitMode.SUBWAY and pattern.stop_ids[0] == pattern.stop_ids[-1]

    def count_hourly_runs(self) -> float:
        headways = (pattern.headway_seconds for pattern in self.patterns)
        return sum(3600 / headway for headway in headways if headway)

    def list_stop_ids(self) -> list[str]:
        stop_ids = (stop_id for pattern in self.patterns for stop_id in pattern.stop_ids)
        return list(dict.fromkeys(stop_ids))


@dataclass(frozen=True, slots=True, order=True)
class Transfer:
    """The walk between two platforms, in either direction."""

    from_stop_id: str
    to_stop_id: str
    seconds: int


@dataclass(frozen=True, slots=True)
class Feed:
    stops: dict[str, Stop]
    routes: dict[str, Route]
    transfers: list[Transfer]

    def describe_size(self) -> str:
        pattern_count = sum(len(route.patterns) for route in self.routes.values())
        return f"{len(self.routes)} routes, {pattern_count} patterns, {len(self.stops)} stops"


def build_feed(
    stops: Mapping[str, Stop], routes: Iterable[Route], transfers: Iterable[Transfer] = ()
) -> Feed:
    """Assemble a feed without empty routes, and without the stops that no route serves."""
    routes_by_id = {route.id: route for route in routes if route.patterns}
    served_stops = {
        stop_id: stops[stop_id]
        for route in routes_by_id.values()
        for stop_id in route.list_stop_ids()
    }
    transfers_by_stops = {
        frozenset((transfer.from_stop_id, transfer.to_stop_id)): transfer
        for transfer in transfers
        if transfer.from_stop_id != transfer.to_stop_id
        and {transfer.from_stop_id, transfer.to_stop_id} <= served_stops.keys()
    }
    return Feed(served_stops, routes_by_id, sorted(transfers_by_stops.values()))
