"""The files in content/text/<language>/, each shaped {record id: {field: text}}."""

import json
import unicodedata
from collections import defaultdict
from collections.abc import Collection, Iterator
from pathlib import Path
from typing import Annotated, NamedTuple

from pydantic import AfterValidator, Field, RootModel, StringConstraints

from nadeuri.content.domains import Domain
from nadeuri.content.source import ContentSource, cache_by_source
from nadeuri.core.enums import Language

TextRecords = dict[str, dict[str, str]]
# Tab and line feed are the only control characters that both PostgreSQL and XLSX preserve.
PrintableText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=4000, pattern=r"^[^\x00-\x08\x0b-\x1f]*$"),
    AfterValidator(lambda text: unicodedata.normalize("NFC", text)),
]
TextFields = RootModel[dict[PrintableText, Annotated[PrintableText, Field(min_length=1)]]]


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


def get_reviews_file(language: Language) -> str:
    return f"text/{language}/reviews.json"


@cache_by_source
def load_text_files(source: ContentSource) -> dict[TextFile, TextRecords]:
    return {
        text_file: _read_records(source, text_file.path) for text_file in _find_text_files(source)
    }


def iterate_texts(
    source: ContentSource, language: Language
) -> Iterator[tuple[TextFile, TextKey, str]]:
    for text_file, records in load_text_files(source).items():
        if text_file.language == language:
            for record_id, fields in records.items():
                for field, text in fields.items():
                    yield text_file, TextKey(text_file.domain, record_id, field), text


def load_language_texts(source: ContentSource, language: Language) -> dict[TextKey, str]:
    return {key: text for _, key, text in iterate_texts(source, language)}


def load_domain_texts(source: ContentSource, domain: Domain, language: Language) -> TextRecords:
    return {
        record_id: fields
        for text_file, records in load_text_files(source).items()
        if (text_file.domain, text_file.language) == (domain, language)
        for record_id, fields in records.items()
    }


def check_text_files(source: ContentSource) -> None:
    """Report malformed text, files that would be ignored, and ids repeated within a domain."""
    files_and_ids = defaultdict(list)
    known_files = {get_reviews_file(language) for language in Language}
    for text_file, records in load_text_files(source).items():
        known_files.add(text_file.path)
        for record_id in records:
            files_and_ids[text_file.language, text_file.domain].append((text_file.path, record_id))
    for domain_files_and_ids in files_and_ids.values():
        source.check_unique_ids(domain_files_and_ids)
    for file in source.list_files("text/**/*.json"):
        if file not in known_files:
            message = "the path names no known language and domain"
            source.report_problem(file, None, None, message, blocks_import=False)


def check_english_texts(
    source: ContentSource, domain: Domain, record_ids: Collection[str], fields: Collection[str]
) -> None:
    """Check that English has `fields` for each of `record_ids`, and text for no other id."""
    english_records = load_domain_texts(source, domain, Language.EN)
    for record_id in dict.fromkeys([*record_ids, *english_records]):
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
