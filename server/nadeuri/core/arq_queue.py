from typing import Any

from arq import ArqRedis
from pydantic import Field, RedisDsn
from redis.exceptions import RedisError

from nadeuri.core.errors import ServiceUnavailableError
from nadeuri.core.settings import EnvironmentSettings

REDIS_TIMEOUT_SECONDS = 2
# A job's arguments hold an email address and a sign-in code, which is useless after this time.
JOB_LIFETIME_SECONDS = 600


class QueueSettings(EnvironmentSettings):
    redis_url: RedisDsn = Field(repr=False)


class ArqJobQueue:
    """Connects on first use, so the API starts and serves content while Redis is down."""

    def __init__(self, settings: QueueSettings) -> None:
        self._redis: ArqRedis = ArqRedis.from_url(
            str(settings.redis_url),
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )

    async def enqueue_job(self, job_name: str, **arguments: Any) -> None:
        try:
            await self._redis.enqueue_job(job_name, _expires=JOB_LIFETIME_SECONDS, **arguments)
        except RedisError as error:
            raise ServiceUnavailableError("The job queue is unavailable") from error

    async def close(self) -> None:
        await self._redis.aclose()
