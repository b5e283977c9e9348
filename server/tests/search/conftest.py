import pytest


@pytest.fixture
def search(shipped_client):
    """Search the shipped places with the shipped vocabulary."""

    def get_place_list(query, lang="en", **params):
        response = shipped_client.get("/places", params={"q": query, "lang": lang, **params})
        return response.raise_for_status().json()

    return get_place_list


@pytest.fixture
def find_place_ids(search):
    return lambda *args, **params: [item["id"] for item in search(*args, **params)["items"]]


@pytest.fixture
def find_chip_ids(search):
    """The id of a negated chip is prefixed with "not "."""
    return lambda *args, **params: {
        f"not {chip['id']}" if chip["isNegated"] else chip["id"]
        for chip in search(*args, **params)["chips"]
    }
