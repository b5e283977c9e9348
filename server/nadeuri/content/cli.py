from pathlib import Path
from typing import Annotated

import typer

from nadeuri.content import service
from nadeuri.content.domains import Domain
from nadeuri.content.sheet_export import build_sheet_rows
from nadeuri.content.sheet_format import write_sheet
from nadeuri.content.sheet_import import SheetImport
from nadeuri.content.source import ContentSource, InvalidContentError
from nadeuri.core.commands import ContentDirectoryOption, open_transaction
from nadeuri.core.enums import Language
from nadeuri.core.errors import InputFileError
from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY

app = typer.Typer(help="Check, import and translate the content files.")


@app.command("check")
def check_content(
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
    domain: Annotated[Domain | None, typer.Option("--only", help="Check one domain.")] = None,
    language: Annotated[
        Language | None, typer.Option(case_sensitive=False, help="Check one language's text.")
    ] = None,
) -> None:
    """Report every problem in the content files. Needs no database."""
    problems = service.find_problems(ContentSource(content_directory), domain, language)
    if problems:
        raise InvalidContentError(problems)
    typer.echo("No problems found.")


@app.command("import")
def import_content(content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY) -> None:
    """Import the content files into DATABASE_URL in one transaction."""
    with open_transaction() as session:
        changes = service.import_all_content(session, ContentSource(content_directory))
    typer.echo("\n".join(map(str, changes)) or "The content is up to date.")


@app.command("export-translations")
def export_translations(
    language: Annotated[Language, typer.Argument(case_sensitive=False, metavar="LANGUAGE")],
    sheet_path: Annotated[Path, typer.Argument(dir_okay=False, help="A .csv or .xlsx file.")],
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
    domain: Annotated[Domain | None, typer.Option("--only", help="Export one domain.")] = None,
    overwrite: Annotated[bool, typer.Option("--overwrite", help="Replace the file.")] = False,
) -> None:
    """Write one language's text to a sheet for a native speaker to correct and review."""
    if sheet_path.exists() and not overwrite:
        raise InputFileError(f"{sheet_path} exists and may hold corrections; pass --overwrite")
    rows = build_sheet_rows(ContentSource(content_directory), language, domain)
    write_sheet(sheet_path, rows)
    typer.echo(f"{sheet_path}: {len(rows)} rows")


@app.command("import-translations")
def import_translations(
    sheet_path: Annotated[Path, typer.Argument(dir_okay=False, help="A .csv or .xlsx file.")],
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
) -> None:
    """Write a sheet's corrections and review marks to the content files."""
    sheet_import = SheetImport(ContentSource(content_directory), sheet_path)
    sheet_import.apply_sheet()
    typer.echo(
        f"{sheet_import.updated_count} updated, {sheet_import.reviewed_count} reviewed, "
        f"{sheet_import.outdated_count} skipped because the stored text is newer"
    )
