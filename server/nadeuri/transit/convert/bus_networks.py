"""Each city's bus files, with their column mappings."""

from dataclasses import dataclass

from nadeuri.core.enums import Region
from nadeuri.transit.convert.running_times import CITY_BUS, RURAL_BUS, SpeedProfile
from nadeuri.transit.convert.sources import SourceFormat

SEQUENCE_FIELDS = ("route_id", "number", "sequence", "stop_id", "name", "lat", "lng")
# Three runs in the daytime. Most rural routes that publish departures have five or fewer.
RARE_HEADWAY_MINUTES = 280


def _describe_sequences(file_pattern: str, columns: str, **other_columns: str) -> SourceFormat:
    mapping = dict(zip(SEQUENCE_FIELDS, columns.split(), strict=False))
    return SourceFormat(file_pattern, mapping | other_columns)


SEOUL_SEQUENCES = _describe_sequences(
    "seoul_route_stops*", "ROUTE_ID 노선명 순번 NODE_ID 정류소명 Y좌표 X좌표"
)
BUSAN_SEQUENCES = _describe_sequences(
    "busan_route_stops*", "route route seq stop_id name lat lon", name_en="name_en"
)
GYEONGGI_SEQUENCES = _describe_sequences(
    "gyeonggi_gbis_route_stops*", "route_id route_name seq stop_key name lat lon"
)
GANGNEUNG_SEQUENCES = _describe_sequences(
    "gangneung_bis_route_stops*",
    "route_id route_name response_order sttn_id sttn_nm latitude longitude",
)
SOKCHO_SEQUENCES = _describe_sequences(
    "sokcho_bis_route_stops*",
    "노선ID 노선번호 정류소순번 정류소ID 정류소명 위도 경도",
    direction="상하행구분",
)
YANGYANG_SEQUENCES = _describe_sequences(
    "molit_yangyang*", "rte_id rte_no sttn_seq sttn_id sttn_nm"
)
YANGYANG_POSITIONS = SourceFormat(
    "yangyang_stop_positions*", {"stop_id": "sttn_id", "lat": "lat", "lng": "lon"}
)
CAPITAL_HEADWAYS = SourceFormat(
    "seoul_gyeonggi_headways*",
    {
        "route_id": "route_id",
        "day_types": "day_type",
        "min_minutes": "headway_min_m",
        "max_minutes": "headway_max_m",
        "first_time": "up_first",
        "last_time": "up_last",
    },
)
_DEPARTURE_COLUMNS = {
    "route_id": "노선ID",
    "direction": "방향코드",
    "time": "출발시간",
    "day_types": "적용운행일",
}


@dataclass(frozen=True)
class BusNetwork:
    """`assumed_headway_minutes` applies to an all-day route without a published frequency."""

    sequences: SourceFormat | None = None
    tago_file_pattern: str = ""
    positions: SourceFormat | None = None
    headways: SourceFormat | None = None
    departures: SourceFormat | None = None
    assumed_headway_minutes: int = RARE_HEADWAY_MINUTES
    speed: SpeedProfile = CITY_BUS
    # These publishers give each variant of a route its own id. Elsewhere, numbers are not unique.
    groups_by_number: bool = False
    excluded_route_ids: tuple[str, ...] = ()

    def list_file_patterns(self) -> list[str]:
        sequence_pattern = self.sequences.file_pattern if self.sequences else ""
        return list(filter(None, (self.tago_file_pattern, sequence_pattern)))


BUS_NETWORKS = {
    Region.SEOUL: BusNetwork(
        SEOUL_SEQUENCES, headways=CAPITAL_HEADWAYS, assumed_headway_minutes=12
    ),
    Region.BUSAN: BusNetwork(BUSAN_SEQUENCES, assumed_headway_minutes=15),
    Region.GYEONGGI: BusNetwork(
        GYEONGGI_SEQUENCES, "31???.json*", headways=CAPITAL_HEADWAYS, assumed_headway_minutes=30
    ),
    Region.INCHEON: BusNetwork(tago_file_pattern="tago_incheon*", assumed_headway_minutes=18),
    Region.DAEJEON: BusNetwork(tago_file_pattern="tago_daejeon*", assumed_headway_minutes=18),
    Region.ULSAN: BusNetwork(
        tago_file_pattern="tago_ulsan*", assumed_headway_minutes=30, groups_by_number=True
    ),
    Region.SOKCHO: BusNetwork(
        SOKCHO_SEQUENCES,
        departures=SourceFormat("sokcho_bis_departures*", _DEPARTURE_COLUMNS),
        speed=RURAL_BUS,
        groups_by_number=True,
    ),
    Region.YANGYANG: BusNetwork(
        YANGYANG_SEQUENCES,
        positions=YANGYANG_POSITIONS,
        speed=RURAL_BUS,
        # Sokcho's 9 and 9-1, which this file cuts off at the county border.
        excluded_route_ids=("43102006", "43102007"),
    ),
    Region.GANGNEUNG: BusNetwork(
        GANGNEUNG_SEQUENCES,
        departures=SourceFormat("gangneung_departures*", _DEPARTURE_COLUMNS),
        speed=RURAL_BUS,
        groups_by_number=True,
    ),
}
