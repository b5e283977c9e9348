import asyncio
from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text

from nadeuri.app import create_app
from tests.ratings.requests import post_rating

PLACE_TOPIC = "rating:place:sample-museum"


@pytest.fixture
def open_socket(settings, mailer, job_queue):
    """Subscribe on a second server, which shares only PostgreSQL with `client`."""

    @contextmanager
    def subscribe_to_topics(headers=None, topics=()):
        token = headers and headers["Authorization"].removeprefix("Bearer ")
        with second_client.websocket_connect("/live") as socket:
            socket.send_json({"token": token, "topics": topics})
            expected_topics = {*topics, "account"} if token else set(topics)
            assert {socket.receive_text() for _ in expected_topics} == expected_topics
            yield socket

    with TestClient(create_app(settings, mailer, job_queue)) as second_client:
        yield subscribe_to_topics


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_text()
    return disconnect.value.code


def test_write_notifies_the_users_other_device(client, open_socket, auth_headers, place):
    with open_socket(auth_headers) as socket:
        post_rating(client, auth_headers, place.id, stars=5)

        assert socket.receive_text() == "account"


def test_rating_notifies_a_guest_who_views_the_place(client, open_socket, auth_headers, place):
    with open_socket(topics=[PLACE_TOPIC]) as socket:
        post_rating(client, auth_headers, place.id, stars=5)

        assert socket.receive_text() == PLACE_TOPIC


def test_write_does_not_notify_another_account(
    client, open_socket, auth_headers, create_auth_headers, place
):
    received_topics = []
    with open_socket(create_auth_headers("other@example.com"), [PLACE_TOPIC]) as socket:
        for stars in (4, 5):
            post_rating(client, auth_headers, place.id, stars)
            received_topics.append(socket.receive_text())

    assert received_topics == [PLACE_TOPIC, PLACE_TOPIC]


def test_new_subscription_replaces_the_previous_one(client, open_socket, auth_headers, content):
    content.add_place("sample-museum")
    content.add_place("second-museum")
    content.import_all()
    with open_socket(topics=[PLACE_TOPIC]) as socket:
        socket.send_json({"topics": ["rating:place:second-museum"]})
        socket.receive_text()

        post_rating(client, auth_headers, "sample-museum", stars=5)
        post_rating(client, auth_headers, "second-museum", stars=5)

        assert socket.receive_text() == "rating:place:second-museum"


def test_account_deletion_prompts_a_sync_and_closes_the_socket(client, open_socket, auth_headers):
    with open_socket(auth_headers) as socket:
        client.delete("/account", headers=auth_headers)

        assert (socket.receive_text(), receive_close_code(socket)) == ("account", 1008)


def test_topics_are_reported_after_the_database_connection_is_lost(open_socket, session):
    with open_socket(topics=[PLACE_TOPIC]) as socket:
        session.exec(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
            )
        )

        assert socket.receive_text() == PLACE_TOPIC


@pytest.mark.parametrize(
    "message", ["not json", '{"topics": ["account:6f1f0c1e-0000-4000-8000-000000000000"]}']
)
def test_invalid_subscription_closes_the_socket(client, message):
    with client.websocket_connect("/live") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 1008


def test_socket_beyond_the_process_limit_is_refused(app, client):
    app.state.socket_semaphore = asyncio.Semaphore(0)

    with pytest.raises(WebSocketDisconnect) as disconnect, client.websocket_connect("/live"):
        pass

    assert disconnect.value.code == 1013
