from unittest.mock import patch

import pytest
from django.db import OperationalError
from rest_framework.exceptions import ValidationError

from common.errors import handle_api_exception


def get_outcome(response):
    assert set(response.json()) == {"code", "detail"}
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("path", ["/unknown", "/health/"])
def test_unknown_path_is_404(api_client, path):
    assert get_outcome(api_client.get(path)) == (404, "not_found")


def test_unsupported_method_is_405(api_client):
    assert get_outcome(api_client.delete("/health")) == (405, "method_not_allowed")


def test_unknown_host_is_400(api_client):
    assert get_outcome(api_client.get("/health", HTTP_HOST="other.example")) == (400, "bad_request")


@pytest.mark.parametrize("body", [b"{", b"\xff", b'{"a": NaN}', b"[" * 100_000], ids=range(4))
def test_unreadable_json_is_400(api_client, body):
    response = api_client.post("/auth/token", body, content_type="application/json")

    assert get_outcome(response) == (400, "parse_error")


def test_oversized_body_is_413(api_client):
    response = api_client.post("/auth/token", b" " * 300_000, content_type="application/json")

    assert get_outcome(response) == (413, "body_too_large")


def test_database_outage_is_503(api_client):
    with patch("geocoding.views.search_text", side_effect=OperationalError):
        response = api_client.get("/geocode/search?text=Helsinki")

    assert get_outcome(response) == (503, "service_unavailable")


def test_unexpected_exception_is_500(api_client):
    api_client.raise_request_exception = False

    with patch("geocoding.views.search_text", side_effect=RuntimeError):
        response = api_client.get("/geocode/search?text=Helsinki")

    assert get_outcome(response) == (500, "server_error")


def test_nested_validation_error_names_index_and_field():
    response = handle_api_exception(ValidationError([{}, {"lat": ["Too large."]}]), {})

    assert response.data == {"code": "invalid", "detail": "[1].lat: Too large."}
