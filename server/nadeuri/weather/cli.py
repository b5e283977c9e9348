from pathlib import Path
from typing import Annotated

import typer

from nadeuri.core.commands import open_transaction
from nadeuri.weather.forecast_file import read_forecasts
from nadeuri.weather.service import save_forecasts

app = typer.Typer(help="Maintain the forecasts that plans use.")


@app.command("import")
def import_forecasts(file: Annotated[Path, typer.Argument(help="A CSV or XLSX table.")]) -> None:
    """Import daily forecasts. An invalid row cancels the whole import.

    Columns: region, date, max_temperature (Celsius), precipitation_probability (0 to 100)
    and optionally issue_date, which defaults to now.
    """
    forecasts = read_forecasts(file)
    with open_transaction() as session:
        saved_count = save_forecasts(session, forecasts)
    dates = [forecast.forecast_date for forecast in forecasts]
    typer.echo(
        f"Forecasts for {min(dates)} to {max(dates)}: {saved_count} saved, "
        f"{len(forecasts) - saved_count} skipped as older than the stored ones"
    )
