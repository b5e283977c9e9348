from tests.learning.factories import THANKS_ID, add_phrases, get_shipped_clip


def test_lessons_cover_19_consonants_and_21_vowels(shipped_client):
    kinds = [lesson["kind"] for lesson in shipped_client.get("/lessons").json()["items"]]

    assert (kinds.count("consonant"), kinds.count("vowel")) == (19, 21)


def test_each_lesson_quiz_offers_its_letter_among_four(shipped_client):
    for lesson in shipped_client.get("/lessons").json()["items"]:
        [question] = lesson["quiz"]
        assert len(set(question["options"])) == 4
        assert lesson["letter"] in question["options"]


def test_phrases_are_paged(shipped_client):
    page = shipped_client.get("/phrases").json()

    assert len(page["items"]) == 100
    assert page["totalCount"] >= 540


def test_each_of_16_situations_has_25_phrases(shipped_client):
    for number in range(1, 17):
        items = shipped_client.get("/phrases", params={"situationId": number}).json()["items"]
        assert len(items) >= 25
        assert {item["situationId"] for item in items} == {number}


def test_untranslated_phrase_falls_back_to_english(client, content):
    add_phrases(content)
    content.add_text("fr", "phrases", THANKS_ID, translation="Merci.")
    content.import_all()

    items = client.get("/phrases", params={"lang": "fr"}).json()["items"]

    assert [item["translation"] for item in items] == ["Merci.", "How much is this?"]


def test_audio_url_serves_the_clip(shipped_client):
    phrase = shipped_client.get("/phrases").json()["items"][0]

    response = shipped_client.get(phrase["audioUrl"])

    assert response.headers["content-type"] == "audio/mpeg"
    assert response.content == get_shipped_clip(phrase["id"]).data


def test_unknown_clip_is_not_found(client):
    assert client.get("/audio/0123456789abcdef.mp3").status_code == 404
