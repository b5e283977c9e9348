from pathlib import Path

from pydantic import Field, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
DEFAULT_CONTENT_DIRECTORY = SERVER_DIRECTORY.parent / "content"


class EnvironmentSettings(BaseSettings):
    # Validation errors are printed at start-up, and the values include credentials.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class Settings(EnvironmentSettings):
    """Environment variables shared by the API, the worker and the command line."""

    database_url: str = Field(repr=False)
    # More threads add no throughput under the GIL, and take its time from plans and scores.
    database_pool_size: int = Field(default=4, ge=1, le=32)
    content_directory: Path = DEFAULT_CONTENT_DIRECTORY

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            backend_name = make_url(database_url).get_backend_name()
        except ArgumentError:
            backend_name = None
        if backend_name not in {"postgresql", "postgres"}:
            raise ValueError("expected postgresql://[user[:password]@][host[:port]]/database")
        return database_url
