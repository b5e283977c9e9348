from sqlmodel import Session

from nadeuri.content.domains import Domain
from nadeuri.content.rows import TableChanges, sync_rows
from nadeuri.content.source import ContentSource, cache_by_source
from nadeuri.content.text_files import check_english_texts, load_domain_texts
from nadeuri.core.enums import Language
from nadeuri.geo.foreign_territory import build_foreign_territory_wkb
from nadeuri.geo.labels import LABEL_IDS, NAME_PLACEHOLDER, TEXT_FIELD, NamePattern
from nadeuri.geo.models import ForeignTerritoryRow, ProvinceRow
from nadeuri.geo.records import ProvinceRecord

DOMAINS = (Domain.GEO,)


@cache_by_source
def load_content(source: ContentSource) -> dict[str, ProvinceRecord]:
    """Return each province, keyed by its file."""
    return {
        file: province
        for file in source.list_files("geo/provinces/*.json")
        if (province := source.read_model(file, ProvinceRecord))
    }


def check_content(source: ContentSource) -> None:
    provinces_by_file = load_content(source)
    if not provinces_by_file:
        return
    source.check_unique_ids((file, province.id) for file, province in provinces_by_file.items())
    text_ids = set(LABEL_IDS)
    for file, province in provinces_by_file.items():
        text_ids.update([province.id, *province.districts.values()])
        _check_center_districts(source, file, province)
    check_english_texts(source, Domain.GEO, sorted(text_ids), [TEXT_FIELD])
    for language in Language:
        _check_name_patterns(source, language)


def import_content(session: Session, source: ContentSource) -> list[TableChanges]:
    provinces_by_file = load_content(source)
    province_rows = [
        ProvinceRow(id=province.id, record=province.model_dump(mode="json"))
        for province in provinces_by_file.values()
    ]
    territory_row = ForeignTerritoryRow(geometry_wkb=build_foreign_territory_wkb())
    return [
        sync_rows(session, ProvinceRow, province_rows),
        sync_rows(session, ForeignTerritoryRow, [territory_row] if province_rows else []),
    ]


def _check_center_districts(source: ContentSource, file: str, province: ProvinceRecord) -> None:
    for center in province.centers:
        for district in center.area.split()[:-1]:
            if district not in province.districts:
                source.report_problem(file, center.area, "area", f"{district} is not in districts")


def _check_name_patterns(source: ContentSource, language: Language) -> None:
    texts = load_domain_texts(source, Domain.GEO, language)
    for pattern in NamePattern:
        text = texts.get(pattern, {}).get(TEXT_FIELD)
        if text and NAME_PLACEHOLDER not in text:
            file = f"text/{language}/{Domain.GEO}.json"
            source.report_problem(file, pattern, TEXT_FIELD, f"expected {NAME_PLACEHOLDER}")
