import json

from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY
from nadeuri.help.content import HELP_FILE, check_content


def test_unknown_emergency_phrase_is_reported(content):
    record = json.loads((DEFAULT_CONTENT_DIRECTORY / HELP_FILE).read_text(encoding="utf-8"))
    content.write_json(HELP_FILE, record | {"emergencyPhraseIds": ["no-such-phrase"]})
    source = content.create_source()

    check_content(source)

    assert any("no-such-phrase" in str(problem) for problem in source.problems)
