"""Compares a language with English. English is the fallback, so nothing here blocks an import."""

from collections.abc import Iterator

from nadeuri.content.language_checks import find_language_problem
from nadeuri.content.reviews import Reviews
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import (
    TextRecords,
    iterate_texts,
    load_language_texts,
    load_text_files,
)
from nadeuri.core.enums import Language

# (record id, field, message)
Finding = tuple[str | None, str | None, str]


def check_translations(source: ContentSource, language: Language) -> None:
    _check_completeness(source, language)
    _check_text_language(source, language)


def _check_completeness(source: ContentSource, language: Language) -> None:
    text_files = load_text_files(source)
    for text_file in sorted({text_file.get_counterpart(language) for text_file in text_files}):
        records = text_files.get(text_file, {})
        english_records = text_files.get(text_file.get_counterpart(Language.EN), {})
        for finding in _compare_records(records, english_records):
            source.report_problem(text_file.path, *finding, blocks_import=False)


def _compare_records(records: TextRecords, english_records: TextRecords) -> Iterator[Finding]:
    if english_records and not records:
        yield None, None, f"all {len(english_records)} records are missing"
        return
    for record_id in {**english_records, **records}:
        fields = records.get(record_id, {}).keys()
        english_fields = english_records.get(record_id, {}).keys()
        for field in sorted(english_fields - fields):
            yield record_id, field, "text is missing"
        for field in sorted(fields - english_fields):
            yield record_id, field, "English has no such text"


def _check_text_language(source: ContentSource, language: Language) -> None:
    english_texts = load_language_texts(source, Language.EN)
    korean_texts = load_language_texts(source, Language.KO)
    reviews = Reviews(source, language)
    for text_file, key, text in iterate_texts(source, language):
        english_text = english_texts.get(key)
        # A native speaker's review overrides the heuristics.
        if english_text is None or reviews.is_reviewed(key, english_text, text):
            continue
        message = find_language_problem(key, language, text, english_text, korean_texts.get(key))
        if message:
            source.report_problem(
                text_file.path, key.record_id, key.field, message, blocks_import=False
            )
