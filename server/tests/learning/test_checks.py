import pytest

from tests.learning.factories import (
    PRICE_ID,
    THANKS_ID,
    add_dialogue,
    add_lessons,
    add_phrases,
    build_item,
    list_problems,
)


def test_valid_curriculum_has_no_problems(content):
    add_lessons(content)
    add_phrases(content)
    add_dialogue(content)

    for domain in ("lessons", "phrases", "dialogues"):
        assert list_problems(content, domain) == []


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"pronounced": "감사"}, "differ in length"),
        ({"ko": "thanks"}, "phrases.0.ko: String should match"),
        ({"id": PRICE_ID}, f"{PRICE_ID}: id: duplicates a record"),
        (build_item(THANKS_ID, "이거 얼마예요?"), f"ko: duplicates that of {THANKS_ID}"),
        ({"reply": build_item("reply", "네")}, "reply: translation: text is missing"),
    ],
)
def test_invalid_phrase_is_reported(content, overrides, expected_message):
    add_phrases(content, **overrides)

    assert expected_message in list_problems(content, "phrases")[0]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"unitId": "other"}, "letter-a is no letter of this unit"),
        ({"confusableIds": ["letter-x"]}, "no other letter has the id letter-x"),
        ({"letter": "ㅜ"}, "아이 does not contain ㅜ"),
        ({"strokes": ["M1 2 Z"]}, "strokes.0: String should match"),
    ],
)
def test_invalid_letter_is_reported(content, overrides, expected_message):
    add_lessons(content, **overrides)

    assert expected_message in list_problems(content, "lessons")[0]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"phraseId": "absent"}, "no phrase has the id absent"),
        ({"nextTurnId": "absent"}, "no turn has the id absent"),
        ({"nextTurnId": "gift"}, "these turns form a cycle"),
    ],
)
def test_invalid_dialogue_choice_is_reported(content, overrides, expected_message):
    add_phrases(content)
    add_dialogue(content, **overrides)

    assert expected_message in list_problems(content, "dialogues")[0]
