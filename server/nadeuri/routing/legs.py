"""Turns the steps of a path into the API's legs."""

from itertools import accumulate, pairwise
from typing import NamedTuple

import numpy as np

from nadeuri.core.enums import Language
from nadeuri.core.geometry import Point, compute_distance_meters
from nadeuri.routing.catchment import NO_STOP, Step
from nadeuri.routing.rides import find_ride_options
from nadeuri.routing.schemas import RideLeg, WalkLeg
from nadeuri.routing.search import PathFinder
from nadeuri.routing.visits import FREQUENCY_PERIOD_SECONDS
from nadeuri.transit.directions import find_headsign_stop
from nadeuri.transit.feed import Pattern, Route, Stop
from nadeuri.transit.presentation import build_stop
from nadeuri.transit.schemas import TransitStop
from nadeuri.transit.walking import DETOUR_FACTOR, round_to_minutes

INFREQUENT_HEADWAY_MINUTES = 30
MAX_ALTERNATIVE_COUNT = 5


class _Option(NamedTuple):
    route: Route
    pattern: Pattern
    visits: slice
    running_seconds: int
    headway_seconds: float


def build_legs(
    finder: PathFinder, steps: list[Step], ends: tuple[Point, Point], language: Language
) -> list[WalkLeg | RideLeg]:
    steps = _merge_walks(steps)
    # Rounding the elapsed time, and not each leg, makes the legs add up to the total.
    elapsed_minutes = map(round_to_minutes, accumulate((step.seconds for step in steps), initial=0))
    legs: list[WalkLeg | RideLeg] = []
    for step, (start, end) in zip(steps, pairwise(elapsed_minutes), strict=True):
        if step.is_ride:
            legs.append(_build_ride_leg(finder, step, end - start, language))
        elif end > start:
            legs.append(_build_walk_leg(finder.network.stops, step, end - start, ends, language))
    return legs


def _merge_walks(steps: list[Step]) -> list[Step]:
    merged = steps[:1]
    for step in steps[1:]:
        previous = merged[-1]
        if step.is_ride or previous.is_ride:
            merged.append(step)
        else:
            merged[-1] = Step(previous.from_stop, step.to_stop, previous.seconds + step.seconds)
    return merged


def _build_walk_leg(
    stops: list[Stop], step: Step, minutes: int, ends: tuple[Point, Point], language: Language
) -> WalkLeg:
    from_stop = None if step.from_stop == NO_STOP else stops[step.from_stop]
    to_stop = None if step.to_stop == NO_STOP else stops[step.to_stop]
    start = (from_stop.lat, from_stop.lng) if from_stop else ends[0]
    end = (to_stop.lat, to_stop.lng) if to_stop else ends[1]
    return WalkLeg(
        duration_minutes=minutes,
        distance_meters=round(compute_distance_meters(*start, *end) * DETOUR_FACTOR),
        to_name=to_stop.get_name(language) if to_stop else None,
        to_name_ko=to_stop.name_ko if to_stop else None,
    )


def _build_ride_leg(finder: PathFinder, step: Step, minutes: int, language: Language) -> RideLeg:
    options = _list_options(finder, step)
    best, route = options[0], options[0].route
    headway_minutes = round_to_minutes(1 / sum(1 / option.headway_seconds for option in options))
    labels = list(dict.fromkeys(option.route.get_label(language) for option in options))
    headsign_stop = _find_direction(finder, best)
    stops = _list_ridden_stops(finder, best, language)
    from_stop, to_stop = finder.network.stops[step.from_stop], finder.network.stops[step.to_stop]
    return RideLeg(
        mode=route.mode,
        duration_minutes=minutes,
        wait_minutes=max(minutes - round_to_minutes(best.running_seconds), 0),
        headway_minutes=headway_minutes,
        is_headway_estimated=any(option.pattern.is_headway_estimated for option in options),
        is_infrequent=headway_minutes >= INFREQUENT_HEADWAY_MINUTES,
        route_id=route.id,
        route_name=route.get_name(language),
        route_name_ko=route.get_name(Language.KO),
        label=labels[0],
        color=route.color,
        direction=headsign_stop.get_name(language),
        direction_ko=headsign_stop.name_ko,
        is_express=best.pattern.is_express,
        alternative_labels=labels[1 : MAX_ALTERNATIVE_COUNT + 1],
        stop_count=len(stops) - 1,
        stops=stops,
        translations={
            subject.get_name(Language.KO): subject.get_translations()
            for subject in (route, headsign_stop, from_stop, to_stop)
        },
    )


def _list_options(finder: PathFinder, step: Step) -> list[_Option]:
    """Return the patterns worth boarding, starting with the one that is fastest by itself."""
    visits = finder.forward_index.visits
    options = []
    for start, end in find_ride_options(finder.forward_index, step.from_stop, step.to_stop):
        route, pattern = finder.patterns[visits.patterns[start]]
        running_seconds = int(visits.offsets_seconds[end] - visits.offsets_seconds[start])
        headway = FREQUENCY_PERIOD_SECONDS / int(visits.frequencies[start])
        options.append(_Option(route, pattern, slice(start, end + 1), running_seconds, headway))
    return sorted(options, key=lambda option: option.running_seconds + option.headway_seconds / 2)


def _find_direction(finder: PathFinder, option: _Option) -> Stop:
    patterns = finder.forward_index.visits.patterns
    first_visit = int(np.searchsorted(patterns, patterns[option.visits.start]))
    boarding_index = option.visits.start - first_visit
    return find_headsign_stop(finder.network.feed, option.route, option.pattern, boarding_index)


def _list_ridden_stops(
    finder: PathFinder, option: _Option, language: Language
) -> list[TransitStop]:
    visits = finder.forward_index.visits
    offsets = visits.offsets_seconds[option.visits].tolist()
    return [
        build_stop(finder.network.stops[stop], offset - offsets[0], language)
        for stop, offset in zip(visits.stops[option.visits].tolist(), offsets, strict=True)
    ]
