"""Issues and redeems single-use sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from nadeuri.auth import rate_limits
from nadeuri.auth.hashing import compute_keyed_hash
from nadeuri.auth.models import SignInCode
from nadeuri.auth.rate_limits import enforce_rate_limit
from nadeuri.auth.settings import AuthSettings
from nadeuri.core.clock import get_utc_now
from nadeuri.core.errors import UnauthorizedError

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5


class InvalidCodeError(UnauthorizedError):
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("Wrong or expired code")


def issue_code(session: Session, settings: AuthSettings, email: str, client_hash: str) -> str:
    """Replace the code of `email`. Accounts are not read, so no reply can depend on them."""
    email_hash = compute_keyed_hash(settings, "email", email)
    enforce_rate_limit(session, rate_limits.CODES_PER_CLIENT, client_hash)
    enforce_rate_limit(session, rate_limits.DAILY_CODES_PER_EMAIL, email_hash)
    enforce_rate_limit(session, rate_limits.CODES_PER_EMAIL, email_hash)
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    values = {
        "code_hash": _hash_code(settings, email, code),
        "attempt_count": 0,
        "expires_at": get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.exec(
        insert(SignInCode)
        .values(email_hash=email_hash, **values)
        .on_conflict_do_update(index_elements=["email_hash"], set_=values)
    )
    session.commit()
    return code


def redeem_code(session: Session, settings: AuthSettings, email: str, code: str) -> None:
    """Delete the code in the caller's transaction, or commit a failed attempt and raise."""
    email_hash = compute_keyed_hash(settings, "email", email)
    # The row lock serializes concurrent attempts, so each is counted and only one can succeed.
    row = session.get(SignInCode, email_hash, with_for_update=True)
    if row is None or row.expires_at <= get_utc_now() or row.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise InvalidCodeError
    if not hmac.compare_digest(row.code_hash, _hash_code(settings, email, code)):
        row.attempt_count += 1
        session.commit()
        raise InvalidCodeError
    session.delete(row)


def _hash_code(settings: AuthSettings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, "code", f"{email}:{code}")
