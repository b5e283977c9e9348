from datetime import date, datetime

from sqlmodel import Field, SQLModel


class ClimateNormal(SQLModel, table=True):
    __tablename__ = "climate_normal"

    region: str = Field(primary_key=True)
    month: int = Field(primary_key=True)
    max_temperature_celsius: float
    rain_day_count: float


class WeatherForecast(SQLModel, table=True):
    __tablename__ = "weather_forecast"

    region: str = Field(primary_key=True)
    forecast_date: date = Field(primary_key=True)
    max_temperature_celsius: float
    precipitation_percent: int
    issued_at: datetime
