"""Converts the networks that a command names, or all those whose files it was given."""

import warnings
from collections.abc import Sequence
from enum import StrEnum
from pathlib import Path

from nadeuri.core.enums import Region
from nadeuri.core.errors import InputFileError
from nadeuri.transit.chinese_names import normalize_chinese_names
from nadeuri.transit.convert.bus_networks import BUS_NETWORKS
from nadeuri.transit.convert.buses import convert_buses
from nadeuri.transit.convert.rail import convert_rail
from nadeuri.transit.convert.sources import SourceFiles
from nadeuri.transit.convert.stations import STATIONS
from nadeuri.transit.feed import Feed


class NetworkName(StrEnum):
    """All urban rail, or one city's buses. Sokcho's and Yangyang's buses serve Seoraksan."""

    RAIL = "rail"
    SEOUL = "seoul"
    BUSAN = "busan"
    GYEONGGI = "gyeonggi"
    INCHEON = "incheon"
    DAEJEON = "daejeon"
    ULSAN = "ulsan"
    SOKCHO = "sokcho"
    YANGYANG = "yangyang"
    GANGNEUNG = "gangneung"


def convert_networks(paths: Sequence[Path], names: Sequence[NetworkName]) -> dict[str, Feed]:
    files = SourceFiles(paths)
    found_names = [
        name for name in NetworkName if any(map(files.find_paths, _list_file_patterns(name)))
    ]
    names = names or found_names or list(NetworkName)
    if missing_names := [name for name in names if name not in found_names]:
        patterns = (pattern for name in missing_names for pattern in _list_file_patterns(name))
        raise InputFileError(f"No file has a name that matches: {', '.join(patterns)}")
    with warnings.catch_warnings():
        # openpyxl warns about workbook features that it would drop on saving. Nothing is saved.
        warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")
        return {name.value: _convert_network(files, name) for name in names}


def _list_file_patterns(name: NetworkName) -> list[str]:
    if name is NetworkName.RAIL:
        return [STATIONS.file_pattern]
    return BUS_NETWORKS[Region(name)].list_file_patterns()


def _convert_network(files: SourceFiles, name: NetworkName) -> Feed:
    feed = convert_rail(files) if name is NetworkName.RAIL else convert_buses(files, Region(name))
    if not feed.routes:
        raise InputFileError(f"network={name} has no routes; docs/transit.md lists its files")
    return normalize_chinese_names(feed)
