"""Looks a word of the query up in the names and summaries of places."""

from collections.abc import Sequence
from functools import reduce
from typing import NamedTuple

import numpy as np

from nadeuri.search.index import SearchIndex
from nadeuri.search.text_index import Scores, compute_rarity
from nadeuri.search.tokens import Run
from nadeuri.search.vocabulary import Vocabulary

# Unrelated texts share a smaller fraction of a word's n-grams by chance.
MIN_NGRAM_COVERAGE = 0.3
MIN_FRACTION_OF_BEST_COVERAGE = 0.6


class KeywordMatch(NamedTuple):
    """The fraction of the keyword in each place's names, and in its names or summary."""

    name_coverage: Scores
    coverage: Scores
    rarity: float


def match_keyword(index: SearchIndex, vocabularies: Sequence[Vocabulary], run: Run) -> KeywordMatch:
    name_coverage = coverage = index.name_words.match_run(run, vocabularies[0].suffixes)
    for vocabulary in vocabularies:
        summary_words = index.get_summary_words(vocabulary.language)
        coverage = np.maximum(coverage, summary_words.match_run(run, vocabulary.suffixes))
    if not coverage.any():
        # The app searches while the user is still typing a name.
        name_coverage = coverage = index.name_words.match_prefix(run.text)
    is_match = coverage >= max(
        MIN_NGRAM_COVERAGE, coverage.max(initial=0) * MIN_FRACTION_OF_BEST_COVERAGE
    )
    return KeywordMatch(name_coverage * is_match, coverage * is_match, compute_rarity(is_match))


def intersect_matches(matches: Sequence[KeywordMatch]) -> KeywordMatch:
    """Return the match of a phrase, which requires each of its words."""
    name_coverage = reduce(np.minimum, (match.name_coverage for match in matches))
    coverage = reduce(np.minimum, (match.coverage for match in matches))
    return KeywordMatch(name_coverage, coverage, compute_rarity(coverage > 0))
