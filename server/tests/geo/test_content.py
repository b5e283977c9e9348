import pytest

from nadeuri.content.domains import Domain
from nadeuri.content.service import find_problems
from nadeuri.content.source import ContentSource
from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY

CENTER = {"area": "중구 명동", "lat": 37.56, "lng": 126.98, "radiusMeters": 500}
PROVINCE = {"id": "seoul", "nameKo": "서울특별시", "districts": {}, "centers": [CENTER]}


def test_shipped_geo_content_is_complete_in_all_languages():
    assert find_problems(ContentSource(DEFAULT_CONTENT_DIRECTORY), Domain.GEO) == []


@pytest.mark.parametrize(
    ("file", "data", "expected_message"),
    [
        ("geo/provinces/seoul.json", PROVINCE, "중구 is not in districts"),
        ("text/fr/geo.json", {"pattern-dong": {"name": "quartier"}}, "expected {name}"),
    ],
)
def test_invalid_content_is_reported(content, file, data, expected_message):
    content.write_json("geo/provinces/seoul.json", {**PROVINCE, "centers": []})
    content.write_json(file, data)

    problems = find_problems(content.create_source(), Domain.GEO)

    assert any(problem.file == file and expected_message in problem.message for problem in problems)
