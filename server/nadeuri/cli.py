"""The `nadeuri` command. Each feature's cli.py is the subcommand of the same name."""

import json
from pathlib import Path
from typing import Annotated, Any

import typer
from typer.core import TyperGroup

from nadeuri.core.commands import exit_with_error, open_transaction
from nadeuri.core.errors import InputFileError
from nadeuri.core.settings import SERVER_DIRECTORY
from nadeuri.features import import_entry_modules

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


class InputErrorGroup(TyperGroup):
    """Prints an InputFileError from any subcommand without a traceback."""

    def invoke(self, ctx: Any) -> Any:
        try:
            return super().invoke(ctx)
        except InputFileError as error:
            exit_with_error(str(error))


app = typer.Typer(
    cls=InputErrorGroup,
    help="Editor's and operator's commands for the Nadeuri server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
for feature, module in import_entry_modules("cli").items():
    app.add_typer(module.app, name=feature.replace("_", "-"), no_args_is_help=True)


# These two commands import on use, so that the others do not load Alembic and every router.
@app.command("migrate")
def migrate_database() -> None:
    """Apply the pending schema migrations to DATABASE_URL."""
    from nadeuri.core.migrations import upgrade_schema

    with open_transaction() as session:
        upgrade_schema(session.connection())
    typer.echo("The database schema is up to date.")


@app.command("openapi")
def write_openapi(
    output_path: Annotated[
        Path,
        typer.Option("--output", help="Use - to print.", show_default="server/openapi.json"),
    ] = OPENAPI_PATH,
    check: Annotated[bool, typer.Option("--check", help="Fail if the file is stale.")] = False,
) -> None:
    """Write the OpenAPI document. Needs no database."""
    from nadeuri.app import build_api

    document = json.dumps(build_api().openapi(), ensure_ascii=False, indent=2) + "\n"
    if check:
        if not output_path.is_file() or output_path.read_text(encoding="utf-8") != document:
            exit_with_error(f"{output_path.name} is stale. Run `npm run api:generate`.")
    elif output_path == Path("-"):
        typer.echo(document, nl=False)
    else:
        output_path.write_text(document, encoding="utf-8")
