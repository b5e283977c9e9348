"""Generates valid and invalid requests from openapi.json, and sends them to the app in process."""

from contextlib import suppress

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from nadeuri.auth.service import delete_account, grant_session
from nadeuri.auth.tokens import AccountDeletedError
from nadeuri.cli import OPENAPI_PATH

# The first request builds the indexes, which can outlast the default timeout on a busy machine.
REQUEST_TIMEOUT_SECONDS = 120
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
PLACE_ID_KEYS = {"place_id", "placeId", "placeIds", "currentPlaceIds", "target_id", "targetId"}

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=0))


def substitute_place_ids(value, key=None):
    """Replace the generated place ids of odd length with a real one, to get past the 404."""
    if isinstance(value, dict):
        return {name: substitute_place_ids(item, name) for name, item in value.items()}
    if isinstance(value, list):
        return [substitute_place_ids(item, key) for item in value]
    is_replaced = key in PLACE_ID_KEYS and isinstance(value, str) and len(value) % 2 == 1
    return "gyeongbokgung" if is_replaced else value


@pytest.fixture
def token(shipped_session, auth_settings):
    grant = grant_session(shipped_session, auth_settings, "schemathesis@example.com")
    yield grant.token
    # The operation under test may have been DELETE /account.
    with suppress(AccountDeletedError):
        delete_account(shipped_session, auth_settings, grant.user_id)


@schema.parametrize()
@settings(max_examples=15, suppress_health_check=list(HealthCheck))
def test_reply_conforms_to_the_openapi_document(case, shipped_client, token):
    case.path_parameters = substitute_place_ids(case.path_parameters)
    case.body = substitute_place_ids(case.body)

    case.call_and_validate(
        app=shipped_client.app,
        headers={"Authorization": f"Bearer {token}"},
        checks=CHECKS,
        timeout=REQUEST_TIMEOUT_SECONDS,
    )
