"""Which texts a native speaker has reviewed: text/<language>/reviews.json."""

from hashlib import sha256

from pydantic import RootModel

from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import TextKey, TextRecords, get_reviews_file, write_json_file
from nadeuri.core.enums import Language

DIGEST_LENGTH = 12


def compute_text_digest(*texts: str) -> str:
    # The prefix stops a spreadsheet from reading a digest such as 123e45 as a number.
    return "r" + sha256("\0".join(texts).encode()).hexdigest()[:DIGEST_LENGTH]


class Reviews:
    """A review is a digest of the text and its English source, so editing either voids it."""

    def __init__(self, source: ContentSource, language: Language) -> None:
        file = get_reviews_file(language)
        stored = source.read_model(file, RootModel[TextRecords])
        self._path = source.directory / file
        self._digests = stored.root if stored else {}

    def is_reviewed(self, key: TextKey, english_text: str, text: str) -> bool:
        digest = self._get_record_digests(key).get(key.field)
        return digest is not None and digest == compute_text_digest(english_text, text)

    def add_review(self, key: TextKey, english_text: str, text: str) -> None:
        self._get_record_digests(key)[key.field] = compute_text_digest(english_text, text)

    def remove_review(self, key: TextKey) -> None:
        self._get_record_digests(key).pop(key.field, None)

    def write_file(self) -> None:
        digests = {name: fields for name, fields in sorted(self._digests.items()) if fields}
        if digests or self._path.exists():
            write_json_file(self._path, digests)

    def _get_record_digests(self, key: TextKey) -> dict[str, str]:
        return self._digests.setdefault(f"{key.domain}/{key.record_id}", {})
