from pydantic import NonNegativeInt

from nadeuri.audio.records import Clip, ClipOrigin
from nadeuri.content.text_files import TextRecords
from nadeuri.core.enums import Language
from nadeuri.core.schemas import CamelModel, ContentModel
from nadeuri.learning.records import Curriculum, LetterKind


class ContentManifest(ContentModel):
    """`digest` identifies the content, and `version` is the last release stamped before it."""

    version: NonNegativeInt
    digest: str


class ContentPack(ContentManifest):
    """Everything that replaces the app's bundled content. `texts` is keyed by domain."""

    language: Language
    curriculum: Curriculum
    clips: list[Clip]
    texts: dict[str, TextRecords]


class TranslatedItem(CamelModel):
    id: str
    ko: str
    pronounced: str
    romanization: str
    translation: str
    audio_url: str | None
    audio_origin: ClipOrigin | None


class Phrase(TranslatedItem):
    """`situation_id` is the situation's number, from 1."""

    situation_id: int
    situation_slug: str
    note: str | None
    reply: TranslatedItem | None


class LessonQuizItem(CamelModel):
    """Asks which letter of `options` makes the sound `prompt`."""

    prompt: str
    options: list[str]
    answer: str


class Lesson(CamelModel):
    """`stroke_svg` is SVG path data in a 100 by 100 view box, with one subpath per stroke."""

    id: str
    kind: LetterKind
    letter: str
    unit_id: str
    name_ko: str
    stroke_svg: str
    notes: str
    mnemonic: str
    audio_url: str | None
    vocab: list[str]
    quiz: list[LessonQuizItem]
