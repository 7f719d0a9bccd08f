"""Joins the forecast, the air quality, the town and the alerts of one position."""

import logging
import time
from concurrent.futures import Future, ThreadPoolExecutor
from dataclasses import dataclass
from typing import Any

from django.conf import settings
from django.db import Error as DatabaseError
from django.db import connection

from common.errors import CountryRefusedError, ServiceUnavailableError
from geocoding.gazetteer.reverse import find_nearest_town
from geocoding.types import Position
from weather.alerts.lookup import find_alerts, get_alert_status
from weather.alerts.types import Alert, AlertStatus
from weather.forecast.cached import get_air_quality, get_forecast, get_last_forecast
from weather.forecast.open_meteo import AIR_QUALITY_ATTRIBUTION, FORECAST_ATTRIBUTION
from weather.forecast.types import AqiScale, Attribution, Forecast
from weather.http import UpstreamError, UpstreamRefusedError
from weather.serializers import WeatherSerializer
from weather.single_flight import get_or_load

logger = logging.getLogger(__name__)

TOWN_ATTRIBUTION = Attribution("Towns: GeoNames", "https://www.geonames.org/")
LOCAL_REPORT_TIMEOUT_SECONDS = 4.0
BODY_TIMEOUT_MARGIN_SECONDS = 1.5
MAX_BODY_CACHE_SECONDS = 5


@dataclass(frozen=True)
class LocalReport:
    """The part of the answer that comes from the database."""

    town_name: str | None
    alerts: list[Alert]
    alert_status: AlertStatus


def get_weather_body(position: Position, language: str, country_code: str | None) -> dict[str, Any]:
    """Return the response body, which simultaneous requests build and serialize once."""
    try:
        return get_or_load(
            f"weather:body:{position.lat}:{position.lon}:{language}:{country_code}",
            lambda: dict(WeatherSerializer(_build_report(position, language, country_code)).data),
            min(MAX_BODY_CACHE_SECONDS, settings.ALERT_CACHE_SECONDS),
            settings.FORECAST_TIMEOUT_SECONDS + BODY_TIMEOUT_MARGIN_SECONDS,
        )
    except UpstreamRefusedError as error:
        raise CountryRefusedError from error
    except UpstreamError as error:
        raise ServiceUnavailableError("The forecast source is unavailable.") from error


def _build_report(position: Position, language: str, country_code: str | None) -> dict[str, Any]:
    start_time = time.monotonic()
    executor = ThreadPoolExecutor(max_workers=2)
    forecast_future = executor.submit(get_forecast, position)
    air_quality_future = executor.submit(get_air_quality, position)
    executor.shutdown(wait=False)

    local_report = get_local_report(position, language, country_code)
    forecast = _wait_for_forecast(
        forecast_future, position, start_time + settings.FORECAST_TIMEOUT_SECONDS
    )
    aqi_scale = AqiScale.EUROPEAN if forecast.time_zone.startswith("Europe/") else AqiScale.US
    try:
        deadline = start_time + settings.AIR_QUALITY_TIMEOUT_SECONDS
        aqi = air_quality_future.result(deadline - time.monotonic())[aqi_scale]
    except (UpstreamError, TimeoutError):
        aqi = None

    attributions = [FORECAST_ATTRIBUTION]
    if aqi is not None:
        attributions.append(AIR_QUALITY_ATTRIBUTION)
    if local_report.town_name is not None:
        attributions.append(TOWN_ATTRIBUTION)
    return {
        **position._asdict(),
        **vars(forecast),
        **vars(local_report),
        "aqi": aqi,
        "aqi_scale": aqi_scale,
        "attributions": attributions,
    }


def get_local_report(position: Position, language: str, country_code: str | None) -> LocalReport:
    """A database outage gives the status `failing`, so that the forecast is still served."""
    try:
        return get_or_load(
            f"weather:local:{position.lat}:{position.lon}:{language}:{country_code}",
            lambda: _load_local_report(position, language, country_code),
            settings.ALERT_CACHE_SECONDS,
            LOCAL_REPORT_TIMEOUT_SECONDS,
        )
    except UpstreamError:
        return LocalReport(town_name=None, alerts=[], alert_status=AlertStatus.FAILING)


def _load_local_report(position: Position, language: str, country_code: str | None) -> LocalReport:
    try:
        town = next(iter(find_nearest_town(position)), None)
        # Near a border the two countries can differ, and either may be the right one.
        country_codes = {code for code in (country_code, town and town.country_code) if code}
        return LocalReport(
            town_name=town.name if town else None,
            alerts=find_alerts(position, language),
            alert_status=get_alert_status(country_codes),
        )
    except DatabaseError as error:
        logger.error("The alert lookup failed with %s", type(error).__name__)
        raise UpstreamError("The database is unavailable") from error
    finally:
        # Return the connection to the pool before the request waits for the forecast.
        if not connection.in_atomic_block:
            connection.close()


def _wait_for_forecast(future: Future[Forecast], position: Position, deadline: float) -> Forecast:
    try:
        return future.result(deadline - time.monotonic())
    except UpstreamRefusedError:
        raise
    except (UpstreamError, TimeoutError) as error:
        if last_forecast := get_last_forecast(position):
            return last_forecast
        raise UpstreamError("No forecast is available") from error
