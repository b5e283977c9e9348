"""Reads the content directory, collecting every problem instead of stopping at the first."""

import json
from collections import Counter
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import wraps
from pathlib import Path
from typing import Any, TypeVar
from weakref import WeakKeyDictionary

from pydantic import BaseModel, ValidationError

from nadeuri.core.errors import InputFileError

ModelT = TypeVar("ModelT", bound=BaseModel)
LoadedT = TypeVar("LoadedT")


@dataclass(frozen=True)
class ContentProblem:
    file: str
    record_id: str | None
    field: str | None
    message: str
    blocks_import: bool = True

    def __str__(self) -> str:
        return ": ".join(filter(None, (self.file, self.record_id, self.field, self.message)))


class InvalidContentError(InputFileError):
    def __init__(self, problems: list[ContentProblem]) -> None:
        super().__init__("\n".join([*map(str, problems), f"Problems found: {len(problems)}"]))
        self.problems = problems


class ContentSource:
    """A content directory. Each `file` is a POSIX path relative to `directory`."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.problems: list[ContentProblem] = []

    def report_problem(
        self,
        file: str,
        record_id: str | None,
        field: str | None,
        message: str,
        *,
        blocks_import: bool = True,
    ) -> None:
        self.problems.append(ContentProblem(file, record_id, field, message, blocks_import))

    def raise_blocking_problems(self) -> None:
        problems = [problem for problem in dict.fromkeys(self.problems) if problem.blocks_import]
        if problems:
            raise InvalidContentError(problems)

    def list_files(self, pattern: str) -> list[str]:
        paths = self.directory.glob(pattern)
        return sorted(path.relative_to(self.directory).as_posix() for path in paths)

    def read_json(self, file: str) -> Any:
        """Return the parsed file, or None if it is absent or (reported as) malformed."""
        path = self.directory / file
        if not path.is_file():
            return None
        try:
            data = json.loads(path.read_text(encoding="utf-8-sig"), object_pairs_hook=_build_object)
        except (OSError, ValueError) as error:
            self.report_problem(file, None, None, f"not readable as UTF-8 JSON: {error}")
            return None
        if data is None:
            self.report_problem(file, None, None, "expected an array or an object, found null")
        return data

    def read_model(self, file: str, model: type[ModelT]) -> ModelT | None:
        """Read a file that holds one object. Return None if it is absent or invalid."""
        data = self.read_json(file)
        return None if data is None else self.validate_record(file, None, data, model)

    def read_records(self, file: str, model: type[ModelT]) -> list[ModelT]:
        """Read a file that holds an array, and return its valid records."""
        data = self.read_json(file)
        if not isinstance(data, list):
            if data is not None:
                self.report_problem(file, None, None, "expected an array of records")
            return []
        records = []
        for index, item in enumerate(data):
            record_id = item.get("id") if isinstance(item, dict) else None
            record = self.validate_record(file, str(record_id or f"[{index}]"), item, model)
            if record is not None:
                records.append(record)
        return records

    def validate_record(
        self, file: str, record_id: str | None, data: object, model: type[ModelT]
    ) -> ModelT | None:
        try:
            return model.model_validate(data)
        except ValidationError as error:
            for details in error.errors():
                field = ".".join(map(str, details["loc"]))
                self.report_problem(file, record_id, field, details["msg"])
            return None

    def check_unique_ids(self, files_and_ids: Iterable[tuple[str, str]]) -> None:
        first_files: dict[str, str] = {}
        for file, record_id in files_and_ids:
            if record_id in first_files:
                message = f"duplicates a record in {first_files[record_id]}"
                self.report_problem(file, record_id, "id", message)
            first_files.setdefault(record_id, file)


def cache_by_source(
    load: Callable[[ContentSource], LoadedT],
) -> Callable[[ContentSource], LoadedT]:
    """Call `load` once per ContentSource, so that checks and the import share one parse."""
    results: WeakKeyDictionary[ContentSource, LoadedT] = WeakKeyDictionary()

    @wraps(load)
    def load_once(source: ContentSource) -> LoadedT:
        if source not in results:
            results[source] = load(source)
        return results[source]

    return load_once


def _build_object(pairs: list[tuple[str, Any]]) -> dict[str, Any]:
    """Reject a repeated key, of which json.loads would silently keep the last value."""
    result = dict(pairs)
    if len(result) < len(pairs):
        [(repeated_key, _)] = Counter(key for key, _ in pairs).most_common(1)
        raise ValueError(f"duplicate key {repeated_key!r}")
    return result
