"""Fills the caches of a new process, whose first requests would otherwise do so under load."""

import logging

from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from nadeuri.content.cache import preload_indexes
from nadeuri.core.enums import Language
from nadeuri.places.markers import get_gzipped_markers
from nadeuri.scoring.references import load_features
from nadeuri.scoring.service import get_clip_index
from nadeuri.search.index import get_search_index

logger = logging.getLogger(__name__)


def warm_caches(engine: Engine) -> None:
    try:
        with Session(engine) as session:
            preload_indexes(session)
            for language in Language:
                get_search_index(session).get_summary_words(language)
                get_gzipped_markers(session, language)
            for clip in get_clip_index(session).clips.values():
                load_features(clip.data)
    except OperationalError:
        logger.warning("Database unavailable; the indexes will be built on first use")
