"""Session tokens: signed JWTs, each backed by a row whose deletion revokes it."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import Session

from nadeuri.auth.models import Account, AuthSession
from nadeuri.auth.settings import AuthSettings
from nadeuri.core.clock import get_utc_now
from nadeuri.core.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=90)
SIGNING_ALGORITHM = "HS256"


class InvalidTokenError(UnauthorizedError):
    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(InvalidTokenError):
    """Tells the account's other devices to delete their copy of its data."""

    code = "account_deleted"

    def __init__(self) -> None:
        super().__init__("The token's account is deleted")


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    auth_session_id: UUID


def issue_token(session: Session, settings: AuthSettings, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_utc_now() + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {"sub": str(user_id), "jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, _load_signing_key(settings))


def authenticate_token(session: Session, settings: AuthSettings, token: str) -> AuthenticatedUser:
    try:
        claims = jwt.decode(
            token, _load_signing_key(settings), options={"require": ["sub", "jti", "exp"]}
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError("The token is invalid or expired") from None
    user = AuthenticatedUser(id=UUID(claims["sub"]), auth_session_id=UUID(claims["jti"]))
    if session.get(AuthSession, user.auth_session_id):
        return user
    if session.get(Account, user.id):
        raise InvalidTokenError("The token is revoked")
    raise AccountDeletedError


def _load_signing_key(settings: AuthSettings) -> jwt.Key:
    return jwt.Key.from_secret(settings.auth_secret.get_secret_value(), SIGNING_ALGORITHM)
