from fastapi import APIRouter

from nadeuri.core.database import SessionDep
from nadeuri.core.enums import Language, Region, Season
from nadeuri.core.schemas import Page, ShortText
from nadeuri.themes import service
from nadeuri.themes.records import ThemeKind
from nadeuri.themes.schemas import SignatureRoute, SignatureRouteDetail, Theme, ThemeDetail

router = APIRouter(tags=["collections"])


@router.get("/themes")
def list_themes(
    session: SessionDep,
    lang: Language = Language.EN,
    kind: ThemeKind | None = None,
    season: Season | None = None,
) -> Page[Theme]:
    return Page[Theme].from_items(service.list_themes(session, lang, kind, season))


@router.get("/themes/{theme_id}")
def get_theme(
    theme_id: ShortText, session: SessionDep, lang: Language = Language.EN
) -> ThemeDetail:
    return service.get_theme(session, theme_id, lang)


@router.get("/signature-routes")
def list_signature_routes(
    session: SessionDep, lang: Language = Language.EN, region: Region | None = None
) -> Page[SignatureRoute]:
    return Page[SignatureRoute].from_items(service.list_routes(session, lang, region))


@router.get("/signature-routes/{route_id}")
def get_signature_route(
    route_id: ShortText, session: SessionDep, lang: Language = Language.EN
) -> SignatureRouteDetail:
    return service.get_route(session, route_id, lang)
