from nadeuri.themes.content import check_content


def list_problems(content):
    source = content.create_source()
    check_content(source)
    return [str(problem).removeprefix("collections/") for problem in source.problems]


def test_dangling_place_id_is_reported(content, add_theme):
    add_theme("temples", placeIds=["missing"])

    assert list_problems(content) == [
        "themes.json: temples: placeIds: missing is unknown or archived"
    ]


def test_seasonal_theme_requires_season(content, add_theme):
    add_theme("snow", kind="season")

    assert list_problems(content) == ["themes.json: snow: season: is required for kind=season"]


def test_filming_location_requires_source(content, add_theme):
    add_theme("drama", kind="tv", season="winter")

    assert list_problems(content) == [
        "themes.json: drama: sources: has no source for the filming location palace"
    ]


def test_scene_of_unlisted_place_is_reported(content, add_theme):
    add_theme("drama")
    content.add_text("en", "themes", "drama", **{"scene:market": "The finale."})

    assert list_problems(content) == [
        "themes.json: drama: placeIds: lacks market, which has the text field scene:market"
    ]


def test_repeated_stop_is_reported(content, add_route):
    add_route("loop", orderedPlaceIds=["seoul-park", "seoul-park"])

    assert list_problems(content) == [
        "routes.json: loop: orderedPlaceIds: seoul-park is listed 2 times"
    ]


def test_stop_outside_route_region_is_reported(content, add_route):
    add_route("loop", orderedPlaceIds=["seoul-park", "busan-park"])

    assert list_problems(content) == [
        "routes.json: loop: orderedPlaceIds: busan-park is in busan, expected seoul"
    ]
