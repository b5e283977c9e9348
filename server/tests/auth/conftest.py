import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from nadeuri.core.smtp_mailer import SmtpMailer, SmtpSettings
from tests.auth.requests import EMAIL, request_code

LOOPBACK_HOST = "127.0.0.1"


class RecordingHandler:
    """Refuses one recipient with each of `refusals`, then accepts and records messages."""

    def __init__(self):
        self.refusals = []
        self.messages = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.refusals:
            return f"{self.refusals.pop(0)} <{address}> refused"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def find_free_port():
    with socket.socket() as probe:
        probe.bind((LOOPBACK_HOST, 0))
        return probe.getsockname()[1]


def create_smtp_mailer(port):
    sender = "Nadeuri <hello@example.com>"
    return SmtpMailer(SmtpSettings(smtp_host=LOOPBACK_HOST, smtp_port=port, mail_from=sender))


@pytest.fixture
def code(client, mailer):
    request_code(client)
    return mailer.get_code(EMAIL)


@pytest.fixture
def free_port():
    return find_free_port()


@pytest.fixture
def refusing_port():
    """A loopback port that this test holds and that accepts no connection."""
    with socket.socket() as holder:
        holder.bind((LOOPBACK_HOST, 0))
        yield holder.getsockname()[1]


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname=LOOPBACK_HOST, port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def smtp_mailer(smtp_server):
    return create_smtp_mailer(smtp_server.port)


@pytest.fixture
def unreachable_mailer(refusing_port):
    return create_smtp_mailer(refusing_port)
