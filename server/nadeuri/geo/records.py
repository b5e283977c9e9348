"""The files in content/geo/."""

from pydantic import Field

from nadeuri.core.schemas import ContentModel, RequiredText, Slug

# South Korea's bounding box, from Marado to Goseong and from Baengnyeongdo to Dokdo.
MIN_KOREA_LAT, MAX_KOREA_LAT = 33.0, 38.7
MIN_KOREA_LNG, MAX_KOREA_LNG = 124.5, 132.0


def is_in_korea_extent(lat: float, lng: float) -> bool:
    return MIN_KOREA_LAT <= lat <= MAX_KOREA_LAT and MIN_KOREA_LNG <= lng <= MAX_KOREA_LNG


class CenterRecord(ContentModel):
    """The center of a neighborhood or of one of its islands.

    `area` is the Korean address below the province. A circle of `radius_meters` has its land area.
    """

    area: RequiredText
    lat: float = Field(ge=MIN_KOREA_LAT, le=MAX_KOREA_LAT)
    lng: float = Field(ge=MIN_KOREA_LNG, le=MAX_KOREA_LNG)
    radius_meters: int = Field(gt=0)


class ProvinceRecord(ContentModel):
    """A province or metropolitan city. `districts` maps each 시, 군 and 구 to its text id."""

    id: Slug
    name_ko: RequiredText
    aliases: tuple[RequiredText, ...] = ()
    districts: dict[RequiredText, Slug]
    centers: tuple[CenterRecord, ...]
