from nadeuri.core.settings import EnvironmentSettings


class AuthSettings(EnvironmentSettings):
    """Environment variables of sign-in."""
