"""The forecast and the air quality of a rounded position, shared by everyone there."""

from django.conf import settings
from django.core.cache import cache

from geocoding.types import Position
from weather.forecast.open_meteo import fetch_air_quality, fetch_forecast
from weather.forecast.types import AirQuality, Forecast
from weather.single_flight import get_or_load

LAST_FORECAST_CACHE_SECONDS = 24 * 60 * 60


def get_forecast(position: Position) -> Forecast:
    timeout_seconds = settings.FORECAST_TIMEOUT_SECONDS

    def load_forecast() -> Forecast:
        forecast = fetch_forecast(position, timeout_seconds)
        cache.set(_build_key("last-forecast", position), forecast, LAST_FORECAST_CACHE_SECONDS)
        return forecast

    key = _build_key("forecast", position)
    return get_or_load(key, load_forecast, settings.FORECAST_CACHE_SECONDS, timeout_seconds)


def get_last_forecast(position: Position) -> Forecast | None:
    """Return the latest forecast of the past day, without asking the upstream."""
    forecast: Forecast | None = cache.get(_build_key("last-forecast", position))
    return forecast


def get_air_quality(position: Position) -> AirQuality:
    timeout_seconds = settings.AIR_QUALITY_TIMEOUT_SECONDS
    return get_or_load(
        _build_key("air-quality", position),
        lambda: fetch_air_quality(position, timeout_seconds),
        settings.FORECAST_CACHE_SECONDS,
        timeout_seconds,
    )


def _build_key(name: str, position: Position) -> str:
    return f"weather:{name}:{position.lat}:{position.lon}"
