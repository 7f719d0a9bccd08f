import logging
import time
from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse

from common.errors import create_error_response

logger = logging.getLogger(__name__)

Handler = Callable[[HttpRequest], HttpResponse]


def log_requests(get_response: Handler) -> Handler:
    """The access log. It names the route's pattern, as paths and queries hold private data."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        start_time = time.monotonic()
        response = get_response(request)
        route = f"/{request.resolver_match.route}" if request.resolver_match else "(no route)"
        duration_millis = (time.monotonic() - start_time) * 1000
        logger.info(
            "%s %s %d %.0f ms", request.method, route, response.status_code, duration_millis
        )
        return response

    return handle_request


def forbid_caching(get_response: Handler) -> Handler:
    """URLs and bodies hold private data, so a response is `no-store` unless its view differs."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


def limit_body_size(get_response: Handler) -> Handler:
    """DRF reads the body as a stream, which bypasses Django's DATA_UPLOAD_MAX_MEMORY_SIZE check."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        content_length = request.META.get("CONTENT_LENGTH", "")
        if content_length.isdecimal() and is_body_too_large(int(content_length)):
            return create_body_too_large_response()
        return get_response(request)

    return handle_request


def is_body_too_large(byte_count: int) -> bool:
    return byte_count > settings.DATA_UPLOAD_MAX_MEMORY_SIZE


def create_body_too_large_response() -> HttpResponse:
    detail = f"The request body must not exceed {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes."
    return create_error_response(413, "body_too_large", detail)
