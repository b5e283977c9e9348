import pytest
from fastapi.testclient import TestClient

from dev.__main__ import serve_api
from dev.app import create_dev_app


@pytest.mark.parametrize(
    ("origin", "expected_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://192.168.0.7:8081", True),
        ("https://example.org", False),
    ],
)
def test_dev_app_allows_local_browser_origins_only(
    database_url, monkeypatch, origin, expected_allowed
):
    monkeypatch.setenv("DATABASE_URL", database_url)

    with TestClient(create_dev_app()) as client:
        response = client.get("/health", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) == expected_allowed


def test_production_app_allows_no_browser_origin(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "access-control-allow-origin" not in response.headers


def test_stopped_postgresql_is_reported_in_one_line(tmp_path, monkeypatch, capsys):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///nadeuri?host={tmp_path}")

    with pytest.raises(SystemExit):
        serve_api()

    [line] = capsys.readouterr().err.splitlines()
    assert line.startswith("Cannot use PostgreSQL at postgresql:///nadeuri")
