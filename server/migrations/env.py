from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

from nadeuri.core.commands import open_transaction
from nadeuri.features import import_entry_modules


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


import_entry_modules("models")
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with open_transaction() as session:
        run_migrations(session.connection())
