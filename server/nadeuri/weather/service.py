from collections.abc import Mapping, Sequence
from datetime import date, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from nadeuri.content.cache import cache_by_content_version
from nadeuri.core.clock import get_utc_now
from nadeuri.core.enums import Region
from nadeuri.weather.conditions import Condition, DayWeather, classify_forecast, classify_normal
from nadeuri.weather.models import ClimateNormal, WeatherForecast

MAX_FORECAST_AGE = timedelta(hours=48)


def get_weather(session: Session, region: Region, dates: Sequence[date]) -> dict[date, DayWeather]:
    """Return the weather of each of `dates`: its fresh forecast, else its month's normal."""
    normals = _get_normal_conditions(session)
    weather = {
        day: DayWeather(normals.get((region, day.month), Condition.MILD), is_seasonal=True)
        for day in dates
    }
    fresh_forecasts = select(WeatherForecast).where(
        WeatherForecast.region == region,
        col(WeatherForecast.forecast_date).in_(dates),
        WeatherForecast.issued_at >= get_utc_now() - MAX_FORECAST_AGE,
    )
    for row in session.exec(fresh_forecasts):
        condition = classify_forecast(row.max_temperature_celsius, row.precipitation_percent)
        weather[row.forecast_date] = DayWeather(condition, is_seasonal=False)
    return weather


def save_forecasts(session: Session, forecasts: Sequence[WeatherForecast]) -> int:
    """Upsert `forecasts`, except over one that was issued later. Return the number written."""
    statement = insert(WeatherForecast).values([forecast.model_dump() for forecast in forecasts])
    upsert = statement.on_conflict_do_update(
        index_elements=["region", "forecast_date"],
        set_=dict(statement.excluded),
        where=col(WeatherForecast.issued_at) <= statement.excluded.issued_at,
    )
    return len(session.exec(upsert.returning(col(WeatherForecast.region))).all())


@cache_by_content_version
def _get_normal_conditions(session: Session) -> Mapping[tuple[str, int], Condition]:
    return {
        (row.region, row.month): classify_normal(row.max_temperature_celsius, row.rain_day_count)
        for row in session.exec(select(ClimateNormal))
    }
