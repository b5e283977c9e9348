from typing import Annotated

from pydantic import Field
from sqlmodel import Session

from nadeuri.content.rows import TableChanges, sync_rows
from nadeuri.content.source import ContentSource, cache_by_source
from nadeuri.core.enums import Region
from nadeuri.core.schemas import ContentModel, RequiredText
from nadeuri.weather.models import ClimateNormal

DOMAINS = ()
NORMALS_FILE = "weather/normals.json"

MonthlyValues = Annotated[tuple[float, ...], Field(min_length=12, max_length=12)]


class RegionNormals(ContentModel):
    """Each tuple runs from January to December. A rain day has at least 1 mm."""

    region: Region
    station: RequiredText
    max_temperatures_celsius: MonthlyValues
    rain_day_counts: MonthlyValues


@cache_by_source
def load_content(source: ContentSource) -> list[RegionNormals]:
    return source.read_records(NORMALS_FILE, RegionNormals)


def check_content(source: ContentSource) -> None:
    source.check_unique_ids((NORMALS_FILE, normals.region) for normals in load_content(source))


def import_content(session: Session, source: ContentSource) -> list[TableChanges]:
    rows = (
        ClimateNormal(
            region=normals.region,
            month=index + 1,
            max_temperature_celsius=temperature,
            rain_day_count=normals.rain_day_counts[index],
        )
        for normals in load_content(source)
        for index, temperature in enumerate(normals.max_temperatures_celsius)
    )
    return [sync_rows(session, ClimateNormal, rows)]
