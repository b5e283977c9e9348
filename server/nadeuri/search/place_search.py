from collections.abc import Collection
from dataclasses import dataclass

from sqlmodel import Session

from nadeuri.content.domains import Domain
from nadeuri.content.texts import get_domain_texts
from nadeuri.core.enums import Language
from nadeuri.places.catalog import get_place_catalog
from nadeuri.search.concepts import NAME_PLACEHOLDER, NEAR_LABEL_RECORD_ID, Concept, Constraint
from nadeuri.search.index import get_search_index
from nadeuri.search.parser import parse_query
from nadeuri.search.place_schemas import Chip, ChipKind
from nadeuri.search.selection import select_places
from nadeuri.search.tokens import split_runs


@dataclass(frozen=True)
class SearchResult:
    place_ids: list[str]
    chips: list[Chip]


def search_places(
    session: Session, query: str, language: Language, ignored_chip_ids: Collection[str]
) -> SearchResult:
    """Return the ids of all unarchived places that match `query`, best first."""
    if not split_runs(query):
        return SearchResult([], [])
    index = get_search_index(session)
    selection = select_places(index, parse_query(index, query, language, ignored_chip_ids))
    return SearchResult(
        [index.places[place_index].id for place_index in selection.place_indexes],
        [_build_chip(session, constraint, language) for constraint in selection.constraints],
    )


def _build_chip(session: Session, constraint: Constraint, language: Language) -> Chip:
    concept = constraint.concept
    kind = ChipKind.NEAR if constraint.is_widened else concept.kind
    label = _get_label(session, concept, language)
    template = get_domain_texts(session, Domain.SEARCH).get(NEAR_LABEL_RECORD_ID)
    if kind == ChipKind.NEAR and template:
        label = template.get_field("label", language).replace(NAME_PLACEHOLDER, label)
    return Chip(
        id=concept.id, kind=kind, value=concept.value, label=label, is_negated=constraint.is_negated
    )


def _get_label(session: Session, concept: Concept, language: Language) -> str:
    if concept.kind == ChipKind.NEAR:
        return get_place_catalog(session).get_place(concept.value).get_name(language)
    if concept.kind == ChipKind.THEME:
        return get_domain_texts(session, Domain.THEMES)[concept.value].get_field("title", language)
    return get_domain_texts(session, Domain.SEARCH)[concept.id].get_field("label", language)
