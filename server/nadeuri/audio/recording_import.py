"""Imports a delivery of recordings: all of it or, if any file is bad, none of it."""

from collections import defaultdict
from concurrent.futures import ThreadPoolExecutor
from typing import NamedTuple

from pydantic import ValidationError

from nadeuri.audio.codec import AudioTooLongError, UnreadableAudioError
from nadeuri.audio.files import EncodedClip, load_clips, write_clips
from nadeuri.audio.mastering import build_clip
from nadeuri.audio.records import ClipCredit
from nadeuri.audio.script import ScriptLine, list_script_lines
from nadeuri.audio.takes import Take
from nadeuri.content.source import ContentSource
from nadeuri.core.errors import InputFileError


class ImportResult(NamedTuple):
    recording_count: int
    clip_count: int
    skip_messages: list[str]


def import_takes(source: ContentSource, takes: list[Take]) -> ImportResult:
    lines = list_script_lines(source)
    load_clips(source)
    source.raise_blocking_problems()
    takes_by_line, skip_messages = _match_takes(takes, lines)
    if not takes_by_line:
        raise InputFileError("\n".join([*skip_messages, "No file matches a line of the script."]))
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(_build_clips, *entry) for entry in takes_by_line.items()]
    clips, problems = [], []
    for future in futures:
        try:
            clips += future.result()
        except InputFileError as error:
            problems.append(str(error))
    if problems:
        raise InputFileError("\n".join([*problems, "Nothing was imported."]))
    write_clips(source, clips)
    return ImportResult(len(takes_by_line), len(clips), skip_messages)


def _match_takes(
    takes: list[Take], lines: list[ScriptLine]
) -> tuple[dict[ScriptLine, Take], list[str]]:
    lines_by_label, lines_by_syllables = defaultdict(list), defaultdict(list)
    for line in lines:
        for label in (line[0].ko, *(item.id for item in line)):
            lines_by_label[label].append(line)
        lines_by_syllables[_remove_punctuation(line[0].ko)].append(line)

    takes_by_line: dict[ScriptLine, Take] = {}
    skip_messages = []
    for take in takes:
        matches = lines_by_label[take.label] or lines_by_syllables[_remove_punctuation(take.label)]
        if not matches:
            reason = f"no spoken item has the id or text {take.label!r}"
        elif len(matches) > 1:
            reason = f"name it by id, one of {', '.join(line[0].id for line in matches)}"
        elif matches[0] in takes_by_line:
            reason = f"{takes_by_line[matches[0]].path.name} is a take of the same line"
        else:
            takes_by_line[matches[0]] = take
            continue
        skip_messages.append(f"Skipped {take.path}: {reason}")
    return takes_by_line, skip_messages


def _remove_punctuation(text: str) -> str:
    return "".join(filter(str.isalnum, text))


def _build_clips(line: ScriptLine, take: Take) -> list[EncodedClip]:
    credit = _build_credit(take)
    try:
        with take.path.open("rb") as file:
            clip, data = build_clip(line[0], file, credit)
    except OSError as error:
        raise InputFileError(f"{take.path}: {error.strerror}") from error
    except (UnreadableAudioError, AudioTooLongError) as error:
        raise InputFileError(f"{take.path} {error}") from error
    return [EncodedClip(clip.model_copy(update={"id": item.id}), data) for item in line]


def _build_credit(take: Take) -> ClipCredit:
    try:
        return ClipCredit(speaker=take.speaker, license=take.license, source_url=take.source_url)
    except ValidationError as error:
        details = error.errors()[0]
        raise InputFileError(
            f"{take.path}: {details['loc'][0]}: {details['msg']}; "
            "set it in the manifest, or pass --speaker and --license"
        ) from error
