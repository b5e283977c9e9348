"""Maps the Korea Tourism Organization's classification to point types."""

from nadeuri.geo.labels import PointType
from nadeuri.places.enums import Category

# Prefixes of the lclsSystm3 code. The longest matching prefix applies.
_CODE_PREFIXES: dict[str, tuple[str, ...]] = {
    Category.PALACE: ("HS0101",),
    Category.TEMPLE: ("HS0301", "EX04"),
    Category.HANOK: ("HS0104", "HS0106"),
    Category.FORTRESS: ("HS0102",),
    Category.HERITAGE: ("HS",),
    Category.MUSEUM: ("VE07",),
    Category.MARKET: ("SH06",),
    Category.FOOD: ("FD",),
    Category.CAFE: ("FD05",),
    Category.SHOPPING: ("SH", "VE1201"),
    Category.PARK: ("VE03", "NA0401", "NA0402", "NA0403"),
    Category.GARDEN: ("NA0407",),
    Category.WATERSIDE: ("NA0201", "NA0202", "NA0203", "NA0204"),
    Category.BEACH: ("NA0209",),
    Category.HARBOR: ("NA0207",),
    Category.ISLAND: ("NA0205",),
    Category.MOUNTAIN: ("NA0101",),
    Category.WATERFALL: ("NA0103",),
    Category.VIEWPOINT: ("VE0102",),
    Category.THEME_PARK: ("VE0201", "VE0202"),
    Category.ENTERTAINMENT: ("VE02", "VE06", "VE1202"),
    Category.SPA: ("EX05",),
    Category.TRANSPORT: ("VE11",),
    PointType.NATURE: ("NA",),
    PointType.CAMPSITE: ("AC05",),
    PointType.LODGING: ("AC",),
    PointType.SPORTS: ("LS", "VE10"),
    PointType.WORSHIP: ("HS03",),
    PointType.CULTURE: ("VE0704", "VE09", "VE12"),
}
_TYPES_BY_PREFIX = {
    prefix: type_id for type_id, prefixes in _CODE_PREFIXES.items() for prefix in prefixes
}
_PREFIX_LENGTHS = (6, 4, 2)
_TYPES_BY_CONTENT_TYPE: dict[str, str] = {
    "14": PointType.CULTURE,
    "28": PointType.SPORTS,
    "32": PointType.LODGING,
    "38": Category.SHOPPING,
    "39": Category.FOOD,
}


def classify_spot(category_code: str, content_type_id: str) -> str:
    for length in _PREFIX_LENGTHS:
        if type_id := _TYPES_BY_PREFIX.get(category_code[:length].upper()):
            return type_id
    return _TYPES_BY_CONTENT_TYPE.get(content_type_id, PointType.ATTRACTION)
