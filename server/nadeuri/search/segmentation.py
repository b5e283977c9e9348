"""Divides a query into vocabulary terms, TV titles, place names and unknown words."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from nadeuri.search.concepts import Concept, Marker
from nadeuri.search.index import SearchIndex
from nadeuri.search.place_schemas import ChipKind
from nadeuri.search.tokens import Script, Token, list_stems, remove_accents
from nadeuri.search.vocabulary import Meanings, Vocabulary

# A term of at most this many characters also occurs inside other words: 비 (rain) in 비빔밥.
MAX_FRAGMENT_LENGTHS = {Script.HANGUL: 1, Script.HAN: 1, Script.KATAKANA: 3, Script.THAI: 3}


class Segment(NamedTuple):
    """A term has `meanings`, a place name has `place_indexes`, and an unknown word has neither."""

    tokens: Sequence[Token]
    meanings: Meanings = ()
    place_indexes: tuple[int, ...] = ()

    @property
    def is_unknown(self) -> bool:
        return not self.meanings and not self.place_indexes

    @property
    def concepts(self) -> list[Concept]:
        return [meaning for meaning in self.meanings if isinstance(meaning, Concept)]

    @property
    def is_diet(self) -> bool:
        return any(concept.kind == ChipKind.DIET for concept in self.concepts)


class _Path(NamedTuple):
    unknown_letter_count: int
    segments: tuple[Segment, ...]


def segment_tokens(
    index: SearchIndex, vocabularies: Sequence[Vocabulary], tokens: Sequence[Token]
) -> list[Segment]:
    matches = list(_find_terms(index, vocabularies, tokens))
    name_forms = _list_name_forms(vocabularies[0], tokens)
    for start, end, place_indexes in index.full_names.find_phrases(name_forms):
        matches.append((start, Segment(tokens[start:end], place_indexes=place_indexes)))
    return _merge_fragments(_select_segments(tokens, matches))


def segment_terms(
    index: SearchIndex, vocabularies: Sequence[Vocabulary], tokens: Sequence[Token]
) -> list[Segment]:
    """Segment `tokens` without recognizing place names."""
    return _select_segments(tokens, list(_find_terms(index, vocabularies, tokens)))


def _find_terms(
    index: SearchIndex, vocabularies: Sequence[Vocabulary], tokens: Sequence[Token]
) -> Iterator[tuple[int, Segment]]:
    spans = [span for vocabulary in vocabularies for span in vocabulary.find_terms(tokens)]
    spans += index.titles.find_phrases(_list_name_forms(vocabularies[0], tokens))
    for start, end, meanings in spans:
        yield start, Segment(tokens[start:end], meanings)


def _list_name_forms(vocabulary: Vocabulary, tokens: Sequence[Token]) -> list[list[str]]:
    return [
        [remove_accents(stem) for stem in list_stems(token.text, vocabulary.suffixes)]
        for token in tokens
    ]


def _select_segments(
    tokens: Sequence[Token], matches: Sequence[tuple[int, Segment]]
) -> list[Segment]:
    """Minimize unknown letters, then the segment count. The earlier of `matches` wins a tie."""
    matches_by_start: list[list[Segment]] = [[] for _ in tokens]
    for start, segment in matches:
        matches_by_start[start].append(segment)
    best_paths = {len(tokens): _Path(0, ())}
    for start in reversed(range(len(tokens))):
        paths = []
        for segment in (*matches_by_start[start], Segment([tokens[start]])):
            letter_count, segments = best_paths[start + len(segment.tokens)]
            letter_count += len(tokens[start].text) if segment.is_unknown else 0
            paths.append(_Path(letter_count, (segment, *segments)))
        best_paths[start] = min(
            paths, key=lambda path: (path.unknown_letter_count, len(path.segments))
        )
    return list(best_paths[0].segments)


def _merge_fragments(segments: Sequence[Segment]) -> list[Segment]:
    """Join the unknown characters of a run, and the short terms that touch them, into words."""
    merged: list[Segment] = []
    for index, segment in enumerate(segments):
        is_run_end = index + 1 == len(segments) or segments[index + 1].tokens[0].is_run_start
        is_particle = is_run_end and segment.tokens[0].script == Script.HANGUL
        merged.append(segment)
        if is_particle and segment.meanings and not segment.concepts:
            continue
        while len(merged) > 1 and _is_one_word(merged[-2], merged[-1]):
            merged[-2:] = [Segment([*merged[-2].tokens, *merged[-1].tokens])]
    return merged


def _is_one_word(left: Segment, right: Segment) -> bool:
    if right.tokens[0].is_run_start or not (left.is_unknown or right.is_unknown):
        return False
    return _is_fragment(left) and _is_fragment(right)


def _is_fragment(segment: Segment) -> bool:
    if segment.is_unknown:
        return True
    if segment.is_diet or any(token.is_run_start for token in segment.tokens[1:]):
        return False
    script = segment.tokens[0].script
    # Chinese function words are single characters, and the only boundaries between its words.
    if script == Script.HAN and any(isinstance(meaning, Marker) for meaning in segment.meanings):
        return False
    return len(segment.tokens) <= MAX_FRAGMENT_LENGTHS.get(script, 0)
