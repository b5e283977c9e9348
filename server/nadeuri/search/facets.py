"""How well each place satisfies a constraint."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import date, datetime, timedelta
from functools import lru_cache

import numpy as np

from nadeuri.core.clock import get_korea_now, get_weekday, list_dates
from nadeuri.core.enums import Season, Weekday
from nadeuri.places.catalog import Place
from nadeuri.places.enums import Tag
from nadeuri.places.hours import HoursKind
from nadeuri.places.open_state import is_open_at
from nadeuri.places.schedule import ScheduleStatus, resolve_schedule
from nadeuri.search.concepts import RELATIVE_DAY_OFFSETS, Concept, Constraint
from nadeuri.search.diets import list_supported_diets
from nadeuri.search.place_schemas import ChipKind
from nadeuri.search.proximity import ProximityIndex
from nadeuri.search.text_index import Scores
from nadeuri.search.vocabulary import Vocabulary
from nadeuri.themes.records import ThemeKind, ThemeRecord

RELATED_GRADE = 0.7
ALL_YEAR_GRADE = 0.4
# A place that has the key also answers, at RELATED_GRADE, a question about each of the values.
RELATED_CONCEPT_IDS = {
    "tag:street-food": ("category:food",),
    "tag:seafood": ("category:food",),
    "tag:coffee": ("category:cafe",),
    "tag:view": ("category:viewpoint",),
    "tag:night-view": ("tag:view", "time-of-day:night"),
    "tag:nightlife": ("time-of-day:night",),
    "tag:hiking": ("category:mountain", "tag:walk"),
    "tag:hot-spring": ("category:spa",),
    "tag:blossoms": ("tag:flowers",),
    "tag:history": ("category:heritage",),
    "category:garden": ("category:park",),
    "category:park": ("category:garden",),
    "category:market": ("category:shopping",),
    "category:hanok": ("category:neighborhood",),
    "category:spa": ("tag:hot-spring",),
    "category:viewpoint": ("tag:view",),
    "time-of-day:evening": ("time-of-day:night",),
    "diet:halal": ("category:food", "diet:pork-free"),
    "diet:kosher": ("category:food", "diet:pork-free"),
    "diet:vegan": ("category:food", "diet:pork-free", "diet:vegetarian"),
    "diet:vegetarian": ("category:food", "diet:pork-free"),
}


class FacetIndex:
    def __init__(
        self, places: Sequence[Place], themes: Iterable[ThemeRecord], vocabulary: Vocabulary
    ) -> None:
        self._places = places
        self._grades = _build_grades(places, themes, vocabulary)
        self._has_known_hours = np.array(
            [place.hours.kind != HoursKind.UNKNOWN for place in places], dtype=np.bool_
        )
        self.proximity = ProximityIndex(places)
        # Resolving the hours of every place takes longer than the rest of a search.
        self._grade_moment = lru_cache(maxsize=1)(self._compute_moment_grades)
        self._grade_date = lru_cache(maxsize=len(Weekday))(self._compute_date_grades)

    def grade_places(self, constraint: Constraint) -> Scores:
        """Return a grade per place: 0 fails `constraint`, and 1 satisfies it fully."""
        grades = self._grade_concept(constraint.concept, constraint.is_widened)
        if not constraint.is_negated:
            return grades
        match constraint.concept.kind:
            case ChipKind.WEEKDAY | ChipKind.OPEN_NOW:
                is_satisfied = (grades == 0) & self._has_known_hours
            case ChipKind.NEAR | ChipKind.REGION:
                is_satisfied = grades == 0
            case _:
                is_satisfied = grades < 1
        return np.where(is_satisfied, 1.0, 0.0)

    def _grade_concept(self, concept: Concept, is_widened: bool) -> Scores:
        match concept.kind:
            case ChipKind.OPEN_NOW:
                return self._grade_moment(get_korea_now().replace(second=0, microsecond=0))
            case ChipKind.WEEKDAY:
                return self._grade_date(_resolve_date(concept.value))
            case ChipKind.NEAR:
                return self.proximity.grade_near_place(concept.value, is_widened)
            case ChipKind.REGION if is_widened:
                return self.proximity.grade_near_region(self._grade_concept(concept, False) > 0)
        return self._grades.get(concept.id, np.zeros(len(self._places)))

    def _compute_moment_grades(self, moment: datetime) -> Scores:
        return np.array([is_open_at(place, moment) for place in self._places], dtype=np.float64)

    def _compute_date_grades(self, day: date) -> Scores:
        statuses = (resolve_schedule(place, day).status for place in self._places)
        return np.array([status == ScheduleStatus.OPEN for status in statuses], dtype=np.float64)


def _resolve_date(day_name: str) -> date:
    today = get_korea_now().date()
    if day_name in RELATIVE_DAY_OFFSETS:
        return today + timedelta(days=RELATIVE_DAY_OFFSETS[day_name])
    return next(day for day in list_dates(today, len(Weekday)) if get_weekday(day) == day_name)


def _build_grades(
    places: Sequence[Place], themes: Iterable[ThemeRecord], vocabulary: Vocabulary
) -> dict[str, Scores]:
    theme_concepts: dict[str, list[Concept]] = defaultdict(list)
    for theme in themes:
        for place_id in theme.place_ids:
            theme_concepts[place_id].append(Concept(ChipKind.THEME, theme.id))
            if theme.kind == ThemeKind.TV:
                theme_concepts[place_id].append(Concept(ChipKind.TAG, Tag.KDRAMA))
    grades: dict[str, Scores] = defaultdict(lambda: np.zeros(len(places)))
    for index, place in enumerate(places):
        for season in () if place.seasons else Season:
            grades[Concept(ChipKind.SEASON, season).id][index] = ALL_YEAR_GRADE
        diets = list_supported_diets(place, vocabulary)
        for concept in (*_iterate_concepts(place), *diets, *theme_concepts[place.id]):
            grades[concept.id][index] = 1
            for related_id in RELATED_CONCEPT_IDS.get(concept.id, ()):
                grades[related_id][index] = max(grades[related_id][index], RELATED_GRADE)
    return grades


def _iterate_concepts(place: Place) -> Iterator[Concept]:
    yield Concept(ChipKind.REGION, place.region)
    yield Concept(ChipKind.CATEGORY, place.category)
    yield Concept(ChipKind.SETTING, place.setting)
    yield from (Concept(ChipKind.TAG, tag) for tag in place.tags)
    yield from (Concept(ChipKind.SEASON, season) for season in place.seasons)
    yield from (Concept(ChipKind.TIME_OF_DAY, time) for time in place.times_of_day)
    if place.price_level == 0:
        yield Concept(ChipKind.FREE)
    if place.price_level <= 1:
        yield Concept(ChipKind.LOW_PRICE)
