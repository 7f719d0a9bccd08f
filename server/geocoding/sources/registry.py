import functools
import re
from typing import Any

from django.conf import settings
from django.core import checks

from geocoding.sources.base import Source
from geocoding.sources.nominatim import NominatimSource
from geocoding.sources.photon import PhotonSource

# In the order in which they are asked.
SOURCE_CLASSES: list[type[Source]] = [PhotonSource, NominatimSource]

# geopy takes a scheme, a host and a path, and cannot send credentials or extra parameters.
URL_PATTERN = re.compile(r"https?://[^\s/@?#]+(/[^\s?#]*)?")


def get_source_url(source_class: type[Source]) -> str:
    return str(getattr(settings, source_class.url_setting)).strip()


def list_configured_sources() -> list[Source]:
    return [
        _create_source(index, url)
        for index, source_class in enumerate(SOURCE_CLASSES)
        if (url := get_source_url(source_class))
    ]


@functools.cache
def _create_source(class_index: int, url: str) -> Source:
    return SOURCE_CLASSES[class_index](url)


def check_source_urls(**kwargs: Any) -> list[checks.CheckMessage]:
    return [
        checks.Error(
            f"{source_class.url_setting} must be an http:// or https:// URL "
            "without credentials or a query.",
            id="geocoding.E001",
        )
        for source_class in SOURCE_CLASSES
        if (url := get_source_url(source_class)) and not URL_PATTERN.fullmatch(url)
    ]
