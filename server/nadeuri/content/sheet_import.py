"""Applies an edited translation sheet to the text files."""

import re
from copy import deepcopy
from pathlib import Path

from nadeuri.content.reviews import Reviews, compute_text_digest
from nadeuri.content.sheet_entries import SheetEntry, read_sheet_entries
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import (
    TextFile,
    TextKey,
    iterate_texts,
    load_text_files,
    write_json_file,
)
from nadeuri.core.enums import Language

# What is left of letters that the encoding chosen on saving could not represent.
LOST_CHARACTERS = re.compile(r"\ufffd|\?\?|[A-Za-z]\?[a-z]")


class SheetImport:
    """Applies every row in memory, and writes the files only if no row has a problem."""

    def __init__(self, source: ContentSource, sheet_path: Path) -> None:
        self.updated_count = 0
        self.reviewed_count = 0
        self.outdated_count = 0
        self._source = source
        self._sheet_path = sheet_path
        self._files = deepcopy(load_text_files(source))
        self._changed_files: set[TextFile] = set()
        self._english = {
            key: (text_file, text) for text_file, key, text in iterate_texts(source, Language.EN)
        }
        self._reviews = {language: Reviews(source, language) for language in Language}

    def apply_sheet(self) -> None:
        entries = self._remove_duplicates(read_sheet_entries(self._source, self._sheet_path))
        for entry in entries:
            if entry.key not in self._english:
                self._report_problem(entry, "id", "English has no text with this id and field")
            elif entry.translation:
                self._apply_entry(entry)
            elif entry.reviewed:
                self._report_problem(entry, "translation", "is empty but marked reviewed")
        self._source.raise_blocking_problems()
        for text_file in self._changed_files:
            write_json_file(self._source.directory / text_file.path, self._files[text_file])
        for language in {entry.language for entry in entries}:
            self._reviews[language].write_file()

    def _remove_duplicates(self, entries: list[SheetEntry]) -> list[SheetEntry]:
        first_entries: dict[tuple[Language, TextKey], SheetEntry] = {}
        for entry in entries:
            first = first_entries.setdefault((entry.language, entry.key), entry)
            if (first.translation, first.reviewed) != (entry.translation, entry.reviewed):
                self._report_problem(entry, "translation", f"contradicts row {first.row_number}")
        return list(first_entries.values())

    def _apply_entry(self, entry: SheetEntry) -> None:
        english_file, english_text = self._english[entry.key]
        text_file = english_file.get_counterpart(entry.language)
        stored_text = self._files.get(text_file, {}).get(entry.id, {}).get(entry.field, "")
        if entry.translation != stored_text:
            if entry.revision == compute_text_digest(entry.translation):
                # The cell is as exported, so the stored text is the newer one.
                self.outdated_count += 1
                return
            self._check_replacement(entry, stored_text)
            fields = self._files.setdefault(text_file, {}).setdefault(entry.id, {})
            fields[entry.field] = entry.translation
            self._changed_files.add(text_file)
            self.updated_count += 1
        # The review is of the English in the sheet, which may have been rewritten since.
        self._apply_review(entry, entry.english or english_text)

    def _check_replacement(self, entry: SheetEntry, stored_text: str) -> None:
        if entry.revision and entry.revision != compute_text_digest(stored_text):
            message = (
                f"the stored text changed to {stored_text!r} after the export; "
                "clear the row's revision to replace it"
            )
            self._report_problem(entry, "translation", message)
        if LOST_CHARACTERS.search(entry.translation):
            message = "characters were replaced by '?'; save the sheet as CSV UTF-8 or as XLSX"
            self._report_problem(entry, "translation", message)

    def _apply_review(self, entry: SheetEntry, english_text: str) -> None:
        reviews = self._reviews[entry.language]
        if entry.reviewed:
            reviews.add_review(entry.key, english_text, entry.translation)
            self.reviewed_count += 1
        elif entry.reviewed is False:
            reviews.remove_review(entry.key)

    def _report_problem(self, entry: SheetEntry, column: str, message: str) -> None:
        row_label = f"row {entry.row_number} ({'/'.join(entry.key)})"
        self._source.report_problem(str(self._sheet_path), row_label, column, message)
