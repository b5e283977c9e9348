from collections.abc import Mapping

from sqlmodel import Session, select

from nadeuri.audio.catalog import build_clip_url, get_clips
from nadeuri.content.domains import Domain
from nadeuri.content.texts import get_domain_texts
from nadeuri.core.enums import Language
from nadeuri.core.schemas import Page
from nadeuri.learning.catalog import get_curriculum
from nadeuri.learning.models import ManifestRow
from nadeuri.learning.records import WRONG_OPTION_COUNT, Letter, PhraseRecord, Situation, SpokenItem
from nadeuri.learning.release import BUNDLED_TEXT_DOMAINS, UNSTAMPED_MANIFEST
from nadeuri.learning.schemas import (
    ContentManifest,
    ContentPack,
    Lesson,
    LessonQuizItem,
    Phrase,
    TranslatedItem,
)


def list_lessons(session: Session, language: Language) -> list[Lesson]:
    letters = {letter.id: letter for letter in get_curriculum(session).letters}
    texts = get_domain_texts(session, Domain.LESSONS)
    clips = get_clips(session)
    return [
        Lesson(
            id=letter.id,
            kind=letter.kind,
            letter=letter.letter,
            unit_id=letter.unit_id,
            name_ko=letter.name_ko,
            stroke_svg=" ".join(letter.strokes),
            notes=texts[letter.id].get_field("notes", language),
            mnemonic=texts[letter.id].get_field("mnemonic", language),
            audio_url=build_clip_url(clips.get(letter.sample.id)),
            vocab=[word.ko for word in letter.vocabulary],
            quiz=[_build_quiz_item(letter, letters)],
        )
        for letter in letters.values()
    ]


def list_phrases(
    session: Session, language: Language, situation_number: int | None, limit: int, offset: int
) -> Page[Phrase]:
    matches = [
        (situation, phrase)
        for situation in get_curriculum(session).situations
        if situation_number in (None, situation.number)
        for phrase in situation.phrases
    ]
    items = [
        _build_phrase(session, situation, phrase, language)
        for situation, phrase in matches[offset : offset + limit]
    ]
    return Page[Phrase](items=items, total_count=len(matches))


def get_manifest(session: Session) -> ContentManifest:
    row = session.exec(select(ManifestRow)).first()
    return ContentManifest(version=row.version, digest=row.digest) if row else UNSTAMPED_MANIFEST


def build_content_pack(session: Session, language: Language) -> ContentPack:
    # Read first: if an import commits meanwhile, the stale digest makes the app download again.
    manifest = get_manifest(session)
    return ContentPack(
        version=manifest.version,
        digest=manifest.digest,
        language=language,
        curriculum=get_curriculum(session),
        clips=list(get_clips(session).values()),
        texts={
            domain: {
                record_id: text.get_fields(language)
                for record_id, text in get_domain_texts(session, domain).items()
            }
            for domain in BUNDLED_TEXT_DOMAINS
        },
    )


def _build_quiz_item(letter: Letter, letters: Mapping[str, Letter]) -> LessonQuizItem:
    option_ids = [letter.id, *letter.confusable_ids[:WRONG_OPTION_COUNT]]
    options = sorted(letters[option_id].letter for option_id in option_ids)
    return LessonQuizItem(prompt=letter.sound_label, options=options, answer=letter.letter)


def _build_phrase(
    session: Session, situation: Situation, phrase: PhraseRecord, language: Language
) -> Phrase:
    return Phrase(
        **dict(_translate_item(session, phrase, language)),
        situation_id=situation.number,
        situation_slug=situation.id,
        note=get_domain_texts(session, Domain.PHRASES)[phrase.id].get_fields(language).get("note"),
        reply=_translate_item(session, phrase.reply, language) if phrase.reply else None,
    )


def _translate_item(session: Session, item: SpokenItem, language: Language) -> TranslatedItem:
    clip = get_clips(session).get(item.id)
    text = get_domain_texts(session, Domain.PHRASES)[item.id]
    return TranslatedItem(
        id=item.id,
        ko=item.ko,
        pronounced=item.pronounced,
        romanization=item.romanization,
        translation=text.get_field("translation", language),
        audio_url=build_clip_url(clip),
        audio_origin=clip.origin if clip else None,
    )
