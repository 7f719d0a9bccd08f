from typing import Any

from django.conf import settings
from django.core import checks

from geocoding.sources.registry import URL_PATTERN
from weather.alerts.feeds import FEED_PATTERN
from weather.forecast.open_meteo import AIR_QUALITY, FORECAST


def check_upstream_urls(**kwargs: Any) -> list[checks.CheckMessage]:
    errors: list[checks.CheckMessage] = []
    for endpoint in (FORECAST, AIR_QUALITY):
        url = endpoint.get_base_url()
        if url and (not URL_PATTERN.fullmatch(url) or url.endswith(endpoint.path)):
            message = (
                f"{endpoint.url_setting} must be an http:// or https:// base URL "
                f"without {endpoint.path}, credentials or a query."
            )
            errors.append(checks.Error(message, id="weather.E001"))
    for number, entry in enumerate(settings.ALERT_FEED_URLS, start=1):
        if not FEED_PATTERN.fullmatch(entry.strip()):
            message = (
                f"Entry {number} of ALERT_FEED_URLS must be <countries>=<URL>, such as "
                "US+PR=https://example.org/alerts.atom. Write a comma in the URL as %2C."
            )
            errors.append(checks.Error(message, id="weather.E002"))
    return errors
