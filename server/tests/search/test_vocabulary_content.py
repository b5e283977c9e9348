import pytest

from nadeuri.search.content import check_content


def find_ids(client, query):
    return [item["id"] for item in client.get("/places", params={"q": query}).json()["items"]]


def test_imported_term_is_understood_without_a_restart(client, content, place):
    assert find_ids(client, "drizzle") == []

    content.add_text("en", "search", "setting:indoor", label="Indoor", terms="rain; Drizzle")
    content.import_all()

    assert find_ids(client, "drizzle") == [place.id]


def test_imported_translation_of_a_name_is_found(client, content, place):
    content.add_text("th", "places/seoul", place.id, name="หอตัวอย่าง")
    content.import_all()

    assert find_ids(client, "หอตัวอย่าง") == [place.id]


def test_archived_place_is_not_found(client, content):
    content.add_place("closed-museum", archived=True)
    content.import_all()

    assert find_ids(client, "Closed Museum") == []


@pytest.mark.parametrize(
    ("record_id", "fields", "expected_message"),
    [
        ("tag:golf", {"label": "Golf"}, "id: is not a concept, grammar or template id"),
        ("free", {"terms": "gratis"}, "label: text is missing"),
        ("template:near", {"label": "Near"}, "label: must contain {name}"),
    ],
)
def test_invalid_record_is_reported(content, record_id, fields, expected_message):
    content.add_text("en", "search", record_id, **fields)
    source = content.create_source()

    check_content(source)

    assert list(map(str, source.problems)) == [
        f"text/en/search.json: {record_id}: {expected_message}"
    ]
