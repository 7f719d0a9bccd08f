"""Settings come from the environment, and every default is safe for production."""

from config.settings.base import *  # noqa: F403
from config.settings.devices import *  # noqa: F403
from config.settings.devices import DEVICES_BEAT_SCHEDULE, DEVICES_THROTTLE_RATES
from config.settings.environment import env
from config.settings.geocoding import *  # noqa: F403
from config.settings.geocoding import GEOCODING_THROTTLE_RATES
from config.settings.operations import *  # noqa: F403
from config.settings.operations import OPERATIONS_THROTTLE_RATES
from config.settings.weather import *  # noqa: F403
from config.settings.weather import WEATHER_BEAT_SCHEDULE, WEATHER_THROTTLE_RATES

THROTTLE_RATES: dict[str, str] = {
    **GEOCODING_THROTTLE_RATES,
    **WEATHER_THROTTLE_RATES,
    **DEVICES_THROTTLE_RATES,
    **OPERATIONS_THROTTLE_RATES,
    **env.dict("THROTTLE_RATES", default={}),
}

CELERY_BEAT_SCHEDULE = {**WEATHER_BEAT_SCHEDULE, **DEVICES_BEAT_SCHEDULE}
