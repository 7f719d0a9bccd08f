"""Sends generated valid and invalid requests to every route of openapi.yaml, in process."""

import os

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from rest_framework_simplejwt.tokens import AccessToken
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.settings.environment import BASE_DIR
from devices.models import Device
from devices.tests.builders import CODE
from geocoding.gazetteer.loader import replace_gazetteer
from geocoding.tests.cities import CITIES
from weather.tests.conftest import upstreams  # noqa: F401
from weather.tests.open_meteo import FORECAST_URL, answer_forecast, create_grid_answer
from weather.tiles.storage import get_current_hour_timestamp

schema = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml")

generation_settings = hypothesis_settings(
    max_examples=int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "20")),
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture
def application(settings, transactional_db, upstreams):  # noqa: F811
    settings.THROTTLE_RATES = dict.fromkeys(settings.THROTTLE_RATES, "100000/min")
    settings.PHOTON_URL = settings.NOMINATIM_URL = ""
    settings.IS_MAIL_CONFIGURED = True
    answer_grid = create_grid_answer(lambda lat, lon: 1)
    upstreams.serve(
        FORECAST_URL,
        lambda request: (answer_forecast if "current" in request.url.params else answer_grid)(
            request
        ),
    )
    replace_gazetteer(CITIES, "test")
    return WSGIHandler()


def check_case(case, application, headers=None):
    # The schema lists no 500, so a server error fails the first check.
    case.validate_response(
        case.call(app=application, headers=headers),
        checks=[status_code_conformance, content_type_conformance, response_schema_conformance],
    )


@schema.parametrize()
@generation_settings
def test_response_conforms_to_schema(case, application):
    check_case(case, application)


# Generated codes, tile hours and tokens are all unknown, so the tests below supply valid ones.


@schema.include(path_regex="{code}").parametrize()
@generation_settings
def test_response_for_known_code_conforms_to_schema(case, application):
    Device.objects.get_or_create(code=CODE)
    case.path_parameters = {"code": CODE}

    check_case(case, application)


@schema.include(operation_id="getWeatherTile").parametrize()
@generation_settings
def test_tile_of_current_hour_conforms_to_schema(case, application):
    case.path_parameters["hour"] = get_current_hour_timestamp()

    check_case(case, application)


@schema.include(operation_id="listUpstreams").parametrize()
@generation_settings
def test_response_for_staff_conforms_to_schema(case, application, operator):
    check_case(case, application, {"Authorization": f"Bearer {AccessToken.for_user(operator)}"})
