from bisect import bisect_left
from collections.abc import Iterator, Mapping, Sequence
from typing import Generic, TypeVar

ValueT = TypeVar("ValueT")

_LAST_CODE_POINT = "\U0010ffff"


class PhraseTable(Generic[ValueT]):
    """A dictionary with prefix search. A key is a phrase without its spaces."""

    def __init__(self, values: Mapping[str, ValueT]) -> None:
        self.values = values
        self._sorted_keys = [*sorted(values), _LAST_CODE_POINT]

    def has_prefix(self, prefix: str) -> bool:
        return self._sorted_keys[bisect_left(self._sorted_keys, prefix)].startswith(prefix)

    def list_completions(self, prefix: str) -> list[str]:
        keys = self._sorted_keys
        return keys[bisect_left(keys, prefix) : bisect_left(keys, prefix + _LAST_CODE_POINT)]

    def find_phrases(
        self, token_forms: Sequence[Sequence[str]]
    ) -> Iterator[tuple[int, int, ValueT]]:
        """Yield (start, end, value) wherever one form of each token in a span spells a key."""
        for start in range(len(token_forms)):
            prefixes = [""]
            for index in range(start, len(token_forms)):
                prefixes = [
                    prefix + form
                    for prefix in prefixes
                    for form in token_forms[index]
                    if self.has_prefix(prefix + form)
                ]
                if not prefixes:
                    break
                for key in prefixes:
                    if key in self.values:
                        yield start, index + 1, self.values[key]
