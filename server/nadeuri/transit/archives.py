"""Unpacks ZIP and gzip files for the table reader, which takes a path."""

import gzip
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import BadZipFile, ZipFile

from nadeuri.core.errors import InputFileError
from nadeuri.core.tables import MAX_TABLE_BYTES

MAX_UNPACKED_BYTES = MAX_TABLE_BYTES


@contextmanager
def unpack_files(path: Path, name_encoding: str | None = None) -> Iterator[list[Path]]:
    """Yield the members of an archive, the files of a directory, or else `path` itself."""
    if path.is_dir():
        yield sorted(path.iterdir())
    elif path.suffix.lower() not in (".zip", ".gz"):
        yield [path]
    else:
        with TemporaryDirectory() as directory:
            _extract_archive(path, Path(directory), name_encoding)
            try:
                yield sorted(Path(directory).iterdir())
            except InputFileError as error:
                raise InputFileError(str(error).replace(directory, str(path))) from error


def _extract_archive(path: Path, output_directory: Path, name_encoding: str | None) -> None:
    try:
        if path.suffix.lower() == ".zip":
            _extract_zip(path, output_directory, name_encoding)
        else:
            _extract_gzip(path, output_directory)
    except (BadZipFile, EOFError, OSError, RuntimeError, UnicodeError, zlib.error) as error:
        raise InputFileError(f"{path}: not a readable archive: {error}") from error


def _extract_zip(path: Path, output_directory: Path, name_encoding: str | None) -> None:
    """Drop member directories: people often compress the directory around the files."""
    with ZipFile(path, metadata_encoding=name_encoding) as archive:
        members = [member for member in archive.infolist() if not member.is_dir()]
        _check_size(path, sum(member.file_size for member in members))
        for member in members:
            output_path = output_directory / Path(member.filename).name
            if output_path.name.startswith("."):
                continue
            if output_path.exists():
                raise InputFileError(f"{path}: holds more than one {output_path.name}")
            output_path.write_bytes(archive.read(member))


def _extract_gzip(path: Path, output_directory: Path) -> None:
    with gzip.open(path) as stream:
        data = stream.read(MAX_UNPACKED_BYTES + 1)
    _check_size(path, len(data))
    (output_directory / path.stem).write_bytes(data)


def _check_size(path: Path, byte_count: int) -> None:
    if byte_count > MAX_UNPACKED_BYTES:
        raise InputFileError(f"{path}: content exceeds MAX_UNPACKED_BYTES={MAX_UNPACKED_BYTES}")
