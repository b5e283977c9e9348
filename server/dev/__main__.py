"""Development entry: `python -m dev`."""

import os
import signal
from contextlib import ExitStack
from typing import Annotated

import typer
import uvicorn
from sqlalchemy.exc import OperationalError

from dev.database import create_temporary_database, get_database_url, prepare_database
from nadeuri.content.cli import import_content
from nadeuri.core.commands import describe_connection_error, exit_with_error, load_settings
from nadeuri.core.errors import InputFileError
from nadeuri.core.settings import SERVER_DIRECTORY, Settings

# A phone on the same network connects through this machine's LAN address.
ALL_INTERFACES = "0.0.0.0"
SHUTDOWN_TIMEOUT_SECONDS = 2


def serve_api(
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    reload: Annotated[bool, typer.Option(help="Restart when a source file changes.")] = True,
    temporary_database: Annotated[
        bool, typer.Option("--temporary-database", help="Use a new database, dropped on exit.")
    ] = False,
) -> None:
    """Create and migrate the database, import the content and serve the API."""
    # The environment carries the URL to the process that the reloader spawns.
    os.environ["DATABASE_URL"] = get_database_url()
    settings = load_settings(Settings)
    with ExitStack() as exit_stack:
        try:
            if temporary_database:
                os.environ["DATABASE_URL"] = exit_stack.enter_context(create_temporary_database())
            else:
                prepare_database(settings.database_url)
            import_content(settings.content_directory)
        except OperationalError as error:
            exit_with_error(describe_connection_error(settings.database_url, error))
        except InputFileError as error:
            if temporary_database:
                exit_with_error(str(error))
            typer.echo(f"{error}\nServing the previously imported content.", err=True)
        _run_uvicorn(port, reload)


def _run_uvicorn(port: int, reload: bool) -> None:
    source_directories = [str(SERVER_DIRECTORY / name) for name in ("nadeuri", "dev")]
    uvicorn.run(
        "dev.app:start_dev_app",
        factory=True,
        host=ALL_INTERFACES,
        port=port,
        reload=reload,
        reload_dirs=source_directories if reload else None,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    # SIGTERM then unwinds the stack as Ctrl-C does, which drops a temporary database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    typer.run(serve_api)
