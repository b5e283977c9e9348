import pytest

from nadeuri.content.domains import Domain
from nadeuri.content.language_checks import find_language_problem
from nadeuri.content.text_files import TextKey
from nadeuri.core.enums import Language

ENGLISH_TEXT = "A palace with a garden."


def find_problem(language, text, english=ENGLISH_TEXT, korean="궁궐", **key_fields):
    key = TextKey(Domain.PLACES, "palace", "summary")._replace(**key_fields)
    return find_language_problem(key, Language(language), text, english, korean)


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("ko", "정원(庭園)이 있는 궁궐."),
        ("ja", "Nソウルタワーが見える宮殿。"),
        ("zh-Hans", "这座宫殿带有花园。"),
        ("zh-Hant", "這座宮殿帶有花園。"),
        ("vi", "Cung điện có vườn."),
        ("th", "พระราชวังที่มีสวน"),
        ("de", "Ein Palast in Seoul, bekannt aus „The King and the Clown“."),
        ("ru", "KTX"),
        ("ne", "बगैँचा भएको दरबार।"),
        ("mn", "Цэцэрлэгтэй өргөө."),
    ],
)
def test_text_in_its_own_language_passes(language, text):
    assert find_problem(language, text) is None


@pytest.mark.parametrize(
    ("language", "text", "expected_message"),
    [
        ("fr", ENGLISH_TEXT, "looks like English"),
        ("es", "Un palacio with the garden and a pond.", "looks like English"),
        ("th", "Gyeongbok Palace", "looks like English"),
        ("ru", "Дворец 경복궁", "HANGUL"),
        ("zh-Hans", "有花园の宫殿", "HIRAGANA"),
        ("ne", "दरबार дворец", "CYRILLIC"),
        ("zh-Hant", "这座宫殿带有花园。", "other Chinese variant"),
        ("zh-Hans", "這座宮殿帶有花園。", "other Chinese variant"),
    ],
)
def test_text_in_another_language_is_reported(language, text, expected_message):
    assert expected_message in find_problem(language, text)


def test_lesson_may_quote_hangul():
    assert find_problem("ru", "Буква ㄱ в слове 가방", domain=Domain.LESSONS) is None


def test_name_may_equal_english_in_a_latin_script_language():
    name = "Dongdaemun Design Plaza Seoul"

    assert find_problem("de", name, english=name, field="name") is None


def test_name_that_korean_writes_in_latin_letters_may_stay_latin():
    assert find_problem("ja", "Wi-Fi", english="Wi-Fi", korean="Wi-Fi") is None


def test_search_vocabulary_may_mix_languages():
    assert find_problem("th", "cafe", domain=Domain.SEARCH) is None
