from enum import StrEnum


class Category(StrEnum):
    PALACE = "palace"
    TEMPLE = "temple"
    HANOK = "hanok"
    FORTRESS = "fortress"
    HERITAGE = "heritage"
    MUSEUM = "museum"
    MARKET = "market"
    FOOD = "food"
    CAFE = "cafe"
    SHOPPING = "shopping"
    NEIGHBORHOOD = "neighborhood"
    PARK = "park"
    GARDEN = "garden"
    WATERSIDE = "waterside"
    BEACH = "beach"
    HARBOR = "harbor"
    ISLAND = "island"
    MOUNTAIN = "mountain"
    WATERFALL = "waterfall"
    VIEWPOINT = "viewpoint"
    THEME_PARK = "theme-park"
    ENTERTAINMENT = "entertainment"
    SPA = "spa"
    TRANSPORT = "transport"


class Tag(StrEnum):
    HISTORY = "history"
    UNESCO = "unesco"
    ART = "art"
    SCIENCE = "science"
    ARCHITECTURE = "architecture"
    KPOP = "kpop"
    KDRAMA = "kdrama"
    NIGHT_VIEW = "night-view"
    NIGHTLIFE = "nightlife"
    SUNRISE = "sunrise"
    SUNSET = "sunset"
    VIEW = "view"
    FOLIAGE = "foliage"
    BLOSSOMS = "blossoms"
    FLOWERS = "flowers"
    SNOW = "snow"
    SWIMMING = "swimming"
    SURFING = "surfing"
    HIKING = "hiking"
    WALK = "walk"
    CYCLING = "cycling"
    FAMILY = "family"
    ROMANTIC = "romantic"
    PHOTO = "photo"
    STREET_FOOD = "street-food"
    SEAFOOD = "seafood"
    COFFEE = "coffee"
    HANBOK = "hanbok"
    TRADITIONAL = "traditional"
    CABLE_CAR = "cable-car"
    ANIMALS = "animals"
    HOT_SPRING = "hot-spring"
    SEA = "sea"
    FOREST = "forest"
    AIRPORT = "airport"
    TRAIN_STATION = "train-station"
    BUS_TERMINAL = "bus-terminal"


class Setting(StrEnum):
    INDOOR = "indoor"
    OUTDOOR = "outdoor"
    MIXED = "mixed"


class TimeOfDay(StrEnum):
    MORNING = "morning"
    AFTERNOON = "afternoon"
    EVENING = "evening"
    NIGHT = "night"


class EnglishLevel(StrEnum):
    NONE = "none"
    BASIC = "basic"
    GOOD = "good"


class PhotoLicense(StrEnum):
    KOGL_1 = "KOGL-1"
    KOGL_3 = "KOGL-3"


class SourceName(StrEnum):
    TOURAPI = "tourapi"
    BUSAN_ATTRACTIONS = "busan-attractions"
    VISIT_SEOUL = "visit-seoul"
    MUSEUM_STANDARD = "museum-standard"
    MARKET_STANDARD = "market-standard"
    TOURIST_SITE_STANDARD = "tourist-site-standard"
    SOKCHO_MOA = "sokcho-moa"
    FILMING_LOCATIONS = "filming-locations"
    TRANSIT = "transit"
    WEB = "web"
