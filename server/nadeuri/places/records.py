"""The record of a place in content/places/<region>.json."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from nadeuri.core.enums import Season
from nadeuri.core.schemas import ContentModel, Latitude, Longitude, LongText, RequiredText, Slug
from nadeuri.places.enums import (
    Category,
    EnglishLevel,
    PhotoLicense,
    Setting,
    SourceName,
    Tag,
    TimeOfDay,
)
from nadeuri.places.hours import OpeningHours

# Both phone platforms block cleartext image requests.
HttpsUrl = Annotated[str, StringConstraints(max_length=500, pattern=r"^https://[^\s\x00]+$")]
PartialDate = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}(-[0-9]{2}){0,2}$")]
# Marks a fact that no source gives and for which the category's norm would mislead.
Unknown = Literal["unknown"]


class PlacePhoto(ContentModel):
    url: HttpsUrl
    credit: RequiredText
    license: PhotoLicense


class PlaceSource(ContentModel):
    name: SourceName
    reference: LongText | None = None
    date: PartialDate


class PlaceRecord(ContentModel):
    id: Slug
    category: Category
    name_ko: RequiredText
    address_ko: RequiredText
    drop_off: RequiredText | None = None
    lat: Latitude
    lng: Longitude
    aliases: tuple[RequiredText, ...] = ()
    tags: tuple[Tag, ...] = ()
    setting: Setting
    price_level: int = Field(ge=0, le=3)
    visit_minutes: int = Field(ge=1, le=720)
    popularity: int = Field(ge=1, le=100)
    times_of_day: tuple[TimeOfDay, ...] = ()
    seasons: tuple[Season, ...] = ()
    foreign_card_ok: bool | Unknown | None = None
    english_level: EnglishLevel | Unknown | None = None
    booking_needed: bool | Unknown | None = None
    hours: OpeningHours
    photos: tuple[PlacePhoto, ...] = ()
    sources: tuple[PlaceSource, ...] = Field(min_length=1)
    archived: bool = False

    @property
    def is_sight(self) -> bool:
        return self.category != Category.TRANSPORT

    @property
    def cover_photo_url(self) -> str | None:
        # A cover is cropped, which KOGL-3 (no derivatives) forbids.
        urls = (photo.url for photo in self.photos if photo.license == PhotoLicense.KOGL_1)
        return next(urls, None)

    def get_drop_off(self) -> str:
        return self.drop_off or f"{self.name_ko} 앞"
