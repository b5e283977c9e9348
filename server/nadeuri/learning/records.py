"""The records of content/lessons/, content/phrases/ and content/dialogues/."""

from collections.abc import Iterator
from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, PositiveInt, StringConstraints, model_validator

from nadeuri.core.schemas import ContentModel, RequiredText, Slug

WRONG_OPTION_COUNT = 3

KoreanText = Annotated[str, StringConstraints(max_length=60, pattern=r"^[가-힣][가-힣 ,.?!]*$")]
Romanization = Annotated[str, StringConstraints(max_length=200, pattern=r"^[a-z][a-z ,.?!-]*$")]
Jamo = Annotated[str, StringConstraints(pattern=r"^[ㄱ-ㅣ]$")]
StrokePath = Annotated[
    str,
    StringConstraints(pattern=r"^M\d+ \d+( (L\d+ \d+|Q\d+( \d+){3}|C\d+( \d+){5}))+$"),
]
LetterKind = Literal["consonant", "vowel"]


class SpokenItem(ContentModel):
    """Korean text that has an audio clip with the same id."""

    id: Slug
    ko: KoreanText
    pronounced: KoreanText
    romanization: Romanization

    @model_validator(mode="after")
    def validate_lengths(self) -> Self:
        # The app highlights sound changes by comparing the two spellings index by index.
        if len(self.ko) != len(self.pronounced):
            raise ValueError(f"ko={self.ko!r} and pronounced={self.pronounced!r} differ in length")
        return self


class PhraseRecord(SpokenItem):
    # The app reads the files with these types, and the files omit defaults.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    reply: SpokenItem | None = None


class Situation(ContentModel):
    id: Slug
    number: PositiveInt
    phrases: list[PhraseRecord] = Field(min_length=1)

    def list_spoken_items(self) -> list[SpokenItem]:
        return [item for phrase in self.phrases for item in (phrase, phrase.reply) if item]


class CorrectChoice(ContentModel):
    """A `next_turn_id` of None ends the dialogue."""

    phrase_id: Slug
    is_correct: Literal[True]
    next_turn_id: Slug | None


class WrongChoice(ContentModel):
    phrase_id: Slug
    is_correct: Literal[False]
    feedback_id: Slug


class DialogueTurn(ContentModel):
    id: Slug
    line: SpokenItem
    choices: list[CorrectChoice | WrongChoice] = Field(min_length=2)

    def list_next_turn_ids(self) -> list[str | None]:
        return [choice.next_turn_id for choice in self.choices if isinstance(choice, CorrectChoice)]


class Dialogue(ContentModel):
    id: Slug
    situation_id: Slug
    start_turn_id: Slug
    turns: list[DialogueTurn] = Field(min_length=1)

    def list_spoken_items(self) -> list[SpokenItem]:
        return [turn.line for turn in self.turns]


class LessonUnit(ContentModel):
    id: Slug
    number: PositiveInt
    letter_ids: list[Slug] = Field(min_length=1)


class Letter(ContentModel):
    id: Slug
    kind: LetterKind
    letter: Jamo
    unit_id: Slug
    name_ko: KoreanText
    name_romanization: Romanization
    sound_label: RequiredText
    sample: SpokenItem
    confusable_ids: list[Slug]
    sound_alike_ids: list[Slug]
    picture: RequiredText
    strokes: list[StrokePath] = Field(min_length=1)
    vocabulary: list[SpokenItem] = Field(min_length=3)

    def list_spoken_items(self) -> list[SpokenItem]:
        return [self.sample, *self.vocabulary]


class ReadingStep(ContentModel):
    id: Slug
    examples: list[SpokenItem]


class ReadingQuestion(ContentModel):
    word: SpokenItem
    wrong_pronunciations: list[KoreanText] = Field(min_length=1)

    @model_validator(mode="after")
    def validate_options(self) -> Self:
        if self.word.pronounced in self.wrong_pronunciations:
            raise ValueError(f"wrongPronunciations holds the answer {self.word.pronounced!r}")
        return self


class ReadingLesson(ContentModel):
    id: Slug
    number: PositiveInt
    has_builder: bool
    quiz_kind: Literal["listening", "pronunciation"]
    steps: list[ReadingStep] = Field(min_length=1)
    quiz: list[ReadingQuestion] = Field(min_length=1)

    def list_spoken_items(self) -> list[SpokenItem]:
        examples = [example for step in self.steps for example in step.examples]
        return [*examples, *(question.word for question in self.quiz)]


class WordGroup(ContentModel):
    id: Slug
    words: list[SpokenItem] = Field(min_length=4)

    def list_spoken_items(self) -> list[SpokenItem]:
        return self.words


class Curriculum(ContentModel):
    units: list[LessonUnit]
    letters: list[Letter]
    reading_lessons: list[ReadingLesson]
    word_groups: list[WordGroup]
    situations: list[Situation]
    dialogues: list[Dialogue]

    def list_phrases(self) -> list[PhraseRecord]:
        return [phrase for situation in self.situations for phrase in situation.phrases]

    def list_lesson_ids(self) -> list[str]:
        return [lesson.id for lessons in (self.letters, self.reading_lessons) for lesson in lessons]

    def iterate_spoken_items(self) -> Iterator[SpokenItem]:
        lessons = (self.letters, self.reading_lessons, self.word_groups)
        for records in (*lessons, self.situations, self.dialogues):
            for record in records:
                yield from record.list_spoken_items()
