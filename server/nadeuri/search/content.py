"""Checks the search vocabulary. It has no table: all of it is text."""

from sqlmodel import Session

from nadeuri.content.domains import Domain
from nadeuri.content.rows import TableChanges
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import load_domain_texts
from nadeuri.core.enums import Language
from nadeuri.search.concepts import (
    MEANINGS_BY_RECORD_ID,
    NAME_PLACEHOLDER,
    NEAR_LABEL_RECORD_ID,
    SUFFIXES_RECORD_ID,
    Concept,
)

DOMAINS = (Domain.SEARCH,)
RECORD_IDS = {*MEANINGS_BY_RECORD_ID, SUFFIXES_RECORD_ID, NEAR_LABEL_RECORD_ID}


def check_content(source: ContentSource) -> None:
    for language in Language:
        for record_id, fields in load_domain_texts(source, Domain.SEARCH, language).items():
            if problem := _find_problem(language, record_id, fields.get("label")):
                source.report_problem(f"text/{language}/search.json", record_id, *problem)


def import_content(session: Session, source: ContentSource) -> list[TableChanges]:
    return []


def _find_problem(language: Language, record_id: str, label: str | None) -> tuple[str, str] | None:
    if record_id not in RECORD_IDS:
        return "id", "is not a concept, grammar or template id"
    is_template = record_id == NEAR_LABEL_RECORD_ID
    has_chip = is_template or isinstance(MEANINGS_BY_RECORD_ID.get(record_id), Concept)
    if label is None:
        return ("label", "text is missing") if has_chip and language == Language.EN else None
    if is_template and NAME_PLACEHOLDER not in label:
        return "label", f"must contain {NAME_PLACEHOLDER}"
    return None
