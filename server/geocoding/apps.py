from django.apps import AppConfig
from django.core import checks

from operations.upstreams import register_upstreams


class GeocodingConfig(AppConfig):
    name = "geocoding"

    def ready(self) -> None:
        from geocoding.chain import list_upstreams
        from geocoding.sources.registry import check_source_urls

        register_upstreams(list_upstreams)
        checks.register(check_source_urls)
