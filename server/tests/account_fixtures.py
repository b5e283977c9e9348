"""Fixtures for sign-in, available to every test."""

import pytest

from dev.accounts import create_auth_settings, create_job_queue, create_mailer


@pytest.fixture
def auth_settings():
    return create_auth_settings()


@pytest.fixture
def mailer():
    return create_mailer()


@pytest.fixture
def job_queue(settings, mailer):
    return create_job_queue(settings, mailer)
