"""The feature packages, and the entry modules through which the server finds their parts."""

from importlib import import_module
from importlib.util import find_spec
from types import ModuleType
from typing import Literal

# Content is imported in this order, so a feature follows those whose rows it references.
PUBLIC_FEATURES = (
    "content",
    "places",
    "themes",
    "search",
    "geo",
    "transit",
    "routing",
    "weather",
    "plans",
    "learning",
    "audio",
    "help",
    "scoring",
    "realtime",
)
UNCACHED_FEATURES = ("health", "auth", "sync", "trips", "taxi_cards", "ratings")

EntryModuleName = Literal["router", "models", "content", "cli"]


def import_entry_modules(module_name: EntryModuleName) -> dict[str, ModuleType]:
    """Import `nadeuri.<feature>.<module_name>` of each feature that has one, keyed by feature."""
    return {
        feature: import_module(f"nadeuri.{feature}.{module_name}")
        for feature in (*PUBLIC_FEATURES, *UNCACHED_FEATURES)
        if find_spec(f"nadeuri.{feature}.{module_name}")
    }
