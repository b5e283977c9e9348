from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    KO = "ko"
    JA = "ja"
    ZH_HANS = "zh-Hans"
    ZH_HANT = "zh-Hant"
    VI = "vi"
    TH = "th"
    FR = "fr"
    DE = "de"
    ES = "es"
    RU = "ru"
    NE = "ne"
    MN = "mn"


class Region(StrEnum):
    SEOUL = "seoul"
    BUSAN = "busan"
    GYEONGGI = "gyeonggi"
    INCHEON = "incheon"
    DAEJEON = "daejeon"
    ULSAN = "ulsan"
    SOKCHO = "sokcho"
    YANGYANG = "yangyang"
    GANGNEUNG = "gangneung"
    SEORAKSAN = "seoraksan"


class Season(StrEnum):
    SPRING = "spring"
    SUMMER = "summer"
    AUTUMN = "autumn"
    WINTER = "winter"


class Weekday(StrEnum):
    MON = "mon"
    TUE = "tue"
    WED = "wed"
    THU = "thu"
    FRI = "fri"
    SAT = "sat"
    SUN = "sun"
