"""Topics name what has changed. A notification carries no data, and clients refetch over HTTP."""

from uuid import UUID

from sqlmodel import Session, func, select

NOTIFY_CHANNEL = "nadeuri_changes"


def get_account_topic(user_id: UUID) -> str:
    return f"account:{user_id}"


def get_rating_topic(target_type: str, target_id: str) -> str:
    return f"rating:{target_type}:{target_id}"


def publish_topic(session: Session, topic: str) -> None:
    """Notify every server process when, and only if, the session's transaction commits."""
    session.exec(select(func.pg_notify(NOTIFY_CHANNEL, topic)))
