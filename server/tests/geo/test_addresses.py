import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nadeuri.core.enums import Language
from nadeuri.geo.address_parts import romanize_road
from nadeuri.geo.addresses import AddressComposer
from nadeuri.geo.indexes import get_address_composer, get_labels
from nadeuri.geo.labels import Labels
from nadeuri.places.catalog import get_place_catalog

HANGUL = re.compile("[가-힣]")
PALACE_ADDRESS = "서울특별시 종로구 사직로 161"


@pytest.fixture
def compose_address(shipped_session):
    composer = get_address_composer(shipped_session)
    return lambda address_ko, language="en": composer.compose_address(
        address_ko, get_labels(shipped_session, Language(language))
    )


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "161 Sajik-ro, Jongno District, Seoul"),
        ("ko", PALACE_ADDRESS),
        ("ja", "ソウル特別市 鍾路区 Sajik-ro 161"),
        ("zh-Hans", "首尔特别市 钟路区 Sajik-ro 161"),
        ("zh-Hant", "首爾特別市 鍾路區 Sajik-ro 161"),
        ("vi", "161 Sajik-ro, quận Jongno, Seoul"),
        ("th", "161 Sajik-ro, เขตจงโน, โซล"),
        ("fr", "161 Sajik-ro, arrondissement de Jongno, Séoul"),
        ("de", "161 Sajik-ro, Bezirk Jongno, Seoul"),
        ("es", "161 Sajik-ro, distrito de Jongno, Seúl"),
        ("ru", "Сеул, район Чонногу, Sajik-ro 161"),
        ("ne", "161 Sajik-ro, जोङ्नो जिल्ला, सोल"),
        ("mn", "Сөүл, Чонно дүүрэг, Sajik-ro 161"),
    ],
)
def test_road_address_is_composed_in_each_language(compose_address, language, expected):
    assert compose_address(PALACE_ADDRESS, language) == expected


@pytest.mark.parametrize(
    ("address_ko", "expected"),
    [
        ("경기도 수원시 장안구 영화동", "Yeonghwa-dong, Jangan District, Suwon, Gyeonggi Province"),
        (
            "인천 강화군 화도면 상방리 산35",
            "San 35 Sangbang-ri, Hwado-myeon, Ganghwa County, Incheon",
        ),
        ("서울특별시 서초구 신반포로 지하 200", "B200 Sinbanpo-ro, Seocho District, Seoul"),
        ("서울특별시 중구 명동2가", "Myeongdong 2-ga, Jung District, Seoul"),
        ("서울특별시 종로구 인사동 5길 8", "8 Insadong 5-gil, Jongno District, Seoul"),
        ("서울 마포구 와우산로 27길 21", "21 Wausan-ro 27-gil, Mapo District, Seoul"),
        ("서울 종로구 사직로161", "161 Sajik-ro, Jongno District, Seoul"),
        ("서울 종로구 사직로 2층", "Sajik-ro, Jongno District, Seoul"),
        ("울산광역시 중구 젊음의거리 105", "105 Jeolmeumui-geori, Jung District, Ulsan"),
        ("울산광역시 북구 산하동 952-1번지 일원", "952-1 Sanha-dong, Buk District, Ulsan"),
        (
            "부산광역시 중구 광복로 72-1 (광복동2가, 상가) 1층",
            "72-1 Gwangbok-ro, Jung District, Busan",
        ),
        ("인천광역시 중구 공항로 272", "272 Gonghang-ro, Jung District, Incheon"),
        ("세종특별자치시 한누리대로 2130", "2130 Hannuri-daero, Sejong"),
    ],
)
def test_address_forms_are_parsed(compose_address, address_ko, expected):
    assert compose_address(address_ko) == expected


@pytest.mark.parametrize(
    ("road", "expected"),
    [
        ("종로", "Jong-ro"),
        ("세종대로", "Sejong-daero"),
        ("달맞이길62번길", "Dalmaji-gil 62beon-gil"),
        ("도봉로76가길", "Dobong-ro 76ga-gil"),
        ("공단1로", "Gongdan 1-ro"),
        ("APEC로", "APEC-ro"),
    ],
)
def test_road_is_spelled_as_on_its_sign(road, expected):
    assert romanize_road(road) == expected


def test_french_elides_before_a_vowel(compose_address):
    address = compose_address("서울특별시 용산구 이태원1동", "fr")

    assert address == "Quartier d’Itaewon 1-dong, arrondissement de Yongsan, Séoul"


def test_namesake_counties_keep_their_own_characters(compose_address):
    assert compose_address("강원 고성군", "ja").endswith("高城郡")
    assert compose_address("경남 고성군", "ja").endswith("固城郡")


def test_every_shipped_road_address_keeps_its_building_number(compose_address, shipped_session):
    numbers_by_address = {
        place.address_ko: match[1]
        for place in get_place_catalog(shipped_session).places
        if (match := re.search(r"[로길] ([\d-]+)( |$)", place.address_ko))
    }

    actual = {address: compose_address(address).split()[0] for address in numbers_by_address}

    assert actual == numbers_by_address


def test_place_detail_has_the_composed_address(shipped_client):
    place = shipped_client.get("/places/gyeongbokgung", params={"lang": "fr"}).json()

    assert place["address"] == "161 Sajik-ro, arrondissement de Jongno, Séoul"


@given(st.text("서울시군구읍면동리가로길대거번산지하 12-(),A", max_size=40))
def test_any_address_is_composed_without_hangul(address_ko):
    address = AddressComposer([]).compose_address(address_ko, Labels({}, Language.EN))

    assert not HANGUL.search(address)
