"""Calls a source within a deadline, behind its circuit breaker, and reports the outcome."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus

from geopy.adapters import AdapterHTTPError
from geopy.exc import GeocoderTimedOut, GeocoderUnavailable

from common.errors import CountryRefusedError
from geocoding.circuit_breaker import CircuitBreaker
from geocoding.formatting import Feature
from geocoding.sources.base import Source
from operations.upstreams import record_failure, record_success

logger = logging.getLogger(__name__)

# Takes the source and its timeout in seconds.
SourceCall = Callable[[Source, float], list[Feature]]


def call_source(source: Source, call: SourceCall, timeout_seconds: float) -> list[Feature] | None:
    """Return the source's features, or None if it failed or its circuit breaker is open."""
    breaker = CircuitBreaker(source.name)
    if not breaker.allow_call():
        return None

    # A socket timeout covers neither DNS nor a response that arrives byte by byte.
    executor = ThreadPoolExecutor(max_workers=1)
    try:
        features = executor.submit(call, source, timeout_seconds).result(timeout_seconds)
    except Exception as error:  # geopy raises KeyError, TypeError and others on unexpected JSON.
        _handle_failure(source, breaker, error)
        return None
    finally:
        executor.shutdown(wait=False)

    breaker.record_success()
    record_success(source.name)
    return features


def _handle_failure(source: Source, breaker: CircuitBreaker, error: Exception) -> None:
    cause = error.__cause__
    status_code = cause.status_code if isinstance(cause, AdapterHTTPError) else None
    reason = f"HTTP {status_code}" if status_code else _describe_error(error)
    logger.warning("%s failed: %s", source.name, reason)
    record_failure(source.name, reason)
    if status_code == HTTPStatus.UNAVAILABLE_FOR_LEGAL_REASONS:
        raise CountryRefusedError from None
    # One client's text can cause a 400, which must not switch the source off for everyone.
    if status_code != HTTPStatus.BAD_REQUEST:
        breaker.record_failure()


def _describe_error(error: Exception) -> str:
    if isinstance(error, TimeoutError | GeocoderTimedOut):
        return "Timeout"
    if isinstance(error, GeocoderUnavailable) or isinstance(error.__context__, OSError):
        return "Connection failed"
    return f"Unreadable response ({type(error).__name__})"
