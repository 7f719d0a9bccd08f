"""Cached loading in which one caller, across all processes, loads a key while the others wait."""

import math
import time
from collections.abc import Callable, Mapping, Sequence
from typing import TypeVar

from django.core.cache import cache

from weather.http import UpstreamError

Value = TypeVar("Value")

# The interval grows with the wait, so that many waiting callers do not starve the one that loads.
MIN_POLL_INTERVAL_SECONDS = 0.05
MAX_POLL_INTERVAL_SECONDS = 0.4
# A failure is cached too, so that the waiting callers do not each repeat it.
FAILURE_CACHE_SECONDS = 5


def get_or_load_many(
    keys: Sequence[str],
    load: Callable[[list[str]], Mapping[str, Value]],
    cache_seconds: int,
    timeout_seconds: float,
) -> dict[str, Value | UpstreamError]:
    """Return each key's value or error. `load` gets the keys that no other caller is loading."""
    deadline = time.monotonic() + timeout_seconds
    poll_interval_seconds = MIN_POLL_INTERVAL_SECONDS
    lock_seconds = math.ceil(timeout_seconds) + 1
    results: dict[str, Value | UpstreamError] = cache.get_many(keys)
    while missing_keys := [key for key in keys if key not in results]:
        if time.monotonic() >= deadline:
            return results | dict.fromkeys(missing_keys, UpstreamError("Timeout"))
        if locked_keys := [
            key for key in missing_keys if cache.add(f"{key}:lock", 1, lock_seconds)
        ]:
            results |= _load_locked(locked_keys, load, cache_seconds)
        else:
            time.sleep(poll_interval_seconds)
            poll_interval_seconds = min(2 * poll_interval_seconds, MAX_POLL_INTERVAL_SECONDS)
            results |= cache.get_many(missing_keys)
    return results


def get_or_load(
    key: str, load: Callable[[], Value], cache_seconds: int, timeout_seconds: float
) -> Value:
    """Return the key's value, or raise the `UpstreamError` of the caller that loaded it."""
    result = get_or_load_many([key], lambda _: {key: load()}, cache_seconds, timeout_seconds)[key]
    if isinstance(result, UpstreamError):
        raise result
    return result


def _load_locked(
    keys: list[str], load: Callable[[list[str]], Mapping[str, Value]], cache_seconds: int
) -> dict[str, Value | UpstreamError]:
    # The previous holder of a lock may have stored its value since this caller last looked.
    results: dict[str, Value | UpstreamError] = cache.get_many(keys)
    missing_keys = [key for key in keys if key not in results]
    try:
        loaded = dict(load(missing_keys)) if missing_keys else {}
        cache.set_many(loaded, cache_seconds)
        return results | loaded
    except UpstreamError as error:
        failures = dict.fromkeys(missing_keys, error)
        cache.set_many(failures, FAILURE_CACHE_SECONDS)
        return results | failures
    finally:
        for key in keys:
            cache.delete(f"{key}:lock")
