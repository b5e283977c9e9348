from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, FastAPI, Request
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


@asynccontextmanager
async def open_session(engine: Engine) -> AsyncIterator[Session]:
    """A service that writes commits the session; the rest is rolled back."""
    session = Session(engine, expire_on_commit=False)
    try:
        yield session
    finally:
        await run_in_threadpool(session.close)


@asynccontextmanager
async def acquire_session(app: FastAPI) -> AsyncIterator[Session]:
    """Wait for one of the DATABASE_POOL_SIZE connections that all routes share."""
    error = ServiceUnavailableError(
        f"No database connection was free within QUEUE_TIMEOUT_SECONDS={QUEUE_TIMEOUT_SECONDS}"
    )
    # Requests queue on the event loop. If they queued on the pool instead, they would occupy every
    # worker thread while the requests that hold a connection wait for a thread to finish on.
    async with (
        acquire_within(app.state.session_semaphore, QUEUE_TIMEOUT_SECONDS, error),
        open_session(app.state.engine) as session,
    ):
        yield session


async def get_session(request: Request) -> AsyncIterator[Session]:
    async with acquire_session(request.app) as session:
        yield session


SessionDep = Annotated[Session, Depends(get_session, scope="function")]
