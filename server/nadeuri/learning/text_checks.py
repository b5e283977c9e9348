"""Checks that English has the text that each record of the curriculum needs."""

from collections.abc import Iterator

from nadeuri.content.domains import Domain
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import check_english_texts, load_domain_texts
from nadeuri.core.enums import Language
from nadeuri.learning.records import Curriculum, SpokenItem, WrongChoice

# Pairs of a record id and its required fields.
RequiredFields = Iterator[tuple[str, tuple[str, ...]]]


def check_texts(source: ContentSource, curriculum: Curriculum) -> None:
    for domain, fields_by_id in (
        (Domain.LESSONS, dict(_iterate_lesson_fields(curriculum))),
        (Domain.PHRASES, dict(_iterate_phrase_fields(curriculum))),
        (Domain.DIALOGUES, dict(_iterate_dialogue_fields(curriculum))),
    ):
        check_english_texts(source, domain, fields_by_id, fields=())
        english_records = load_domain_texts(source, domain, Language.EN)
        for record_id, fields in fields_by_id.items():
            for field in sorted(set(fields).difference(english_records.get(record_id, {}))):
                source.report_problem(f"text/en/{domain}", record_id, field, "text is missing")


def _iterate_lesson_fields(curriculum: Curriculum) -> RequiredFields:
    for unit in curriculum.units:
        yield f"unit-{unit.id}", ("title", "summary")
    for letter in curriculum.letters:
        yield letter.id, ("mnemonicTitle", "mnemonic", "notes")
        yield from _iterate_translations(letter.vocabulary)
    for lesson in curriculum.reading_lessons:
        yield lesson.id, ("title", "summary")
        yield from ((step.id, ("title", "body")) for step in lesson.steps)
        yield from _iterate_translations(lesson.list_spoken_items())
    for group in curriculum.word_groups:
        yield group.id, ("title", "summary")
        yield from _iterate_translations(group.words)


def _iterate_phrase_fields(curriculum: Curriculum) -> RequiredFields:
    for situation in curriculum.situations:
        yield f"situation-{situation.id}", ("title",)
        yield from _iterate_translations(situation.list_spoken_items())


def _iterate_dialogue_fields(curriculum: Curriculum) -> RequiredFields:
    for dialogue in curriculum.dialogues:
        yield dialogue.id, ("title", "setting", "partner")
        for turn in dialogue.turns:
            yield turn.id, ("translation", "goal")
            for choice in turn.choices:
                if isinstance(choice, WrongChoice):
                    yield choice.feedback_id, ("feedback",)


def _iterate_translations(items: list[SpokenItem]) -> RequiredFields:
    return ((item.id, ("translation",)) for item in items)
