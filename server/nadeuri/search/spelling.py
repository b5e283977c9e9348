"""Replaces a word that the content does not contain with the closest one that it does."""

from collections.abc import Sequence

from nadeuri.search.concepts import Marker
from nadeuri.search.index import SearchIndex
from nadeuri.search.keywords import match_keyword
from nadeuri.search.segmentation import Segment, segment_tokens
from nadeuri.search.tokens import (
    MIN_STEM_LENGTH,
    Run,
    Script,
    Token,
    join_tokens,
    list_stems,
    split_tokens,
)
from nadeuri.search.vocabulary import Vocabulary

# A shorter word contains a term by chance: "free" in "freezing", "port" in "passport".
MIN_COMPOUND_LENGTH = 9
MIN_COMPOUND_TERM_LENGTH = 4


def segment_with_corrections(
    index: SearchIndex, vocabularies: Sequence[Vocabulary], query: str
) -> list[Segment]:
    tokens = split_tokens(query)
    segments = segment_tokens(index, vocabularies, tokens)
    corrected_tokens = [
        token for segment in segments for token in _correct_segment(index, vocabularies, segment)
    ]
    if corrected_tokens == tokens:
        return segments
    return segment_tokens(index, vocabularies, corrected_tokens)


def _correct_segment(
    index: SearchIndex, vocabularies: Sequence[Vocabulary], segment: Segment
) -> Sequence[Token]:
    if not segment.is_unknown:
        return segment.tokens
    [run] = join_tokens(segment.tokens)
    if match_keyword(index, vocabularies, run).coverage.max(initial=0) == 1:
        return segment.tokens
    if word := _find_similar_word(index, vocabularies, run):
        return split_tokens(word)
    if words := _split_compound(vocabularies[0], run):
        parts = (Segment([token]) for token in split_tokens(words))
        return [token for part in parts for token in _correct_segment(index, vocabularies, part)]
    return segment.tokens


def _find_similar_word(
    index: SearchIndex, vocabularies: Sequence[Vocabulary], run: Run
) -> str | None:
    tables = [vocabulary.spellings for vocabulary in vocabularies]
    tables += [index.name_spellings, index.name_sounds]
    stems = list_stems(run.text, vocabularies[0].suffixes)
    matches = (table.find_closest(stem) for stem in stems for table in tables)
    edit_count, word = min(filter(None, matches), key=lambda match: match[0], default=(0, None))
    # Han input methods produce homophones and variant characters, but no other typos.
    return None if run.script == Script.HAN and edit_count else word


def _split_compound(vocabulary: Vocabulary, run: Run) -> str | None:
    """Separate a term from the rest of a word: Teemuseum, or a name with a Nepali postposition."""
    if run.script != Script.SPACED or len(run.text) < MIN_COMPOUND_LENGTH:
        return None
    for length in range(MIN_STEM_LENGTH, len(run.text) - MIN_STEM_LENGTH):
        parts = run.text[:length], run.text[length:]
        for part in parts:
            is_term = vocabulary.get_meanings(part) not in ((), (Marker.STOP_WORD,))
            if is_term and len(part) >= MIN_COMPOUND_TERM_LENGTH:
                return " ".join(parts)
    return None
