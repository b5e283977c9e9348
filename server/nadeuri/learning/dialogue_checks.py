"""Checks that every path through a dialogue uses existing phrases and reaches an end."""

from collections.abc import Collection, Iterator
from graphlib import CycleError, TopologicalSorter

from nadeuri.content.source import ContentSource
from nadeuri.learning.files import get_record_file
from nadeuri.learning.records import Curriculum, Dialogue, DialogueTurn


def check_dialogues(source: ContentSource, curriculum: Curriculum) -> None:
    situation_ids = {situation.id for situation in curriculum.situations}
    phrase_ids = {phrase.id for phrase in curriculum.list_phrases()}
    for dialogue in curriculum.dialogues:
        file = get_record_file(dialogue)
        if dialogue.situation_id not in situation_ids:
            source.report_problem(file, dialogue.id, "situationId", "no situation has this id")
        for message in _find_graph_problems(dialogue):
            source.report_problem(file, dialogue.id, "turns", message)
        for turn in dialogue.turns:
            for field, message in _find_turn_problems(turn, phrase_ids):
                source.report_problem(file, turn.id, field, message)


def _find_graph_problems(dialogue: Dialogue) -> Iterator[str]:
    next_ids = {turn.id: set(filter(None, turn.list_next_turn_ids())) for turn in dialogue.turns}
    referenced_ids = {dialogue.start_turn_id}.union(*next_ids.values())
    for turn_id in sorted(referenced_ids - next_ids.keys()):
        yield f"no turn has the id {turn_id}"
    for turn_id in sorted(next_ids.keys() - referenced_ids):
        yield f"no choice leads to {turn_id}"
    try:
        TopologicalSorter(next_ids).prepare()
    except CycleError as error:
        yield f"these turns form a cycle: {', '.join(error.args[1])}"


def _find_turn_problems(
    turn: DialogueTurn, phrase_ids: Collection[str]
) -> Iterator[tuple[str, str]]:
    if turn.line.id != turn.id:
        yield "line.id", "differs from the id of the turn"
    if not turn.list_next_turn_ids():
        yield "choices", "no choice is correct"
    for choice in turn.choices:
        if choice.phrase_id not in phrase_ids:
            yield "choices", f"no phrase has the id {choice.phrase_id}"
