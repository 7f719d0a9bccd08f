import time

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.urls import URLResolver, get_resolver
from rest_framework.exceptions import Throttled

from common.throttling import RateLimit, get_websocket_client_id, parse_rate


@pytest.fixture
def list_statuses(api_client, set_throttle_rate):
    """Send one invalid search per set of request attributes, at a limit of one a minute."""
    set_throttle_rate("geocode", "1/min")

    def send_requests(*attribute_sets):
        responses = [api_client.get("/geocode/search", **extra) for extra in attribute_sets]
        return [response.status_code for response in responses]

    return send_requests


def test_limits_each_client_separately(list_statuses):
    first, second = {"REMOTE_ADDR": "192.0.2.1"}, {"REMOTE_ADDR": "192.0.2.2"}

    assert list_statuses(first, first, second) == [400, 429, 400]


def test_throttled_response_says_when_to_retry(list_statuses, api_client):
    list_statuses({})

    response = api_client.get("/geocode/search")

    assert response.json()["code"] == "throttled"
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_forwarded_header_is_ignored_without_trusted_proxy(list_statuses):
    statuses = list_statuses(
        {"HTTP_X_FORWARDED_FOR": "192.0.2.1"}, {"HTTP_X_FORWARDED_FOR": "192.0.2.2"}
    )

    assert statuses == [400, 429]


def test_only_the_entry_of_trusted_proxy_identifies_client(list_statuses, settings):
    settings.TRUSTED_PROXY_COUNT = 1

    statuses = list_statuses(
        {"HTTP_X_FORWARDED_FOR": "198.51.100.1, 192.0.2.1"},
        {"HTTP_X_FORWARDED_FOR": "198.51.100.2, 192.0.2.1"},
        {"HTTP_X_FORWARDED_FOR": "192.0.2.2"},
    )

    assert statuses == [400, 429, 400]


def test_addresses_in_one_ipv6_subnet_share_limit(list_statuses):
    statuses = list_statuses({"REMOTE_ADDR": "2001:db8::1"}, {"REMOTE_ADDR": "2001:db8::2"})

    assert statuses == [400, 429]


def test_still_limits_while_redis_is_down(list_statuses, redis_outage):
    assert list_statuses({}, {}) == [400, 429]


def test_limit_resets_after_period(list_statuses, redis_outage, monkeypatch):
    list_statuses({}, {})
    later_time = time.time() + 61
    monkeypatch.setattr(time, "time", lambda: later_time)

    assert list_statuses({}) == [400]


def test_checking_remaining_uses_does_not_use_up_limit(set_throttle_rate):
    set_throttle_rate("lookup", "1/min")
    limit = RateLimit("lookup", "client")

    limit.check_remaining()

    limit.consume()
    with pytest.raises(Throttled):
        limit.check_remaining()


def test_websocket_client_is_identified_behind_trusted_proxy(settings):
    settings.TRUSTED_PROXY_COUNT = 1
    scope = {"client": ["127.0.0.1", 5], "headers": [(b"x-forwarded-for", b"forged, 192.0.2.1")]}

    assert get_websocket_client_id(scope) == "192.0.2.1"


def test_invalid_rate_is_named_in_error():
    with pytest.raises(ImproperlyConfigured, match="'10/week'"):
        parse_rate("10/week")


def test_every_route_has_a_throttle_rate(settings):
    resolvers = [entry for entry in get_resolver().url_patterns if isinstance(entry, URLResolver)]
    views = [route.callback.view_class for entry in resolvers for route in entry.url_patterns]

    assert [view for view in views if view.throttle_scope not in settings.THROTTLE_RATES] == []
