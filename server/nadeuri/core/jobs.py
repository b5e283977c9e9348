from typing import Annotated, Protocol

from fastapi import Depends, Request


class JobQueue(Protocol):
    async def enqueue_job(self, job_name: str, **arguments: str) -> None: ...

    async def close(self) -> None: ...


async def get_job_queue(request: Request) -> JobQueue:
    job_queue: JobQueue = request.app.state.job_queue
    return job_queue


JobQueueDep = Annotated[JobQueue, Depends(get_job_queue)]
