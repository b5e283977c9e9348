"""The grouping step: a day's highlight, and the shortlist of places around it."""

from collections.abc import Iterator
from itertools import islice
from typing import NamedTuple

import numpy as np

from nadeuri.core.coordinates import FloatArray
from nadeuri.plans.day import DayFrame
from nadeuri.plans.pool import PlacePool
from nadeuri.plans.scoring import EXCLUDED
from nadeuri.plans.timeline import Role, Visit
from nadeuri.plans.traits import get_point, is_best_after_dark
from nadeuri.plans.visits import list_visits

POINTS_PER_KM = 4
CENTER_POINTS_PER_KM = 12
MAX_HIGHLIGHT_DELAY_MINUTES = 90
AREA_POINTS_PER_KM = 2.5
SURROUNDINGS_WEIGHT = 0.5
# A sight above the cutoff gets into the trip on some day, so its margin earns little detour today.
LATER_DAY_DISCOUNT = 0.5
COMPARED_HIGHLIGHT_COUNT = 8
MIN_HIGHLIGHT_SPACING_KM = 1
SHORTLISTED_SIGHT_COUNT = 18
SHORTLISTED_MEAL_COUNT = 6

ROLE_POINTS = {Role.LUNCH: 100, Role.SUNSET: 8, Role.NIGHT_VIEW: 6}
DAYTIME_NIGHT_VIEW_POINTS = -35


class Candidate(NamedTuple):
    visit: Visit
    score: float


class Area(NamedTuple):
    highlight: list[Candidate]
    candidates: list[Candidate]


class AreaFinder:
    """Resolves opening hours only for the places that reach a shortlist."""

    def __init__(
        self, pool: PlacePool, scores: FloatArray, frame: DayFrame, remaining_day_count: int
    ) -> None:
        self._pool = pool
        self._scores = scores
        self._frame = frame
        self._sight_scores = np.where(pool.is_meal_only, EXCLUDED, scores)
        self._meal_scores = np.where(pool.serves_meals, scores, EXCLUDED)
        self._cutoff_score = _find_cutoff_score(
            self._sight_scores, remaining_day_count * (frame.pace.min_stop_count - 1)
        )
        self._candidates_by_index: dict[int, list[Candidate]] = {}

    def iterate_areas(self) -> Iterator[Area]:
        """Yield the most promising area first."""
        yielded_indexes: list[int] = []
        for index in self._iterate_highlights():
            distances_km = self._compute_distances_km(index)
            if all(distances_km[yielded_indexes] >= MIN_HIGHLIGHT_SPACING_KM):
                yielded_indexes.append(index)
                yield Area(
                    self._list_highlight_candidates(index), self._build_shortlist(distances_km)
                )

    def _iterate_highlights(self) -> Iterator[int]:
        scores = self._sight_scores
        if center := self._frame.center:
            scores = scores - CENTER_POINTS_PER_KM * self._pool.compute_distances_km(center)
        eligible = filter(self._list_highlight_candidates, self._iterate_open_indexes(scores))
        while batch := list(islice(eligible, COMPARED_HIGHLIGHT_COUNT)):
            batch.sort(key=lambda index: -scores[index] - self._score_surroundings(index))
            yield from batch

    def _score_surroundings(self, index: int) -> float:
        """Return the mean score of the sights that would fill the day, net of their distance."""
        scores = self._sight_scores - POINTS_PER_KM * self._compute_distances_km(index)
        scores[index] = 0
        best_scores = np.sort(scores)[-(self._frame.pace.min_stop_count - 1) :]
        return SURROUNDINGS_WEIGHT * float(np.maximum(best_scores, 0).sum()) / len(best_scores)

    def _build_shortlist(self, distances_km: FloatArray) -> list[Candidate]:
        distance_points = POINTS_PER_KM * distances_km
        sights = self._iterate_open_indexes(self._sight_scores - distance_points)
        meals = self._iterate_open_indexes(self._meal_scores - 2 * distance_points)
        indexes = {*islice(sights, SHORTLISTED_SIGHT_COUNT), *islice(meals, SHORTLISTED_MEAL_COUNT)}
        return [
            Candidate(visit, score - AREA_POINTS_PER_KM * float(distances_km[index]))
            for index in sorted(indexes)
            for visit, score in self._list_candidates(index)
        ]

    def _iterate_open_indexes(self, scores: FloatArray) -> Iterator[int]:
        """Yield the places that can be visited, highest score first."""
        for index in map(int, np.argsort(-scores, kind="stable")):
            if scores[index] == EXCLUDED:
                return
            if self._list_candidates(index):
                yield index

    def _list_highlight_candidates(self, index: int) -> list[Candidate]:
        """A day that starts at the user's position is built on a visit that can start soon."""
        start = self._frame.timeline.start
        deadline = start.earliest_departure + MAX_HIGHLIGHT_DELAY_MINUTES
        return [
            candidate
            for candidate in self._list_candidates(index)
            if start.point is None or candidate.visit.windows[0].earliest_start <= deadline
        ]

    def _list_candidates(self, index: int) -> list[Candidate]:
        if index not in self._candidates_by_index:
            score = float(self._scores[index])
            score -= LATER_DAY_DISCOUNT * max(score - self._cutoff_score, 0)
            self._candidates_by_index[index] = [
                Candidate(visit, score + _score_role(visit))
                for visit in list_visits(self._pool.places[index], self._frame)
            ]
        return self._candidates_by_index[index]

    def _compute_distances_km(self, index: int) -> FloatArray:
        return self._pool.compute_distances_km(get_point(self._pool.places[index]))


def _find_cutoff_score(scores: FloatArray, sight_count: int) -> float:
    """Return the lowest of the `sight_count` best scores."""
    return float(min(np.sort(scores[scores > EXCLUDED])[-sight_count:], default=0))


def _score_role(visit: Visit) -> float:
    if visit.role is Role.SIGHT and is_best_after_dark(visit.place):
        return DAYTIME_NIGHT_VIEW_POINTS
    return ROLE_POINTS.get(visit.role, 0)
