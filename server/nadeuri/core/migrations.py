from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from nadeuri.core.settings import SERVER_DIRECTORY


def create_alembic_config(connection: Connection) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"connection": connection}
    )


def upgrade_schema(connection: Connection) -> None:
    """Apply the pending migrations inside the transaction of `connection`."""
    command.upgrade(create_alembic_config(connection), "head")
