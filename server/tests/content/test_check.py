import pytest

from tests.factories import build_place_record


@pytest.fixture
def run_check(run_command):
    def check_places(language="en"):
        return run_command("content", "check", "--only", "places", "--language", language)

    return check_places


def test_valid_content_passes(run_check, content):
    content.add_place("museum")

    assert run_check().exit_code == 0


@pytest.mark.parametrize(
    ("overrides", "expected_problem"),
    [
        ({"category": "golf"}, "category: Input should be"),
        ({"popularity": 0}, "popularity: Input should be"),
        ({"popularty": 5}, "popularty: Extra inputs"),
        ({"lat": float("nan")}, "lat: Input should be"),
        ({"lat": 35.1, "lng": 129.0}, "lat: lat=35.1, lng=129.0 is outside seoul"),
        ({"addressKo": "161 Sajik-ro, Seoul"}, "addressKo: expected a Korean address"),
        ({"addressKo": "서울 161 Sajik-ro"}, "addressKo: expected a Korean address"),
        ({"dropOff": "Main gate"}, "dropOff: expected Korean text"),
        ({"sources": []}, "sources: "),
        ({"hours": {"kind": "scheduled", "periods": [{}]}}, "hours.periods.0.opensAt: Field req"),
    ],
)
def test_problem_names_file_record_and_field(run_check, content, overrides, expected_problem):
    content.add_place("museum", **overrides)

    result = run_check()

    assert result.exit_code == 1
    assert f"places/seoul.json: museum: {expected_problem}" in result.stderr


def test_id_in_another_script_is_reported(run_check, content):
    content.add_place("musеum")

    assert "id: String should match pattern" in run_check().stderr


def test_id_repeated_in_another_region_is_reported(run_check, content):
    content.add_place("museum", "seoul")
    content.add_place("museum", "busan")

    assert "busan.json: museum: id: duplicates a record in places/seoul.json" in run_check().stderr


def test_same_place_under_two_ids_is_reported(run_check, content):
    content.add_place("first", nameKo="경복궁")
    content.add_place("second", nameKo="경 복궁")

    assert "second: nameKo: has the same nameKo and addressKo as first" in run_check().stderr


def test_place_without_english_text_is_reported(run_check, content):
    content.add_record("places/seoul.json", build_place_record("museum"))

    assert "text/en/places: museum: summary: text is missing" in run_check().stderr


def test_text_of_an_unknown_id_is_reported(run_check, content):
    content.add_text("en", "places/seoul", "absent", name="Absent")

    assert "absent: no valid record has this id" in run_check().stderr


def test_missing_language_is_reported_once_per_file(run_check, content):
    content.add_place("first")
    content.add_place("second")

    assert run_check("th").stderr.splitlines() == [
        "text/th/places/seoul.json: all 2 records are missing",
        "Problems found: 1",
    ]


def test_fields_must_equal_those_of_english(run_check, content):
    content.add_place("museum")
    content.add_text("fr", "places/seoul", "museum", name="Musée", resume="À voir.")

    assert run_check("fr").stderr.splitlines()[:-1] == [
        "text/fr/places/seoul.json: museum: summary: text is missing",
        "text/fr/places/seoul.json: museum: resume: English has no such text",
    ]


def test_untranslated_text_is_reported(run_check, content):
    content.add_place("museum")
    content.add_text("ru", "places/seoul", "museum", name="Museum", summary="Стоит посетить.")

    assert "museum: name: looks like English, expected ru" in run_check("ru").stderr


def test_only_leaves_out_the_problems_of_other_domains(run_check, content):
    content.add_text("en", "help", "card", title="")

    assert run_check().exit_code == 0


@pytest.mark.parametrize(
    ("file", "document", "expected_problem"),
    [
        ("places/seoul.json", "[{,]", "line 1 column 3"),
        ("places/seoul.json", "{}", "expected an array"),
        ("places/seoul.json", "null", "found null"),
        ("places/seoul.json", '[{"id": "a", "id": "b"}]', "duplicate key 'id'"),
        ("places/soul.json", "[]", "the file name is not a region"),
        ("text/en/place.json", "{}", "names no known language and domain"),
        ("text/en/places/seoul.json", "[]", "expected an object"),
        ("text/en/places/seoul.json", '{"museum": {"name": " "}}', "museum: name: "),
    ],
)
def test_malformed_file_is_reported(run_check, content, file, document, expected_problem):
    content.add_place("museum")
    (content.directory / file).write_text(document)

    problems = run_check().stderr.splitlines()

    assert any(line.startswith(file) and expected_problem in line for line in problems)


def test_byte_order_mark_is_accepted(run_check, content):
    content.add_place("museum")
    path = content.directory / "places/seoul.json"
    path.write_text(path.read_text(encoding="utf-8"), encoding="utf-8-sig")

    assert run_check().exit_code == 0
