from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib
from pydantic import Field

from nadeuri.core.mail import MailDeliveryError
from nadeuri.core.settings import EnvironmentSettings

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_REPLY_CODE = 500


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
        _set_sender_headers(message, self._settings.mail_from)
        try:
            await self._transmit_message(message)
        except (aiosmtplib.SMTPException, OSError) as error:
            reply_code = _get_reply_code(error)
            # The cause is suppressed because SMTP replies quote the recipient's address.
            raise MailDeliveryError(
                f"Mail delivery failed: {type(error).__name__}, reply_code={reply_code}",
                is_permanent=reply_code is not None and reply_code >= MIN_PERMANENT_REPLY_CODE,
            ) from None

    async def _transmit_message(self, message: EmailMessage) -> None:
        settings = self._settings
        uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        # Credentials are never sent in cleartext. None upgrades only if the server offers it.
        start_tls = True if settings.smtp_password and not uses_implicit_tls else None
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


def _set_sender_headers(message: EmailMessage, mail_from: str) -> None:
    _, sender_address = parseaddr(mail_from)
    headers = {
        "From": mail_from,
        "Date": formatdate(usegmt=True),
        "Message-ID": make_msgid(domain=sender_address.rpartition("@")[2]),
    }
    for name, value in headers.items():
        del message[name]
        message[name] = value


def _get_reply_code(error: Exception) -> int | None:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return error.recipients[0].code
    return error.code if isinstance(error, aiosmtplib.SMTPResponseException) else None
