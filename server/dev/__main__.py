"""Development entry: `python -m dev`."""

import os
from typing import Annotated

import typer
import uvicorn
from sqlalchemy.exc import OperationalError

from dev.database import get_database_url, prepare_database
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
) -> None:
    """Create and migrate the database, import the content and serve the API."""
    os.environ["DATABASE_URL"] = get_database_url()
    settings = load_settings(Settings)
    try:
        prepare_database(settings.database_url)
        import_content(settings.content_directory)
    except OperationalError as error:
        exit_with_error(describe_connection_error(settings.database_url, error))
    except InputFileError as error:
        typer.echo(f"{error}\nServing the previously imported content.", err=True)
    source_directories = [str(SERVER_DIRECTORY / name) for name in ("nadeuri", "dev")]
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host=ALL_INTERFACES,
        port=port,
        reload=reload,
        reload_dirs=source_directories if reload else None,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    typer.run(serve_api)
