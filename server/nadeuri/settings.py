from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field

from nadeuri.auth.settings import AuthSettings
from nadeuri.core.settings import Settings


class ServerSettings(Settings):
    """The API's settings. The editor's commands need only Settings, and so no secret."""

    auth: AuthSettings = Field(default_factory=AuthSettings)


async def get_settings(connection: HTTPConnection) -> ServerSettings:
    settings: ServerSettings = connection.app.state.settings
    return settings


SettingsDep = Annotated[ServerSettings, Depends(get_settings)]
