from pathlib import Path
from typing import Annotated, Any

from fastapi.responses import FileResponse
from pydantic import StringConstraints

from nadeuri.core.errors import NotFoundError

PHOTO_MAX_AGE_SECONDS = 24 * 60 * 60
PHOTO_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"image/jpeg": {}, "image/png": {}}}
}

PhotoFileName = Annotated[
    str, StringConstraints(max_length=100, pattern=r"^[a-z0-9-]+\.(jpg|jpeg|png)$")
]


def build_photo_response(content_directory: Path, file_name: PhotoFileName) -> FileResponse:
    path = content_directory / "photos" / file_name
    if not path.is_file():
        raise NotFoundError(f"No photo has file_name={file_name!r}")
    return FileResponse(path, headers={"Cache-Control": f"max-age={PHOTO_MAX_AGE_SECONDS}"})
