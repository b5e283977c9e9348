from email.message import EmailMessage
from typing import Annotated, Protocol

from fastapi import Depends, Request

from nadeuri.core.errors import ServiceUnavailableError


class MailDeliveryError(ServiceUnavailableError):
    """The mail server did not accept a message. The error text never names the recipient."""

    def __init__(self, message: str, *, is_permanent: bool = False) -> None:
        super().__init__(message)
        self.is_permanent = is_permanent


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise MailDeliveryError."""


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


MailerDep = Annotated[Mailer, Depends(get_mailer)]
