"""Loads the curriculum from the content directory."""

from typing import TypeVar

from nadeuri.content.source import ContentSource, cache_by_source
from nadeuri.learning.records import (
    Curriculum,
    Dialogue,
    LessonUnit,
    Letter,
    ReadingLesson,
    Situation,
    WordGroup,
)

UNITS_FILE = "lessons/units.json"
LETTERS_FILE = "lessons/letters.json"
READING_FILE = "lessons/reading.json"
WORD_GROUPS_FILE = "lessons/reading-game.json"

RecordT = TypeVar("RecordT", Situation, Dialogue)


@cache_by_source
def load_curriculum(source: ContentSource) -> Curriculum:
    situations = _read_directory(source, "phrases", Situation)
    return Curriculum(
        units=source.read_records(UNITS_FILE, LessonUnit),
        letters=source.read_records(LETTERS_FILE, Letter),
        reading_lessons=source.read_records(READING_FILE, ReadingLesson),
        word_groups=source.read_records(WORD_GROUPS_FILE, WordGroup),
        situations=sorted(situations, key=lambda situation: situation.number),
        dialogues=_read_directory(source, "dialogues", Dialogue),
    )


def get_record_file(record: Situation | Dialogue) -> str:
    if isinstance(record, Situation):
        return f"phrases/{record.id}.json"
    return f"dialogues/{record.situation_id}.json"


def _read_directory(source: ContentSource, directory: str, model: type[RecordT]) -> list[RecordT]:
    records = []
    for file in source.list_files(f"{directory}/*.json"):
        if record := source.read_model(file, model):
            records.append(record)
            if file != (expected_file := get_record_file(record)):
                source.report_problem(file, record.id, None, f"belongs in {expected_file}")
    return records
