"""Shared parts of the `nadeuri` subcommands."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlmodel import Session

from nadeuri.core.database import create_database_engine
from nadeuri.core.settings import EnvironmentSettings, Settings

UNDEFINED_TABLE_SQLSTATE = "42P01"

SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)

ContentDirectoryOption = Annotated[
    Path,
    typer.Option(
        envvar="CONTENT_DIRECTORY",
        exists=True,
        file_okay=False,
        show_default="the repository's content/",
        help="Root directory of the content files.",
    ),
]


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise SystemExit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_error(
            "\n".join(
                f"Invalid setting {'_'.join(map(str, details['loc'])).upper()}: {details['msg']}"
                for details in error.errors()
            )
        )


def describe_connection_error(database_url: str, error: OperationalError) -> str:
    address = make_url(database_url).difference_update_query(["password"]).render_as_string()
    reason = str(error.orig).partition("\n")[0]
    return f"Cannot use PostgreSQL at {address} (DATABASE_URL): {reason}"


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session on DATABASE_URL that commits on success and rolls back on any error."""
    database_url = load_settings(Settings).database_url
    engine = create_database_engine(database_url)
    try:
        with Session(engine) as session:
            yield session
            session.commit()
    except OperationalError as error:
        exit_with_error(describe_connection_error(database_url, error))
    except ProgrammingError as error:
        if getattr(error.orig, "sqlstate", None) != UNDEFINED_TABLE_SQLSTATE:
            raise
        exit_with_error("The database schema is out of date. Run `nadeuri migrate` first.")
    finally:
        engine.dispose()
