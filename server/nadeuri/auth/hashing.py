import hmac
from typing import Literal

from nadeuri.auth.settings import AuthSettings

HashPurpose = Literal["email", "code", "client"]


def compute_keyed_hash(settings: AuthSettings, purpose: HashPurpose, value: str) -> str:
    """Hash `value` so that a copy of the database is not enough to test guesses against it."""
    key = settings.auth_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
