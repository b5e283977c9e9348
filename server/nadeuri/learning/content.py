from collections.abc import Iterator

from sqlmodel import Session

from nadeuri.content.domains import Domain
from nadeuri.content.rows import TableChanges, sync_rows
from nadeuri.content.source import ContentSource
from nadeuri.learning import files
from nadeuri.learning.dialogue_checks import check_dialogues
from nadeuri.learning.lesson_checks import check_lessons
from nadeuri.learning.models import CurriculumRow, ManifestRow
from nadeuri.learning.records import (
    Curriculum,
    Dialogue,
    Letter,
    ReadingLesson,
    Situation,
    WordGroup,
)
from nadeuri.learning.release import compute_content_digest, load_release
from nadeuri.learning.text_checks import check_texts

DOMAINS = (Domain.LESSONS, Domain.PHRASES, Domain.DIALOGUES)


def check_content(source: ContentSource) -> None:
    curriculum = files.load_curriculum(source)
    source.check_unique_ids(_iterate_ids(curriculum))
    _check_situations(source, curriculum.situations)
    check_lessons(source, curriculum)
    check_dialogues(source, curriculum)
    check_texts(source, curriculum)
    load_release(source)


def import_content(session: Session, source: ContentSource) -> list[TableChanges]:
    rows = [
        CurriculumRow(
            collection=collection,
            id=record.id,
            sort_index=index,
            record=record.model_dump(mode="json"),
        )
        for collection, records in files.load_curriculum(source)
        for index, record in enumerate(records)
    ]
    manifest = ManifestRow(
        version=load_release(source).version, digest=compute_content_digest(source)
    )
    return [
        sync_rows(session, CurriculumRow, rows),
        # An empty curriculum is never published, because it would replace every app's lessons.
        sync_rows(session, ManifestRow, [manifest] if rows else []),
    ]


def _iterate_ids(curriculum: Curriculum) -> Iterator[tuple[str, str]]:
    """Yield the file and id of every record and spoken item."""
    yield from ((files.UNITS_FILE, unit.id) for unit in curriculum.units)
    records: list[tuple[str, Letter | ReadingLesson | WordGroup | Situation | Dialogue]] = [
        *((files.LETTERS_FILE, letter) for letter in curriculum.letters),
        *((files.READING_FILE, lesson) for lesson in curriculum.reading_lessons),
        *((files.WORD_GROUPS_FILE, group) for group in curriculum.word_groups),
        *((files.get_record_file(situation), situation) for situation in curriculum.situations),
        *((files.get_record_file(dialogue), dialogue) for dialogue in curriculum.dialogues),
    ]
    for file, record in records:
        yield file, record.id
        yield from ((file, item.id) for item in record.list_spoken_items())


def _check_situations(source: ContentSource, situations: list[Situation]) -> None:
    ids_by_number: dict[int, str] = {}
    ids_by_text: dict[str, str] = {}
    for situation in situations:
        file = files.get_record_file(situation)
        if (first_id := ids_by_number.setdefault(situation.number, situation.id)) != situation.id:
            source.report_problem(file, situation.id, "number", f"duplicates that of {first_id}")
        for phrase in situation.phrases:
            if (first_id := ids_by_text.setdefault(phrase.ko, phrase.id)) != phrase.id:
                source.report_problem(file, phrase.id, "ko", f"duplicates that of {first_id}")
