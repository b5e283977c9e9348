"""Reduces a forecast or a monthly normal to the one condition that matters to a plan."""

from enum import Enum, auto
from typing import NamedTuple

MIN_HEAT_CELSIUS = 30
MAX_COLD_CELSIUS = 5.5
MIN_RAIN_PERCENT = 60
MIN_RAINY_SEASON_DAYS = 11


class Condition(Enum):
    MILD = auto()
    RAIN = auto()
    RAINY_SEASON = auto()
    HEAT = auto()
    COLD = auto()


class DayWeather(NamedTuple):
    condition: Condition
    is_seasonal: bool


def classify_forecast(max_temperature_celsius: float, precipitation_percent: int) -> Condition:
    if precipitation_percent >= MIN_RAIN_PERCENT:
        return Condition.RAIN
    return _classify_temperature(max_temperature_celsius)


def classify_normal(max_temperature_celsius: float, rain_day_count: float) -> Condition:
    condition = _classify_temperature(max_temperature_celsius)
    if condition is Condition.MILD and rain_day_count >= MIN_RAINY_SEASON_DAYS:
        return Condition.RAINY_SEASON
    return condition


def _classify_temperature(max_temperature_celsius: float) -> Condition:
    if max_temperature_celsius >= MIN_HEAT_CELSIUS:
        return Condition.HEAT
    if max_temperature_celsius <= MAX_COLD_CELSIUS:
        return Condition.COLD
    return Condition.MILD
