import socket
import uuid

import pytest
import redis
from django.conf import settings as django_settings
from rest_framework.test import APIClient

REDIS_URL = django_settings.REDIS_URL


@pytest.fixture(autouse=True)
def isolate_settings(settings):
    """Give each test its own Redis keys, so that runs can share a Redis database."""
    key_prefix = f"trigpoint-test-{uuid.uuid4().hex}"
    channel_layer = settings.CHANNEL_LAYERS["default"]
    settings.CACHES = {"default": {**settings.CACHES["default"], "KEY_PREFIX": key_prefix}}
    settings.CHANNEL_LAYERS = {
        "default": {**channel_layer, "CONFIG": {**channel_layer["CONFIG"], "prefix": key_prefix}}
    }
    settings.CELERY_TASK_ALWAYS_EAGER = True
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
    settings.SECURE_SSL_REDIRECT = False
    yield
    with redis.Redis.from_url(REDIS_URL) as client:
        for key in client.scan_iter(f"{key_prefix}*", count=1_000):
            client.delete(key)


@pytest.fixture
def api_client():
    return APIClient()


@pytest.fixture
def set_throttle_rate(settings):
    def set_rate(scope, rate):
        settings.THROTTLE_RATES = {**settings.THROTTLE_RATES, scope: rate}

    return set_rate


@pytest.fixture
def refusing_port():
    """A loopback port that is reserved for the test and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def redis_outage(settings, isolate_settings, refusing_port):
    """Point the cache and the channel layer at a Redis address that refuses connections."""
    url = f"redis://127.0.0.1:{refusing_port}/0"
    channel_layer = settings.CHANNEL_LAYERS["default"]
    settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": url}}
    settings.CHANNEL_LAYERS = {
        "default": {**channel_layer, "CONFIG": {**channel_layer["CONFIG"], "hosts": [url]}}
    }
