from sqlmodel import Session

from nadeuri.content.domains import Domain
from nadeuri.content.texts import get_domain_texts
from nadeuri.core.clock import get_korea_now, get_season
from nadeuri.core.enums import Language, Region, Season
from nadeuri.core.errors import NotFoundError
from nadeuri.places.catalog import get_place_catalog
from nadeuri.places.schemas import PlaceSummary
from nadeuri.places.summaries import build_place_summaries
from nadeuri.themes.catalog import get_route_records, get_theme_records
from nadeuri.themes.records import SCENE_FIELD_PREFIX, RouteRecord, ThemeKind, ThemeRecord
from nadeuri.themes.schemas import SignatureRoute, SignatureRouteDetail, Theme, ThemeDetail


class CollectionNotFoundError(NotFoundError):
    code = "collection_not_found"


def list_themes(
    session: Session, language: Language, kind: ThemeKind | None, season: Season | None
) -> list[Theme]:
    """Return the current season's themes, then the others, each in the editor's order."""
    current_season = get_season(get_korea_now().date())
    themes = [
        _build_theme(session, record, language)
        for record in get_theme_records(session).values()
        if kind in (None, record.kind) and season in (None, record.season)
    ]
    return sorted(themes, key=lambda theme: theme.season != current_season)


def get_theme(session: Session, theme_id: str, language: Language) -> ThemeDetail:
    record = get_theme_records(session).get(theme_id)
    if record is None:
        raise CollectionNotFoundError(f"No theme has id={theme_id!r}")
    theme = _build_theme(session, record, language)
    fields = get_domain_texts(session, Domain.THEMES)[theme_id].get_fields(language)
    scenes = {
        place_id: scene
        for place_id in record.place_ids
        if (scene := fields.get(SCENE_FIELD_PREFIX + place_id))
    }
    places = _list_places(session, theme.place_ids, language)
    return ThemeDetail(**dict(theme), places=places, scenes=scenes)


def list_routes(
    session: Session, language: Language, region: Region | None
) -> list[SignatureRoute]:
    return [
        _build_route(session, record, language)
        for record in get_route_records(session).values()
        if region in (None, record.region)
    ]


def get_route(session: Session, route_id: str, language: Language) -> SignatureRouteDetail:
    record = get_route_records(session).get(route_id)
    if record is None:
        raise CollectionNotFoundError(f"No signature route has id={route_id!r}")
    route = _build_route(session, record, language)
    places = _list_places(session, route.ordered_place_ids, language)
    return SignatureRouteDetail(**dict(route), places=places)


def _build_theme(session: Session, record: ThemeRecord, language: Language) -> Theme:
    text = get_domain_texts(session, Domain.THEMES)[record.id]
    return Theme(
        id=record.id,
        kind=record.kind,
        season=record.season,
        motif=record.motif,
        palette=record.palette,
        title=text.get_field("title", language),
        guide=text.get_field("guide", language),
        place_ids=list(record.place_ids),
    )


def _build_route(session: Session, record: RouteRecord, language: Language) -> SignatureRoute:
    text = get_domain_texts(session, Domain.ROUTES)[record.id]
    return SignatureRoute(
        id=record.id,
        region=record.region,
        motif=record.motif,
        title=text.get_field("title", language),
        guide=text.get_field("guide", language),
        ordered_place_ids=list(record.ordered_place_ids),
    )


def _list_places(session: Session, place_ids: list[str], language: Language) -> list[PlaceSummary]:
    places = get_place_catalog(session).find_places(place_ids)
    return build_place_summaries(session, places, language)
