import asyncio

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from nadeuri.app import create_app
from nadeuri.content.models import ContentText
from nadeuri.core.body_limit import MAX_BODY_BYTES
from nadeuri.core.database import SessionDep
from nadeuri.core.schemas import CamelModel, ShortText

JSON_HEADERS = {"Content-Type": "application/json"}


class ProbeBody(CamelModel):
    stop_names: tuple[ShortText, ...] = ()
    distance_meters: float = 0


@pytest.fixture
def probe_client(app):
    @app.post("/probe")
    def store_names(body: ProbeBody, session: SessionDep) -> None:
        for name in body.stop_names:
            session.add(ContentText(domain="help", record_id=name, translations={}))
        session.commit()

    @app.get("/probe")
    def raise_error() -> None:
        raise RuntimeError("internal detail")

    with TestClient(app, raise_server_exceptions=False) as client:
        yield client


@pytest.fixture
def client_without_database(settings, mailer, job_queue):
    url = make_url(settings.database_url)
    absent_url = url.set(database=f"{url.database}_absent").render_as_string(hide_password=False)
    broken_settings = settings.model_copy(update={"database_url": absent_url})
    with TestClient(create_app(broken_settings, mailer, job_queue)) as client:
        yield client


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/places"])
def test_unavailable_database_is_a_503(client_without_database, path):
    assert get_status_and_code(client_without_database.get(path)) == (503, "service_unavailable")


def test_request_that_gets_no_connection_in_time_is_a_503(client, app, monkeypatch):
    monkeypatch.setattr("nadeuri.core.database.QUEUE_TIMEOUT_SECONDS", 0)
    app.state.session_semaphore = asyncio.Semaphore(0)

    assert get_status_and_code(client.get("/places")) == (503, "service_unavailable")


def test_server_recovers_from_a_closed_connection(client, app, session):
    with app.state.engine.connect() as connection:
        backend_id = connection.scalar(text("SELECT pg_backend_pid()"))

    session.scalar(text("SELECT pg_terminate_backend(:id, 5000)"), {"id": backend_id})

    assert client.get("/health").status_code == 200


def test_unknown_route_uses_the_error_format(client):
    expected = {"code": "not_found", "message": "Not Found", "field": None}

    assert client.get("/absent").json() == expected


def test_unsupported_method_uses_the_error_format(client):
    assert get_status_and_code(client.delete("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        (r'{"stopNames": ["a", "b\u0000"]}', "stopNames.1"),
        (r'{"stopNames": ["\ud800"]}', "stopNames.0"),
        ('{"distanceMeters": NaN}', "distanceMeters"),
        ('{"distanceMeters": ', "body"),
        ("[]", "body"),
    ],
)
def test_invalid_body_names_the_field(probe_client, body, expected_field):
    response = probe_client.post("/probe", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


def test_body_at_the_limit_is_accepted(probe_client):
    body = "{}".ljust(MAX_BODY_BYTES)

    assert probe_client.post("/probe", content=body, headers=JSON_HEADERS).status_code == 200


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_above_the_limit_is_a_413(probe_client, is_chunked):
    body = b"{}".ljust(MAX_BODY_BYTES + 1)

    response = probe_client.post(
        "/probe", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert get_status_and_code(response) == (413, "payload_too_large")


def test_unexpected_error_reveals_no_detail(probe_client):
    expected = {"code": "internal_error", "message": "Internal server error", "field": None}

    assert probe_client.get("/probe").json() == expected


def test_rejected_statement_is_logged_without_its_values(probe_client, caplog):
    for _ in range(2):
        probe_client.post("/probe", json={"stopNames": ["name@example.com"]})

    assert "UniqueViolation" in caplog.text
    assert "name@example.com" not in caplog.text
