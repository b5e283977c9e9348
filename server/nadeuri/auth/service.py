import logging
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from nadeuri.auth.code_email import build_code_email
from nadeuri.auth.codes import redeem_code
from nadeuri.auth.hashing import compute_keyed_hash
from nadeuri.auth.jobs import send_code_email
from nadeuri.auth.models import Account, AuthSession, RateCounter, SignInCode
from nadeuri.auth.rate_limits import VERIFICATIONS_PER_CLIENT, enforce_rate_limit
from nadeuri.auth.schemas import CodeRequest, CodeVerification, SessionGrant
from nadeuri.auth.settings import AuthSettings
from nadeuri.auth.tokens import AuthenticatedUser, issue_token
from nadeuri.core.errors import ServiceUnavailableError
from nadeuri.core.jobs import JobQueue
from nadeuri.core.mail import Mailer
from nadeuri.ratings.service import withdraw_ratings
from nadeuri.realtime.topics import get_account_topic, publish_topic
from nadeuri.sync.writes import lock_account

logger = logging.getLogger(__name__)


async def deliver_code(
    job_queue: JobQueue, mailer: Mailer, request: CodeRequest, code: str
) -> None:
    try:
        await job_queue.enqueue_job(
            send_code_email.__name__, email=request.email, code=code, language=request.lang.value
        )
    except ServiceUnavailableError:
        logger.warning("The job queue is unavailable; sending the sign-in email without retries")
        await mailer.send_message(build_code_email(request.email, code, request.lang))


def verify_code(
    session: Session, settings: AuthSettings, verification: CodeVerification, client_hash: str
) -> SessionGrant:
    enforce_rate_limit(session, VERIFICATIONS_PER_CLIENT, client_hash)
    # A refused code must still count against the client.
    session.commit()
    redeem_code(session, settings, verification.email, verification.code)
    return grant_session(session, settings, verification.email)


def grant_session(session: Session, settings: AuthSettings, email: str) -> SessionGrant:
    """Issue a token for a verified `email`, creating its account on the first sign-in."""
    user_id = session.exec(
        insert(Account)
        .values(Account(email=email).model_dump())
        # DO NOTHING would return no row for an existing account.
        .on_conflict_do_update(index_elements=["email"], set_={"email": email})
        .returning(col(Account.id))
    ).scalar_one()
    token = issue_token(session, settings, user_id)
    session.commit()
    return SessionGrant(token=token, user_id=user_id, email=email)


def revoke_session(session: Session, user: AuthenticatedUser) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.id) == user.auth_session_id))
    session.commit()


def delete_account(session: Session, settings: AuthSettings, user_id: UUID) -> None:
    account = lock_account(session, user_id)
    withdraw_ratings(session, user_id)
    email_hash = compute_keyed_hash(settings, "email", account.email)
    subjects = [email_hash, str(user_id)]
    session.exec(delete(RateCounter).where(col(RateCounter.subject).in_(subjects)))
    session.exec(delete(SignInCode).where(col(SignInCode.email_hash) == email_hash))
    session.delete(account)
    publish_topic(session, get_account_topic(user_id))
    session.commit()
