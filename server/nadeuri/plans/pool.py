"""The places that a region's plans draw on, as arrays, so that a request loops over few."""

from collections.abc import Callable, Iterable, Mapping
from typing import TypeVar

import numpy as np
from numpy.typing import NDArray
from sqlmodel import Session

from nadeuri.content.cache import cache_by_content_version
from nadeuri.core.coordinates import CoordinateArray, FloatArray
from nadeuri.core.enums import Region, Season
from nadeuri.core.geometry import Point
from nadeuri.places.catalog import Place, PlaceCatalog, get_place_catalog
from nadeuri.places.enums import Setting
from nadeuri.plans.enums import Budget
from nadeuri.plans.scoring import score_base, score_budget, score_season, score_weather
from nadeuri.plans.traits import is_meal_only, serves_meals
from nadeuri.weather.conditions import Condition

SMALL_REGIONS = (Region.SOKCHO, Region.YANGYANG, Region.SEORAKSAN)

FactorT = TypeVar("FactorT")


class PlacePool:
    """Every array is parallel to `places`."""

    def __init__(self, catalog: PlaceCatalog, region: Region) -> None:
        source_regions = SMALL_REGIONS if region in SMALL_REGIONS else (region,)
        self.region = region
        self.places = [
            place for place in catalog.places if place.region in source_regions and place.is_sight
        ]
        self.serves_meals = self._build_mask(serves_meals)
        self.is_meal_only = self._build_mask(is_meal_only)
        self.is_outdoor = self._build_mask(lambda place: place.setting is Setting.OUTDOOR)
        self._indexes_by_id = {place.id: index for index, place in enumerate(self.places)}
        self._coordinates = CoordinateArray(self.places)
        self._base_scores = self._tabulate_scores(score_base, [region])[region]
        self._budget_scores = self._tabulate_scores(score_budget, Budget)
        self._season_scores = self._tabulate_scores(score_season, Season)
        self._weather_scores = self._tabulate_scores(score_weather, Condition)

    def compute_scores(self, budget: Budget, season: Season, condition: Condition) -> FloatArray:
        return (
            self._base_scores
            + self._budget_scores[budget]
            + self._season_scores[season]
            + self._weather_scores[condition]
        )

    def compute_distances_km(self, point: Point) -> FloatArray:
        return self._coordinates.compute_distances_meters(*point) / 1000

    def find_indexes(self, place_ids: Iterable[str]) -> list[int]:
        return [index for index in map(self._indexes_by_id.get, place_ids) if index is not None]

    def _build_mask(self, predicate: Callable[[Place], bool]) -> NDArray[np.bool_]:
        return np.array([predicate(place) for place in self.places], dtype=np.bool_)

    def _tabulate_scores(
        self, score_place: Callable[[Place, FactorT], float], factors: Iterable[FactorT]
    ) -> dict[FactorT, FloatArray]:
        return {
            factor: np.array([score_place(place, factor) for place in self.places], dtype=float)
            for factor in factors
        }


@cache_by_content_version
def get_place_pools(session: Session) -> Mapping[Region, PlacePool]:
    catalog = get_place_catalog(session)
    return {region: PlacePool(catalog, region) for region in Region}
