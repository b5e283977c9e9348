"""Finds the official files, and reads each through its publisher's column mapping."""

import json
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from fnmatch import fnmatch
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ConfigDict, ValidationError

from nadeuri.core.errors import InputFileError
from nadeuri.core.tables import read_table
from nadeuri.transit.archives import unpack_files
from nadeuri.transit.records import Record

ModelT = TypeVar("ModelT", bound=BaseModel)


@dataclass(frozen=True)
class SourceFormat:
    """`file_pattern` is a glob on the file name. `columns` maps fields to column names."""

    file_pattern: str
    columns: Mapping[str, str]
    encoding: str = "utf-8-sig"
    optional_columns: tuple[str, ...] = ()


class _JsonTable(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, str_strip_whitespace=True)

    fields: list[str]
    rows: list[list[str | None]]


class SourceFiles:
    """The files given to a command, and all files below the directories given to it."""

    def __init__(self, paths: Iterable[Path]) -> None:
        self._paths = list(
            dict.fromkeys(
                file
                for path in paths
                for file in (sorted(path.rglob("*")) if path.is_dir() else [path])
                if file.is_file()
            )
        )

    def find_paths(self, file_pattern: str) -> list[Path]:
        return [path for path in self._paths if fnmatch(path.name.lower(), file_pattern)]

    def read_records(self, source: SourceFormat) -> Iterator[Record]:
        """Yield the rows of every matching CSV, XLSX or JSON file; none if there is no match."""
        for path in self.find_paths(source.file_pattern):
            with unpack_files(path, source.encoding) as members:
                for member in members:
                    label = str(path / member.name if len(members) > 1 else path)
                    for number, cells in _read_rows(member, source):
                        yield Record(label, number, cells, source.columns)

    def read_documents(self, pattern: str, model: type[ModelT]) -> Iterator[tuple[Path, ModelT]]:
        for path in self.find_paths(pattern):
            with unpack_files(path) as members:
                yield from ((path, _read_document(member, model)) for member in members)


def _read_rows(path: Path, source: SourceFormat) -> Iterator[tuple[int, dict[str, str]]]:
    columns = list(dict.fromkeys(source.columns.values()))
    if path.suffix.lower() == ".json":
        return _read_json_rows(path, columns)
    rows = read_table(path, columns, source.optional_columns, encoding=source.encoding)
    return ((row.number, row.cells) for row in rows)


def _read_json_rows(path: Path, columns: list[str]) -> Iterator[tuple[int, dict[str, str]]]:
    table = _read_document(path, _JsonTable)
    if missing_columns := [column for column in columns if column not in table.fields]:
        raise InputFileError(f"{path}: fields lacks {', '.join(missing_columns)}")
    for number, row in enumerate(table.rows, start=1):
        if len(row) != len(table.fields):
            raise InputFileError(f"{path}: row {number}: expected {len(table.fields)} values")
        yield number, {field: value or "" for field, value in zip(table.fields, row, strict=True)}


def _read_document(path: Path, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate(json.loads(path.read_text(encoding="utf-8-sig")))
    except ValidationError as error:
        details = error.errors()[0]
        location = ".".join(map(str, details["loc"]))
        raise InputFileError(f"{path}: {location}: {details['msg']}") from error
    except (OSError, ValueError) as error:
        raise InputFileError(f"{path}: not readable as UTF-8 JSON: {error}") from error
