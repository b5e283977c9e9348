"""Lists the files of a delivery of recordings, with what each says and whom it credits."""

import unicodedata
from dataclasses import dataclass
from pathlib import Path

from nadeuri.core.tables import TableRow, read_table

MANIFEST_NAMES = ("manifest.csv", "manifest.xlsx")
MANIFEST_COLUMNS = ("id", "text", "speaker", "author", "license", "licence", "source_url")


@dataclass(frozen=True)
class Take:
    """`label` is the id or the Korean text of a spoken item."""

    path: Path
    label: str
    speaker: str
    license: str
    source_url: str | None = None


def list_takes(directory: Path, default_speaker: str, default_license: str) -> list[Take]:
    """List the rows of the directory's manifest or, without one, all files that are not hidden."""

    def build_take(row: TableRow) -> Take:
        path = directory / row["file"].replace("\\", "/")
        return Take(
            path,
            _normalize_label(row["id"] or row["text"] or path.stem),
            speaker=row["speaker"] or row["author"] or default_speaker,
            license=row["license"] or row["licence"] or default_license,
            source_url=row["source_url"] or None,
        )

    for path in sorted(directory.iterdir()):
        if path.name.lower() in MANIFEST_NAMES:
            return [build_take(row) for row in read_table(path, ("file",), MANIFEST_COLUMNS)]
    return [
        Take(path, _normalize_label(path.stem), default_speaker, default_license)
        for path in sorted(directory.rglob("[!.]*"))
        if path.is_file()
    ]


def _normalize_label(label: str) -> str:
    # macOS decomposes the Hangul in file names.
    return unicodedata.normalize("NFC", label).strip().lower().replace("_", "-")
