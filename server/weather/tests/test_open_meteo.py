from datetime import UTC, date, datetime

import pytest

from weather.forecast.open_meteo import parse_forecast
from weather.tests.open_meteo import NOON_TIMESTAMP, build_forecast_body


def test_hour_holds_the_precipitation_of_the_hour_that_it_starts():
    hour = parse_forecast(build_forecast_body()).hourly[0]

    assert hour.time == datetime(2027, 1, 15, 12, tzinfo=UTC)
    assert (hour.temp_c, hour.precip_mm, hour.precip_prob) == (3.0, 0.4, 40)


def test_null_values_stay_null():
    hourly = {"time": [NOON_TIMESTAMP, NOON_TIMESTAMP + 3600], "temperature_2m": [None, None]}
    body = build_forecast_body(hourly=hourly, current={"wind_speed_10m": None, "is_day": None})

    forecast = parse_forecast(body)

    assert forecast.hourly[0].temp_c is None
    assert set(vars(forecast.current).values()) == {None}


def test_wind_in_kilometres_per_hour_is_converted():
    body = build_forecast_body(
        current={"wind_speed_10m": 36}, current_units={"wind_speed_10m": "km/h"}
    )

    assert parse_forecast(body).current.wind_ms == pytest.approx(10)


def test_date_after_a_clock_change_uses_the_offset_of_the_response():
    # Helsinki leaves UTC+3 on 31 October 2027, and the response keeps that offset.
    midnight = datetime(2027, 10, 31, 21, tzinfo=UTC).timestamp()
    body = build_forecast_body(utc_offset_seconds=10_800, daily={"time": [midnight]})

    assert parse_forecast(body).daily[0].date == date(2027, 11, 1)


def test_unknown_weather_code_is_kept():
    assert parse_forecast(build_forecast_body(current={"weather_code": 97})).current.code == 97
