"""Reads the imported curriculum."""

from sqlmodel import Session, col, select

from nadeuri.content.cache import cache_by_content_version
from nadeuri.learning.models import CurriculumRow
from nadeuri.learning.records import Curriculum


@cache_by_content_version
def get_curriculum(session: Session) -> Curriculum:
    collections: dict[str, list[object]] = {name: [] for name in Curriculum.model_fields}
    for row in session.exec(select(CurriculumRow).order_by(col(CurriculumRow.sort_index))):
        collections[row.collection].append(row.record)
    return Curriculum.model_validate(collections)
