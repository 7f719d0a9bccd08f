from django.apps import AppConfig
from django.core import checks

from operations.upstreams import register_upstreams


class WeatherConfig(AppConfig):
    name = "weather"

    def ready(self) -> None:
        from weather.alerts import feeds
        from weather.checks import check_upstream_urls
        from weather.forecast import open_meteo

        register_upstreams(open_meteo.list_upstreams)
        register_upstreams(feeds.list_upstreams)
        checks.register(check_upstream_urls)
