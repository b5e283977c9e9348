from collections import Counter
from collections.abc import Collection, Iterator, Sequence
from typing import NamedTuple

from sqlmodel import Session

from nadeuri.content.domains import Domain
from nadeuri.content.rows import TableChanges, sync_rows
from nadeuri.content.source import ContentSource, cache_by_source
from nadeuri.content.text_files import check_english_texts, load_domain_texts
from nadeuri.core.enums import Language
from nadeuri.places import content as place_content
from nadeuri.themes.models import CollectionRow, SignatureRouteRow, ThemeRow
from nadeuri.themes.records import SCENE_FIELD_PREFIX, RouteRecord, ThemeKind, ThemeRecord

DOMAINS = (Domain.THEMES, Domain.ROUTES)
THEMES_FILE = "collections/themes.json"
ROUTES_FILE = "collections/routes.json"
TEXT_FIELDS = ("title", "guide")


class CollectionContent(NamedTuple):
    themes: list[ThemeRecord]
    routes: list[RouteRecord]


@cache_by_source
def load_content(source: ContentSource) -> CollectionContent:
    return CollectionContent(
        source.read_records(THEMES_FILE, ThemeRecord), source.read_records(ROUTES_FILE, RouteRecord)
    )


def check_content(source: ContentSource) -> None:
    themes, routes = load_content(source)
    _check_themes(source, themes)
    _check_routes(source, routes)


def import_content(session: Session, source: ContentSource) -> list[TableChanges]:
    themes, routes = load_content(source)
    return [
        _import_records(session, ThemeRow, themes),
        _import_records(session, SignatureRouteRow, routes),
    ]


def _import_records(
    session: Session, model: type[CollectionRow], records: Sequence[ThemeRecord | RouteRecord]
) -> TableChanges:
    rows = [
        model(id=record.id, sort_index=index, record=record.model_dump(mode="json"))
        for index, record in enumerate(records)
    ]
    return sync_rows(session, model, rows)


def _check_themes(source: ContentSource, themes: list[ThemeRecord]) -> None:
    source.check_unique_ids((THEMES_FILE, theme.id) for theme in themes)
    check_english_texts(source, Domain.THEMES, [theme.id for theme in themes], TEXT_FIELDS)
    known_ids = place_content.load_place_ids(source)
    english_texts = load_domain_texts(source, Domain.THEMES, Language.EN)
    for theme in themes:
        for message in _find_reference_problems(theme.place_ids, known_ids):
            source.report_problem(THEMES_FILE, theme.id, "placeIds", message)
        for field, message in _find_theme_problems(theme, english_texts.get(theme.id, {})):
            source.report_problem(THEMES_FILE, theme.id, field, message)


def _check_routes(source: ContentSource, routes: list[RouteRecord]) -> None:
    source.check_unique_ids((ROUTES_FILE, route.id) for route in routes)
    check_english_texts(source, Domain.ROUTES, [route.id for route in routes], TEXT_FIELDS)
    known_ids = place_content.load_place_ids(source)
    regions = {entry.record.id: entry.region for entry in place_content.load_content(source)}
    for route in routes:
        messages = list(_find_reference_problems(route.ordered_place_ids, known_ids))
        messages += [
            f"{place_id} is in {regions[place_id]}, expected {route.region}"
            for place_id in route.ordered_place_ids
            if regions.get(place_id, route.region) != route.region
        ]
        for message in messages:
            source.report_problem(ROUTES_FILE, route.id, "orderedPlaceIds", message)


def _find_reference_problems(place_ids: Sequence[str], known_ids: set[str]) -> Iterator[str]:
    for place_id, count in Counter(place_ids).items():
        if place_id not in known_ids:
            yield f"{place_id} is unknown or archived"
        if count > 1:
            yield f"{place_id} is listed {count} times"


def _find_theme_problems(
    theme: ThemeRecord, text_fields: Collection[str]
) -> Iterator[tuple[str, str]]:
    if theme.kind != ThemeKind.THEME and theme.season is None:
        yield "season", f"is required for kind={theme.kind}"
    for place_id in theme.place_ids:
        if theme.kind == ThemeKind.TV and place_id not in theme.sources:
            yield "sources", f"has no source for the filming location {place_id}"
    for field in text_fields:
        place_id = field.removeprefix(SCENE_FIELD_PREFIX)
        if field.startswith(SCENE_FIELD_PREFIX) and place_id not in theme.place_ids:
            yield "placeIds", f"lacks {place_id}, which has the text field {field}"
