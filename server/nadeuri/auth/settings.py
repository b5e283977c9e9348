from pydantic import SecretStr, field_validator

from nadeuri.core.settings import EnvironmentSettings

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTERS = 10


class AuthSettings(EnvironmentSettings):
    """Environment variables of sign-in."""

    auth_secret: SecretStr

    @field_validator("auth_secret")
    @classmethod
    def validate_secret_strength(cls, secret: SecretStr) -> SecretStr:
        characters = secret.get_secret_value()
        if len(characters) < MIN_SECRET_LENGTH or len(set(characters)) < MIN_DISTINCT_CHARACTERS:
            raise ValueError(
                f"expected at least {MIN_SECRET_LENGTH} random characters, "
                "such as the output of `openssl rand -hex 32`"
            )
        return secret
