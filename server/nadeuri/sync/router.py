from http import HTTPStatus

from fastapi import APIRouter

from nadeuri.auth.dependencies import CurrentUser
from nadeuri.core.database import SessionDep
from nadeuri.core.schemas import Slug
from nadeuri.sync import changes, progress
from nadeuri.sync.collections import SyncCollection
from nadeuri.sync.fields import Counter, WriteOriginQuery
from nadeuri.sync.memberships import add_member, remove_member
from nadeuri.sync.schemas import LearningProgress, Membership, SyncChanges
from nadeuri.sync.writes import begin_write

router = APIRouter(tags=["sync"])


@router.get("/sync/changes")
def list_changes(session: SessionDep, user: CurrentUser, cursor: Counter = 0) -> SyncChanges:
    return changes.list_changes(session, user.id, cursor)


@router.post("/progress/merge")
def merge_progress(
    body: LearningProgress, session: SessionDep, user: CurrentUser
) -> LearningProgress:
    return progress.merge_progress(session, user.id, body)


@router.put("/bookmarks/{place_id}", status_code=HTTPStatus.NO_CONTENT)
def add_bookmark(
    place_id: Slug,
    body: Membership,
    origin: WriteOriginQuery,
    session: SessionDep,
    user: CurrentUser,
) -> None:
    with begin_write(session, user.id, origin) as write:
        add_member(write, SyncCollection.BOOKMARKS, place_id, body)


@router.delete("/bookmarks/{place_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_bookmark(
    place_id: Slug, origin: WriteOriginQuery, session: SessionDep, user: CurrentUser
) -> None:
    with begin_write(session, user.id, origin) as write:
        remove_member(write, SyncCollection.BOOKMARKS, place_id)


@router.put("/favorite-phrases/{phrase_id}", status_code=HTTPStatus.NO_CONTENT)
def add_favorite_phrase(
    phrase_id: Slug,
    body: Membership,
    origin: WriteOriginQuery,
    session: SessionDep,
    user: CurrentUser,
) -> None:
    with begin_write(session, user.id, origin) as write:
        add_member(write, SyncCollection.FAVORITE_PHRASES, phrase_id, body)


@router.delete("/favorite-phrases/{phrase_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_favorite_phrase(
    phrase_id: Slug, origin: WriteOriginQuery, session: SessionDep, user: CurrentUser
) -> None:
    with begin_write(session, user.id, origin) as write:
        remove_member(write, SyncCollection.FAVORITE_PHRASES, phrase_id)
