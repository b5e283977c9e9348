"""Filters, searches and orders the list of routes."""

import re
import unicodedata
from collections.abc import Iterable
from typing import NamedTuple

import numpy as np

from nadeuri.core.enums import Language, Region
from nadeuri.core.schemas import Page
from nadeuri.transit.directions import find_route_ends
from nadeuri.transit.feed import Route, Stop, TransitMode
from nadeuri.transit.network import IntArray, TransitNetwork
from nadeuri.transit.presentation import build_badge, describe_ends
from nadeuri.transit.regions import find_region_route_ids
from nadeuri.transit.schemas import TransitRouteQuery, TransitRouteSummary

_SEARCH_LANGUAGES = (Language.KO, Language.EN, Language.JA, Language.ZH_HANS, Language.ZH_HANT)
_GENERIC_WORDS = re.compile(r"\b(bus|station)\b|(?<=\d)번( ?버스)?$|(?<=..)역$")
# Thai and Nepali keyboards type their own digits.
_NON_ASCII_DIGIT = re.compile(r"[^\D0-9]")
# A hyphen before a digit is significant: bus 7-1 is not bus 71.
_IGNORED_CHARACTERS = re.compile(r"[^\w-]|-(?!\d)")


class _Entry(NamedTuple):
    """Each `*_keys` value holds search keys between newlines."""

    route: Route
    ends: tuple[Stop, ...]
    stop_indexes: IntArray
    name_keys: str
    stop_keys: str


class RouteIndex:
    def __init__(self, network: TransitNetwork) -> None:
        self._network = network
        routes = sorted(network.feed.routes.values(), key=_get_sort_key)
        self._entries = [_build_entry(network, route) for route in routes]
        self._modes = np.array([route.mode for route in routes])
        route_ids = [route.id for route in routes]
        self._region_masks = {
            region: np.isin(route_ids, list(find_region_route_ids(network, region)))
            for region in Region
        }
        stop_indexes = [entry.stop_indexes for entry in self._entries]
        self._all_stop_indexes = np.concatenate([np.empty(0, np.int64), *stop_indexes])
        self._stop_range_starts = np.cumsum([0, *map(len, stop_indexes)])[:-1]

    def list_routes(self, query: TransitRouteQuery) -> Page[TransitRouteSummary]:
        """Order by match quality, then by distance, then by mode, region and number."""
        indexes = self._sort_by_distance(query)
        if query.mode:
            indexes = indexes[self._modes[indexes] == query.mode.value]
        if query.region:
            indexes = indexes[self._region_masks[query.region][indexes]]
        entries = _search_entries([self._entries[index] for index in indexes.tolist()], query.q)
        page_entries = entries[query.offset : query.offset + query.limit]
        items = [self._build_summary(entry, query) for entry in page_entries]
        return Page(items=items, total_count=len(entries))

    def _sort_by_distance(self, query: TransitRouteQuery) -> IntArray:
        if query.lat is None or query.lng is None:
            return np.arange(len(self._entries))
        proximities = self._network.compute_proximities(query.lat, query.lng)
        nearest = np.maximum.reduceat(proximities[self._all_stop_indexes], self._stop_range_starts)
        return np.argsort(-nearest, kind="stable")

    def _build_summary(self, entry: _Entry, query: TransitRouteQuery) -> TransitRouteSummary:
        distance_meters, stop_name = None, None
        if query.lat is not None and query.lng is not None:
            network = self._network
            distances = network.compute_distances_meters(query.lat, query.lng, entry.stop_indexes)
            distance_meters = round(distances.min())
            stop_name = network.stops[entry.stop_indexes[distances.argmin()]].get_name(query.lang)
        return TransitRouteSummary(
            **vars(build_badge(entry.route, query.lang)),
            description=describe_ends(entry.ends, query.lang),
            distance_meters=distance_meters,
            nearest_stop_name=stop_name,
        )


def _get_sort_key(route: Route) -> tuple[bool, int, str]:
    region_index = min(map(list(Region).index, route.regions), default=len(Region))
    padded_name = re.sub(r"\d+", lambda match: match[0].zfill(6), route.short_name)
    return route.mode is TransitMode.BUS, region_index, padded_name


def _build_entry(network: TransitNetwork, route: Route) -> _Entry:
    ends = find_route_ends(network.feed, route)
    stop_indexes = [network.stop_indexes[stop_id] for stop_id in route.list_stop_ids()]
    is_bus = route.mode is TransitMode.BUS
    searched_stops = ends if is_bus else [network.stops[index] for index in stop_indexes]
    names = [*map(route.get_name, Language), *map(route.get_label, _SEARCH_LANGUAGES)]
    stop_names = (name for stop in searched_stops for name in map(stop.get_name, _SEARCH_LANGUAGES))
    return _Entry(route, ends, np.array(stop_indexes), _join_keys(names), _join_keys(stop_names))


def _join_keys(names: Iterable[str]) -> str:
    return "\n".join(["", *map(_build_search_key, set(names)), ""])


def _build_search_key(text: str) -> str:
    folded_text = unicodedata.normalize("NFKC", text).casefold().strip()
    folded_text = _NON_ASCII_DIGIT.sub(lambda match: str(int(match[0])), folded_text)
    return _IGNORED_CHARACTERS.sub("", _GENERIC_WORDS.sub("", folded_text))


def _search_entries(entries: list[_Entry], text: str) -> list[_Entry]:
    """Rank exact names first, then prefixes, other parts of a name, and stop names."""
    key = _build_search_key(text)
    if not key:
        return entries
    exact_key, prefix_key = f"\n{key}\n", f"\n{key}"
    return sorted(
        (entry for entry in entries if key in entry.name_keys or key in entry.stop_keys),
        key=lambda entry: (
            exact_key not in entry.name_keys,
            prefix_key not in entry.name_keys,
            key not in entry.name_keys,
        ),
    )
