"""Compares a language with English. English is the fallback, so nothing here blocks an import."""

from collections.abc import Iterator

from nadeuri.content.language_checks import find_language_problem
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import (
    TextFile,
    TextKey,
    TextRecords,
    load_language_texts,
    load_text_files,
)
from nadeuri.core.enums import Language

# (record id, field, message)
Finding = tuple[str | None, str | None, str]


def check_translations(source: ContentSource, language: Language) -> None:
    text_files = load_text_files(source)
    korean_texts = load_language_texts(source, Language.KO)
    for text_file in sorted({text_file.get_counterpart(language) for text_file in text_files}):
        records = text_files.get(text_file, {})
        english_records = text_files.get(text_file.get_counterpart(Language.EN), {})
        for finding in (
            *_find_missing_texts(records, english_records),
            *_find_invalid_texts(text_file, records, english_records, korean_texts),
        ):
            source.report_problem(text_file.path, *finding, blocks_import=False)


def _find_missing_texts(records: TextRecords, english_records: TextRecords) -> Iterator[Finding]:
    if english_records and not records:
        yield None, None, f"all {len(english_records)} records are missing"
        return
    for record_id, english_fields in english_records.items():
        for field in english_fields:
            if field not in records.get(record_id, {}):
                yield record_id, field, "text is missing"


def _find_invalid_texts(
    text_file: TextFile,
    records: TextRecords,
    english_records: TextRecords,
    korean_texts: dict[TextKey, str],
) -> Iterator[Finding]:
    for record_id, fields in records.items():
        for field, text in fields.items():
            key = TextKey(text_file.domain, record_id, field)
            english_text = english_records.get(record_id, {}).get(field)
            if english_text is None:
                yield record_id, field, "English has no such text"
            elif message := find_language_problem(
                key, text_file.language, text, english_text, korean_texts.get(key)
            ):
                yield record_id, field, message
