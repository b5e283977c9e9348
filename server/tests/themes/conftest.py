import pytest


@pytest.fixture
def add_theme(content):
    content.add_place("palace")
    content.add_place("market")

    def add_theme_record(theme_id, **overrides):
        record = {"id": theme_id, "kind": "theme", "motif": "park", "placeIds": ["palace"]}
        content.add_record("collections/themes.json", {**record, **overrides})
        content.add_text("en", "themes", theme_id, title=theme_id.title(), guide="Go early.")

    return add_theme_record


@pytest.fixture
def add_route(content):
    for region in ("seoul", "busan"):
        content.add_place(f"{region}-tower", region)
        content.add_place(f"{region}-park", region)

    def add_route_record(route_id, region="seoul", **overrides):
        place_ids = [f"{region}-tower", f"{region}-park"]
        record = {"id": route_id, "region": region, "motif": "park", "orderedPlaceIds": place_ids}
        content.add_record("collections/routes.json", {**record, **overrides})
        content.add_text("en", "routes", route_id, title=route_id.title(), guide="Go early.")

    return add_route_record
