"""The development entry's sign-in settings, mailer and job queue."""

import logging
from email.message import EmailMessage

from nadeuri.auth.settings import AuthSettings
from nadeuri.core.jobs import JobQueue
from nadeuri.core.mail import Mailer
from nadeuri.settings import ServerSettings

logger = logging.getLogger(__name__)


class ConsoleMailer:
    async def send_message(self, message: EmailMessage) -> None:
        print(message, flush=True)


class LoggingJobQueue:
    async def enqueue_job(self, job_name: str, **arguments: str) -> None:
        logger.warning("No handler for job_name=%s", job_name)

    async def close(self) -> None:
        pass


def create_auth_settings() -> AuthSettings:
    return AuthSettings()


def create_mailer() -> Mailer:
    return ConsoleMailer()


def create_job_queue(settings: ServerSettings, mailer: Mailer) -> JobQueue:
    return LoggingJobQueue()
