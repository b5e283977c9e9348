"""Everything that a search reads, built once per content version."""

import re
from collections import Counter, defaultdict
from collections.abc import Collection, Iterator, Mapping, Sequence
from functools import cache

import numpy as np
from sqlmodel import Session

from nadeuri.content.cache import cache_by_content_version
from nadeuri.content.domains import Domain
from nadeuri.content.texts import RecordText, get_domain_texts
from nadeuri.core.enums import Language
from nadeuri.core.romanization import romanize
from nadeuri.places.catalog import Place, get_place_catalog
from nadeuri.search.concepts import Concept
from nadeuri.search.facets import FacetIndex
from nadeuri.search.fuzzy import FuzzyTable, build_sound_key
from nadeuri.search.phrase_table import PhraseTable
from nadeuri.search.place_schemas import ChipKind
from nadeuri.search.text_index import Scores, TextIndex, list_index_keys
from nadeuri.search.tokens import list_stem_keys, remove_accents, split_runs
from nadeuri.search.vocabulary import Meanings, Vocabulary
from nadeuri.themes.catalog import get_theme_records
from nadeuri.themes.records import ThemeRecord

# Popularity is relative to a region, so a region with more places gets up to this bonus.
MAX_REGION_BONUS = 0.15

# Separates a reading or a subtitle, as in 景福宮（キョンボックン） and "The King: Eternal Monarch".
_NAME_PART_SEPARATOR = re.compile("[()（）:：~～〜]")
# The city or county that follows the province in an address, as in 경기도 가평군.
_ADDRESS_TOWN = re.compile(r"\S+ (\S+)[시군] ")


class SearchIndex:
    def __init__(
        self,
        places: Sequence[Place],
        themes: Sequence[ThemeRecord],
        theme_texts: Mapping[str, RecordText],
        search_texts: Mapping[str, RecordText],
    ) -> None:
        self.places = places
        self.is_sight = np.array([place.is_sight for place in places], dtype=np.bool_)
        self.hub_indexes: list[int] = np.flatnonzero(~self.is_sight).tolist()
        self.popularity = _compute_popularity(places)
        self.vocabularies = {language: Vocabulary(language, search_texts) for language in Language}
        self.facets = FacetIndex(places, themes, self.vocabularies[Language.EN])
        self.titles = PhraseTable[Meanings](
            {
                key: (Concept(ChipKind.THEME, theme.id),)
                for theme in themes
                for vocabulary in self.vocabularies.values()
                for key in _iterate_title_keys(theme, theme_texts[theme.id], vocabulary)
            }
        )
        names_by_place = [_list_names(place) for place in places]
        self.full_names = _build_name_table(names_by_place)
        words = [run.text for names in names_by_place for run in split_runs(" ".join(names))]
        self.name_spellings = FuzzyTable(words, remove_accents)
        self.name_sounds = FuzzyTable(words, build_sound_key)
        self.name_words = TextIndex(map(self._list_name_keys, names_by_place))
        # Built per language on first use, so that a search after an import waits for only one.
        self.get_summary_words = cache(self._build_summary_index)

    def _list_name_keys(self, names: Mapping[str, Language]) -> set[str]:
        return {
            key
            for name, language in names.items()
            for key in list_index_keys(name, self.vocabularies[language].suffixes)
        }

    def _build_summary_index(self, language: Language) -> TextIndex:
        suffixes = self.vocabularies[language].suffixes
        return TextIndex(
            list_index_keys(f"{place.get_summary(language)} {_get_town_names(place)}", suffixes)
            for place in self.places
        )


@cache_by_content_version
def get_search_index(session: Session) -> SearchIndex:
    return SearchIndex(
        get_place_catalog(session).places,
        [theme for theme in get_theme_records(session).values() if theme.is_searchable],
        get_domain_texts(session, Domain.THEMES),
        get_domain_texts(session, Domain.SEARCH),
    )


def _compute_popularity(places: Sequence[Place]) -> Scores:
    place_counts = Counter(place.region for place in places)
    bonus_per_place = MAX_REGION_BONUS / max(place_counts.values(), default=1)
    return np.array(
        [place.popularity / 100 + place_counts[place.region] * bonus_per_place for place in places]
    )


def _list_names(place: Place) -> dict[str, Language]:
    """Return each name of `place` with the language whose suffixes apply to it."""
    other_names = (place.id, place.name_ko, romanize(place.name_ko), *place.aliases)
    names = dict.fromkeys(other_names, Language.EN)
    for language in Language:
        names.setdefault(place.get_name(language), language)
    return names


def _get_town_names(place: Place) -> str:
    """Return the town of `place` in Hangul and in Latin letters, or "" if it has none."""
    match = _ADDRESS_TOWN.match(place.address_ko)
    return f"{match[1]} {romanize(match[1])}" if match else ""


def _iterate_phrase_keys(name: str, suffixes: Collection[str] = ()) -> Iterator[str]:
    for part in dict.fromkeys((name, *_NAME_PART_SEPARATOR.split(name))):
        if words := [run.text for run in split_runs(part)]:
            yield from map(remove_accents, list_stem_keys(words, suffixes))


def _build_name_table(
    names_by_place: Sequence[Mapping[str, Language]],
) -> PhraseTable[tuple[int, ...]]:
    place_indexes: dict[str, tuple[int, ...]] = defaultdict(tuple)
    for place_index, names in enumerate(names_by_place):
        for key in {key for name in names for key in _iterate_phrase_keys(name)}:
            place_indexes[key] += (place_index,)
    return PhraseTable(dict(place_indexes))


def _iterate_title_keys(
    theme: ThemeRecord, text: RecordText, vocabulary: Vocabulary
) -> Iterator[str]:
    for title in (text.get_field("title", vocabulary.language), *theme.aliases):
        yield from _iterate_phrase_keys(title, vocabulary.suffixes)
