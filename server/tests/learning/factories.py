"""Builders of a small valid curriculum. Its phrases and clips are copies of shipped ones."""

from nadeuri.audio.files import load_intact_clips, write_clips
from nadeuri.content.service import find_problems
from nadeuri.content.source import ContentSource
from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY
from nadeuri.learning.files import load_curriculum

SHIPPED_SOURCE = ContentSource(DEFAULT_CONTENT_DIRECTORY)
THANKS_ID = "greetings-thank-you"
PRICE_ID = "shopping-how-much"


def build_item(item_id, ko):
    return {"id": item_id, "ko": ko, "pronounced": ko, "romanization": "a"}


def get_shipped_clip(item_id):
    return load_intact_clips(SHIPPED_SOURCE)[item_id]


def list_problems(content, domain):
    return [str(problem) for problem in find_problems(content.create_source(), domain, "en")]


def add_lessons(content, **letter_overrides):
    words = [build_item(f"word-{index}", ko) for index, ko in enumerate(["아이", "나무", "바다"])]
    letter = {
        "id": "letter-a",
        "kind": "vowel",
        "letter": "ㅏ",
        "unitId": "vowels",
        "nameKo": "아",
        "nameRomanization": "a",
        "soundLabel": "a",
        "sample": build_item("sample-a", "아"),
        "confusableIds": [],
        "soundAlikeIds": [],
        "picture": "a signpost",
        "strokes": ["M50 10 L50 90", "M50 50 L80 50"],
        "vocabulary": words,
    }
    content.write_json("lessons/letters.json", [letter | letter_overrides])
    content.write_json(
        "lessons/units.json", [{"id": "vowels", "number": 1, "letterIds": ["letter-a"]}]
    )
    content.add_text("en", "lessons", "unit-vowels", title="Vowels", summary="The first letters.")
    content.add_text(
        "en", "lessons", "letter-a", mnemonicTitle="Sign", mnemonic="A sign.", notes="As in father."
    )
    for word in words:
        content.add_text("en", "lessons", word["id"], translation="A word")


def add_phrases(content, **thanks_overrides):
    shipped_items = {
        phrase.id: phrase.model_dump(exclude={"reply"})
        for phrase in load_curriculum(SHIPPED_SOURCE).list_phrases()
    }
    phrases = [shipped_items[THANKS_ID] | thanks_overrides, shipped_items[PRICE_ID]]
    content.write_json("phrases/basics.json", {"id": "basics", "number": 1, "phrases": phrases})
    content.add_text("en", "phrases", "situation-basics", title="Basics")
    content.add_text("en", "phrases", THANKS_ID, translation="Thank you.")
    content.add_text("en", "phrases", PRICE_ID, translation="How much is this?")


def add_phrases_with_clips(content):
    add_phrases(content)
    write_clips(content.create_source(), [get_shipped_clip(THANKS_ID), get_shipped_clip(PRICE_ID)])


def add_dialogue(content, **choice_overrides):
    choices = [
        {"phraseId": THANKS_ID, "isCorrect": True, "nextTurnId": None, **choice_overrides},
        {"phraseId": PRICE_ID, "isCorrect": False, "feedbackId": "gift-feedback"},
    ]
    turn = {"id": "gift", "line": build_item("gift", "받으세요"), "choices": choices}
    dialogue = {
        "id": "dialogue-basics",
        "situationId": "basics",
        "startTurnId": "gift",
        "turns": [turn],
    }
    content.write_json("dialogues/basics.json", dialogue)
    content.add_text(
        "en", "dialogues", dialogue["id"], title="Gift", setting="Home", partner="Host"
    )
    content.add_text("en", "dialogues", "gift", translation="Take this.", goal="Say thanks.")
    content.add_text("en", "dialogues", "gift-feedback", feedback="It is a gift.")
