import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status

from nadeuri.realtime.broker import Broker
from nadeuri.realtime.connection import LiveConnection

MAX_SOCKETS_PER_PROCESS = 2_000


@asynccontextmanager
async def _run_broker(app: FastAPI) -> AsyncIterator[None]:
    app.state.broker = Broker(app.state.settings.database_url)
    app.state.socket_semaphore = asyncio.Semaphore(MAX_SOCKETS_PER_PROCESS)
    yield
    await app.state.broker.close()


router = APIRouter(lifespan=_run_broker)


@router.websocket("/live")
async def stream_changes(websocket: WebSocket) -> None:
    state = websocket.app.state
    if state.socket_semaphore.locked():
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        return
    try:
        async with state.socket_semaphore:
            await LiveConnection(websocket, state.broker).serve_client()
    except* WebSocketDisconnect:
        # A disconnect is the normal end of a socket.
        pass
