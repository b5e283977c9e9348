"""Runs the production worker and queue on a Redis server that each test starts."""

import asyncio
from types import SimpleNamespace

import pytest
from redis import Redis
from sqlmodel import func, select

from dev.accounts import extract_code
from dev.services import find_free_port, run_redis_server
from nadeuri.auth import jobs
from nadeuri.auth.models import AuthSession, RateCounter, SignInCode
from nadeuri.core.arq_queue import ArqJobQueue, QueueSettings
from nadeuri.worker import create_worker, run_worker
from tests.auth.requests import EMAIL, request_code, verify_code

WORKER_TIMEOUT_SECONDS = 60


@pytest.fixture
def queue_settings():
    with run_redis_server(find_free_port()) as redis_url:
        yield QueueSettings(redis_url=redis_url)


@pytest.fixture
def job_queue(queue_settings):
    return ArqJobQueue(queue_settings)


@pytest.fixture
def drain_queue(queue_settings, engine, smtp_mailer, monkeypatch):
    monkeypatch.setattr(jobs, "MAIL_RETRY_DELAYS_SECONDS", [0] * jobs.MAX_MAIL_ATTEMPTS)

    async def run_until_empty():
        worker = create_worker(queue_settings, engine, smtp_mailer)
        worker.burst = True
        worker.poll_delay_s = 0.01
        await worker.async_run()
        await worker.close()

    return lambda: asyncio.run(run_until_empty())


def count_expiring_rows(session):
    return [
        session.exec(select(func.count()).select_from(model)).one()
        for model in (SignInCode, AuthSession, RateCounter)
    ]


def test_worker_mails_a_code_that_signs_in(client, drain_queue, smtp_server):
    request_code(client)

    drain_queue()

    [message] = smtp_server.handler.messages
    assert verify_code(client, extract_code(message)).status_code == 200


@pytest.mark.parametrize(
    ("refusals", "expected_message_count"),
    [
        pytest.param([451] * (jobs.MAX_MAIL_ATTEMPTS - 1), 1, id="temporary"),
        pytest.param([451] * jobs.MAX_MAIL_ATTEMPTS, 0, id="attempts-exhausted"),
        pytest.param([550], 0, id="permanent"),
    ],
)
def test_worker_retries_only_temporary_refusals(
    client, drain_queue, smtp_server, refusals, expected_message_count
):
    smtp_server.handler.refusals.extend(refusals)
    request_code(client)

    drain_queue()

    assert len(smtp_server.handler.messages) == expected_message_count


def test_failed_delivery_is_logged_without_the_address(client, drain_queue, smtp_server, caplog):
    smtp_server.handler.refusals.extend([451, 550])
    request_code(client)

    drain_queue()

    assert "reply_code=550" in caplog.text
    assert EMAIL not in caplog.text


@pytest.mark.parametrize("refusals", [[], [550]])
def test_finished_job_leaves_no_arguments_in_redis(
    client, drain_queue, smtp_server, queue_settings, refusals
):
    smtp_server.handler.refusals.extend(refusals)
    request_code(client)

    drain_queue()

    with Redis.from_url(str(queue_settings.redis_url)) as redis:
        stored_values = [redis.get(key) for key in redis.scan_iter(_type="string")]
    assert EMAIL.encode() not in b"".join(stored_values)


def test_worker_resumes_after_a_redis_restart(engine, monkeypatch):
    port = find_free_port()
    settings = QueueSettings(redis_url=f"redis://127.0.0.1:{port}")

    async def mail_across_restart():
        messages, is_disconnected = asyncio.Queue(), asyncio.Event()
        monkeypatch.setattr("nadeuri.worker.logger.warning", lambda _: is_disconnected.set())
        mailer = SimpleNamespace(send_message=messages.put)
        worker_task = asyncio.create_task(run_worker(settings, engine, mailer))
        codes = []
        for code in ("111111", "222222"):
            with run_redis_server(port):
                queue = ArqJobQueue(settings)
                await queue.enqueue_job("send_code_email", email=EMAIL, code=code, language="en")
                await queue.close()
                message = await asyncio.wait_for(messages.get(), WORKER_TIMEOUT_SECONDS)
                codes.append(extract_code(message))
            await asyncio.wait_for(is_disconnected.wait(), WORKER_TIMEOUT_SECONDS)
        worker_task.cancel()
        return codes

    assert asyncio.run(mail_across_restart()) == ["111111", "222222"]


def test_worker_purges_only_expired_rows(
    client, session, drain_queue, create_auth_headers, time_machine
):
    time_machine.move_to("2027-01-01T00:30Z")
    request_code(client, "expired@example.com")
    create_auth_headers("expired@example.com")
    time_machine.move_to("2027-06-01T00:30Z")
    request_code(client)
    create_auth_headers(EMAIL)
    assert count_expiring_rows(session) == [2, 2, 5]

    drain_queue()

    assert count_expiring_rows(session) == [1, 1, 3]
