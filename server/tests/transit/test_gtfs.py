import shutil
from dataclasses import replace

import pytest

from nadeuri.core.enums import Region
from nadeuri.core.errors import InputFileError
from nadeuri.transit import archives
from nadeuri.transit.feed import Transfer, build_feed
from nadeuri.transit.gtfs.reader import read_gtfs
from nadeuri.transit.gtfs.writer import write_gtfs
from tests.transit_factories import (
    SAMPLE_GTFS,
    build_bus,
    build_line,
    build_pattern,
    build_stops,
    write_sample_gtfs,
)

STOP_TIMES = SAMPLE_GTFS["stop_times.txt"]
TWO_TRIPS = {
    "trips": "route_id,service_id,trip_id\nr1,daily,t1\nr1,weekend,t2",
    "stop_times": """
        trip_id,arrival_time,departure_time,stop_id,stop_sequence
        t1,08:00:00,08:00:00,a,1
        t2,15:10:00,15:10:00,b,2
        t1,08:10:00,08:10:00,b,2
        t2,15:00:00,15:00:00,a,1
    """,
}


def read_pattern(directory, **tables):
    [pattern] = read_gtfs(write_sample_gtfs(directory, **tables)).routes["r1"].patterns
    return pattern


def write_zip(directory, **tables):
    write_sample_gtfs(directory / "source" / "nested", **tables)
    shutil.make_archive(directory / "feed", "zip", directory / "source")
    return directory / "feed.zip"


def test_written_feed_reads_back_unchanged(tmp_path):
    stops = build_stops(A=0, B=1, C=2)
    stops["A"] = replace(stops["A"], names={"ja": "ア"})
    express = build_pattern("ABC", is_express=True, no_pickup_indexes=(1,))
    routes = [
        build_line(
            "1", express, long_name="1호선", names={"en": "Line 1"}, regions=(Region.SEOUL,)
        ),
        build_bus("N1", build_pattern("CA", headway_minutes=None, is_headway_estimated=True)),
    ]
    feed = build_feed(stops, routes, [Transfer("A", "B", 90)])

    write_gtfs(feed, tmp_path)

    assert read_gtfs(tmp_path) == feed


def test_offsets_include_dwell(tmp_path):
    assert read_pattern(tmp_path).offsets_seconds == (0, 300, 720)


def test_empty_intermediate_time_is_interpolated(tmp_path):
    pattern = read_pattern(tmp_path, stop_times=STOP_TIMES.replace("08:05:00,08:06:00", ","))

    assert pattern.offsets_seconds == (0, 360, 720)


def test_headway_spreads_the_trips_over_the_daytime(tmp_path):
    assert read_pattern(tmp_path, **TWO_TRIPS).headway_seconds == 7 * 3600


def test_weekend_trips_do_not_shorten_the_headway(tmp_path):
    calendar = """
        service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
        daily,1,1,1,1,1,1,1,20260101,20271231
        weekend,0,0,0,0,0,1,1,20260101,20271231
    """

    assert read_pattern(tmp_path, **TWO_TRIPS, calendar=calendar).headway_seconds == 14 * 3600


def test_peak_only_frequency_is_not_frequent(tmp_path):
    frequencies = "trip_id,start_time,end_time,headway_secs\nt1,06:00:00,08:00:00,600"

    assert read_pattern(tmp_path, frequencies=frequencies).headway_seconds == 140 * 60


def test_point_without_pickup_or_drop_off_is_not_a_stop(tmp_path):
    stop_times = STOP_TIMES.replace("sequence", "sequence,pickup_type,drop_off_type")

    pattern = read_pattern(tmp_path, stop_times=stop_times.replace("b,2", "b,2,1,1"))

    assert pattern.stop_ids == ("a", "c")


@pytest.mark.parametrize(
    ("table", "original", "replacement", "expected"),
    [
        ("stops", "37.56,127.04", "127.04,37.56", "stops.txt: row 4: stop_lat='127.04'"),
        ("stops", "37.56", "NaN", "stops.txt: row 4: stop_lat"),
        ("stops", "c,", "b,", "stops.txt: row 4: stop_id='b': duplicates"),
        ("stops", "종로", "종\0로", "stops.txt: row 2: stop_name"),
        ("routes", ",3", ",bus", "routes.txt: row 2: route_type='bus'"),
        ("routes", ",3", ",4", "no subway or bus route"),
        ("trips", "r1", "r9", "trips.txt: row 2: route_id='r9': not found"),
        ("stop_times", "c,3", "z,3", "stop_times.txt: row 4: stop_id='z': not found"),
        ("stop_times", "c,3", "c,2", "stop_times.txt: row 4: stop_sequence='2': duplicates"),
        ("stop_times", "08:12", "08:01", "stop_times.txt: row 4: arrival_time precedes"),
        ("stop_times", "08:12", "08:72", "stop_times.txt: row 4: arrival_time='08:72:00'"),
    ],
)
def test_invalid_row_is_named(tmp_path, table, original, replacement, expected):
    text = SAMPLE_GTFS[f"{table}.txt"].replace(original, replacement)

    with pytest.raises(InputFileError, match=expected):
        read_gtfs(write_sample_gtfs(tmp_path, **{table: text}))


def test_zip_reads_like_a_directory(tmp_path):
    assert read_gtfs(write_zip(tmp_path)) == read_gtfs(write_sample_gtfs(tmp_path / "plain"))


def test_error_in_zip_names_the_archive(tmp_path):
    with pytest.raises(InputFileError, match=r"feed\.zip/stops\.txt: .*stop_lat"):
        read_gtfs(write_zip(tmp_path, stops="stop_id,stop_name"))


def test_truncated_zip_is_rejected(tmp_path):
    path = write_zip(tmp_path)
    path.write_bytes(path.read_bytes()[:100])

    with pytest.raises(InputFileError, match="not a readable archive"):
        read_gtfs(path)


def test_oversized_zip_is_rejected(tmp_path, monkeypatch):
    monkeypatch.setattr(archives, "MAX_UNPACKED_BYTES", 100)

    with pytest.raises(InputFileError, match="MAX_UNPACKED_BYTES"):
        read_gtfs(write_zip(tmp_path))
