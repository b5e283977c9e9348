from typing import Annotated

import typer

from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import write_json_file
from nadeuri.core.commands import ContentDirectoryOption
from nadeuri.core.errors import InputFileError
from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY
from nadeuri.learning.release import RELEASE_FILE, compute_content_digest, load_release
from nadeuri.learning.schemas import ContentManifest

app = typer.Typer(help="Version the lessons, phrases and clips that the app bundles.")


@app.command("stamp")
def stamp_release(
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
    check: Annotated[bool, typer.Option("--check", help="Fail if the stamp is stale.")] = False,
) -> None:
    """Give changed content the next version. Run it before building the app."""
    source = ContentSource(content_directory)
    release = load_release(source)
    digest = compute_content_digest(source)
    source.raise_blocking_problems()
    if digest != release.digest:
        if check:
            raise InputFileError(f"{RELEASE_FILE} is stale. Run `nadeuri learning stamp`.")
        release = ContentManifest(version=release.version + 1, digest=digest)
        write_json_file(content_directory / RELEASE_FILE, release.model_dump())
    typer.echo(f"The bundled content is version {release.version}.")
