import pytest
from fastapi.testclient import TestClient

from dev.accounts import InProcessJobQueue, add_test_login_routes, extract_code
from nadeuri.app import create_app
from nadeuri.auth.code_email import EMAIL_TEXTS
from nadeuri.core.arq_queue import ArqJobQueue, QueueSettings
from nadeuri.core.enums import Language
from tests.auth.requests import EMAIL, request_code, verify_code


@pytest.fixture
def smtp_client(settings, smtp_mailer):
    with TestClient(create_app(settings, smtp_mailer, InProcessJobQueue(smtp_mailer))) as client:
        yield client


@pytest.fixture
def unreachable_queue(refusing_port):
    return ArqJobQueue(QueueSettings(redis_url=f"redis://127.0.0.1:{refusing_port}"))


@pytest.fixture
def outage_client(settings, unreachable_mailer, unreachable_queue):
    with TestClient(create_app(settings, unreachable_mailer, unreachable_queue)) as client:
        yield client


def test_code_received_over_smtp_signs_in(smtp_client, smtp_server):
    request_code(smtp_client)

    [message] = smtp_server.handler.messages

    assert verify_code(smtp_client, extract_code(message), message["To"]).status_code == 200


def test_email_arrives_in_each_requested_language(smtp_client, smtp_server):
    for language in Language:
        request_code(smtp_client, f"{language}@example.com", lang=language)

    received_texts = [
        (message["Subject"], message.get_content().splitlines()[-1])
        for message in smtp_server.handler.messages
    ]

    expected_texts = [EMAIL_TEXTS[language] for language in Language]
    assert received_texts == [(text.subject, text.disclaimer) for text in expected_texts]


def test_email_has_the_headers_that_mail_providers_require(smtp_client, smtp_server):
    request_code(smtp_client)

    assert {"From", "Date", "Message-ID"} <= set(smtp_server.handler.messages[0].keys())


def test_code_is_mailed_directly_while_redis_is_down(
    settings, smtp_mailer, smtp_server, unreachable_queue
):
    with TestClient(create_app(settings, smtp_mailer, unreachable_queue)) as client:
        request_code(client)

    assert [message["To"] for message in smtp_server.handler.messages] == [EMAIL]


def test_request_gets_503_while_redis_and_smtp_are_down(outage_client):
    assert request_code(outage_client).status_code == 503


def test_places_load_while_redis_and_smtp_are_down(outage_client, place):
    assert outage_client.get(f"/places/{place.id}").status_code == 200


def test_production_app_has_no_inbox_route(client, code):
    assert client.get("/dev/sign-in-code", params={"email": EMAIL}).status_code == 404


@pytest.mark.parametrize(("host", "expected_status"), [("127.0.0.1", 200), ("192.0.2.7", 404)])
def test_dev_inbox_answers_only_loopback_clients(app, mailer, code, host, expected_status):
    add_test_login_routes(app, mailer)

    response = TestClient(app, client=(host, 1)).get("/dev/sign-in-code", params={"email": EMAIL})

    assert response.status_code == expected_status
