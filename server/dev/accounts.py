"""The development entry's sign-in settings, mailer and job queue."""

import re
from email.message import EmailMessage

from fastapi import APIRouter, Depends, FastAPI, Request
from pydantic import SecretStr

from nadeuri.auth.jobs import send_code_email
from nadeuri.auth.schemas import EmailAddress, SessionGrant
from nadeuri.auth.service import grant_session
from nadeuri.auth.settings import AuthSettings
from nadeuri.core.database import SessionDep
from nadeuri.core.errors import NotFoundError
from nadeuri.core.mail import Mailer
from nadeuri.settings import SettingsDep

# A constant, so that sessions survive the restart that follows each edit of a source file.
DEVELOPMENT_SECRET = "development-only-0123456789-abcdefghijklmnop"
LOOPBACK_HOSTS = ("127.0.0.1", "::1")
JOBS_BY_NAME = {send_code_email.__name__: send_code_email}


class ConsoleMailer:
    """Prints each sign-in code instead of mailing it, and keeps each address's latest message."""

    def __init__(self) -> None:
        self.messages_by_email: dict[str, EmailMessage] = {}

    async def send_message(self, message: EmailMessage) -> None:
        email = str(message["To"])
        self.messages_by_email[email] = message
        print(f"Sign-in code for {email}: {self.get_code(email)}", flush=True)

    def get_code(self, email: str) -> str:
        return extract_code(self.messages_by_email[email])


class InProcessJobQueue:
    """Runs each job at once, without Redis and without retries."""

    def __init__(self, mailer: Mailer) -> None:
        self._context = {"mailer": mailer, "job_try": 1}

    async def enqueue_job(self, job_name: str, **arguments: str) -> None:
        await JOBS_BY_NAME[job_name](self._context, **arguments)

    async def close(self) -> None:
        pass


def extract_code(message: EmailMessage) -> str:
    codes: list[str] = re.findall(r"\b[0-9]{6}\b", message.get_content())
    return codes[0]


def create_auth_settings() -> AuthSettings:
    return AuthSettings(auth_secret=SecretStr(DEVELOPMENT_SECRET))


async def _require_loopback_client(request: Request) -> None:
    if request.client is None or request.client.host not in LOOPBACK_HOSTS:
        raise NotFoundError("Not Found")


def add_test_login_routes(app: FastAPI, mailer: ConsoleMailer) -> None:
    """Let tests on this machine read a mailed code, or start a session without one."""
    router = APIRouter(prefix="/dev", dependencies=[Depends(_require_loopback_client)])

    @router.get("/sign-in-code")
    def get_sign_in_code(email: EmailAddress) -> dict[str, str]:
        if email not in mailer.messages_by_email:
            raise NotFoundError("No code was sent to this email")
        return {"code": mailer.get_code(email)}

    @router.post("/sessions")
    def create_session(
        email: EmailAddress, session: SessionDep, settings: SettingsDep
    ) -> SessionGrant:
        return grant_session(session, settings.auth, email)

    app.include_router(router, include_in_schema=False)
