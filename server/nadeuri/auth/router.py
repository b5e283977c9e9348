from http import HTTPStatus

from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from nadeuri.auth import service
from nadeuri.auth.codes import CODE_LIFETIME_MINUTES, issue_code
from nadeuri.auth.dependencies import ClientHash, CurrentUser
from nadeuri.auth.schemas import CodeReceipt, CodeRequest, CodeVerification, SessionGrant
from nadeuri.core.database import SessionDep, acquire_session
from nadeuri.core.jobs import JobQueueDep
from nadeuri.core.mail import MailerDep
from nadeuri.settings import SettingsDep

router = APIRouter(tags=["auth"])


@router.post("/auth/request-code")
async def request_code(
    body: CodeRequest,
    request: Request,
    client_hash: ClientHash,
    settings: SettingsDep,
    job_queue: JobQueueDep,
    mailer: MailerDep,
) -> CodeReceipt:
    # The session is released before delivery, so a slow Redis or SMTP server blocks no other route.
    async with acquire_session(request.app) as session:
        code = await run_in_threadpool(issue_code, session, settings.auth, body.email, client_hash)
    await service.deliver_code(job_queue, mailer, body, code)
    return CodeReceipt(expires_in_seconds=CODE_LIFETIME_MINUTES * 60)


@router.post("/auth/verify")
def verify_code(
    body: CodeVerification, client_hash: ClientHash, session: SessionDep, settings: SettingsDep
) -> SessionGrant:
    return service.verify_code(session, settings.auth, body, client_hash)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def revoke_session(session: SessionDep, user: CurrentUser) -> None:
    service.revoke_session(session, user)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(session: SessionDep, settings: SettingsDep, user: CurrentUser) -> None:
    service.delete_account(session, settings.auth, user.id)
