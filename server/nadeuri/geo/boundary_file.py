"""Reads the administrative neighborhood (읍면동) boundaries of Statistics Korea as GeoJSON."""

import json
import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import Any

import shapely
from pydantic import BaseModel, ValidationError
from shapely.errors import GEOSException
from shapely.geometry.base import BaseGeometry

from nadeuri.core.errors import InputFileError
from nadeuri.core.schemas import RequiredText
from nadeuri.geo.records import is_in_korea_extent

MAX_BOUNDARY_FILE_BYTES = 256 * 1024 * 1024
# The file joins a city and its district (수원시장안구), which addresses separate.
_JOINED_CITY_DISTRICT = re.compile(r"^(\S{2,}시)(\S+구)$")


class _Properties(BaseModel):
    sidonm: RequiredText
    sggnm: RequiredText | None
    emdnm: RequiredText


class _Feature(BaseModel):
    properties: _Properties
    geometry: dict[str, Any]


def read_boundaries(paths: Sequence[Path]) -> dict[str, BaseGeometry]:
    """Return each neighborhood's geometry, keyed by its Korean address."""
    parts: dict[str, list[BaseGeometry]] = defaultdict(list)
    for path in paths:
        for address_ko, geometry in _iterate_boundaries(path):
            parts[address_ko].append(geometry)
    return {address_ko: shapely.union_all(geometries) for address_ko, geometries in parts.items()}


def _iterate_boundaries(path: Path) -> Iterator[tuple[str, BaseGeometry]]:
    for number, item in enumerate(_read_features(path), start=1):
        try:
            feature = _Feature.model_validate(item)
            yield _build_address(feature.properties), _parse_geometry(feature.geometry)
        except ValidationError as error:
            details = error.errors()[0]
            raise InputFileError(
                f"{path}: feature {number}: {'.'.join(map(str, details['loc']))}: {details['msg']}"
                "; expected neighborhood (읍면동) polygons with sidonm, sggnm and emdnm"
            ) from error
        except (GEOSException, ValueError) as error:
            raise InputFileError(f"{path}: feature {number}: geometry: {error}") from error


def _read_features(path: Path) -> list[object]:
    try:
        if path.stat().st_size > MAX_BOUNDARY_FILE_BYTES:
            raise InputFileError(
                f"{path}: size exceeds MAX_BOUNDARY_FILE_BYTES={MAX_BOUNDARY_FILE_BYTES}"
            )
        document = json.loads(path.read_text(encoding="utf-8-sig"))
    except OSError as error:
        raise InputFileError(f"{path}: {error.strerror}") from error
    except (json.JSONDecodeError, UnicodeDecodeError) as error:
        raise InputFileError(f"{path}: not readable as UTF-8 GeoJSON: {error}") from error
    features = document.get("features") if isinstance(document, dict) else None
    if not isinstance(features, list) or not features:
        raise InputFileError(f"{path}: expected a GeoJSON FeatureCollection with features")
    return features


def _build_address(properties: _Properties) -> str:
    # Sejong has no districts, and the file repeats the city's name at that level.
    has_districts = not properties.sidonm.endswith("특별자치시")
    districts = _JOINED_CITY_DISTRICT.sub(r"\1 \2", properties.sggnm or "") if has_districts else ""
    words = [properties.sidonm, *districts.split(), re.sub("[,.]", "·", properties.emdnm)]
    return unicodedata.normalize("NFC", " ".join(words))


def _parse_geometry(data: dict[str, Any]) -> BaseGeometry:
    geometry = shapely.from_geojson(json.dumps(data))
    if not isinstance(geometry, shapely.Polygon | shapely.MultiPolygon) or geometry.is_empty:
        raise ValueError(f"expected a non-empty Polygon or MultiPolygon, found {data['type']}")
    west, south, east, north = geometry.bounds
    if not (is_in_korea_extent(south, west) and is_in_korea_extent(north, east)):
        raise ValueError(
            f"bounds={geometry.bounds} are outside South Korea; "
            "convert the file to WGS 84 longitude and latitude (EPSG:4326)"
        )
    return shapely.make_valid(shapely.force_2d(geometry))
