"""Reads the weekday trains of the timetables, which come in four layouts."""

import re
from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from nadeuri.transit.convert.rail_lines import (
    RailLine,
    build_station_key,
    find_line,
    get_line,
    load_rail_catalog,
)
from nadeuri.transit.convert.sources import SourceFiles, SourceFormat
from nadeuri.transit.convert.stations import StationDirectory
from nadeuri.transit.records import Record
from nadeuri.transit.trips import DAY_SECONDS, parse_clock_seconds

FIELDS = ("line", "train", "day_type", "service_type", "station", "arrival", "departure")


def _map_fields(columns: str) -> dict[str, str]:
    return dict(zip(FIELDS, columns.split(), strict=True))


_KRIC_COLUMNS = "trainNumber weekdayType serviceType stationName arrivalTime departureTime"
ROW_PER_CALL_FORMATS = (
    SourceFormat(
        "seoul_timetable*",
        _map_fields("호선 열차코드 주중주말 급행여부 역사명 열차도착시간 열차출발시간"),
    ),
    SourceFormat("kric_timetable_korail*", _map_fields(f"routeName {_KRIC_COLUMNS}")),
)
ROW_PER_TRAIN_FORMATS = (
    SourceFormat("kric_timetable_capital*", _map_fields(f"routeNumber {_KRIC_COLUMNS}")),
    SourceFormat(
        "busan_timetable*",
        _map_fields(
            "노선번호 열차번호 요일구분 운행유형 운행구간정거장 정거장도착시각 정거장출발시각"
        ),
        encoding="cp949",
    ),
)
LINES_BY_COLUMN_PER_STATION_FILE = {
    "line1_weekday_*": "인천 1호선",
    "line2_weekday_*": "인천 2호선",
}
COLUMN_PER_TRAIN_FORMAT = SourceFormat(
    "daejeon_timetable*",
    {"station": "구분"},
    encoding="cp949",
    optional_columns=tuple(map(str, range(1000, 2000))),
)
WEEKDAY_TYPES = ("DAY", "평일")
LOCAL_SERVICE_TYPES = ("0", "일반")
ABSENT_TIMES = ("", "00:00", "00:00:00", "0:00", "0:00:00")
# A service day starts after this time, so an earlier one belongs to the night at its end.
SERVICE_DAY_START_SECONDS = 3 * 3600
_LIST_ITEM = re.compile(r"(?:^|\+)(\w+)[-+]([^+]*)")


class Call(NamedTuple):
    """`seconds` is the departure at the first station and the arrival at the others."""

    record: Record
    station_name: str
    seconds: int


class Train(NamedTuple):
    line: RailLine
    calls: list[Call]
    is_express: bool = False


def read_trains(files: SourceFiles, stations: StationDirectory) -> Iterator[Train]:
    for source in ROW_PER_CALL_FORMATS:
        yield from _read_row_per_call(files, source)
    for source in ROW_PER_TRAIN_FORMATS:
        for record in _read_weekday_records(files, source):
            # The national file repeats Lines 1 to 9 in less detail. Their codes are not aliases.
            if line := find_line(record["line"]):
                yield Train(line, _parse_call_lists(record), _is_express(record))
    for file_pattern, line_name in LINES_BY_COLUMN_PER_STATION_FILE.items():
        yield from _read_column_per_station(files, file_pattern, get_line(line_name), stations)
    yield from _read_column_per_train(files, get_line("대전 1호선"))


def _read_weekday_records(files: SourceFiles, source: SourceFormat) -> Iterator[Record]:
    records = files.read_records(source)
    return (record for record in records if record.get_text("day_type").upper() in WEEKDAY_TYPES)


def _is_express(record: Record) -> bool:
    return record["service_type"] not in LOCAL_SERVICE_TYPES


def _parse_time(text: str) -> int | None:
    """Parse a clock time, or a spreadsheet's fraction of a day."""
    if text in ABSENT_TIMES:
        return None
    is_fraction = re.fullmatch(r"[01]|\d\.\d+([Ee]-\d+)?", text)
    seconds = round(float(text) * DAY_SECONDS) if is_fraction else parse_clock_seconds(text)
    return seconds + DAY_SECONDS if seconds < SERVICE_DAY_START_SECONDS else seconds


def _read_row_per_call(files: SourceFiles, source: SourceFormat) -> Iterator[Train]:
    calls_by_train: dict[tuple[str, str], list[Call]] = defaultdict(list)
    for record in _read_weekday_records(files, source):
        calls = calls_by_train[record["line"], record.get_text("train")]
        calls.append(_build_call(record, "arrival", "departure"))
    for calls in calls_by_train.values():
        first, *others = _sort_calls(calls)
        calls_made = [
            _build_call(first.record, "departure", "arrival"),
            *(call for call in others[:-1] if not _is_passing(call.record)),
            *others[-1:],
        ]
        line = first.record.parse_field("line", get_line)
        yield Train(line, calls_made, _is_express(first.record))


def _build_call(record: Record, time_field: str, fallback_field: str) -> Call:
    fallback_seconds = record.parse_field(fallback_field, _parse_time)
    seconds = record.parse_field(time_field, _parse_time) or fallback_seconds
    # Midnight is also the marker of an absent time, so it counts only when there is no other.
    if seconds is None and not record[time_field] and not record[fallback_field]:
        raise record.build_error(time_field, "an arrival or a departure time is required")
    return Call(record, record.get_text("station"), seconds or DAY_SECONDS)


def _is_passing(record: Record) -> bool:
    """An express lists the stations that it passes, without an arrival or without a dwell."""
    return _is_express(record) and record["arrival"] in (*ABSENT_TIMES, record["departure"])


def _parse_call_lists(record: Record) -> list[Call]:
    """Parse cells such as `001-노포+002-범어사`. A station without a time is not called at."""

    def parse_times(text: str) -> dict[str, int | None]:
        # An absent time is a bare colon, and one published time has a stray colon before it.
        return {code: _parse_time(time.strip(": ")) for code, time in _LIST_ITEM.findall(text)}

    arrivals = record.parse_field("arrival", parse_times)
    departures = record.parse_field("departure", parse_times)
    calls: list[Call] = []
    for code, name in _LIST_ITEM.findall(record["station"]):
        arrival, departure = arrivals.get(code), departures.get(code)
        if seconds := (arrival or departure) if calls else (departure or arrival):
            calls.append(Call(record, name, seconds))
    return calls


def _read_column_per_station(
    files: SourceFiles, file_pattern: str, line: RailLine, stations: StationDirectory
) -> Iterator[Train]:
    keys = list(map(build_station_key, stations.list_station_names(line)))
    aliases = [alias for alias, key in load_rail_catalog().station_aliases.items() if key in keys]
    source = SourceFormat(file_pattern, {"origin": "시발역"}, optional_columns=(*keys, *aliases))
    for record in files.read_records(source):
        calls = [
            Call(record, name, seconds)
            for name in source.optional_columns
            if (seconds := record.parse_field(name, _parse_time))
        ]
        yield Train(line, _sort_calls(calls))


def _read_column_per_train(files: SourceFiles, line: RailLine) -> Iterator[Train]:
    calls_by_train: dict[str, list[Call]] = defaultdict(list)
    for record in files.read_records(COLUMN_PER_TRAIN_FORMAT):
        if "휴일" in record.file_label:
            continue
        for train in COLUMN_PER_TRAIN_FORMAT.optional_columns:
            if seconds := record.parse_field(train, _parse_time):
                calls_by_train[train].append(Call(record, record["station"], seconds))
    return (Train(line, calls) for calls in calls_by_train.values())


def _sort_calls(calls: list[Call]) -> list[Call]:
    return sorted(calls, key=lambda call: call.seconds)
