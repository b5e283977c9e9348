"""Runs the check and the import of every feature's content.py."""

from pathlib import PurePosixPath
from typing import Protocol, cast

from sqlmodel import Session, func, select

from nadeuri.content.cache import renew_content_version
from nadeuri.content.domains import Domain
from nadeuri.content.rows import TableChanges
from nadeuri.content.source import ContentProblem, ContentSource
from nadeuri.content.text_files import check_text_files
from nadeuri.content.texts import import_texts
from nadeuri.content.translation_checks import check_translations
from nadeuri.core.enums import Language
from nadeuri.core.errors import InputFileError
from nadeuri.features import import_entry_modules

IMPORT_ADVISORY_LOCK_KEY = 0x6E616465


class ContentModule(Protocol):
    """What a feature's content.py defines."""

    DOMAINS: tuple[Domain, ...]

    def check_content(self, source: ContentSource) -> None: ...

    def import_content(self, session: Session, source: ContentSource) -> list[TableChanges]: ...


def find_problems(
    source: ContentSource, domain: Domain | None = None, language: Language | None = None
) -> list[ContentProblem]:
    """Return all problems, or those in the files of `domain` and outside other languages' text."""
    _check_records(source, domain)
    for checked_language in [language] if language else Language:
        check_translations(source, checked_language)
    return [
        problem
        for problem in dict.fromkeys(source.problems)
        if _is_selected(PurePosixPath(problem.file), domain, language)
    ]


def import_all_content(session: Session, source: ContentSource) -> list[TableChanges]:
    """Check and store all content, and return the tables that changed. The caller commits."""
    _check_records(source)
    source.raise_blocking_problems()
    # Serializes concurrent imports, which would otherwise insert the same rows.
    session.exec(select(func.pg_advisory_xact_lock(IMPORT_ADVISORY_LOCK_KEY)))
    changes = _publish_changes(session, [import_texts(session, source)])
    for module in _import_content_modules():
        changes += _publish_changes(session, module.import_content(session, source))
    return changes


def _publish_changes(session: Session, changes: list[TableChanges]) -> list[TableChanges]:
    """Renew the version after each step, so that the next step can use the cached indexes."""
    changed_tables = [table_changes for table_changes in changes if not table_changes.is_empty]
    if changed_tables:
        renew_content_version(session)
    return changed_tables


def _import_content_modules() -> list[ContentModule]:
    return [cast(ContentModule, module) for module in import_entry_modules("content").values()]


def _check_records(source: ContentSource, domain: Domain | None = None) -> None:
    # Importing from a mistyped directory would otherwise remove all content.
    if not (source.directory / "text" / Language.EN).is_dir():
        raise InputFileError(f"{source.directory} is not a content directory: it has no text/en/")
    check_text_files(source)
    for module in _import_content_modules():
        if domain is None or domain in module.DOMAINS:
            module.check_content(source)


def _is_selected(path: PurePosixPath, domain: Domain | None, language: Language | None) -> bool:
    if language and path.parts[0] == "text" and path.parts[1] != language:
        return False
    path_domains = set(Domain).intersection(path.with_suffix("").parts)
    return domain is None or not path_domains or domain in path_domains
