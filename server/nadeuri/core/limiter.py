"""Keeps CPU-bound routes from occupying the threads and connections that other routes need."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from nadeuri.core.errors import RateLimitedError

RETRY_AFTER_SECONDS = 2


class SerialLimiter:
    """Admits one request at a time. The others wait on the event loop."""

    def __init__(
        self, max_pending_count: int, error_class: type[RateLimitedError] = RateLimitedError
    ) -> None:
        self._error_class = error_class
        self._max_pending_count = max_pending_count
        self._lock = asyncio.Lock()
        self._pending = asyncio.Semaphore(max_pending_count)

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        if self._pending.locked():
            raise self._error_class(
                f"max_pending_count={self._max_pending_count} requests are already waiting",
                headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
            )
        async with self._pending, self._lock:
            yield
