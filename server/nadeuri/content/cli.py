from typing import Annotated

import typer

from nadeuri.content import service
from nadeuri.content.domains import Domain
from nadeuri.content.source import ContentSource
from nadeuri.core.commands import ContentDirectoryOption, open_transaction
from nadeuri.core.enums import Language
from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY

app = typer.Typer(help="Check, import and translate the content files.")


@app.command("check")
def check_content(
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
    domain: Annotated[Domain | None, typer.Option("--only", help="Check one domain.")] = None,
    language: Annotated[
        Language | None, typer.Option(case_sensitive=False, help="Check one language's text.")
    ] = None,
) -> None:
    """Report every problem in the content files. Needs no database."""
    problems = service.find_problems(ContentSource(content_directory), domain, language)
    if problems:
        raise service.InvalidContentError(problems)
    typer.echo("No problems found.")


@app.command("import")
def import_content(content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY) -> None:
    """Import the content files into DATABASE_URL in one transaction."""
    with open_transaction() as session:
        changes = service.import_all_content(session, ContentSource(content_directory))
    typer.echo("\n".join(map(str, changes)) or "The content is up to date.")
