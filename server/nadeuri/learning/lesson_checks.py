"""Checks the references between units and letters, and each letter's vocabulary."""

import unicodedata
from collections.abc import Collection, Iterator

from nadeuri.content.source import ContentSource
from nadeuri.learning.files import LETTERS_FILE, UNITS_FILE
from nadeuri.learning.records import WRONG_OPTION_COUNT, Curriculum, Letter


def check_lessons(source: ContentSource, curriculum: Curriculum) -> None:
    listed_pairs = {
        (unit.id, letter_id) for unit in curriculum.units for letter_id in unit.letter_ids
    }
    letter_pairs = {(letter.unit_id, letter.id) for letter in curriculum.letters}
    for unit_id, letter_id in sorted(listed_pairs - letter_pairs):
        source.report_problem(
            UNITS_FILE, unit_id, "letterIds", f"{letter_id} is no letter of this unit"
        )
    for unit_id, letter_id in sorted(letter_pairs - listed_pairs):
        source.report_problem(
            LETTERS_FILE, letter_id, "unitId", f"{unit_id} does not list this letter"
        )
    letter_ids = {letter.id for letter in curriculum.letters}
    for letter in curriculum.letters:
        for field, message in _find_letter_problems(letter, letter_ids - {letter.id}):
            source.report_problem(LETTERS_FILE, letter.id, field, message)


def _find_letter_problems(letter: Letter, other_ids: Collection[str]) -> Iterator[tuple[str, str]]:
    references = {"confusableIds": letter.confusable_ids, "soundAlikeIds": letter.sound_alike_ids}
    for field, letter_ids in references.items():
        for letter_id in letter_ids:
            if letter_id not in other_ids:
                yield field, f"no other letter has the id {letter_id}"
    option_count = len(set(letter.confusable_ids) - set(letter.sound_alike_ids))
    if option_count < min(WRONG_OPTION_COUNT, len(other_ids)):
        yield "confusableIds", f"a quiz needs {WRONG_OPTION_COUNT} that are not in soundAlikeIds"
    for word in letter.vocabulary:
        jamo_names = map(_get_jamo_name, unicodedata.normalize("NFD", word.ko))
        if _get_jamo_name(letter.letter) not in jamo_names:
            yield "vocabulary", f"{word.ko} does not contain {letter.letter}"


def _get_jamo_name(character: str) -> str:
    """Return KIYEOK for ㄱ as a letter, as an initial and as a final."""
    return unicodedata.name(character).split()[-1]
