import secrets

import jwt
import pytest

from nadeuri.core.commands import load_settings
from nadeuri.settings import ServerSettings


def post_sign_out(client, headers):
    return client.post("/auth/sign-out", headers=headers)


def test_sign_out_revokes_the_token(client, auth_headers):
    post_sign_out(client, auth_headers)

    assert post_sign_out(client, auth_headers).json()["code"] == "unauthorized"


def test_sign_out_keeps_other_devices_signed_in(client, auth_headers, create_auth_headers):
    tablet_headers = create_auth_headers("traveler@example.com")

    post_sign_out(client, auth_headers)

    assert post_sign_out(client, tablet_headers).status_code == 204


@pytest.mark.parametrize(("day", "expected_status"), [("2027-03-31", 204), ("2027-04-01", 401)])
def test_token_expires_after_ninety_days(
    client, create_auth_headers, set_korea_time, day, expected_status
):
    set_korea_time("2027-01-01")
    headers = create_auth_headers("traveler@example.com")

    set_korea_time(day)

    assert post_sign_out(client, headers).status_code == expected_status


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("another-secret" * 3, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_refused(client, auth_headers, key, algorithm):
    token = auth_headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert post_sign_out(client, headers).status_code == 401


@pytest.mark.parametrize("secret", ["", "too-short-0123456789", "changeme" * 8])
def test_server_refuses_to_start_without_a_strong_secret(monkeypatch, capsys, secret):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///unused")
    monkeypatch.setenv("AUTH_SECRET", secret)

    with pytest.raises(SystemExit):
        load_settings(ServerSettings)

    assert "Invalid setting AUTH_SECRET" in capsys.readouterr().err


def test_random_secret_is_accepted(monkeypatch):
    secret = secrets.token_hex(32)
    monkeypatch.setenv("DATABASE_URL", "postgresql:///unused")
    monkeypatch.setenv("AUTH_SECRET", secret)

    assert load_settings(ServerSettings).auth.auth_secret.get_secret_value() == secret
