"""The state of each upstream. It is kept in the cache, so reporting needs no database."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from django.core.cache import cache
from django.utils import timezone

STATE_TIMEOUT_SECONDS = 30 * 24 * 60 * 60


class UpstreamKind(StrEnum):
    GEOCODER = "geocoder"
    FORECAST = "forecast"
    AIR_QUALITY = "airQuality"
    ALERT_FEED = "alertFeed"


@dataclass(frozen=True)
class Upstream:
    name: str
    kind: UpstreamKind
    is_configured: bool


@dataclass(frozen=True)
class UpstreamStatus(Upstream):
    last_success_at: datetime | None
    last_error_at: datetime | None
    last_error: str | None
    unmatched_alert_count: int | None


UpstreamProvider = Callable[[], Iterable[Upstream]]

_providers: list[UpstreamProvider] = []


def register_upstreams(provider: UpstreamProvider) -> None:
    """Add an app's upstreams to the operators' list. Call it from `AppConfig.ready`."""
    _providers.append(provider)


def record_success(name: str, unmatched_alert_count: int | None = None) -> None:
    state = (timezone.now(), unmatched_alert_count)
    cache.set(f"upstream:success:{name}", state, STATE_TIMEOUT_SECONDS)


def record_failure(name: str, reason: str) -> None:
    """`reason` is shown to operators, so it must hold no URL, search text or position."""
    cache.set(f"upstream:failure:{name}", (timezone.now(), reason), STATE_TIMEOUT_SECONDS)


def list_upstream_statuses() -> list[UpstreamStatus]:
    return [_get_status(upstream) for provider in _providers for upstream in provider()]


def _get_status(upstream: Upstream) -> UpstreamStatus:
    success_time, unmatched_count = cache.get(f"upstream:success:{upstream.name}", (None, None))
    error_time, reason = cache.get(f"upstream:failure:{upstream.name}", (None, None))
    return UpstreamStatus(
        name=upstream.name,
        kind=upstream.kind,
        is_configured=upstream.is_configured,
        last_success_at=success_time,
        last_error_at=error_time,
        last_error=reason,
        unmatched_alert_count=unmatched_count,
    )
