"""Background jobs. arq calls each with a context that holds `mailer` and `engine`."""

import asyncio
import logging
from typing import Any

from arq import Retry
from sqlalchemy import Engine
from sqlmodel import Session, col, delete

from nadeuri.auth.code_email import build_code_email
from nadeuri.auth.models import AuthSession, RateCounter, SignInCode
from nadeuri.core.clock import get_utc_now
from nadeuri.core.enums import Language
from nadeuri.core.mail import MailDeliveryError, Mailer

logger = logging.getLogger(__name__)

# The delays add up to less than a code's lifetime.
MAIL_RETRY_DELAYS_SECONDS = (1, 5, 15, 30, 60, 120, 240)
MAX_MAIL_ATTEMPTS = len(MAIL_RETRY_DELAYS_SECONDS) + 1


async def send_code_email(context: dict[str, Any], email: str, code: str, language: str) -> None:
    mailer: Mailer = context["mailer"]
    attempt_number: int = context["job_try"]
    try:
        await mailer.send_message(build_code_email(email, code, Language(language)))
    except MailDeliveryError as error:
        if error.is_permanent or attempt_number >= MAX_MAIL_ATTEMPTS:
            raise
        logger.warning("%s, attempt_number=%d", error, attempt_number)
        raise Retry(defer=MAIL_RETRY_DELAYS_SECONDS[attempt_number - 1]) from error


async def purge_expired_rows(context: dict[str, Any]) -> None:
    await asyncio.to_thread(_delete_expired_rows, context["engine"])


def _delete_expired_rows(engine: Engine) -> None:
    for model in (SignInCode, AuthSession, RateCounter):
        with Session(engine) as session, session.begin():
            session.exec(delete(model).where(col(model.expires_at) <= get_utc_now()))
