from datetime import date

import pytest

from nadeuri.content.source import ContentSource
from nadeuri.core.enums import Region
from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY
from nadeuri.weather.conditions import Condition, DayWeather
from nadeuri.weather.content import NORMALS_FILE, check_content, load_content
from nadeuri.weather.service import get_weather


def test_every_region_has_normals():
    normals = load_content(ContentSource(DEFAULT_CONTENT_DIRECTORY))

    assert [record.region for record in normals] == list(Region)


@pytest.mark.parametrize(
    ("month", "expected"),
    [(1, Condition.COLD), (4, Condition.MILD), (7, Condition.RAINY_SEASON), (8, Condition.HEAT)],
)
def test_day_without_forecast_follows_monthly_normal(shipped_session, month, expected):
    day = date(2027, month, 15)

    weather = get_weather(shipped_session, Region.SEOUL, [day])

    assert weather == {day: DayWeather(expected, is_seasonal=True)}


def test_missing_month_is_reported(content):
    months = {"maxTemperaturesCelsius": [10] * 11, "rainDayCounts": [5] * 12}
    content.add_record(NORMALS_FILE, {"region": "seoul", "station": "Seoul", **months})
    source = content.create_source()

    check_content(source)

    assert [problem.field for problem in source.problems] == ["maxTemperaturesCelsius"]
