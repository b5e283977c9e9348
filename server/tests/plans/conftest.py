import pytest

from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY
from tests.plans.validator import PlanValidator


@pytest.fixture
def validator(shipped_client):
    return PlanValidator(shipped_client, DEFAULT_CONTENT_DIRECTORY)


@pytest.fixture
def shipped_places(validator):
    return validator.places
