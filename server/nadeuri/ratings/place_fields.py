"""The rating fields of place replies."""

from collections.abc import Sequence
from typing import NamedTuple

from sqlmodel import Session


class PlaceRating(NamedTuple):
    rating_avg: float | None
    rating_count: int


def get_place_ratings(session: Session, place_ids: Sequence[str]) -> dict[str, PlaceRating]:
    """Return ratings by place id in one query. An unrated place may be omitted."""
    return {}
