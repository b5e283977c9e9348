from itertools import pairwise, permutations

import pytest

from nadeuri.content.source import ContentSource
from nadeuri.core.enums import Region, Season
from nadeuri.core.geometry import compute_distance_meters
from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY
from nadeuri.places import content as place_content
from nadeuri.themes.content import load_content

# Leaves room for a stop whose time of day is fixed, such as lunch or a sunset.
MAX_DETOUR_RATIO = 1.5


@pytest.fixture(scope="module")
def source():
    return ContentSource(DEFAULT_CONTENT_DIRECTORY)


def measure_path_meters(places):
    return sum(
        compute_distance_meters(start.lat, start.lng, end.lat, end.lng)
        for start, end in pairwise(places)
    )


@pytest.mark.parametrize("kind", ["season", "tv"])
def test_every_season_has_themes(source, kind):
    themes = load_content(source).themes

    assert {theme.season for theme in themes if theme.kind == kind} == set(Season)


def test_every_region_has_a_route(source):
    assert {route.region for route in load_content(source).routes} == set(Region)


def test_routes_are_close_to_their_shortest_order(source):
    places = {entry.record.id: entry.record for entry in place_content.load_content(source)}
    for route in load_content(source).routes:
        stops = [places[place_id] for place_id in route.ordered_place_ids]
        shortest_meters = min(map(measure_path_meters, permutations(stops)))

        assert measure_path_meters(stops) <= MAX_DETOUR_RATIO * shortest_meters, route.id
