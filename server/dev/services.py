"""Private Redis and SMTP servers on loopback, for tests and benchmarks."""

import socket
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from tempfile import TemporaryDirectory

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

LOOPBACK_HOST = "127.0.0.1"


class RecordingHandler:
    """Refuses one recipient with each of `refusals`, then accepts and records messages."""

    def __init__(self) -> None:
        self.refusals: list[int] = []
        self.messages: list[EmailMessage] = []

    async def handle_RCPT(  # noqa: N802
        self, _server: object, _session: object, envelope: Envelope, address: str, _options: object
    ) -> str:
        if self.refusals:
            return f"{self.refusals.pop(0)} <{address}> refused"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        data = envelope.original_content or b""
        self.messages.append(message_from_bytes(data, policy=policy.default))
        return "250 OK"


@contextmanager
def hold_refusing_port() -> Iterator[int]:
    """Yield a loopback port that this process holds and that accepts no connection."""
    with socket.socket() as holder:
        holder.bind((LOOPBACK_HOST, 0))
        yield holder.getsockname()[1]


def find_free_port() -> int:
    with hold_refusing_port() as port:
        return port


@contextmanager
def run_redis_server(port: int) -> Iterator[str]:
    """Yield the URL of a new Redis server without persistence."""
    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
    with (
        TemporaryDirectory() as directory,
        subprocess.Popen(command, cwd=directory, stdout=subprocess.PIPE, text=True) as process,
    ):
        try:
            if not any("Ready to accept connections" in line for line in process.stdout or ()):
                raise RuntimeError(f"redis-server did not start on port={port}")
            yield f"redis://{LOOPBACK_HOST}:{port}"
        finally:
            process.terminate()


@contextmanager
def run_smtp_server(handler: RecordingHandler, port: int) -> Iterator[Controller]:
    controller = Controller(handler, hostname=LOOPBACK_HOST, port=port)
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
