from pathlib import Path
from typing import Annotated

import typer

from nadeuri.audio.script import build_script_rows, write_script
from nadeuri.audio.takes import list_takes
from nadeuri.content.source import ContentSource
from nadeuri.core.commands import ContentDirectoryOption
from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY

app = typer.Typer(help="Script, import and synthesize the clips of lessons and phrases.")


@app.command("export-script")
def export_script(
    script_path: Annotated[Path, typer.Argument(dir_okay=False, help="A new .csv file.")] = Path(
        "recording-script.csv"
    ),
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
    include_recorded: Annotated[bool, typer.Option("--all", help="Add recorded lines.")] = False,
) -> None:
    """Write the lines that have no recording yet to a script for a voice actor."""
    rows = build_script_rows(ContentSource(content_directory), include_recorded)
    write_script(script_path, rows)
    typer.echo(f"{script_path}: {len(rows)} lines")


# These two commands import on use, so that the others do not load FFmpeg and NumPy.
@app.command("import")
def import_recordings(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    speaker: Annotated[str, typer.Option(help="For files whose manifest row has none.")] = "",
    license_name: Annotated[
        str, typer.Option("--license", "--licence", help="For files whose manifest row has none.")
    ] = "",
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
) -> None:
    """Trim, level and encode recordings named by id or Korean text, or listed in manifest.csv."""
    from nadeuri.audio.recording_import import import_takes

    takes = list_takes(directory, speaker, license_name)
    result = import_takes(ContentSource(content_directory), takes)
    for message in result.skip_messages:
        typer.echo(message, err=True)
    typer.echo(
        f"{result.recording_count} recordings imported as {result.clip_count} clips, "
        f"{len(result.skip_messages)} skipped"
    )


@app.command("synthesize")
def synthesize_missing_clips(
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
) -> None:
    """Synthesize each missing or outdated clip. Needs espeak-ng, and never replaces a recording."""
    from nadeuri.audio.synthesis import synthesize_clips

    result = synthesize_clips(ContentSource(content_directory))
    typer.echo(f"{result.synthesized_count} clips synthesized, {result.removed_count} removed")
