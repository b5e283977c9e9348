"""Per-process indexes that every process rebuilds after an import, without a restart."""

from collections.abc import Callable
from functools import wraps
from threading import Lock
from typing import TypeVar
from uuid import UUID, uuid4

from sqlmodel import Session, select, update

from nadeuri.content.models import ContentVersion

IndexT = TypeVar("IndexT")

_SESSION_KEY = "content_version"
_index_getters: list[Callable[[Session], object]] = []


def get_content_version(session: Session) -> UUID:
    """Return the content version, which is queried once per session."""
    if _SESSION_KEY not in session.info:
        session.info[_SESSION_KEY] = session.exec(select(ContentVersion.version)).one()
    version: UUID = session.info[_SESSION_KEY]
    return version


def renew_content_version(session: Session) -> None:
    """Invalidate the cached indexes of all processes when `session` commits."""
    session.exec(update(ContentVersion).values(version=uuid4()))
    session.info.pop(_SESSION_KEY, None)


def cache_by_content_version(
    build_index: Callable[[Session], IndexT],
) -> Callable[[Session], IndexT]:
    """Call `build_index` once per content version. Requests share the result: never mutate it."""
    lock = Lock()
    cached: tuple[UUID, IndexT] | None = None

    @wraps(build_index)
    def get_index(session: Session) -> IndexT:
        nonlocal cached
        version = get_content_version(session)
        with lock:
            if cached is None or cached[0] != version:
                cached = (version, build_index(session))
            return cached[1]

    _index_getters.append(get_index)
    return get_index


def preload_indexes(session: Session) -> None:
    for get_index in _index_getters:
        get_index(session)
