from datetime import date

import pytest

from nadeuri.core.enums import Region
from nadeuri.weather.conditions import Condition, DayWeather
from nadeuri.weather.service import get_weather

DAY = date(2027, 4, 14)
HEADER = "region,date,max_temperature,precipitation_probability,issue_date"
RAIN_FORECAST = DayWeather(Condition.RAIN, is_seasonal=False)


@pytest.fixture
def import_rows(tmp_path, run_command, set_korea_time):
    set_korea_time("2027-04-12 09:00")

    def import_file(*rows, header=HEADER):
        path = tmp_path / "forecast.csv"
        path.write_text("\n".join([header, *rows]), encoding="utf-8")
        return run_command("weather", "import", path)

    return import_file


def get_day_weather(session, region=Region.SEOUL):
    session.expire_all()
    return get_weather(session, region, [DAY])[DAY]


def test_forecast_applies_to_its_region_only(import_rows, session):
    import_rows("seoul,2027-04-14,15,80")

    assert get_day_weather(session) == RAIN_FORECAST
    assert get_day_weather(session, Region.BUSAN).is_seasonal


def test_forecast_expires_after_two_days(import_rows, session, set_korea_time):
    import_rows("seoul,2027-04-14,15,80")

    set_korea_time("2027-04-14 09:01")

    assert get_day_weather(session).is_seasonal


def test_second_import_replaces_forecast(import_rows, session):
    import_rows("seoul,2027-04-14,15,0")

    import_rows("seoul,2027-04-14,15,80")

    assert get_day_weather(session) == RAIN_FORECAST


def test_older_issue_does_not_replace_forecast(import_rows, session):
    import_rows("seoul,2027-04-14,15,80,2027-04-12")

    result = import_rows("seoul,2027-04-14,15,0,2027-04-11")

    assert "0 saved, 1 skipped" in result.output
    assert get_day_weather(session) == RAIN_FORECAST


@pytest.mark.parametrize(
    "day", ["2027/4/14", "2027. 4. 14.", "20270414", "14.04.2027", "4/14/2027", "2027년 4월 14일"]
)
def test_unambiguous_date_spelling_is_read(import_rows, session, day):
    import_rows(f"seoul,{day},15,80")

    assert get_day_weather(session) == RAIN_FORECAST


def test_spreadsheet_export_with_units_is_read(import_rows, session):
    header = "Weekly forecast\n\nRegion;Date;Max temperature;Precipitation probability"

    import_rows("Seoul;2027-04-14;−3,5 °C;10%", header=header)

    assert get_day_weather(session).condition is Condition.COLD


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("jeju,2027-04-15,15,0", "region='jeju'"),
        ("seoul,04/05/2027,15,0", "ambiguous"),
        ("seoul,2027-04-15,86,0", "max_temperature='86'"),
        ("seoul,2027-04-15,nan,0", "max_temperature='nan'"),
        ("seoul,2027-04-15,15,0.8", "precipitation_probability='0.8'"),
        ("seoul,2027-04-15,15,", "precipitation_probability=''"),
        ("seoul,2027-04-15,15,0,2027-04-13", "in the future"),
        ("seoul,2027-04-14,15,0", "an earlier row has other values"),
    ],
)
def test_invalid_row_is_named_and_cancels_import(import_rows, session, row, expected):
    result = import_rows("seoul,2027-04-14,15,80", row)

    assert result.exit_code == 1
    assert "row 3" in result.output
    assert expected in result.output
    assert get_day_weather(session).is_seasonal


def test_file_without_rows_is_rejected(import_rows):
    assert "no rows" in import_rows().output
