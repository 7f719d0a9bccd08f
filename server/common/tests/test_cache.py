import socket
from concurrent.futures import ThreadPoolExecutor

from django.core.cache import cache

from common.cache import increment_counter


def test_stores_values_in_memory_while_redis_is_down(redis_outage):
    cache.set("key", "value")

    assert cache.get("key") == "value"


def test_unresponsive_redis_is_tried_only_once(settings, caplog):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        url = f"redis://127.0.0.1:{silent_server.getsockname()[1]}"
        settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": url}}

        cache.get("first")
        cache.get("second")

    assert caplog.messages == ["Redis failed with TimeoutError; caching in memory"]


def test_counter_loses_no_concurrent_increment():
    with ThreadPoolExecutor(8) as executor:
        counts = executor.map(lambda _: increment_counter("counter", 60), range(100))

    assert sorted(counts) == list(range(1, 101))
