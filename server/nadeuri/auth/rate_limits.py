"""Fixed-window request counters in PostgreSQL, shared by all server processes."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, case, col

from nadeuri.auth.models import RateCounter
from nadeuri.core.clock import get_utc_now
from nadeuri.core.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(minutes=15))
DAILY_CODES_PER_EMAIL = RateLimit("daily_codes_per_email", 20, timedelta(days=1))
# All guests of a hotel or an airport share one client address.
CODES_PER_CLIENT = RateLimit("codes_per_client", 300, timedelta(minutes=15))
VERIFICATIONS_PER_CLIENT = RateLimit("verifications_per_client", 900, timedelta(minutes=15))
WRITES_PER_ACCOUNT = RateLimit("writes_per_account", 1200, timedelta(minutes=1))


def enforce_rate_limit(session: Session, limit: RateLimit, subject: str) -> None:
    """Count one request of `subject`. The counter's row stays locked until the caller commits."""
    now = get_utc_now()
    window_end = now + limit.window
    is_expired = col(RateCounter.expires_at) <= now
    statement = (
        insert(RateCounter)
        .values(subject=subject, limit_name=limit.name, request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=["subject", "limit_name"],
            set_={
                "request_count": case((is_expired, 1), else_=RateCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateCounter.expires_at),
            },
        )
        .returning(col(RateCounter.request_count), col(RateCounter.expires_at))
    )
    request_count, expires_at = session.exec(statement).one()
    if request_count > limit.max_requests:
        raise RateLimitedError(
            f"{limit.name} exceeds max_requests={limit.max_requests} in window={limit.window}",
            headers={"Retry-After": str(ceil((expires_at - now).total_seconds()))},
        )
