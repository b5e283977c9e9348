"""Logging that omits client addresses, query strings and path parameters."""

import logging
from http import HTTPStatus
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

access_logger = logging.getLogger("nadeuri.access")


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("nadeuri").setLevel(logging.INFO)
    # Uvicorn's request and handshake lines hold the client address and the query string.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(
        lambda record: '"WebSocket ' not in str(record.msg)
    )


class AccessLogMiddleware:
    """Logs the method, route template, status and duration of each request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_seconds = perf_counter()
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status)
        finally:
            route_template = getattr(scope.get("route"), "path", "(unmatched)")
            duration_ms = (perf_counter() - start_seconds) * 1000
            access_logger.info(
                "%s %s %d %.1f ms", scope["method"], route_template, status_code, duration_ms
            )
