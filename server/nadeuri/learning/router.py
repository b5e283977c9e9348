from typing import Annotated

from fastapi import APIRouter, Query

from nadeuri.core.database import SessionDep
from nadeuri.core.enums import Language
from nadeuri.core.schemas import MAX_PAGE_SIZE, Limit, Offset, Page
from nadeuri.learning import service
from nadeuri.learning.schemas import ContentManifest, ContentPack, Lesson, Phrase

router = APIRouter(tags=["learning"])


@router.get("/lessons")
def list_lessons(session: SessionDep, lang: Language = Language.EN) -> Page[Lesson]:
    return Page[Lesson].from_items(service.list_lessons(session, lang))


@router.get("/phrases")
def list_phrases(
    session: SessionDep,
    lang: Language = Language.EN,
    situation_number: Annotated[int | None, Query(alias="situationId", ge=1)] = None,
    limit: Limit = MAX_PAGE_SIZE,
    offset: Offset = 0,
) -> Page[Phrase]:
    return service.list_phrases(session, lang, situation_number, limit, offset)


@router.get("/content/manifest")
def get_content_manifest(session: SessionDep) -> ContentManifest:
    """Tells an installed app whether the server has newer lessons, phrases, clips or text."""
    return service.get_manifest(session)


@router.get("/content/pack")
def get_content_pack(session: SessionDep, lang: Language = Language.EN) -> ContentPack:
    return service.build_content_pack(session, lang)
