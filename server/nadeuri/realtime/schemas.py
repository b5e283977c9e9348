from typing import Annotated

from pydantic import Field, StringConstraints

from nadeuri.core.schemas import CamelModel

MAX_TOPICS_PER_SOCKET = 20

# Only public topics can be named. The account's topic follows from the token.
PublicTopic = Annotated[
    str, StringConstraints(max_length=120, pattern=r"^rating:[a-z]+:[a-z0-9-]+$")
]


class Subscription(CamelModel):
    """The only message that a client sends. It replaces the socket's previous subscription."""

    token: str | None = Field(default=None, max_length=1000)
    topics: list[PublicTopic] = Field(default=[], max_length=MAX_TOPICS_PER_SOCKET)
