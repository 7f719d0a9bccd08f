from typing import Any

from django.conf import global_settings

from config.settings.environment import BASE_DIR, env, read_country_codes

# Base URLs of servers that speak the Open-Meteo protocol.
FORECAST_URL: str = env.str("FORECAST_URL", default="")
AIR_QUALITY_URL: str = env.str("AIR_QUALITY_URL", default="")
FORECAST_API_KEY: str = env.str("FORECAST_API_KEY", default="")
FORECAST_CACHE_SECONDS: int = env.int("FORECAST_CACHE_SECONDS", default=15 * 60)
# Both run at the same time, within the app's 8 s.
FORECAST_TIMEOUT_SECONDS = 5.0
AIR_QUALITY_TIMEOUT_SECONDS = 3.0
WEATHER_BLOCKED_COUNTRIES = read_country_codes("WEATHER_BLOCKED_COUNTRIES")

# Entries such as "FI=https://…" or "US+PR=https://…": the countries that a CAP feed covers.
ALERT_FEED_URLS: list[str] = env.list("ALERT_FEED_URLS", default=[])
# The hosts that a feed may link or redirect to, besides its own.
ALERT_LINK_HOSTS: list[str] = env.list("ALERT_LINK_HOSTS", default=[])
ALERT_POLL_SECONDS: int = env.int("ALERT_POLL_SECONDS", default=120)
ALERT_CACHE_SECONDS: int = env.int("ALERT_CACHE_SECONDS", default=30)

# Each grid point counts as one upstream call. Open-Meteo's free API allows 600 a minute, 5,000 an
# hour and 10,000 a day, and the forecast needs what the tiles leave.
TILE_POINTS_PER_MINUTE: int = env.int("TILE_POINTS_PER_MINUTE", default=450)
TILE_POINTS_PER_HOUR: int = env.int("TILE_POINTS_PER_HOUR", default=3_000)
TILE_POINTS_PER_DAY: int = env.int("TILE_POINTS_PER_DAY", default=6_000)

if _tile_bucket := env.str("TILE_BUCKET", default=""):
    # boto3 reads the credentials, the region and AWS_ENDPOINT_URL from the environment.
    _tile_storage = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {"bucket_name": _tile_bucket, "location": "weather-tiles"},
    }
else:
    _tile_storage = {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {
            "location": env.str("TILE_DIRECTORY", default=str(BASE_DIR / "var" / "weather-tiles")),
            "allow_overwrite": True,
        },
    }

STORAGES = {**global_settings.STORAGES, "weather_tiles": _tile_storage}

WEATHER_THROTTLE_RATES = {"weather": "60/min", "weather_tiles": "600/min"}

WEATHER_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "poll-alert-feeds": {
        "task": "weather.tasks.poll_alert_feeds",
        "schedule": ALERT_POLL_SECONDS,
        "options": {"expires": ALERT_POLL_SECONDS},
    },
    "prune-alerts": {"task": "weather.tasks.prune_alerts", "schedule": 60 * 60},
    "prune-tiles": {"task": "weather.tasks.prune_tiles", "schedule": 60 * 60},
}
