import pytest

from nadeuri.places.catalog import get_place_catalog

HALAL_FOOD = {
    "en": "halal food",
    "ko": "할랄 식당",
    "ja": "ハラルチキンのレストラン",
    "zh-Hans": "清真餐厅",
    "zh-Hant": "清真餐廳",
    "vi": "nhà hàng cho người Hồi giáo",
    "th": "ร้านอาหารฮาลาล",
    "fr": "restaurant halal",
    "de": "Halalrestaurant",
    "es": "comida halal",
    "ru": "халяльная еда",
    "ne": "हलाल खाना",
    "mn": "халал хоол",
}


@pytest.fixture
def find_restaurant_ids(client, content):
    """Search four restaurants with a minimal vocabulary."""
    for place_id, summary in {
        "pork-grill": "Pork belly is grilled at the table.",
        "kebab-house": "All of the lamb is halal.",
        "green-table": "The whole menu is vegan.",
        "broth-house": "The broth is not suitable for vegetarians.",
    }.items():
        content.add_place(place_id, category="food")
        content.add_text("en", "places/seoul", place_id, name=place_id, summary=summary)
    for record_id in ("category:food", "diet:halal", "diet:vegan", "diet:vegetarian"):
        content.add_text("en", "search", record_id, label=record_id.partition(":")[2])
    content.add_text("en", "search", "grammar:negation-before", terms="no, not")
    content.import_all()

    def get_place_ids(query, **params):
        items = client.get("/places", params={"q": query, **params}).json()["items"]
        return {item["id"] for item in items}

    return get_place_ids


@pytest.mark.parametrize(("lang", "query"), HALAL_FOOD.items())
def test_halal_returns_only_places_whose_text_says_so(find_place_ids, shipped_session, lang, query):
    places = get_place_catalog(shipped_session).find_places(find_place_ids(query, lang))

    assert places
    assert all("halal" in place.get_summary("en").lower() for place in places)


def test_diet_that_no_place_supports_returns_only_chips(search):
    result = search("kosher restaurant")

    assert result["items"] == []
    assert [chip["id"] for chip in result["chips"]] == ["diet:kosher", "category:food"]


def test_gluten_free_does_not_mean_free_entry(find_chip_ids):
    assert find_chip_ids("gluten free") == {"diet:gluten-free"}


def test_vegan_place_supports_a_vegetarian_diet(find_restaurant_ids):
    assert "green-table" in find_restaurant_ids("vegetarian food")


def test_negated_mention_does_not_support_a_diet(find_restaurant_ids):
    assert "broth-house" not in find_restaurant_ids("vegetarian food")


def test_full_name_does_not_override_a_diet(find_restaurant_ids):
    assert find_restaurant_ids("halal pork grill") == set()


def test_diet_is_never_negated(find_restaurant_ids):
    assert find_restaurant_ids("no halal food?") == {"kebab-house"}


def test_ignored_diet_no_longer_filters(find_restaurant_ids):
    assert "pork-grill" in find_restaurant_ids("halal food", ignore="diet:halal")
