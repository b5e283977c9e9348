from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Form, Request, UploadFile
from fastapi.concurrency import run_in_threadpool

from nadeuri.core.database import acquire_session
from nadeuri.core.limiter import SerialLimiter
from nadeuri.core.schemas import ShortText
from nadeuri.scoring import service
from nadeuri.scoring.errors import ScoringBusyError, UploadTooLargeError
from nadeuri.scoring.schemas import PronunciationScore

MAX_UPLOAD_BYTES = 2_000_000
MAX_PENDING_RECORDING_COUNT = 64


@asynccontextmanager
async def _create_limiter(app: FastAPI) -> AsyncIterator[None]:
    app.state.scoring_limiter = SerialLimiter(MAX_PENDING_RECORDING_COUNT, ScoringBusyError)
    yield


router = APIRouter(tags=["scoring"], lifespan=_create_limiter)


@router.post("/score")
async def score_pronunciation(
    phrase_id: Annotated[ShortText, Form(alias="phraseId")], audio: UploadFile, request: Request
) -> PronunciationScore:
    """Compares a recording of 0.5 to 10 s and at most 2 MB with the phrase. It is not stored."""
    if (audio.size or 0) > MAX_UPLOAD_BYTES:
        message = f"size={audio.size} exceeds MAX_UPLOAD_BYTES={MAX_UPLOAD_BYTES}"
        raise UploadTooLargeError(message, field="audio")
    # With SessionDep, each waiting recording would hold one of the database connections.
    async with acquire_session(request.app) as session:
        index = await run_in_threadpool(service.get_clip_index, session)
    limiter: SerialLimiter = request.app.state.scoring_limiter
    async with limiter.acquire_slot():
        return await run_in_threadpool(service.score_recording, index, phrase_id, audio.file)
