"""The cache backend: Redis, or this process's memory while Redis is unreachable."""

import functools
import logging
import time
from typing import Any

from django.core.cache import cache
from django.core.cache.backends.base import DEFAULT_TIMEOUT, BaseCache
from django.core.cache.backends.locmem import LocMemCache
from django.core.cache.backends.redis import RedisCache
from redis.backoff import NoBackoff
from redis.exceptions import RedisError
from redis.retry import Retry

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.5
REDIS_RETRY_INTERVAL_SECONDS = 5
FALLBACK_MAX_ENTRY_COUNT = 10_000


class _Failover:
    def __init__(self, location: str, key_prefix: str) -> None:
        redis_options = {
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "retry": Retry(NoBackoff(), retries=0),
            "max_connections": 1_000,
        }
        self.redis = RedisCache(location, {"KEY_PREFIX": key_prefix, "OPTIONS": redis_options})
        self.memory = LocMemCache(
            key_prefix, {"OPTIONS": {"MAX_ENTRIES": FALLBACK_MAX_ENTRY_COUNT}}
        )
        self.retry_time = 0.0

    def call(self, method_name: str, *args: Any) -> Any:
        if time.monotonic() >= self.retry_time:
            try:
                return getattr(self.redis, method_name)(*args)
            except RedisError as error:
                self.retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
                logger.warning("Redis failed with %s; caching in memory", type(error).__name__)
        return getattr(self.memory, method_name)(*args)


# Django creates a cache backend per thread or request. They all share one connection pool.
_get_failover = functools.cache(_Failover)


class FailoverRedisCache(BaseCache):
    """Never raises a Redis error, and after one it does not wait for Redis again for 5 s."""

    def __init__(self, location: str, params: dict[str, Any]) -> None:
        super().__init__(params)
        self._call = _get_failover(location, self.key_prefix).call

    def get(self, key: Any, default: Any = None, version: int | None = None) -> Any:
        return self._call("get", key, default, version)

    def get_many(self, keys: Any, version: int | None = None) -> dict[Any, Any]:
        return dict(self._call("get_many", list(keys), version))

    def set(
        self, key: Any, value: Any, timeout: Any = DEFAULT_TIMEOUT, version: int | None = None
    ) -> None:
        self._call("set", key, value, timeout, version)

    def set_many(
        self, data: dict[Any, Any], timeout: Any = DEFAULT_TIMEOUT, version: int | None = None
    ) -> list[Any]:
        return list(self._call("set_many", data, timeout, version))

    def add(
        self, key: Any, value: Any, timeout: Any = DEFAULT_TIMEOUT, version: int | None = None
    ) -> bool:
        return bool(self._call("add", key, value, timeout, version))

    def touch(self, key: Any, timeout: Any = DEFAULT_TIMEOUT, version: int | None = None) -> bool:
        return bool(self._call("touch", key, timeout, version))

    def incr(self, key: Any, delta: int = 1, version: int | None = None) -> int:
        return int(self._call("incr", key, delta, version))

    def delete(self, key: Any, version: int | None = None) -> bool:
        return bool(self._call("delete", key, version))


def increment_counter(key: str, timeout_seconds: int, amount: int = 1) -> int:
    """Atomically add `amount` to a counter that expires `timeout_seconds` after its creation."""
    while True:
        try:
            return cache.incr(key, amount)
        except ValueError:
            if cache.add(key, amount, timeout_seconds):
                return amount
