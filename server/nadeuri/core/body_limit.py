from http import HTTPStatus

from fastapi import HTTPException
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# The largest real body is a 10 s recording: 1.9 MB as 48 kHz stereo PCM.
MAX_BODY_BYTES = 4 * 1024 * 1024


class BodyLimitMiddleware:
    """Refuses a body above MAX_BODY_BYTES: unread if its length is declared, else mid-stream.

    FastAPI's max_body_size replies in plain text, bypassing the ErrorResponse format.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_body_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def _check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI reports any other exception type raised while it reads a body as a 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"The request body exceeds MAX_BODY_BYTES={MAX_BODY_BYTES}",
        )
