from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect
from sqlmodel import SQLModel

from nadeuri.core.migrations import create_alembic_config


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


def test_downgrade_removes_every_table(engine):
    with engine.connect() as connection, connection.begin() as transaction:
        command.downgrade(create_alembic_config(connection), "base")
        table_names = inspect(connection).get_table_names()
        transaction.rollback()

    assert table_names == ["alembic_version"]


def test_migrate_command_is_repeatable(run_command):
    assert run_command("migrate").exit_code == 0
