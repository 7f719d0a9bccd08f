"""Every error response is `{code, detail}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import PermissionDenied
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 10


class CountryRefusedError(exceptions.APIException):
    status_code = status.HTTP_451_UNAVAILABLE_FOR_LEGAL_REASONS
    default_code = "country_refused"
    default_detail = "This service is not available in the requested country."


class ServiceUnavailableError(exceptions.APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "The service is temporarily unavailable."


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    api_error = _convert_to_api_error(error)
    response = exception_handler(api_error, context) if api_error else None
    if api_error and response is not None:
        response.data = _build_error_body(api_error)
    return response


def _convert_to_api_error(error: Exception) -> exceptions.APIException | None:
    if isinstance(error, OperationalError | InterfaceError):
        logger.error("The database failed with %s", type(error.__cause__ or error).__name__)
        return ServiceUnavailableError("The database is unavailable.")
    if isinstance(error, Http404):
        return exceptions.NotFound()
    if isinstance(error, PermissionDenied):
        return exceptions.PermissionDenied()
    return error if isinstance(error, exceptions.APIException) else None


def _build_error_body(error: exceptions.APIException) -> dict[str, str]:
    if isinstance(error, exceptions.ValidationError):
        messages = list(_list_field_messages(error.detail, ""))
        return {"code": "invalid", "detail": " ".join(messages[:MAX_REPORTED_FIELD_COUNT])}
    if isinstance(error.detail, exceptions.ErrorDetail):
        return {"code": error.detail.code or error.default_code, "detail": str(error.detail)}
    return {"code": error.default_code, "detail": str(error.default_detail)}


def _list_field_messages(detail: object, path: str) -> Iterator[str]:
    """Yield messages such as "lat: ..." and "[3].time: ..." from DRF's nested errors."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            yield from _list_field_messages(child, _extend_path(path, key))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            child_path = path if isinstance(child, str) else _extend_path(path, index)
            yield from _list_field_messages(child, child_path)
    else:
        yield f"{path}: {detail}" if path else str(detail)


def _extend_path(path: str, key: str | int) -> str:
    if key == api_settings.NON_FIELD_ERRORS_KEY:
        return path
    if isinstance(key, int):
        return f"{path}[{key}]"
    return f"{path}.{key}" if path else key


def create_error_response(status_code: int, code: str, detail: str) -> JsonResponse:
    return JsonResponse({"code": code, "detail": detail}, status=status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(400, "bad_request", "The request or its Host header is invalid.")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(404, "not_found", "No route matches the request path.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return create_error_response(500, "server_error", "The server failed to handle the request.")
