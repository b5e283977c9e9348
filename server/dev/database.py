"""Creates and drops the databases of the development entry, the tests and the benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, make_url, text

from nadeuri.core.database import create_database_engine
from nadeuri.core.migrations import upgrade_schema

DEFAULT_DATABASE_URL = "postgresql:///nadeuri"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def prepare_database(database_url: str) -> None:
    """Create the database if it is absent, and migrate it."""
    with _connect_to_cluster(database_url) as connection:
        name = make_url(database_url).database
        existing_names = connection.scalars(text("SELECT datname FROM pg_database")).all()
        if name and name not in existing_names:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        upgrade_schema(connection)
    engine.dispose()


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated, uniquely named database on DATABASE_URL's cluster."""
    name = f"nadeuri_temporary_{uuid4().hex[:12]}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    try:
        prepare_database(url)
        yield url
    finally:
        with _connect_to_cluster(url) as connection:
            connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


@contextmanager
def _connect_to_cluster(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(make_url(database_url).set(database="postgres"))
    try:
        with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield connection
    finally:
        engine.dispose()
