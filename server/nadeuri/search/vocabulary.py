"""The search terms of each language."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence

from nadeuri.content.texts import RecordText
from nadeuri.core.enums import Language
from nadeuri.search.concepts import MEANINGS_BY_RECORD_ID, SUFFIXES_RECORD_ID, Concept, Marker
from nadeuri.search.fuzzy import FuzzyTable
from nadeuri.search.phrase_table import PhraseTable
from nadeuri.search.tokens import Token, list_stem_keys, list_stems, remove_accents, split_tokens

# A term listed under several concepts, such as "fish market", means all of them.
Meanings = tuple[Concept | Marker, ...]

_TERM_SEPARATOR = re.compile("[,;，；、\n]")
# Travelers mix English words, and Korean copied from signs, into any language.
_SHARED_LANGUAGES = (Language.EN, Language.KO)


class Vocabulary:
    def __init__(self, language: Language, texts: Mapping[str, RecordText]) -> None:
        self.language = language
        self.suffixes = {
            "".join(term) for term in _read_terms(texts.get(SUFFIXES_RECORD_ID), language)
        }
        meanings_by_term: dict[tuple[str, ...], Meanings] = defaultdict(tuple)
        for record_id, meaning in MEANINGS_BY_RECORD_ID.items():
            for term in _read_terms(texts.get(record_id), language):
                meanings_by_term[term] += (meaning,)
        self.terms = PhraseTable(self._build_keys(meanings_by_term))
        self.words = {word for term in meanings_by_term for word in term}
        self.letters = set("".join(self.words))
        self.spellings = FuzzyTable(sorted(self.words), remove_accents)

    def find_terms(self, tokens: Sequence[Token]) -> Iterator[tuple[int, int, Meanings]]:
        return self.terms.find_phrases([list_stems(token.text, self.suffixes) for token in tokens])

    def get_meanings(self, word: str) -> Meanings:
        matches = map(self.terms.values.get, list_stems(word, self.suffixes))
        return next(filter(None, matches), ())

    def _build_keys(
        self, meanings_by_term: Mapping[tuple[str, ...], Meanings]
    ) -> dict[str, Meanings]:
        """A term as written takes precedence over another term's stem or unaccented form."""
        keys = {"".join(term): meanings for term, meanings in meanings_by_term.items()}
        for term, meanings in meanings_by_term.items():
            for key in list_stem_keys(term, self.suffixes):
                keys.setdefault(key, meanings)
        for key, meanings in list(keys.items()):
            keys.setdefault(remove_accents(key), meanings)
        return keys


def select_vocabularies(
    vocabularies: Mapping[Language, Vocabulary], query: str, language: Language
) -> list[Vocabulary]:
    """Return the vocabularies that apply to `query`, that of its detected language first."""
    words = [token.text for token in split_tokens(query)]
    letters = set("".join(words))

    def measure_coverage(vocabulary: Vocabulary) -> tuple[int, int, bool]:
        word_count = sum(word in vocabulary.words for word in words)
        return len(letters & vocabulary.letters), word_count, vocabulary.language == language

    detected = max(vocabularies.values(), key=measure_coverage)
    others = (vocabularies[other] for other in dict.fromkeys((language, *_SHARED_LANGUAGES)))
    return [detected, *(other for other in others if other != detected and letters & other.letters)]


def _read_terms(text: RecordText | None, language: Language) -> list[tuple[str, ...]]:
    """Return the tokens of each term of a record. Its label counts as a term."""
    fields = text.translations.get(language, {}) if text else {}
    terms = _TERM_SEPARATOR.split(",".join(fields.values()))
    token_lists = (tuple(token.text for token in split_tokens(term)) for term in terms)
    return [term for term in dict.fromkeys(token_lists) if term]
