from django.conf import settings
from geopy.geocoders import Photon
from geopy.location import Location

from geocoding.formatting import Feature, FeatureKind
from geocoding.sources.base import (
    REQUESTED_RESULT_COUNT,
    Source,
    build_geopy_options,
    get_first_text,
)
from geocoding.types import Position

AREA_TYPES = {"locality", "district", "city", "county", "state", "country"}


class PhotonSource(Source):
    name = "photon"
    url_setting = "PHOTON_URL"

    def __init__(self, url: str) -> None:
        self._client = Photon(**build_geopy_options(url))

    def search(
        self, text: str, bias: Position | None, language: str, timeout_seconds: float
    ) -> list[Feature]:
        locations = self._client.geocode(
            text,
            exactly_one=False,
            limit=REQUESTED_RESULT_COUNT,
            location_bias=bias,
            language=_choose_language(language),
            timeout=timeout_seconds,
        )
        return [_parse_location(location) for location in locations or []]

    def reverse(self, position: Position, language: str, timeout_seconds: float) -> list[Feature]:
        location = self._client.reverse(
            position, language=_choose_language(language), timeout=timeout_seconds
        )
        return [] if location is None else [_parse_location(location)]


def _choose_language(language: str) -> str:
    return language if language in settings.PHOTON_LANGUAGES else "default"


def _parse_location(location: Location) -> Feature:
    properties = location.raw["properties"]
    kind = FeatureKind.POINT
    if properties.get("type") in AREA_TYPES:
        kind = FeatureKind.AREA
    elif properties.get("type") == "street":
        kind = FeatureKind.STREET
    return Feature(
        kind=kind,
        position=Position(location.latitude, location.longitude),
        name=get_first_text(properties, "name"),
        house_number=get_first_text(properties, "housenumber"),
        street=get_first_text(properties, "street"),
        postcode=get_first_text(properties, "postcode"),
        town=get_first_text(properties, "city"),
        region=get_first_text(properties, "state", "county"),
        country=get_first_text(properties, "country"),
        country_code=get_first_text(properties, "countrycode").upper(),
    )
