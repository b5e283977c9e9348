"""Keeps scoring, which is CPU-bound, from using the threads that other routes need."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from nadeuri.scoring.errors import ScoringBusyError

MAX_PENDING_COUNT = 64
RETRY_AFTER_SECONDS = 2


class ScoringLimiter:
    """Admits one recording at a time per process. The others wait on the event loop."""

    def __init__(self) -> None:
        self._lock = asyncio.Lock()
        self._pending = asyncio.Semaphore(MAX_PENDING_COUNT)

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        if self._pending.locked():
            raise ScoringBusyError(
                f"MAX_PENDING_COUNT={MAX_PENDING_COUNT} recordings are already waiting",
                headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
            )
        async with self._pending, self._lock:
            yield
