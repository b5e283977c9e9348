"""The recording script: each distinct spoken text once, with the file name to save it under."""

import csv
from collections import defaultdict
from pathlib import Path

from nadeuri.audio.files import load_clips
from nadeuri.audio.records import ClipOrigin
from nadeuri.content.domains import Domain
from nadeuri.content.sheet_format import escape_formula
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import load_domain_texts
from nadeuri.core.enums import Language
from nadeuri.core.errors import InputFileError
from nadeuri.learning.files import load_curriculum
from nadeuri.learning.records import SpokenItem

SCRIPT_COLUMNS = ("file", "text", "pronounced", "romanization", "meaning")

# The items that are spelled and pronounced alike, and so share one recording.
ScriptLine = tuple[SpokenItem, ...]


def list_script_lines(source: ContentSource) -> list[ScriptLine]:
    items_by_text = defaultdict(list)
    for item in load_curriculum(source).iterate_spoken_items():
        items_by_text[item.ko, item.pronounced].append(item)
    return [tuple(items) for items in items_by_text.values()]


def build_script_rows(source: ContentSource, include_recorded: bool) -> list[list[str]]:
    meanings = {
        record_id: fields.get("translation", "")
        for domain in (Domain.LESSONS, Domain.PHRASES, Domain.DIALOGUES)
        for record_id, fields in load_domain_texts(source, domain, Language.EN).items()
    }
    clips = load_clips(source).values()
    recorded_texts = {clip.id: clip.pronounced for clip in clips if clip.origin == ClipOrigin.HUMAN}
    items = [
        line[0]
        for line in list_script_lines(source)
        if include_recorded or any(recorded_texts.get(item.id) != item.pronounced for item in line)
    ]
    source.raise_blocking_problems()
    return [
        [f"{item.id}.wav", item.ko, item.pronounced, item.romanization, meanings.get(item.id, "")]
        for item in items
    ]


def write_script(path: Path, rows: list[list[str]]) -> None:
    if path.suffix.lower() != ".csv":
        raise InputFileError(f"{path}: expected the extension .csv")
    try:
        with path.open("x", encoding="utf-8-sig", newline="") as file:
            csv.writer(file).writerows(map(escape_formula, row) for row in [SCRIPT_COLUMNS, *rows])
    except OSError as error:
        raise InputFileError(f"{path}: {error.strerror}") from error
