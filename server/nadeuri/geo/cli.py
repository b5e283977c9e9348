from enum import StrEnum
from pathlib import Path
from typing import Annotated

import typer

from nadeuri.content.cache import renew_content_version
from nadeuri.core.commands import open_transaction
from nadeuri.geo.boundary_file import read_boundaries
from nadeuri.geo.spot_file import read_spots
from nadeuri.geo.storage import replace_boundaries, store_spots

BOUNDARY_SUFFIXES = (".geojson", ".json")

app = typer.Typer(help="Load the data that names a point on the map.")


class ListEncoding(StrEnum):
    UTF_8 = "utf-8-sig"
    CP949 = "cp949"


@app.command("import")
def import_files(
    paths: Annotated[
        list[Path],
        typer.Argument(help="Boundaries (GeoJSON), and place or restaurant lists (CSV or XLSX)."),
    ],
    prune: Annotated[
        bool, typer.Option("--prune", help="Remove stored spots that these lists do not have.")
    ] = False,
    encoding: Annotated[
        ListEncoding, typer.Option(case_sensitive=False, help="Encoding of the CSV files.")
    ] = ListEncoding.UTF_8,
) -> None:
    """Import neighborhood boundaries and named spots. An invalid file changes nothing."""
    boundary_paths = [path for path in paths if path.suffix.lower() in BOUNDARY_SUFFIXES]
    boundaries = read_boundaries(boundary_paths)
    spots = read_spots([path for path in paths if path not in boundary_paths], encoding)
    changes = []
    with open_transaction() as session:
        if boundaries:
            changes.append(replace_boundaries(session, boundaries))
        if spots.rows_by_id:
            changes.append(store_spots(session, spots.rows_by_id, removes_others=prune))
        if not all(table_changes.is_empty for table_changes in changes):
            renew_content_version(session)
    for table_changes in changes:
        typer.echo(table_changes)
    if spots.unlocated_count:
        typer.echo(f"Rows skipped for having no position: {spots.unlocated_count}")
