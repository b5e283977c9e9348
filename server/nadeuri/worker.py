"""Background worker: `python -m nadeuri.worker`."""

import asyncio
import logging
from contextlib import suppress

import redis
from arq import Worker, cron, func
from arq.connections import RedisSettings
from sqlalchemy import Engine

from nadeuri.auth.jobs import MAX_MAIL_ATTEMPTS, send_code_email
from nadeuri.core.arq_queue import QueueSettings
from nadeuri.core.commands import load_settings
from nadeuri.core.database import create_database_engine
from nadeuri.core.logs import configure_logging
from nadeuri.core.mail import Mailer
from nadeuri.core.settings import Settings
from nadeuri.core.smtp_mailer import SmtpMailer, SmtpSettings

logger = logging.getLogger(__name__)


def create_worker(settings: QueueSettings, engine: Engine, mailer: Mailer) -> Worker:
    mail_job = func(
        "nadeuri.auth.jobs.send_code_email",
        name=send_code_email.__name__,
        max_tries=MAX_MAIL_ATTEMPTS,
    )
    purge_job = cron("nadeuri.auth.jobs.purge_expired_rows", minute=0, run_at_startup=True)
    return Worker(
        functions=[mail_job],
        cron_jobs=[purge_job],
        redis_settings=RedisSettings.from_dsn(str(settings.redis_url)),
        ctx={"engine": engine, "mailer": mailer},
        # A stored result would include the job's arguments: an email address and a code.
        keep_result=0,
    )


async def run_worker(settings: QueueSettings, engine: Engine, mailer: Mailer) -> None:
    """Run jobs until SIGINT or SIGTERM, on which arq cancels its main task."""
    with suppress(asyncio.CancelledError):
        while True:
            worker = create_worker(settings, engine, mailer)
            try:
                await worker.async_run()
            # arq retries only its first connection, once a second, so a new worker takes over.
            except (redis.ConnectionError, redis.TimeoutError):
                logger.warning("Redis is unavailable; reconnecting")
    with suppress(redis.RedisError):
        await worker.close()


# The `arq` command is not used, because it logs the arguments of every job.
if __name__ == "__main__":
    configure_logging()
    asyncio.run(
        run_worker(
            load_settings(QueueSettings),
            create_database_engine(load_settings(Settings).database_url),
            SmtpMailer(load_settings(SmtpSettings)),
        )
    )
