from typing import Any

WEATHER_THROTTLE_RATES: dict[str, str] = {}

WEATHER_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
