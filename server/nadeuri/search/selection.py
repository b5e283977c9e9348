"""Decides which places answer a parsed query, and which of its constraints they satisfy."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from typing import NamedTuple

import numpy as np

from nadeuri.search.concepts import Constraint
from nadeuri.search.index import SearchIndex
from nadeuri.search.keywords import MIN_FRACTION_OF_BEST_COVERAGE
from nadeuri.search.parser import ParsedQuery
from nadeuri.search.place_schemas import ChipKind
from nadeuri.search.scoring import score_places
from nadeuri.search.text_index import Mask, Scores

# Text whose keywords no place covers to this fraction, weighted by rarity, is nonsense.
MIN_QUERY_COVERAGE = 0.4

# A place has one value of each, so several values in a query are alternatives.
_ALTERNATIVE_KINDS = {ChipKind.REGION, ChipKind.CATEGORY, ChipKind.SETTING, ChipKind.THEME}
_AREA_KINDS = {ChipKind.REGION, ChipKind.NEAR}


class Selection(NamedTuple):
    place_indexes: list[int]
    constraints: Sequence[Constraint]


def select_places(index: SearchIndex, query: ParsedQuery) -> Selection:
    selector = _Selector(index, query, query.constraints)
    if query.named_indexes:
        return selector.select_by_name()
    selection = selector.select_by_description()
    widened_constraints = list(map(_widen_constraint, query.constraints))
    if not selection.place_indexes and widened_constraints != query.constraints:
        selection = _Selector(index, query, widened_constraints).select_by_description()
    if not selection.place_indexes:
        selection = selector.select_without_keywords()
    return selector.prepend_pinned_place(selection)


def _widen_constraint(constraint: Constraint) -> Constraint:
    is_area = constraint.concept.kind in _AREA_KINDS and not constraint.is_negated
    return replace(constraint, is_widened=True) if is_area else constraint


class _Selector:
    def __init__(
        self, index: SearchIndex, query: ParsedQuery, constraints: Sequence[Constraint]
    ) -> None:
        self._index = index
        self._query = query
        self._grades: Mapping[Constraint, Scores] = {
            constraint: index.facets.grade_places(constraint) for constraint in constraints
        }
        self._required = [item for item in constraints if not item.is_descriptive]
        self._scores = score_places(index, query, self._grades)

    def select_by_name(self) -> Selection:
        """A place that is asked for by name is shown, without the chips that it fails."""
        is_named = self._match_names()
        constraints = self._list_satisfied_constraints(is_named)
        return self._build_selection(is_named | self._match_keywords(), constraints)

    def select_by_description(self) -> Selection:
        """Keep the descriptive constraints that the most relevant place satisfies."""
        is_candidate = self._match_constraints(self._required)
        if not is_candidate.any():
            return Selection([], [])
        constraints = self._list_satisfied_constraints(is_candidate)
        has_description = any(constraint.is_descriptive for constraint in constraints)
        is_unmet = not has_description and len(constraints) < len(self._grades)
        is_region_only = all(item.concept.kind == ChipKind.REGION for item in constraints)
        if is_unmet or (is_region_only and self._query.keywords):
            return self._build_selection(self._match_keywords(), constraints)
        return self._build_selection(self._match_sights(constraints), constraints)

    def select_without_keywords(self) -> Selection:
        """Unmatched words are disregarded if any other part of the query was understood."""
        constraints = list(self._grades)
        if not constraints and not self._query.has_ignored_chips:
            return Selection([], [])
        return self._build_selection(self._match_sights(constraints), constraints)

    def prepend_pinned_place(self, selection: Selection) -> Selection:
        pinned_index = self._query.pinned_index
        if pinned_index is None or not self._match_constraints(self._required)[pinned_index]:
            return selection
        place_indexes = list(dict.fromkeys([pinned_index, *selection.place_indexes]))
        return Selection(place_indexes, selection.constraints if selection.place_indexes else [])

    def _list_satisfied_constraints(self, is_candidate: Mask) -> list[Constraint]:
        """Return what the best candidate satisfies, with its alternatives, and every diet."""
        best_index = np.where(is_candidate, self._scores, -np.inf).argmax()
        group_keys = {
            _get_group_key(constraint)
            for constraint, grades in self._grades.items()
            if grades[best_index]
        }
        return [
            constraint
            for constraint in self._grades
            if _get_group_key(constraint) in group_keys or constraint.concept.kind == ChipKind.DIET
        ]

    def _match_constraints(self, constraints: Sequence[Constraint]) -> Mask:
        groups: dict[str, Mask] = {}
        for constraint in constraints:
            key = _get_group_key(constraint)
            groups[key] = (self._grades[constraint] > 0) | groups.get(key, False)
        is_match = ~self._build_mask(self._query.excluded_indexes)
        for is_group_match in groups.values():
            is_match &= is_group_match
        return is_match

    def _match_names(self) -> Mask:
        """Prefer a partial name inside the query's area to a full name outside it."""
        is_named = self._build_mask(self._query.named_indexes)
        is_in_area = self._match_constraints(
            [item for item in self._required if item.concept.kind in _AREA_KINDS]
        )
        is_local = is_in_area & (is_named | self._build_mask(self._query.partial_name_indexes))
        return is_local if is_local.any() else is_named

    def _match_keywords(self) -> Mask:
        coverage = np.zeros(len(self._scores))
        total_rarity = sum(keyword.rarity for keyword in self._query.keywords)
        for keyword in self._query.keywords:
            coverage += keyword.coverage * (keyword.rarity / total_rarity)
        best_coverage = coverage.max(initial=0)
        is_match: Mask = coverage >= max(
            MIN_QUERY_COVERAGE, best_coverage * MIN_FRACTION_OF_BEST_COVERAGE
        )
        return is_match

    def _match_sights(self, constraints: Sequence[Constraint]) -> Mask:
        """Stations and airports are included only where a category or a tag asks for them."""
        is_match = self._index.is_sight.copy()
        for constraint in constraints:
            kind = constraint.concept.kind
            if constraint.is_descriptive and kind in (ChipKind.CATEGORY, ChipKind.TAG):
                is_match |= self._grades[constraint] > 0
        return is_match

    def _build_mask(self, place_indexes: list[int]) -> Mask:
        mask = np.zeros(len(self._scores), dtype=np.bool_)
        mask[place_indexes] = True
        return mask

    def _build_selection(self, is_match: Mask, constraints: Sequence[Constraint]) -> Selection:
        indexes = np.flatnonzero(is_match & self._match_constraints(constraints))
        order = np.argsort(-self._scores[indexes], kind="stable")
        return Selection(indexes[order].tolist(), constraints)


def _get_group_key(constraint: Constraint) -> str:
    is_alternative = constraint.concept.kind in _ALTERNATIVE_KINDS and not constraint.is_negated
    return constraint.concept.kind if is_alternative else constraint.concept.id
