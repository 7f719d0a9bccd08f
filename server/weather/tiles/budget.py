"""Limits the upstream calls of the tiles, so that the forecast keeps the rest of the quota."""

import time

from django.conf import settings

from common.cache import increment_counter
from operations.upstreams import record_failure
from weather.forecast.open_meteo import FORECAST_GRID
from weather.http import UpstreamError

PERIOD_SECONDS_BY_SETTING = {
    "TILE_POINTS_PER_MINUTE": 60,
    "TILE_POINTS_PER_HOUR": 60 * 60,
    "TILE_POINTS_PER_DAY": 24 * 60 * 60,
}


def spend_budget(point_count: int) -> None:
    """Count `point_count` upstream calls, or count none and raise `UpstreamError`."""
    spent_counters = []
    for setting_name, period_seconds in PERIOD_SECONDS_BY_SETTING.items():
        key = f"weather:tile-budget:{period_seconds}:{int(time.time() // period_seconds)}"
        spent_counters.append((key, period_seconds))
        limit = getattr(settings, setting_name)
        if increment_counter(key, period_seconds, point_count) > limit:
            for spent_key, timeout_seconds in spent_counters:
                increment_counter(spent_key, timeout_seconds, -point_count)
            reason = f"{setting_name} ({limit}) is used up"
            record_failure(FORECAST_GRID.name, reason)
            raise UpstreamError(reason)
