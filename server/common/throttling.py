"""Fixed-window rate limits, counted in the cache. `settings.THROTTLE_RATES` holds the rates."""

import ipaddress
import math
import time
from collections.abc import Mapping
from typing import TYPE_CHECKING, Any

from django.conf import settings
from django.core.cache import cache
from django.core.exceptions import ImproperlyConfigured
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from common.cache import increment_counter

if TYPE_CHECKING:
    from rest_framework.views import APIView

PERIOD_SECONDS = {"sec": 1, "min": 60, "hour": 3_600, "day": 86_400}


def parse_rate(rate: str) -> tuple[int, int]:
    """Return the request count and the period in seconds of a rate such as "120/min"."""
    count, _, period = rate.strip().partition("/")
    if not count.isdecimal() or period not in PERIOD_SECONDS:
        raise ImproperlyConfigured(
            f"A throttle rate must be <count>/<{'|'.join(PERIOD_SECONDS)}>, received {rate!r}"
        )
    return int(count), PERIOD_SECONDS[period]


class RateLimit:
    """The limit of `scope` for one `subject`, such as a client id. The subject is stored hashed."""

    def __init__(self, scope: str, subject: str) -> None:
        self._max_count, self._period_seconds = parse_rate(settings.THROTTLE_RATES[scope])
        self._window_key = f"rate:{scope}:{_hash_text(subject)}"

    def consume(self) -> None:
        """Count one use, and raise `Throttled` if it exceeds the limit."""
        new_window_end = time.time() + self._period_seconds
        window_end = cache.get_or_set(self._window_key, new_window_end, self._period_seconds)
        count = increment_counter(f"{self._window_key}:{window_end}", self._period_seconds + 1)
        if count > self._max_count:
            raise Throttled(_get_seconds_until(window_end or new_window_end))

    def consume_once(self, value: str) -> None:
        """Like `consume`, but the same `value` counts once per period."""
        if cache.add(f"{self._window_key}:value:{_hash_text(value)}", True, self._period_seconds):
            self.consume()

    def check_remaining(self) -> None:
        """Raise `Throttled` if the limit is used up. Counts nothing."""
        window_end = cache.get(self._window_key)
        if window_end and cache.get(f"{self._window_key}:{window_end}", 0) >= self._max_count:
            raise Throttled(_get_seconds_until(window_end))


def _hash_text(text: str) -> str:
    # An unkeyed hash of an IP address or a code can be reversed by trying them all.
    return salted_hmac(__name__, text, algorithm="sha256").hexdigest()


def _get_seconds_until(timestamp: float) -> int:
    return max(1, math.ceil(timestamp - time.time()))


def get_request_client_id(request: Request) -> str:
    return _get_client_id(
        request.META.get("REMOTE_ADDR", ""), request.META.get("HTTP_X_FORWARDED_FOR", "")
    )


def get_websocket_client_id(scope: Mapping[str, Any]) -> str:
    peer_address = scope["client"][0] if scope.get("client") else ""
    values = [value for name, value in scope.get("headers", []) if name == b"x-forwarded-for"]
    return _get_client_id(peer_address, b",".join(values).decode("latin-1"))


def _get_client_id(peer_address: str, forwarded_for: str) -> str:
    # Each trusted proxy appends its peer. The entries before those are the client's own claims.
    hops = [*(hop.strip() for hop in forwarded_for.split(",") if hop.strip()), peer_address]
    proxy_count = settings.TRUSTED_PROXY_COUNT
    try:
        address = ipaddress.ip_address(hops[-1 - proxy_count])
    except (IndexError, ValueError):
        return peer_address
    if isinstance(address, ipaddress.IPv6Address):
        # One subscriber owns a whole /64.
        return str(address.ipv4_mapped or ipaddress.ip_network((address, 64), strict=False))
    return str(address)


class ClientRateThrottle(BaseThrottle):
    """Limits each client to the rate of the view's `throttle_scope`, which every view must set."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        scope = getattr(view, "throttle_scope", None)
        if scope is None:
            raise ImproperlyConfigured(f"{type(view).__name__} must set throttle_scope")
        RateLimit(scope, get_request_client_id(request)).consume()
        return True
