from fastapi import APIRouter, Response

from nadeuri.audio.catalog import CLIP_PATH, get_clip_data
from nadeuri.audio.records import Checksum
from nadeuri.core.database import SessionDep

MEDIA_TYPE = "audio/mpeg"
# The path holds the file's checksum, so its content never changes.
CLIP_CACHE_CONTROL = "public, max-age=31536000, immutable"

router = APIRouter(tags=["audio"])


@router.get(CLIP_PATH, response_class=Response, responses={200: {"content": {MEDIA_TYPE: {}}}})
def get_clip(checksum: Checksum, session: SessionDep) -> Response:
    data = get_clip_data(session, checksum)
    return Response(data, media_type=MEDIA_TYPE, headers={"Cache-Control": CLIP_CACHE_CONTROL})
