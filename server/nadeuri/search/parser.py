"""Turns the text of a query into constraints, named places and keywords."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field, replace

import numpy as np

from nadeuri.core.enums import Language
from nadeuri.search.anchors import Anchor, AnchorFinder
from nadeuri.search.concepts import Concept, Constraint, Marker
from nadeuri.search.index import SearchIndex
from nadeuri.search.keywords import KeywordMatch, intersect_matches, match_keyword
from nadeuri.search.operators import find_negated_indexes
from nadeuri.search.segmentation import Segment, segment_terms
from nadeuri.search.spelling import segment_with_corrections
from nadeuri.search.tokens import join_tokens
from nadeuri.search.vocabulary import Vocabulary, select_vocabularies


@dataclass
class ParsedQuery:
    constraints: list[Constraint] = field(default_factory=list)
    pinned_index: int | None = None
    named_indexes: list[int] = field(default_factory=list)
    # Places with a longer name that contains one of the full names in the query.
    partial_name_indexes: list[int] = field(default_factory=list)
    # Places whose name is also a description, such as Sokcho Beach.
    described_indexes: list[int] = field(default_factory=list)
    excluded_indexes: list[int] = field(default_factory=list)
    keywords: list[KeywordMatch] = field(default_factory=list)
    # The words that produced constraints: "bakery" is narrower than the category cafe.
    term_keywords: list[KeywordMatch] = field(default_factory=list)
    has_ignored_chips: bool = False


def parse_query(
    index: SearchIndex, text: str, language: Language, ignored_chip_ids: Collection[str]
) -> ParsedQuery:
    vocabularies = select_vocabularies(index.vocabularies, text, language)
    segments = segment_with_corrections(index, vocabularies, text)
    negated_indexes = find_negated_indexes(segments)
    anchor = AnchorFinder(index, vocabularies, segments, negated_indexes).find_anchor()
    builder = _QueryBuilder(index, vocabularies, ignored_chip_ids)
    for segment_index, segment in enumerate(segments):
        if anchor and segment_index in anchor.segment_indexes:
            builder.add_anchor(anchor, not negated_indexes.isdisjoint(anchor.segment_indexes))
        elif segment_index in negated_indexes:
            builder.add_negated_segment(segment)
        else:
            builder.add_segment(segment)
    return builder.query


@dataclass
class _QueryBuilder:
    index: SearchIndex
    vocabularies: Sequence[Vocabulary]
    ignored_chip_ids: Collection[str]
    query: ParsedQuery = field(default_factory=ParsedQuery)

    def add_anchor(self, anchor: Anchor, is_negated: bool) -> None:
        constraint = replace(anchor.constraint, is_negated=is_negated)
        if not self._add_constraint(constraint):
            return
        self.query.pinned_index = anchor.pinned_index
        if anchor.excluded_index is not None:
            self.query.excluded_indexes.append(anchor.excluded_index)

    def add_negated_segment(self, segment: Segment) -> None:
        self.query.excluded_indexes += segment.place_indexes
        if segment.is_unknown:
            coverage = intersect_matches(self._match_words(segment)).coverage
            self.query.excluded_indexes += np.flatnonzero(coverage == 1).tolist()
        for concept in segment.concepts:
            self._add_constraint(Constraint(concept, is_negated=True))

    def add_segment(self, segment: Segment) -> None:
        if Marker.UNCOVERED_AREA in segment.meanings:
            self._add_required_keywords(segment)
        elif segment.meanings:
            self._add_term(segment)
        elif terms := self._split_descriptive_name(segment):
            self.query.described_indexes += segment.place_indexes
            for term in terms:
                self._add_term(term)
        else:
            self._add_keywords(segment)

    def _add_keywords(self, segment: Segment) -> None:
        keywords = self._match_words(segment)
        self.query.keywords += keywords
        if segment.place_indexes:
            self.query.named_indexes += segment.place_indexes
            name_coverage = intersect_matches(keywords).name_coverage
            self.query.partial_name_indexes += np.flatnonzero(name_coverage == 1).tolist()

    def _add_required_keywords(self, segment: Segment) -> None:
        """No beach answers "beaches in Jeju", but an airport that mentions Jeju answers "Jeju"."""
        keywords = self._match_words(segment)
        self.query.keywords += keywords
        coverage = intersect_matches(keywords).coverage
        self.query.excluded_indexes += np.flatnonzero(coverage == 0).tolist()

    def _add_term(self, segment: Segment) -> None:
        constraints = list(filter(self._add_constraint, map(Constraint, segment.concepts)))
        if any(constraint.is_descriptive for constraint in constraints):
            self.query.term_keywords.append(intersect_matches(self._match_words(segment)))

    def _add_constraint(self, constraint: Constraint) -> bool:
        """Return False if the user has removed the chip of `constraint`."""
        if constraint.concept.id in self.ignored_chip_ids:
            self.query.has_ignored_chips = True
            return False
        if all(other.concept != constraint.concept for other in self.query.constraints):
            self.query.constraints.append(constraint)
        return True

    def _split_descriptive_name(self, segment: Segment) -> list[Segment]:
        if not segment.place_indexes:
            return []
        terms = segment_terms(self.index, self.vocabularies, segment.tokens)
        concepts = [concept for term in terms for concept in term.concepts]
        if not concepts or any(term.is_unknown for term in terms):
            return []
        place_index = segment.place_indexes[0]
        return terms if all(self._has_concept(place_index, concept) for concept in concepts) else []

    def _has_concept(self, place_index: int, concept: Concept) -> bool:
        return bool(self.index.facets.grade_places(Constraint(concept))[place_index])

    def _match_words(self, segment: Segment) -> list[KeywordMatch]:
        runs = join_tokens(segment.tokens)
        return [match_keyword(self.index, self.vocabularies, run) for run in runs]
