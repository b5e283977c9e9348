"""Keeps CPU-bound routes from occupying the threads and connections that other routes need."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from nadeuri.core.errors import ApiError, RateLimitedError

MAX_WAIT_SECONDS = 10
RETRY_AFTER_SECONDS = 2


@asynccontextmanager
async def acquire_within(
    semaphore: asyncio.Semaphore, timeout_seconds: float, timeout_error: ApiError
) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(timeout_seconds):
            await semaphore.acquire()
    except TimeoutError:
        raise timeout_error from None
    try:
        yield
    finally:
        semaphore.release()


class SerialLimiter:
    """Admits one request at a time. The others wait on the event loop."""

    def __init__(
        self, max_pending_count: int, error_class: type[RateLimitedError] = RateLimitedError
    ) -> None:
        self._error_class = error_class
        self._max_pending_count = max_pending_count
        self._running = asyncio.Semaphore(1)
        self._pending = asyncio.Semaphore(max_pending_count)

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        error = self._error_class(
            f"The queue exceeds max_pending_count={self._max_pending_count} "
            f"or MAX_WAIT_SECONDS={MAX_WAIT_SECONDS}",
            headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
        )
        if self._pending.locked():
            raise error
        async with self._pending, acquire_within(self._running, MAX_WAIT_SECONDS, error):
            yield
