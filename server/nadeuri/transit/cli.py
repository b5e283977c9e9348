import re
from collections.abc import Mapping
from pathlib import Path
from typing import Annotated

import typer

from nadeuri.content.cache import renew_content_version
from nadeuri.content.source import ContentSource
from nadeuri.core.commands import exit_with_error, open_transaction
from nadeuri.places.content import load_content as load_places
from nadeuri.transit.chinese_names import normalize_chinese_names
from nadeuri.transit.convert.networks import NetworkName, convert_networks
from nadeuri.transit.feed import Feed
from nadeuri.transit.gtfs.reader import read_gtfs
from nadeuri.transit.gtfs.writer import write_gtfs
from nadeuri.transit.merging import merge_feeds
from nadeuri.transit.storage import BUNDLED_FEED_NAME, delete_feed, load_feeds, save_feed

app = typer.Typer(help="Convert and load subway and bus networks.")

SourcePaths = Annotated[
    list[Path], typer.Argument(exists=True, help="Official files, or directories that hold them.")
]
NetworkNames = Annotated[
    list[NetworkName] | None,
    typer.Option("--network", help="Rail, or a city's buses.", show_default="all that have files"),
]


@app.command("convert")
def convert_official_files(
    paths: SourcePaths,
    output_directory: Annotated[Path, typer.Option("--output", file_okay=False)],
    network_names: NetworkNames = None,
    content_directory: Annotated[
        Path | None,
        typer.Option(
            "--serving-places",
            exists=True,
            help="Keep only the buses that serve the places in this content directory.",
        ),
    ] = None,
) -> None:
    """Convert official Korean files to a GTFS directory. Needs no database."""
    feed = merge_feeds(convert_networks(paths, network_names or []))
    if content_directory:
        feed = _select_for_places(feed, ContentSource(content_directory))
    try:
        write_gtfs(feed, output_directory)
    except OSError as error:
        exit_with_error(f"{output_directory}: {error.strerror}")
    typer.echo(f"{output_directory}: {feed.describe_size()}")


@app.command("import")
def import_gtfs(
    path: Annotated[Path, typer.Argument(exists=True, help="A GTFS directory or ZIP file.")],
    name: Annotated[str | None, typer.Option(show_default="the file name")] = None,
) -> None:
    """Load a GTFS feed beside the others, replacing an earlier feed of the same name."""
    feed_name = name or re.sub(r"\W+", "-", path.resolve().stem)
    _reject_bundled_name(feed_name)
    _save_feeds({feed_name: normalize_chinese_names(read_gtfs(path))})


@app.command("load")
def load_official_files(paths: SourcePaths, network_names: NetworkNames = None) -> None:
    """Convert and import in one step. Each network becomes the feed of the same name."""
    _save_feeds(convert_networks(paths, network_names or []))


@app.command("list")
def list_feeds() -> None:
    """List the loaded feeds. A later feed overrides the routes that it shares with others."""
    with open_transaction() as session:
        _print_sizes(load_feeds(session))


@app.command("remove")
def remove_feed(name: str) -> None:
    """Remove an imported feed. The bundled routes that it overrode return."""
    _reject_bundled_name(name)
    with open_transaction() as session:
        if delete_feed(session, name).is_empty:
            exit_with_error(f"No feed has name={name!r}. See `nadeuri transit list`.")
        renew_content_version(session)
    typer.echo(f"{name}: removed")


def _reject_bundled_name(name: str) -> None:
    if name == BUNDLED_FEED_NAME:
        exit_with_error(f"name={name!r} is reserved for the feed in the content directory")


def _select_for_places(feed: Feed, source: ContentSource) -> Feed:
    # Imported on use: SciPy would add to the start-up time of every command.
    from nadeuri.transit.convert.selection import select_serving_routes

    places = [entry.record for entry in load_places(source) if not entry.record.archived]
    source.raise_blocking_problems()
    if not places:
        exit_with_error(f"{source.directory}: no places found in places/*.json")
    return select_serving_routes(feed, [(place.lat, place.lng) for place in places])


def _save_feeds(feeds: Mapping[str, Feed]) -> None:
    with open_transaction() as session:
        for name, feed in feeds.items():
            save_feed(session, name, feed)
        renew_content_version(session)
    _print_sizes(feeds)


def _print_sizes(feeds: Mapping[str, Feed]) -> None:
    for name, feed in feeds.items():
        typer.echo(f"{name}: {feed.describe_size()}")
