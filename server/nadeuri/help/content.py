"""Checks the help content. Only the app reads it, so it has no table."""

from sqlmodel import Session

from nadeuri.content.domains import Domain
from nadeuri.content.rows import TableChanges
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import check_english_texts, load_domain_texts
from nadeuri.core.enums import Language
from nadeuri.core.schemas import ContentModel, RequiredText, Slug

DOMAINS = (Domain.HELP,)
HELP_FILE = "help/help.json"


class PhoneNumberRecord(ContentModel):
    id: Slug
    number: RequiredText
    is_emergency: bool


class CardLineRecord(ContentModel):
    id: Slug
    ko: RequiredText


class GuideRecord(ContentModel):
    id: Slug
    motif: Slug
    step_ids: tuple[Slug, ...]


class HelpRecord(ContentModel):
    phone_numbers: tuple[PhoneNumberRecord, ...]
    emergency_phrase_ids: tuple[Slug, ...]
    allergens: tuple[CardLineRecord, ...]
    diets: tuple[CardLineRecord, ...]
    allergy_warning: CardLineRecord
    diet_question: CardLineRecord
    guides: tuple[GuideRecord, ...]

    def list_text_ids(self) -> list[str]:
        card_lines = (*self.allergens, *self.diets, self.allergy_warning, self.diet_question)
        return [
            *(number.id for number in self.phone_numbers),
            *(line.id for line in card_lines),
            *(text_id for guide in self.guides for text_id in (guide.id, *guide.step_ids)),
        ]


def check_content(source: ContentSource) -> None:
    record = source.read_model(HELP_FILE, HelpRecord)
    if record is None:
        return
    text_ids = record.list_text_ids()
    source.check_unique_ids((HELP_FILE, text_id) for text_id in text_ids)
    check_english_texts(source, Domain.HELP, text_ids, fields=())
    references = {Domain.HELP: tuple(text_ids), Domain.PHRASES: record.emergency_phrase_ids}
    for domain, record_ids in references.items():
        english_texts = load_domain_texts(source, domain, Language.EN)
        for record_id in record_ids:
            if record_id not in english_texts:
                source.report_problem(HELP_FILE, record_id, "id", f"is not in text/en/{domain}")


def import_content(session: Session, source: ContentSource) -> list[TableChanges]:
    return []
