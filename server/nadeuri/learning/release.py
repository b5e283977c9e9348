"""Versions the content that the app bundles, so that the app can order a download against it."""

import json

from nadeuri.audio.files import compute_checksum, load_clips
from nadeuri.content.domains import Domain
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import load_domain_texts
from nadeuri.core.enums import Language
from nadeuri.learning.files import load_curriculum
from nadeuri.learning.schemas import ContentManifest

RELEASE_FILE = "release.json"
BUNDLED_TEXT_DOMAINS = (Domain.LESSONS, Domain.PHRASES, Domain.DIALOGUES, Domain.HELP)
# Every app has a version of at least 1, so none downloads unstamped content.
UNSTAMPED_MANIFEST = ContentManifest(version=0, digest="")


def load_release(source: ContentSource) -> ContentManifest:
    return source.read_model(RELEASE_FILE, ContentManifest) or UNSTAMPED_MANIFEST


def compute_content_digest(source: ContentSource) -> str:
    """Hash the parsed content, so that formatting and line endings do not affect the digest."""
    content = {
        "curriculum": load_curriculum(source).model_dump(mode="json"),
        "clips": [clip.model_dump(mode="json") for clip in load_clips(source).values()],
        "texts": [
            load_domain_texts(source, domain, language)
            for domain in BUNDLED_TEXT_DOMAINS
            for language in Language
        ],
    }
    return compute_checksum(json.dumps(content, sort_keys=True).encode())
