from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine

from nadeuri.core.errors import ServiceUnavailableError
from nadeuri.core.limiter import acquire_within

CONNECT_TIMEOUT_SECONDS = 3
QUEUE_TIMEOUT_SECONDS = 20
# Without it, a query to a host that has vanished blocks its thread for about 15 minutes.
TCP_TIMEOUT_MS = 15_000


def create_database_engine(database_url: str | URL, pool_size: int = 2) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        # Replaces the connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        # Bound parameters hold personal data, which must not reach a logged exception.
        hide_parameters=True,
        # On a cluster created in the C locale, the default encoding makes psycopg return bytes.
        client_encoding="utf8",
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_TIMEOUT_MS,
        },
    )


async def get_session(request: Request) -> AsyncIterator[Session]:
    """Yield the request's session. A service that writes commits it; the rest is rolled back."""
    error = ServiceUnavailableError(
        f"No database connection was free within QUEUE_TIMEOUT_SECONDS={QUEUE_TIMEOUT_SECONDS}"
    )
    # Requests queue on the event loop. If they queued on the pool instead, they would occupy every
    # worker thread while the requests that hold a connection wait for a thread to finish on.
    async with acquire_within(request.app.state.session_semaphore, QUEUE_TIMEOUT_SECONDS, error):
        session = Session(request.app.state.engine, expire_on_commit=False)
        try:
            yield session
        finally:
            await run_in_threadpool(session.close)


SessionDep = Annotated[Session, Depends(get_session, scope="function")]
