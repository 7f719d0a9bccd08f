"""Responses in the shape of Open-Meteo's."""

import time

import httpx

FORECAST_URL = "https://forecast.test/v1/forecast"
AIR_QUALITY_URL = "https://air.test/v1/air-quality"

NOON_TIMESTAMP = 1_800_014_400  # 2027-01-15T12:00Z


def build_forecast_body(**overrides):
    return {
        "utc_offset_seconds": 7200,
        "timezone": "Europe/Helsinki",
        "current_units": {"wind_speed_10m": "m/s"},
        "current": {
            "temperature_2m": 3.5,
            "apparent_temperature": 0.5,
            "relative_humidity_2m": 72,
            "pressure_msl": 1008.2,
            "wind_speed_10m": 6.0,
            "wind_direction_10m": 225,
            "weather_code": 2,
            "is_day": 1,
            "uv_index": 0.4,
        },
        "hourly": {
            "time": [NOON_TIMESTAMP, NOON_TIMESTAMP + 3600, NOON_TIMESTAMP + 7200],
            "temperature_2m": [3.0, 2.0, 1.0],
            "precipitation": [0.0, 0.4, 1.5],
            "precipitation_probability": [5, 40, 90],
            "weather_code": [2, 61, 63],
            "is_day": [1, 1, 0],
        },
        "daily": {
            "time": [NOON_TIMESTAMP - 14 * 3600],
            "temperature_2m_min": [-1.0],
            "temperature_2m_max": [4.0],
            "weather_code": [63],
            "precipitation_probability_max": [90],
        },
        **overrides,
    }


def answer_forecast(request):
    return httpx.Response(200, json=build_forecast_body())


def answer_air_quality(request):
    return httpx.Response(200, json={"current": {"european_aqi": 44, "us_aqi": 65}})


def list_positions(request):
    lats, lons = (request.url.params[name].split(",") for name in ("latitude", "longitude"))
    return [(float(lat), float(lon)) for lat, lon in zip(lats, lons, strict=True)]


def create_grid_answer(compute_value):
    """Answer a grid request with `compute_value(lat, lon)` for both variables at every hour."""

    def answer(request):
        past_count = int(request.url.params["past_hours"])
        offsets = range(-past_count, int(request.url.params["forecast_hours"]))
        times = [(int(time.time()) // 3600 + offset) * 3600 for offset in offsets]
        series = ([compute_value(*position)] * len(times) for position in list_positions(request))
        body = [
            {"hourly": {"time": times, "temperature_2m": values, "precipitation": values}}
            for values in series
        ]
        return httpx.Response(200, json=body)

    return answer
