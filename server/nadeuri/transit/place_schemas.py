from typing import Literal

from nadeuri.core.schemas import CamelModel


class NearestStopLine(CamelModel):
    id: str
    name: str
    color: str


class NearestStop(CamelModel):
    id: str
    name: str
    name_ko: str
    mode: Literal["subway", "bus"]
    walk_minutes: int
    lines: list[NearestStopLine]
