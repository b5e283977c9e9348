import re
from collections.abc import Iterator
from typing import NamedTuple

from sqlmodel import Session, col, select

from nadeuri.content.domains import Domain
from nadeuri.content.language_checks import HANGUL, detect_scripts
from nadeuri.content.rows import TableChanges, sync_rows
from nadeuri.content.source import ContentSource, cache_by_source
from nadeuri.content.text_files import check_english_texts
from nadeuri.core.enums import Region
from nadeuri.places.models import PlaceRow
from nadeuri.places.records import PlaceRecord
from nadeuri.places.regions import REGION_EXTENTS

DOMAINS = (Domain.PLACES,)
TEXT_FIELDS = ("name", "summary")


class PlaceEntry(NamedTuple):
    file: str
    region: Region
    record: PlaceRecord


@cache_by_source
def load_content(source: ContentSource) -> list[PlaceEntry]:
    regions_by_file = {f"places/{region}.json": region for region in Region}
    for file in source.list_files("places/*.json"):
        if file not in regions_by_file:
            source.report_problem(file, None, None, "the file name is not a region")
    return [
        PlaceEntry(file, region, record)
        for file, region in regions_by_file.items()
        for record in source.read_records(file, PlaceRecord)
    ]


def load_place_ids(source: ContentSource) -> set[str]:
    """Return the ids that other content may reference."""
    return {entry.record.id for entry in load_content(source) if not entry.record.archived}


def check_content(source: ContentSource) -> None:
    entries = load_content(source)
    source.check_unique_ids((entry.file, entry.record.id) for entry in entries)
    check_english_texts(source, Domain.PLACES, [entry.record.id for entry in entries], TEXT_FIELDS)
    _check_duplicate_places(source, entries)
    for file, region, record in entries:
        for field, message in _find_location_problems(region, record):
            source.report_problem(file, record.id, field, message)


def import_content(session: Session, source: ContentSource) -> list[TableChanges]:
    rows = [
        PlaceRow(
            id=record.id,
            region=region,
            record=record.model_dump(mode="json", exclude_defaults=True),
        )
        for _, region, record in load_content(source)
    ]
    is_withdrawn = col(PlaceRow.id).not_in([row.id for row in rows])
    archived_rows = [
        PlaceRow(id=row.id, region=row.region, record={**row.record, "archived": True})
        for row in session.exec(select(PlaceRow).where(is_withdrawn))
    ]
    return [sync_rows(session, PlaceRow, rows + archived_rows)]


def _check_duplicate_places(source: ContentSource, entries: list[PlaceEntry]) -> None:
    first_ids: dict[tuple[str, str], str] = {}
    for file, _, record in entries:
        if record.archived:
            continue
        identity = (record.name_ko.replace(" ", ""), record.address_ko)
        if (first_id := first_ids.setdefault(identity, record.id)) != record.id:
            message = f"has the same nameKo and addressKo as {first_id}"
            source.report_problem(file, record.id, "nameKo", message)


def _find_location_problems(region: Region, record: PlaceRecord) -> Iterator[tuple[str, str]]:
    extent = REGION_EXTENTS[region]
    if not extent.contains_point(record.lat, record.lng):
        yield "lat", f"lat={record.lat}, lng={record.lng} is outside {region}"
    # Only province and district are matched: a street name can hold Latin letters, as APEC로 does.
    if not re.match(f"{extent.address_prefix}[가-힣]* [가-힣]+[시군구]", record.address_ko):
        yield "addressKo", f"expected a Korean address that starts with {extent.address_prefix}"
    if HANGUL not in detect_scripts(record.get_drop_off()):
        yield "dropOff", "expected Korean text"
