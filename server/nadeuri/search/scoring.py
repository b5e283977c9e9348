"""The relevance of each place to a parsed query."""

from collections.abc import Mapping

import numpy as np

from nadeuri.search.concepts import DESCRIPTIVE_KIND_WEIGHTS, Constraint
from nadeuri.search.index import SearchIndex
from nadeuri.search.keywords import KeywordMatch
from nadeuri.search.parser import ParsedQuery
from nadeuri.search.text_index import Scores, compute_rarity

FULL_NAME_WEIGHT = 10.0
DESCRIPTION_WEIGHT = 3.2
KEYWORD_WEIGHT = 1.7
KEYWORD_IN_NAME_WEIGHT = 1.0
TERM_KEYWORD_FACTOR = 0.5
POPULARITY_WEIGHT = 2.0
PROXIMITY_WEIGHT = 1.5
# Keeps the weight of a concept that most places have above zero.
RARITY_OFFSET = 0.5


def score_places(
    index: SearchIndex, query: ParsedQuery, grades: Mapping[Constraint, Scores]
) -> Scores:
    scores = POPULARITY_WEIGHT * index.popularity
    description_scores = np.zeros(len(scores))
    for constraint, grade in grades.items():
        if constraint.is_descriptive:
            weight = DESCRIPTIVE_KIND_WEIGHTS[constraint.concept.kind]
            description_scores += weight * (RARITY_OFFSET + compute_rarity(grade == 1)) * grade
        else:
            # Among the places that pass, only a distance has grades other than 1.
            scores += PROXIMITY_WEIGHT * grade
    # The square root lets one concept outweigh a keyword, and a keyword a third or fourth concept.
    scores += DESCRIPTION_WEIGHT * np.sqrt(description_scores)
    for keyword in query.keywords:
        scores += _score_keyword(keyword)
    for keyword in query.term_keywords:
        scores += TERM_KEYWORD_FACTOR * _score_keyword(keyword)
    scores[query.named_indexes + query.described_indexes] += FULL_NAME_WEIGHT
    return scores


def _score_keyword(keyword: KeywordMatch) -> Scores:
    return keyword.rarity * (
        KEYWORD_WEIGHT * keyword.coverage + KEYWORD_IN_NAME_WEIGHT * keyword.name_coverage
    )
