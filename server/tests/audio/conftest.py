import pytest

from tests.learning.factories import add_phrases_with_clips


@pytest.fixture
def content(content):
    add_phrases_with_clips(content)
    return content
