"""Sends generated valid and invalid requests to every route of openapi.yaml, in process."""

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.settings.environment import BASE_DIR

schema = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml")


@pytest.fixture
def application(settings, transactional_db):
    settings.THROTTLE_RATES = dict.fromkeys(settings.THROTTLE_RATES, "100000/min")
    return WSGIHandler()


@schema.parametrize()
@hypothesis_settings(
    max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_response_is_one_that_schema_describes(case, application):
    response = case.call(app=application)

    # The schema lists no 500, so a server error fails the first check.
    case.validate_response(
        response,
        checks=[status_code_conformance, content_type_conformance, response_schema_conformance],
    )
