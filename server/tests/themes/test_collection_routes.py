import pytest

FILMING_SOURCE = {"name": "filming-locations", "reference": "1", "date": "2022"}


def list_ids(items):
    return [item["id"] for item in items]


def test_current_season_in_korea_comes_first(client, content, add_theme, set_korea_time):
    add_theme("snow", kind="season", season="winter")
    add_theme("blossoms", kind="season", season="spring")
    content.import_all()
    set_korea_time("2027-03-01 00:30")

    assert list_ids(client.get("/themes").json()["items"]) == ["blossoms", "snow"]


@pytest.mark.parametrize("params", [{"kind": "season"}, {"season": "winter"}])
def test_themes_are_filtered(client, content, add_theme, params):
    add_theme("temples")
    add_theme("snow", kind="season", season="winter")
    content.import_all()

    assert list_ids(client.get("/themes", params=params).json()["items"]) == ["snow"]


def test_untranslated_field_falls_back_to_english(client, content, add_theme):
    add_theme("temples")
    content.add_text("ko", "themes", "temples", title="사찰")
    content.import_all()

    theme = client.get("/themes/temples?lang=ko").json()

    assert (theme["title"], theme["guide"]) == ("사찰", "Go early.")


def test_theme_lists_places_in_editor_order(client, content, add_theme):
    add_theme("classics", placeIds=["palace", "market"])
    content.import_all()

    assert list_ids(client.get("/themes/classics").json()["places"]) == ["palace", "market"]


def test_tv_trip_has_scenes_by_place_id(client, content, add_theme):
    add_theme("drama", kind="tv", season="winter", sources={"palace": FILMING_SOURCE})
    content.add_text("en", "themes", "drama", **{"scene:palace": "The finale."})
    content.import_all()

    assert client.get("/themes/drama").json()["scenes"] == {"palace": "The finale."}


def test_route_lists_stops_in_order(client, content, add_route):
    add_route("downtown")
    content.import_all()

    route = client.get("/signature-routes/downtown").json()

    assert list_ids(route["places"]) == ["seoul-tower", "seoul-park"]


def test_routes_are_filtered_by_region(client, content, add_route):
    add_route("downtown")
    add_route("harbor", "busan")
    content.import_all()

    assert list_ids(client.get("/signature-routes?region=busan").json()["items"]) == ["harbor"]


@pytest.mark.parametrize("path", ["/themes/missing", "/signature-routes/missing"])
def test_unknown_id_returns_404(client, path):
    response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (404, "collection_not_found")


def test_import_removes_deleted_theme(client, content, add_theme):
    add_theme("temples")
    content.import_all()
    content.write_json("collections/themes.json", [])

    content.import_all()

    assert client.get("/themes").json()["items"] == []
