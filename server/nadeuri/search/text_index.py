"""An inverted index over the names or the summaries of places."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from math import log

import numpy as np
from numpy.typing import NDArray

from nadeuri.search.phrase_table import PhraseTable
from nadeuri.search.tokens import Run, Script, list_stems, remove_accents, split_runs

# Both hold one element per place, in the order of PlaceCatalog.places.
Scores = NDArray[np.float64]
Mask = NDArray[np.bool_]

NGRAM_LENGTH = 2
# A Thai character is one sound, where a Han, kana or Hangul character is a syllable.
THAI_NGRAM_LENGTH = 3


def list_index_keys(text: str, suffixes: Collection[str]) -> set[str]:
    keys: set[str] = set()
    for run in split_runs(text):
        if run.script == Script.SPACED:
            stems = list_stems(run.text, suffixes)
            keys.update(stems, map(remove_accents, stems))
        else:
            keys.update(_list_ngrams(run), run.text if run.script == Script.HAN else ())
    return keys


def compute_rarity(matches: Mask) -> float:
    """Return the inverse document frequency, scaled to 1 for at most one matching place."""
    document_count = len(matches) + 2
    return log(document_count / max(int(np.count_nonzero(matches)), 1), document_count)


class TextIndex:
    def __init__(self, keys_by_place: Iterable[Iterable[str]]) -> None:
        postings: dict[str, list[int]] = defaultdict(list)
        self._place_count = 0
        for keys in keys_by_place:
            for key in keys:
                postings[key].append(self._place_count)
            self._place_count += 1
        self.postings = PhraseTable({key: tuple(indexes) for key, indexes in postings.items()})

    def match_run(self, run: Run, suffixes: Collection[str]) -> Scores:
        """Return the fraction of `run` that each place's text contains."""
        if run.script == Script.SPACED:
            return self._match_any_key(list_stems(run.text, suffixes))
        ngrams = _list_ngrams(run)
        return self._count_keys(ngrams) / len(ngrams)

    def match_prefix(self, prefix: str) -> Scores:
        return self._match_any_key(self.postings.list_completions(prefix))

    def _match_any_key(self, keys: Iterable[str]) -> Scores:
        return np.minimum(self._count_keys(keys), 1.0)

    def _count_keys(self, keys: Iterable[str]) -> Scores:
        indexes: list[int] = []
        for key in keys:
            indexes += self.postings.values.get(key, ())
        counts = np.bincount(np.array(indexes, dtype=np.intp), minlength=self._place_count)
        return counts.astype(np.float64)


def _list_ngrams(run: Run) -> list[str]:
    text = remove_accents(run.text)
    length = THAI_NGRAM_LENGTH if run.script == Script.THAI else NGRAM_LENGTH
    return [text[start : start + length] for start in range(max(len(text) - length, 0) + 1)]
