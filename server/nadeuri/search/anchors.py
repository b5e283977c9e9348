"""Finds the X of "near X", whether the query says "near" or only implies it."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from nadeuri.places.enums import Category, Tag
from nadeuri.search.concepts import Concept, Constraint, Marker
from nadeuri.search.index import SearchIndex
from nadeuri.search.keywords import KeywordMatch, match_keyword
from nadeuri.search.operators import iterate_operands
from nadeuri.search.place_schemas import ChipKind
from nadeuri.search.segmentation import Segment
from nadeuri.search.tokens import join_tokens
from nadeuri.search.vocabulary import Vocabulary

MAX_ANCHOR_SEGMENTS = 3
MIN_NAME_COVERAGE = 0.6
# A word names a locality when several places mention it and most of them are close together.
MIN_LOCALITY_MENTIONS = 2
MIN_LOCAL_MENTION_FRACTION = 0.8

_DINING_CATEGORIES = {Category.FOOD, Category.CAFE}
_STATION = Concept(ChipKind.TAG, Tag.TRAIN_STATION)


class Anchor(NamedTuple):
    constraint: Constraint
    segment_indexes: Collection[int]
    # "Near X" does not ask for X, but "X temple" may be a loose name of X.
    excluded_index: int | None = None
    pinned_index: int | None = None


@dataclass(frozen=True)
class AnchorFinder:
    index: SearchIndex
    vocabularies: Sequence[Vocabulary]
    segments: Sequence[Segment]
    negated_indexes: Collection[int]

    def find_anchor(self) -> Anchor | None:
        for operand in iterate_operands(self.segments, Marker.NEAR_BEFORE, Marker.NEAR_AFTER):
            indexes = operand[:MAX_ANCHOR_SEGMENTS]
            for find in (self._find_place_anchor, self._find_hub_anchor, self._find_region_anchor):
                if anchor := find(indexes):
                    return anchor
        return self._find_implied_anchor()

    def _find_place_anchor(self, operand: Sequence[int]) -> Anchor | None:
        """Terms that describe the place belong to it: "near the palace of Gyeongbok"."""
        for offset, segment_index in enumerate(operand):
            segment = self.segments[segment_index]
            if place_indexes := self._find_named_places(segment):
                return self._extend_anchor(place_indexes, operand, offset + 1)
            is_region = any(concept.kind == ChipKind.REGION for concept in segment.concepts)
            next_indexes = operand[offset + 1 : offset + 2]
            is_phrase_end = segment_index + 1 not in next_indexes
            if (is_region and is_phrase_end) or (segment.meanings and not segment.concepts):
                break
        return None

    def _extend_anchor(
        self, place_indexes: list[int], operand: Sequence[int], length: int
    ) -> Anchor:
        """Add the adjacent words that are also in the name: "near Jagalchi fish market"."""
        while length < len(operand) and abs(operand[length] - operand[length - 1]) == 1:
            segment = self.segments[operand[length]]
            is_named = self._match_segment(segment).name_coverage >= MIN_NAME_COVERAGE
            narrowed_indexes = [index for index in place_indexes if is_named[index]]
            if not narrowed_indexes and _STATION not in segment.concepts:
                break
            place_indexes = narrowed_indexes or place_indexes
            length += 1
        constraint = self._build_constraint(place_indexes[0])
        return Anchor(constraint, operand[:length], excluded_index=place_indexes[0])

    def _find_hub_anchor(self, operand: Sequence[int]) -> Anchor | None:
        """Resolve "near the airport in Incheon" to the region's main airport."""
        regions = self._list_values(ChipKind.REGION)
        for offset, segment_index in enumerate(operand):
            tags = {concept.value for concept in self.segments[segment_index].concepts}
            for place_index in self.index.hub_indexes if regions and tags else ():
                hub = self.index.places[place_index]
                if hub.region in regions and tags.intersection(hub.tags):
                    constraint = self._build_constraint(place_index)
                    return Anchor(constraint, operand[: offset + 1], excluded_index=place_index)
        return None

    def _find_region_anchor(self, operand: Sequence[int]) -> Anchor | None:
        for concept in self.segments[operand[0]].concepts if operand else ():
            if concept.kind == ChipKind.REGION:
                return Anchor(Constraint(concept, is_widened=True), operand[:1])
        return None

    def _find_implied_anchor(self) -> Anchor | None:
        """A name beside a category or tag that the place does not have: "Hongdae cafe"."""
        values = self._list_values(ChipKind.CATEGORY) or self._list_values(ChipKind.TAG)
        if self._list_values(ChipKind.DIET):
            values = {Category.FOOD}
        is_dining = values <= _DINING_CATEGORIES
        for segment_index, segment in enumerate(self.segments if values else ()):
            place_indexes = self._find_named_places(segment)
            if not place_indexes or segment_index in self.negated_indexes:
                continue
            places = [self.index.places[index] for index in place_indexes]
            has_value = any(values & {place.category, *place.tags} for place in places)
            if places[0].category in _DINING_CATEGORIES or (has_value and not is_dining):
                continue
            if segment.place_indexes or self._is_locality(segment, place_indexes[0]):
                constraint = self._build_constraint(place_indexes[0])
                pinned_index = None if is_dining else place_indexes[0]
                return Anchor(constraint, [segment_index], pinned_index=pinned_index)
        return None

    def _find_named_places(self, segment: Segment) -> list[int]:
        """Return the places with `segment` in their name, those of the query's regions first."""
        place_indexes = list(segment.place_indexes)
        if segment.is_unknown:
            coverage = self._match_segment(segment).name_coverage
            is_best = coverage >= coverage.max(initial=MIN_NAME_COVERAGE)
            place_indexes = np.flatnonzero(is_best).tolist()
        regions = self._list_values(ChipKind.REGION)
        local_indexes = [
            index for index in place_indexes if self.index.places[index].region in regions
        ]
        return local_indexes or ([] if regions and segment.is_unknown else place_indexes)

    def _is_locality(self, segment: Segment, place_index: int) -> bool:
        place_id = self.index.places[place_index].id
        grades = self.index.facets.proximity.grade_near_place(place_id, is_widened=True)
        is_local = grades[self._match_segment(segment).coverage > 0] > 0
        if len(is_local) < MIN_LOCALITY_MENTIONS:
            return False
        return bool(is_local.mean() >= MIN_LOCAL_MENTION_FRACTION)

    def _match_segment(self, segment: Segment) -> KeywordMatch:
        return match_keyword(self.index, self.vocabularies, join_tokens(segment.tokens)[-1])

    def _list_values(self, kind: ChipKind) -> set[str]:
        return {
            concept.value
            for segment_index, segment in enumerate(self.segments)
            for concept in segment.concepts
            if concept.kind == kind and segment_index not in self.negated_indexes
        }

    def _build_constraint(self, place_index: int) -> Constraint:
        return Constraint(Concept(ChipKind.NEAR, self.index.places[place_index].id))
