"""Fixtures for sign-in, available to every test."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import Session

from dev.accounts import ConsoleMailer, InProcessJobQueue, create_auth_settings
from nadeuri.auth.service import grant_session


@pytest.fixture
def auth_settings():
    return create_auth_settings()


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def job_queue(mailer):
    return InProcessJobQueue(mailer)


@pytest.fixture
def create_auth_headers(engine, auth_settings):
    """Start a session for an email address, without the exchange of a code."""

    def create_headers(email):
        with Session(engine) as session:
            grant = grant_session(session, auth_settings, email)
        return {"Authorization": f"Bearer {grant.token}"}

    return create_headers


@pytest.fixture
def auth_headers(create_auth_headers):
    return create_auth_headers("traveler@example.com")


@pytest.fixture
def map_concurrently():
    def map_in_threads(function, arguments):
        with ThreadPoolExecutor(len(arguments)) as executor:
            return list(executor.map(function, arguments))

    return map_in_threads
