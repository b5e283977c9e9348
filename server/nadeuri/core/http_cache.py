"""ETags, conditional requests and precompressed bodies for JSON responses."""

import gzip
from hashlib import sha256
from http import HTTPStatus

from fastapi import Request, Response
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


async def forbid_caching(response: Response) -> None:
    """Router dependency that keeps a user's data out of HTTP caches, the phone's included."""
    response.headers["Cache-Control"] = "no-store"


def build_precompressed_response(request: Request, gzipped_json: bytes) -> Response:
    if "gzip" not in request.headers.get("accept-encoding", ""):
        return Response(gzip.decompress(gzipped_json), media_type="application/json")
    headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    return Response(gzipped_json, media_type="application/json", headers=headers)


class ETagMiddleware:
    """Tags each JSON reply to a GET that has no Cache-Control, and answers 304 on a match."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] != "GET":
            await self.app(scope, receive, send)
            return

        deferred_start: Message | None = None
        body = bytearray()

        async def buffer_response(message: Message) -> None:
            nonlocal deferred_start
            if message["type"] == "http.response.start" and _is_cacheable(message):
                deferred_start = message
            elif deferred_start is None:
                await send(message)
            else:
                body.extend(message.get("body", b""))
                if not message.get("more_body"):
                    await _send_with_etag(scope, send, deferred_start, bytes(body))

        await self.app(scope, receive, buffer_response)


def _is_cacheable(start: Message) -> bool:
    headers = Headers(raw=start["headers"])
    return (
        start["status"] == HTTPStatus.OK
        and headers.get("content-type") == "application/json"
        and "cache-control" not in headers
    )


async def _send_with_etag(scope: Scope, send: Send, start: Message, body: bytes) -> None:
    quoted_digest = f'"{sha256(body).hexdigest()[:32]}"'
    headers = MutableHeaders(scope=start)
    # The tag is weak because the gzip and identity encodings share it.
    headers["ETag"] = f"W/{quoted_digest}"
    headers["Cache-Control"] = "no-cache"
    if quoted_digest in Headers(scope=scope).get("if-none-match", ""):
        start["status"] = HTTPStatus.NOT_MODIFIED.value
        del headers["content-length"]
        body = b""
    await send(start)
    await send({"type": "http.response.body", "body": body})
