from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine

CONNECT_TIMEOUT_SECONDS = 3


def create_database_engine(database_url: str | URL, pool_size: int = 2) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        # Replaces the connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        # Bound parameters hold personal data, which must not reach a logged exception.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


async def get_session(request: Request) -> AsyncIterator[Session]:
    """Yield the request's session. A service that writes commits it; the rest is rolled back."""
    # Requests queue on the event loop. If they queued on the pool instead, they would occupy every
    # worker thread while the requests that hold a connection wait for a thread to finish on.
    async with request.app.state.session_semaphore:
        session = Session(request.app.state.engine, expire_on_commit=False)
        try:
            yield session
        finally:
            await run_in_threadpool(session.close)


SessionDep = Annotated[Session, Depends(get_session, scope="function")]
