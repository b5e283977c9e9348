"""The files in content/text/<language>/, each shaped {record id: {field: text}}."""

import json
from collections.abc import Collection, Iterator
from pathlib import Path
from typing import Annotated, NamedTuple

from pydantic import RootModel, StringConstraints

from nadeuri.content.domains import Domain
from nadeuri.content.source import ContentSource, cache_by_source
from nadeuri.core.enums import Language
from nadeuri.core.schemas import LongText

TextRecords = dict[str, dict[str, str]]
TextFields = RootModel[
    dict[str, Annotated[LongText, StringConstraints(strip_whitespace=True, min_length=1)]]
]


class TextKey(NamedTuple):
    domain: Domain
    record_id: str
    field: str


class TextFile(NamedTuple):
    """`name` is the path below the language directory, such as places/seoul.json."""

    language: Language
    domain: Domain
    name: str

    @property
    def path(self) -> str:
        return f"text/{self.language}/{self.name}"

    def get_counterpart(self, language: Language) -> "TextFile":
        return self._replace(language=language)


@cache_by_source
def load_text_files(source: ContentSource) -> dict[TextFile, TextRecords]:
    return {
        text_file: _read_records(source, text_file.path) for text_file in _find_text_files(source)
    }


def load_language_texts(source: ContentSource, language: Language) -> dict[TextKey, str]:
    return {
        TextKey(text_file.domain, record_id, field): text
        for text_file, records in load_text_files(source).items()
        if text_file.language == language
        for record_id, fields in records.items()
        for field, text in fields.items()
    }


def load_domain_texts(source: ContentSource, domain: Domain, language: Language) -> TextRecords:
    return {
        record_id: fields
        for text_file, records in load_text_files(source).items()
        if (text_file.domain, text_file.language) == (domain, language)
        for record_id, fields in records.items()
    }


def check_english_texts(
    source: ContentSource, domain: Domain, record_ids: Collection[str], fields: Collection[str]
) -> None:
    """Check that English has `fields` for each of `record_ids`, and text for no other id."""
    english_records = load_domain_texts(source, domain, Language.EN)
    for record_id in record_ids:
        for field in fields:
            if field not in english_records.get(record_id, {}):
                source.report_problem(f"text/en/{domain}", record_id, field, "text is missing")
    for record_id in sorted(english_records.keys() - set(record_ids)):
        source.report_problem(
            f"text/en/{domain}", record_id, None, "no valid record has this id", blocks_import=False
        )


def write_json_file(path: Path, data: object) -> None:
    """Replace `path` atomically, in the format of all content files."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    document = json.dumps(data, ensure_ascii=False, indent=2) + "\n"
    temporary_path.write_text(document, encoding="utf-8", newline="\n")
    temporary_path.replace(path)


def _find_text_files(source: ContentSource) -> Iterator[TextFile]:
    for language in Language:
        prefix = f"text/{language}/"
        for domain in Domain:
            for pattern in (f"{domain}.json", f"{domain}/*.json"):
                for file in source.list_files(prefix + pattern):
                    yield TextFile(language, domain, file.removeprefix(prefix))


def _read_records(source: ContentSource, file: str) -> TextRecords:
    data = source.read_json(file)
    if not isinstance(data, dict):
        if data is not None:
            source.report_problem(file, None, None, "expected an object keyed by record id")
        return {}
    records = {}
    for record_id, item in data.items():
        if fields := source.validate_record(file, record_id, item, TextFields):
            records[record_id] = fields.root
    return records
