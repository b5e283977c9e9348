from nadeuri.content.domains import Domain
from nadeuri.content.reviews import Reviews, compute_text_digest
from nadeuri.content.sheet_format import SheetRow
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import load_language_texts
from nadeuri.core.enums import Language


def build_sheet_rows(
    source: ContentSource, language: Language, domain: Domain | None
) -> list[SheetRow]:
    """Return one row per English text of `domain`, or of all domains."""
    english_texts = load_language_texts(source, Language.EN)
    korean_texts = load_language_texts(source, Language.KO)
    translations = load_language_texts(source, language)
    reviews = Reviews(source, language)
    source.raise_blocking_problems()
    rows = []
    for key, english_text in english_texts.items():
        if domain not in (None, key.domain):
            continue
        translation = translations.get(key, "")
        rows.append(
            SheetRow(
                language=language,
                domain=key.domain,
                id=key.record_id,
                field=key.field,
                english=english_text,
                korean=korean_texts.get(key, ""),
                translation=translation,
                reviewed="yes" if reviews.is_reviewed(key, english_text, translation) else "",
                revision=compute_text_digest(translation),
            )
        )
    return rows
