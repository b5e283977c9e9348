import logging
from concurrent.futures import ThreadPoolExecutor


def test_matching_etag_is_a_304_without_a_body(client, place):
    etag = client.get("/places/markers").headers["etag"]

    response = client.get("/places/markers", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_etag_no_longer_matches_after_an_import(client, content, place):
    etag = client.get("/places/markers").headers["etag"]
    content.add_place("new-museum")
    content.import_all()

    assert client.get("/places/markers", headers={"If-None-Match": etag}).status_code == 200


def test_uncached_feature_forbids_storing_its_replies(client):
    headers = client.get("/health").headers

    assert (headers["cache-control"], headers.get("etag")) == ("no-store", None)


def test_reply_is_compressed(client, place):
    assert client.get(f"/places/{place.id}").headers["content-encoding"] == "gzip"


def test_access_log_holds_the_route_template_only(client, place, caplog):
    caplog.set_level(logging.INFO, "nadeuri.access")

    client.get(f"/places/{place.id}?lang=fr&lat=37.57")

    [message] = [record.message for record in caplog.records if record.name == "nadeuri.access"]
    assert message.startswith("GET /places/{place_id} 200 ")


def test_more_requests_than_connections_and_threads_all_succeed(client, place):
    request_count = 100

    with ThreadPoolExecutor(request_count) as executor:
        responses = list(executor.map(client.get, ["/places"] * request_count))

    assert {response.status_code for response in responses} == {200}
