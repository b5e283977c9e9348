from enum import StrEnum


class Domain(StrEnum):
    """A kind of content. Its value is a directory or file name in each of its paths."""

    PLACES = "places"
    THEMES = "themes"
    ROUTES = "routes"
    LESSONS = "lessons"
    PHRASES = "phrases"
    DIALOGUES = "dialogues"
    HELP = "help"
    GEO = "geo"
    SEARCH = "search"
    TRANSIT = "transit"
    WEATHER = "weather"
    AUDIO = "audio"
