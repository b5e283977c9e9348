"""Reads the operator's forecast table."""

import re
from contextlib import suppress
from datetime import date, datetime
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, ValidationError

from nadeuri.core.clock import KOREA_TIME_ZONE, build_korea_datetime, get_utc_now
from nadeuri.core.enums import Region
from nadeuri.core.errors import InputFileError
from nadeuri.core.schemas import CalendarDate
from nadeuri.core.tables import TableRow, read_table
from nadeuri.weather.models import WeatherForecast

COLUMNS = ("region", "date", "max_temperature", "precipitation_probability")
OPTIONAL_COLUMNS = ("issue_date",)
MAX_FORECAST_ROWS = 5000
# Matched after each run of separators is replaced with one space.
DATE_FORMATS = (
    *("%Y %m %d", "%Y%m%d", "%Y %m %d 00 00", "%Y %m %d 00 00 00", "%Y %m %dT00 00 00"),
    *("%d %m %Y", "%m %d %Y", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y"),
)


def _parse_date(text: str) -> date:
    normalized = re.sub(r"[\W년월일]+", " ", text).strip()
    readings = set()
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            moment = datetime.strptime(normalized, date_format).replace(tzinfo=KOREA_TIME_ZONE)
            readings.add(moment.date())
    if len(readings) != 1:
        problem = "the order of day and month is ambiguous" if readings else "not a date"
        raise ValueError(f"{problem}; write YYYY-MM-DD")
    return readings.pop()


def _normalize_number(text: str) -> str:
    """Drop a unit, and accept a decimal comma and a typographic minus sign."""
    return re.sub(r"\s*(%|°C?|℃)$", "", text).replace(",", ".").replace("−", "-")


TypedDate = Annotated[CalendarDate, BeforeValidator(_parse_date)]


class ForecastCells(BaseModel):
    region: Annotated[Region, BeforeValidator(lambda text: text.casefold())]
    date: TypedDate
    max_temperature: Annotated[float, Field(ge=-40, le=45), BeforeValidator(_normalize_number)]
    precipitation_probability: Annotated[
        int, Field(ge=0, le=100), BeforeValidator(_normalize_number)
    ]
    issue_date: TypedDate | None = None


def read_forecasts(path: Path) -> list[WeatherForecast]:
    """Return all forecasts in `path`, or raise InputFileError for the first invalid row."""
    now = get_utc_now()
    forecasts: dict[tuple[str, date], WeatherForecast] = {}
    for row in read_table(path, COLUMNS, OPTIONAL_COLUMNS):
        forecast = _build_forecast(path, row, now)
        earlier_forecast = forecasts.setdefault((forecast.region, forecast.forecast_date), forecast)
        if earlier_forecast.model_dump() != forecast.model_dump():
            raise InputFileError(
                f"{path}: row {row.number}: an earlier row has other values for "
                f"region={forecast.region}, date={forecast.forecast_date}"
            )
        if len(forecasts) > MAX_FORECAST_ROWS:
            raise InputFileError(f"{path}: more rows than MAX_FORECAST_ROWS={MAX_FORECAST_ROWS}")
    if not forecasts:
        raise InputFileError(f"{path}: no rows below the header")
    return list(forecasts.values())


def _build_forecast(path: Path, row: TableRow, now: datetime) -> WeatherForecast:
    cells = _validate_cells(path, row)
    issued_at = build_korea_datetime(cells.issue_date, 0) if cells.issue_date else now
    if issued_at > now:
        raise InputFileError(
            f"{path}: row {row.number}: issue_date={cells.issue_date} is in the future"
        )
    return WeatherForecast(
        region=cells.region,
        forecast_date=cells.date,
        max_temperature_celsius=cells.max_temperature,
        precipitation_percent=cells.precipitation_probability,
        issued_at=issued_at,
    )


def _validate_cells(path: Path, row: TableRow) -> ForecastCells:
    filled_cells = {column: value for column, value in row.cells.items() if value}
    try:
        return ForecastCells.model_validate(filled_cells)
    except ValidationError as error:
        details = error.errors()[0]
        column = str(details["loc"][0])
        raise InputFileError(
            f"{path}: row {row.number}: {column}={row[column]!r}: {details['msg']}"
        ) from error
