from enum import StrEnum

from nadeuri.core.schemas import CamelModel


class ChipKind(StrEnum):
    REGION = "region"
    CATEGORY = "category"
    TAG = "tag"
    SEASON = "season"
    SETTING = "setting"
    TIME_OF_DAY = "time-of-day"
    FREE = "free"
    LOW_PRICE = "low-price"
    OPEN_NOW = "open-now"
    WEEKDAY = "weekday"
    NEAR = "near"
    THEME = "theme"
    DIET = "diet"


class Chip(CamelModel):
    """One constraint understood from q. Passing its id in ignore removes the constraint."""

    id: str
    kind: ChipKind
    value: str
    label: str
    is_negated: bool
