import pytest
from fastapi.testclient import TestClient

from dev.__main__ import serve_api
from dev.app import create_dev_app

BROWSER_HEADERS = {"Origin": "http://localhost:8081"}


def test_dev_app_allows_the_browser_preview(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    with TestClient(create_dev_app()) as client:
        response = client.get("/health", headers=BROWSER_HEADERS)

    assert response.headers["access-control-allow-origin"] == "*"


def test_production_app_allows_no_browser_origin(client):
    response = client.get("/health", headers=BROWSER_HEADERS)

    assert "access-control-allow-origin" not in response.headers


def test_stopped_postgresql_is_reported_in_one_line(tmp_path, monkeypatch, capsys):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///nadeuri?host={tmp_path}")

    with pytest.raises(SystemExit):
        serve_api()

    [line] = capsys.readouterr().err.splitlines()
    assert line.startswith("Cannot use PostgreSQL at postgresql:///nadeuri")
