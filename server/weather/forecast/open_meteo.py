"""The client of the Open-Meteo protocol."""

import itertools
import json
import logging
import math
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, TypeVar

import httpx
from django.conf import settings
from django.utils import timezone

from geocoding.types import Position
from operations.upstreams import Upstream, UpstreamKind, record_failure, record_success
from weather.forecast.types import (
    AirQuality,
    AqiScale,
    Attribution,
    CurrentConditions,
    Forecast,
    ForecastDay,
    ForecastHour,
)
from weather.http import UpstreamError, download, get_host

logger = logging.getLogger(__name__)

Parsed = TypeVar("Parsed")

FORECAST_ATTRIBUTION = Attribution(
    "Weather data by Open-Meteo.com (CC BY 4.0)", "https://open-meteo.com/"
)
AIR_QUALITY_ATTRIBUTION = Attribution(
    "Air quality: Copernicus CAMS", "https://atmosphere.copernicus.eu/"
)

FORECAST_PARAMETERS = {
    "timezone": "auto",
    "timeformat": "unixtime",
    "wind_speed_unit": "ms",
    "forecast_days": "7",
    "forecast_hours": "73",
    "current": "temperature_2m,apparent_temperature,relative_humidity_2m,pressure_msl,"
    "wind_speed_10m,wind_direction_10m,weather_code,is_day,uv_index",
    "hourly": "temperature_2m,precipitation,precipitation_probability,weather_code,is_day",
    "daily": "temperature_2m_min,temperature_2m_max,weather_code,precipitation_probability_max",
}

MS_PER_WIND_UNIT = {"m/s": 1.0, "km/h": 1 / 3.6, "mp/h": 0.44704, "kn": 1852 / 3600}


@dataclass(frozen=True)
class Endpoint:
    name: str
    kind: UpstreamKind
    url_setting: str
    path: str

    def get_base_url(self) -> str:
        return str(getattr(settings, self.url_setting)).strip().rstrip("/")


FORECAST = Endpoint("forecast", UpstreamKind.FORECAST, "FORECAST_URL", "/v1/forecast")
FORECAST_GRID = Endpoint("forecast-grid", UpstreamKind.FORECAST, "FORECAST_URL", "/v1/forecast")
AIR_QUALITY = Endpoint(
    "air-quality", UpstreamKind.AIR_QUALITY, "AIR_QUALITY_URL", "/v1/air-quality"
)


def list_upstreams() -> list[Upstream]:
    return [
        Upstream(endpoint.name, endpoint.kind, bool(endpoint.get_base_url()))
        for endpoint in (FORECAST, FORECAST_GRID, AIR_QUALITY)
    ]


def fetch_forecast(position: Position, timeout_seconds: float) -> Forecast:
    return _fetch(FORECAST, [position], FORECAST_PARAMETERS, parse_forecast, timeout_seconds)


def fetch_air_quality(position: Position, timeout_seconds: float) -> AirQuality:
    parameters = {"current": "european_aqi,us_aqi"}
    return _fetch(AIR_QUALITY, [position], parameters, parse_air_quality, timeout_seconds)


def fetch_grid_hours(
    positions: Sequence[Position], hour_count: int, timeout_seconds: float
) -> list[list[ForecastHour]]:
    """Return each position's previous hour and `hour_count` hours from the current one."""

    def parse_grid(body: Any) -> list[list[ForecastHour]]:
        return [_parse_hours(item["hourly"]) for item, _ in zip(body, positions, strict=True)]

    parameters = {
        "timeformat": "unixtime",
        "hourly": "temperature_2m,precipitation",
        "past_hours": "1",
        "forecast_hours": str(hour_count + 1),
        # The default moves a coastal point to a land cell, which distorts a regular grid.
        "cell_selection": "nearest",
    }
    return _fetch(FORECAST_GRID, positions, parameters, parse_grid, timeout_seconds)


def _fetch(
    endpoint: Endpoint,
    positions: Sequence[Position],
    parameters: dict[str, str],
    parse: Callable[[Any], Parsed],
    timeout_seconds: float,
) -> Parsed:
    if not endpoint.get_base_url():
        raise UpstreamError(f"{endpoint.url_setting} is not set")
    query = {
        "latitude": ",".join(f"{position.lat:g}" for position in positions),
        "longitude": ",".join(f"{position.lon:g}" for position in positions),
        **parameters,
    }
    if settings.FORECAST_API_KEY:
        query["apikey"] = settings.FORECAST_API_KEY
    url = httpx.URL(endpoint.get_base_url() + endpoint.path, params=query)
    try:
        parsed = _parse_body(download(url, [get_host(url)], timeout_seconds), parse)
    except UpstreamError as error:
        logger.warning("Upstream %s failed: %s", endpoint.name, error)
        record_failure(endpoint.name, str(error))
        raise
    record_success(endpoint.name)
    return parsed


def _parse_body(body: bytes, parse: Callable[[Any], Parsed]) -> Parsed:
    # The body is streamed, so a late upstream failure arrives as broken JSON with status 200.
    try:
        return parse(json.loads(body))
    except (ValueError, LookupError, TypeError, AttributeError, OverflowError) as error:
        raise UpstreamError(f"Malformed response ({type(error).__name__})") from error


def parse_forecast(body: Any) -> Forecast:
    current = body["current"]
    utc_offset_s = int(body["utc_offset_seconds"])
    wind_speed = _read_number(current, "wind_speed_10m")
    if wind_speed is not None:
        wind_speed *= MS_PER_WIND_UNIT[body["current_units"]["wind_speed_10m"]]
    return Forecast(
        fetched_at=timezone.now().replace(microsecond=0),
        time_zone=str(body["timezone"]),
        utc_offset_s=utc_offset_s,
        current=CurrentConditions(
            temp_c=_read_number(current, "temperature_2m"),
            feels_c=_read_number(current, "apparent_temperature"),
            humidity=_read_number(current, "relative_humidity_2m"),
            pressure_hpa=_read_number(current, "pressure_msl"),
            wind_ms=wind_speed,
            wind_deg=_read_number(current, "wind_direction_10m"),
            code=_read_number(current, "weather_code"),
            is_day=_read_flag(current, "is_day"),
        ),
        hourly=_parse_hours(body["hourly"]),
        daily=[_parse_day(row, utc_offset_s) for row in _list_rows(body["daily"])],
        uv=_read_number(current, "uv_index"),
    )


def parse_air_quality(body: Any) -> AirQuality:
    return {scale: _read_number(body["current"], f"{scale}_aqi") for scale in AqiScale}


def _parse_hours(series: Any) -> list[ForecastHour]:
    rows = _list_rows(series)
    # Open-Meteo's precipitation is for the hour before its time, so each hour takes the next row's.
    return [
        ForecastHour(
            time=datetime.fromtimestamp(row["time"], UTC),
            temp_c=_read_number(row, "temperature_2m"),
            precip_mm=_read_number(next_row, "precipitation"),
            precip_prob=_read_number(next_row, "precipitation_probability"),
            code=_read_number(row, "weather_code"),
            is_day=_read_flag(row, "is_day"),
        )
        for row, next_row in itertools.pairwise(rows)
    ]


def _parse_day(row: dict[str, Any], utc_offset_s: int) -> ForecastDay:
    return ForecastDay(
        # One offset covers the whole response. The zone's rules could give the previous date.
        date=datetime.fromtimestamp(row["time"] + utc_offset_s, UTC).date(),
        min_c=_read_number(row, "temperature_2m_min"),
        max_c=_read_number(row, "temperature_2m_max"),
        code=_read_number(row, "weather_code"),
        precip_prob=_read_number(row, "precipitation_probability_max"),
    )


def _list_rows(series: dict[str, list[Any]]) -> list[dict[str, Any]]:
    """Convert parallel arrays to one dictionary per time."""
    return [dict(zip(series, row, strict=True)) for row in zip(*series.values(), strict=True)]


def _read_number(row: dict[str, Any], name: str) -> float | None:
    value = row.get(name)
    return float(value) if value is not None and math.isfinite(value) else None


def _read_flag(row: dict[str, Any], name: str) -> bool | None:
    value = _read_number(row, name)
    return None if value is None else bool(value)
