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

_POSTPOSITIONS = {Marker.NEAR_AFTER, Marker.NEGATION_AFTER}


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
    index: SearchIndex, vocabularies: Sequence[Vocabulary], segment: Segment, can_split: bool = True
) -> Sequence[Token]:
    if not segment.is_unknown:
        return segment.tokens
    [run] = join_tokens(segment.tokens)
    if can_split and (words := _split_postposition(vocabularies[0], run)):
        return _correct_parts(index, vocabularies, words)
    if match_keyword(index, vocabularies, run).coverage.max(initial=0) == 1:
        return segment.tokens
    if word := _find_similar_word(index, vocabularies, run):
        return split_tokens(word)
    if can_split and (words := _split_compound(vocabularies[0], run)):
        return _correct_parts(index, vocabularies, words)
    return segment.tokens


def _correct_parts(
    index: SearchIndex, vocabularies: Sequence[Vocabulary], words: str
) -> list[Token]:
    """A second split would find terms by chance: Laden (shop) in Schokoladenmuseum."""
    return [
        token
        for part in segment_tokens(index, vocabularies, split_tokens(words))
        for token in _correct_segment(index, vocabularies, part, can_split=False)
    ]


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


def _split_postposition(vocabulary: Vocabulary, run: Run) -> str | None:
    """Separate the "near" or "except" that Nepali joins to its noun."""
    if run.script != Script.SPACED:
        return None
    for stem in list_stems(run.text, vocabulary.suffixes):
        for length in range(MIN_STEM_LENGTH, len(stem) - MIN_COMPOUND_TERM_LENGTH + 1):
            if _POSTPOSITIONS.intersection(vocabulary.terms.values.get(stem[length:], ())):
                return f"{stem[:length]} {stem[length:]}"
    return None


def _split_compound(vocabulary: Vocabulary, run: Run) -> str | None:
    """Separate a term from the rest of a word: Teemuseum."""
    if run.script != Script.SPACED or len(run.text) < MIN_COMPOUND_LENGTH:
        return None
    lengths = range(MIN_STEM_LENGTH, len(run.text) - MIN_STEM_LENGTH)
    splits = [(run.text[:length], run.text[length:]) for length in lengths]
    # The last part is the head of a compound, so a term there takes precedence.
    for part_index in (1, 0):
        for parts in splits:
            is_term = vocabulary.get_meanings(parts[part_index]) not in ((), (Marker.STOP_WORD,))
            if is_term and len(parts[part_index]) >= MIN_COMPOUND_TERM_LENGTH:
                return " ".join(parts)
    return None
