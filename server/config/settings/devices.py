from typing import Any

DEVICES_THROTTLE_RATES: dict[str, str] = {}

DEVICES_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
