"""Stores the text of all domains, and serves it from memory with English fallback."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass

from sqlmodel import Session, col, or_, select

from nadeuri.content.cache import cache_by_content_version
from nadeuri.content.domains import Domain
from nadeuri.content.models import ContentText
from nadeuri.content.rows import TableChanges, sync_rows
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import load_text_files
from nadeuri.core.enums import Language


@dataclass(frozen=True, slots=True)
class RecordText:
    """The text of one record, as {language: {field: text}}."""

    translations: Mapping[str, Mapping[str, str]]

    def get_field(self, field: str, language: Language) -> str:
        translation = self.translations.get(language, {}).get(field)
        return translation or self.translations[Language.EN][field]

    def get_fields(self, language: Language) -> dict[str, str]:
        return {**self.translations[Language.EN], **self.translations.get(language, {})}

    def get_all_languages(self, field: str) -> dict[Language, str]:
        return {language: self.get_field(field, language) for language in Language}


def get_domain_texts(session: Session, domain: Domain) -> Mapping[str, RecordText]:
    """Return the text of each record of `domain`, keyed by record id."""
    return _get_text_index(session).get(domain, {})


@cache_by_content_version
def _get_text_index(session: Session) -> Mapping[str, Mapping[str, RecordText]]:
    index: dict[str, dict[str, RecordText]] = defaultdict(dict)
    for row in session.exec(select(ContentText).order_by(col(ContentText.record_id))):
        index[row.domain][row.record_id] = RecordText(row.translations)
    return index


def import_texts(session: Session, source: ContentSource) -> TableChanges:
    records: dict[tuple[Domain, str], dict[str, dict[str, str]]] = defaultdict(dict)
    for text_file, file_records in load_text_files(source).items():
        for record_id, fields in file_records.items():
            records[text_file.domain, record_id][text_file.language] = fields
    rows = [
        ContentText(domain=domain, record_id=record_id, translations=translations)
        for (domain, record_id), translations in records.items()
        if Language.EN in translations
    ]
    # A place deleted from the files is archived, and saved trips still show its text.
    place_ids = [row.record_id for row in rows if row.domain == Domain.PLACES]
    scope = or_(col(ContentText.domain) != Domain.PLACES, col(ContentText.record_id).in_(place_ids))
    return sync_rows(session, ContentText, rows, scope)
