import ssl
from abc import ABC, abstractmethod
from collections.abc import Mapping
from typing import Any, ClassVar
from urllib.parse import urlsplit

from geopy.adapters import URLLibAdapter

from geocoding.formatting import Feature
from geocoding.types import Position

# More than a response holds, because some are duplicates.
REQUESTED_RESULT_COUNT = 15


class Source(ABC):
    """A street-level geocoder. Its methods raise on any failure, and give [] for no match."""

    name: ClassVar[str]
    url_setting: ClassVar[str]
    attribution = "© OpenStreetMap contributors"

    @abstractmethod
    def __init__(self, url: str) -> None: ...

    @abstractmethod
    def search(
        self, text: str, bias: Position | None, language: str, timeout_seconds: float
    ) -> list[Feature]: ...

    @abstractmethod
    def reverse(
        self, position: Position, language: str, timeout_seconds: float
    ) -> list[Feature]: ...


def build_geopy_options(url: str) -> dict[str, Any]:
    parts = urlsplit(url)
    return {
        "scheme": parts.scheme,
        "domain": f"{parts.netloc}{parts.path.rstrip('/')}",
        "user_agent": "Trigpoint/1.0",
        # geopy's default adapter repeats a request that timed out, which triples the wait.
        "adapter_factory": URLLibAdapter,
        # Without a context, urllib loads the certificate store again for every connection.
        "ssl_context": ssl.create_default_context(),
    }


def get_first_text(properties: Mapping[str, Any], *keys: str) -> str:
    """Return the first value of `keys` that is neither absent, null nor empty."""
    return next((str(properties[key]).strip() for key in keys if properties.get(key)), "")
