"""Builders of valid test content. Keyword overrides use the content files' camelCase names."""

import json

from sqlmodel import Session

from nadeuri.content.service import import_all_content
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import write_json_file
from nadeuri.content.texts import RecordText
from nadeuri.places.catalog import Place
from nadeuri.places.regions import REGION_EXTENTS

NINE_TO_SIX = {"opensAt": "09:00", "closesAt": "18:00"}


def build_hours(*periods, **overrides):
    return {"kind": "scheduled", "periods": list(periods or [NINE_TO_SIX]), **overrides}


def build_place_record(place_id="sample-museum", region="seoul", **overrides):
    extent = REGION_EXTENTS[region]
    return {
        "id": place_id,
        "category": "museum",
        "nameKo": f"시험관 {place_id}",
        "addressKo": f"{extent.address_prefix} 중구 중앙로 1",
        "lat": round((extent.south + extent.north) / 2, 4),
        "lng": round((extent.west + extent.east) / 2, 4),
        "setting": "indoor",
        "priceLevel": 1,
        "visitMinutes": 60,
        "popularity": 50,
        "hours": build_hours(),
        "sources": [{"name": "tourapi", "reference": "1", "date": "2026"}],
        **overrides,
    }


def build_place_text(place_id):
    return {"name": place_id.replace("-", " ").title(), "summary": "Worth a visit."}


def build_place(place_id="sample-museum", region="seoul", **overrides):
    """Build a catalog Place without a database."""
    record = build_place_record(place_id, region, **overrides)
    text = RecordText({"en": build_place_text(place_id)})
    return Place.model_validate({**record, "region": region, "text": text})


class ContentBuilder:
    """Writes a content directory, and imports it as `nadeuri content import` does."""

    def __init__(self, directory, engine):
        self.directory = directory
        self.engine = engine
        (directory / "text" / "en").mkdir(parents=True)

    def create_source(self):
        return ContentSource(self.directory)

    def read_json(self, file, default=None):
        path = self.directory / file
        return json.loads(path.read_text(encoding="utf-8")) if path.exists() else default

    def write_json(self, file, data):
        write_json_file(self.directory / file, data)

    def add_record(self, file, record):
        self.write_json(file, [*self.read_json(file, []), record])

    def add_text(self, language, file_stem, record_id, /, **fields):
        file = f"text/{language}/{file_stem}.json"
        records = self.read_json(file, {})
        records.setdefault(record_id, {}).update(fields)
        self.write_json(file, records)

    def add_place(self, place_id, region="seoul", **overrides):
        self.add_record(f"places/{region}.json", build_place_record(place_id, region, **overrides))
        self.add_text("en", f"places/{region}", place_id, **build_place_text(place_id))

    def import_all(self):
        with Session(self.engine) as session, session.begin():
            return import_all_content(session, self.create_source())
