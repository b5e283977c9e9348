import pytest

from dev.services import (
    LOOPBACK_HOST,
    RecordingHandler,
    find_free_port,
    hold_refusing_port,
    run_smtp_server,
)
from nadeuri.core.smtp_mailer import SmtpMailer, SmtpSettings
from tests.auth.requests import EMAIL, request_code


def create_smtp_mailer(port):
    sender = "Nadeuri <hello@example.com>"
    return SmtpMailer(SmtpSettings(smtp_host=LOOPBACK_HOST, smtp_port=port, mail_from=sender))


@pytest.fixture
def code(client, mailer):
    request_code(client)
    return mailer.get_code(EMAIL)


@pytest.fixture
def refusing_port():
    with hold_refusing_port() as port:
        yield port


@pytest.fixture
def smtp_server():
    with run_smtp_server(RecordingHandler(), find_free_port()) as controller:
        yield controller


@pytest.fixture
def smtp_mailer(smtp_server):
    return create_smtp_mailer(smtp_server.port)


@pytest.fixture
def unreachable_mailer(refusing_port):
    return create_smtp_mailer(refusing_port)
