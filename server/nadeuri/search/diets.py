"""Reads the diets that a place supports from its own English text."""

from collections.abc import Iterator

from nadeuri.places.catalog import Place
from nadeuri.search.concepts import Concept, Marker
from nadeuri.search.place_schemas import ChipKind
from nadeuri.search.tokens import split_tokens
from nadeuri.search.vocabulary import Vocabulary

# Covers "not halal" as well as "not suitable for vegetarians".
NEGATION_SCOPE_TOKENS = 3


def list_supported_diets(place: Place, vocabulary: Vocabulary) -> list[Concept]:
    language = vocabulary.language
    texts = (place.get_name(language), place.get_summary(language), *place.aliases)
    return [diet for text in texts for diet in _iterate_stated_diets(text, vocabulary)]


def _iterate_stated_diets(text: str, vocabulary: Vocabulary) -> Iterator[Concept]:
    negated_starts = range(0)
    for start, end, meanings in vocabulary.find_terms(split_tokens(text)):
        if Marker.NEGATION_BEFORE in meanings:
            negated_starts = range(end, end + NEGATION_SCOPE_TOKENS)
        elif start not in negated_starts:
            concepts = (meaning for meaning in meanings if isinstance(meaning, Concept))
            yield from (concept for concept in concepts if concept.kind == ChipKind.DIET)
