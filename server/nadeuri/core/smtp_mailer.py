from email.message import EmailMessage

import aiosmtplib
from pydantic import Field

from nadeuri.core.settings import EnvironmentSettings

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 20


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: str | None = Field(default=None, repr=False)
    mail_from: str


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        # Credentials are never sent in cleartext. None upgrades only if the server offers it.
        start_tls = True if settings.smtp_password and not uses_implicit_tls else None
        del message["From"]
        message["From"] = settings.mail_from
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password,
            use_tls=uses_implicit_tls,
            start_tls=start_tls,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
