from django.conf import settings
from django.core.cache import cache

from common.cache import increment_counter

FAILURE_THRESHOLD = 3
FAILURE_COUNT_TIMEOUT_SECONDS = 24 * 60 * 60


class CircuitBreaker:
    """After 3 consecutive failures, lets one call through per retry interval until one succeeds.

    The state is in the cache, so all server processes share it.
    """

    def __init__(self, name: str) -> None:
        self._failure_count_key = f"breaker:failures:{name}"
        self._open_key = f"breaker:open:{name}"

    def allow_call(self) -> bool:
        if cache.get(self._failure_count_key, 0) < FAILURE_THRESHOLD:
            return True
        # Only one of several simultaneous requests adds the key, and that one makes the trial call.
        return cache.add(self._open_key, True, settings.GEOCODING_RETRY_INTERVAL_SECONDS)

    def record_success(self) -> None:
        cache.delete(self._failure_count_key)

    def record_failure(self) -> None:
        failure_count = increment_counter(self._failure_count_key, FAILURE_COUNT_TIMEOUT_SECONDS)
        if failure_count >= FAILURE_THRESHOLD:
            cache.set(self._open_key, True, settings.GEOCODING_RETRY_INTERVAL_SECONDS)
