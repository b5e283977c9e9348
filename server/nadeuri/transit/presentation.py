"""Builds the API's models of routes and stops in one language."""

from nadeuri.core.enums import Language
from nadeuri.transit.directions import find_headsign_stop, find_route_ends, find_turnaround_index
from nadeuri.transit.feed import Feed, Pattern, Route, Stop
from nadeuri.transit.schemas import (
    TransitPattern,
    TransitRouteBadge,
    TransitRouteDetail,
    TransitStop,
)

LOOP_DESCRIPTIONS = {
    Language.EN: "Circle line",
    Language.KO: "순환선",
    Language.JA: "環状線",
    Language.ZH_HANS: "环线",
    Language.ZH_HANT: "環狀線",
    Language.VI: "Tuyến vòng",
    Language.TH: "สายวงกลม",
    Language.FR: "Ligne circulaire",
    Language.DE: "Ringlinie",
    Language.ES: "Línea circular",
    Language.RU: "Кольцевая линия",
    Language.NE: "चक्रीय लाइन",
    Language.MN: "Тойрог шугам",
}


def build_badge(route: Route, language: Language) -> TransitRouteBadge:
    return TransitRouteBadge(
        id=route.id,
        mode=route.mode,
        name=route.get_name(language),
        name_ko=route.get_name(Language.KO),
        label=route.get_label(language),
        color=route.color,
    )


def build_stop(stop: Stop, offset_seconds: int, language: Language) -> TransitStop:
    return TransitStop(
        id=stop.id,
        name=stop.get_name(language),
        name_ko=stop.name_ko,
        lat=stop.lat,
        lng=stop.lng,
        offset_seconds=offset_seconds,
    )


def describe_ends(ends: tuple[Stop, ...], language: Language) -> str:
    if not ends:
        return LOOP_DESCRIPTIONS[language]
    return " \N{EN DASH} ".join(stop.get_name(language) for stop in ends)


def build_route_detail(feed: Feed, route: Route, language: Language) -> TransitRouteDetail:
    return TransitRouteDetail(
        **vars(build_badge(route, language)),
        description=describe_ends(find_route_ends(feed, route), language),
        patterns=[
            _build_pattern(feed, route, index, language)
            for index, pattern in enumerate(route.patterns)
            if not any(_is_short_turn(pattern, route, other) for other in route.patterns)
        ],
    )


def _is_short_turn(pattern: Pattern, route: Route, other: Pattern) -> bool:
    """Return whether `pattern` is a part of `other`, and so offers no additional ride."""
    if len(pattern.stop_ids) >= len(other.stop_ids) or pattern.stop_ids[0] not in other.stop_ids:
        return False
    stop_ids = other.stop_ids + other.stop_ids[1:] if route.is_loop(other) else other.stop_ids
    start_index = stop_ids.index(pattern.stop_ids[0])
    return stop_ids[start_index : start_index + len(pattern.stop_ids)] == pattern.stop_ids


def _build_pattern(feed: Feed, route: Route, index: int, language: Language) -> TransitPattern:
    pattern = route.patterns[index]
    headsign_stop = find_headsign_stop(feed, route, pattern, boarding_index=0)
    is_loop = route.is_loop(pattern)
    return TransitPattern(
        id=f"{route.id}-{index + 1}",
        headsign=headsign_stop.get_name(language),
        headsign_ko=headsign_stop.name_ko,
        is_loop=is_loop,
        is_express=pattern.is_express,
        turnaround_index=None if is_loop else find_turnaround_index(feed, pattern),
        stops=[
            build_stop(feed.stops[stop_id], offset, language)
            for stop_id, offset in zip(pattern.stop_ids, pattern.offsets_seconds, strict=True)
        ],
    )
