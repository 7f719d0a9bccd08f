from geopy.geocoders import Nominatim
from geopy.location import Location

from geocoding.formatting import Feature, FeatureKind
from geocoding.sources.base import (
    REQUESTED_RESULT_COUNT,
    Source,
    build_geopy_options,
    get_first_text,
)
from geocoding.types import Position

BIAS_RADIUS_DEG = 0.25
# Nominatim ranks places from continent (2) through street (26 and 27) to house (30).
STREET_RANKS = (26, 27)
AREA_CLASSES = {"boundary", "place"}


class NominatimSource(Source):
    name = "nominatim"
    url_setting = "NOMINATIM_URL"

    def __init__(self, url: str) -> None:
        self._client = Nominatim(**build_geopy_options(url))

    def search(
        self, text: str, bias: Position | None, language: str, timeout_seconds: float
    ) -> list[Feature]:
        locations = self._client.geocode(
            text,
            exactly_one=False,
            limit=REQUESTED_RESULT_COUNT,
            addressdetails=True,
            viewbox=_build_viewbox(bias) if bias else None,
            language=language,
            timeout=timeout_seconds,
        )
        return [_parse_location(location) for location in locations or []]

    def reverse(self, position: Position, language: str, timeout_seconds: float) -> list[Feature]:
        location = self._client.reverse(position, language=language, timeout=timeout_seconds)
        return [] if location is None else [_parse_location(location)]


def _build_viewbox(center: Position) -> list[Position]:
    return [
        Position(max(center.lat - BIAS_RADIUS_DEG, -90), max(center.lon - BIAS_RADIUS_DEG, -180)),
        Position(min(center.lat + BIAS_RADIUS_DEG, 90), min(center.lon + BIAS_RADIUS_DEG, 180)),
    ]


def _parse_location(location: Location) -> Feature:
    place = location.raw
    address = place["address"]
    # The `json` format calls it `class`, and `jsonv2` calls it `category`.
    place_class = get_first_text(place, "class", "category")
    kind = FeatureKind.POINT
    if place.get("place_rank") in STREET_RANKS:
        kind = FeatureKind.STREET
    elif place_class in AREA_CLASSES and "house_number" not in address:
        kind = FeatureKind.AREA
    return Feature(
        kind=kind,
        position=Position(location.latitude, location.longitude),
        # Older versions give the name only in the address, under the place's class or type.
        name=get_first_text(place, "name")
        or get_first_text(address, place_class, get_first_text(place, "type")),
        house_number=get_first_text(address, "house_number"),
        street=get_first_text(address, "road"),
        postcode=get_first_text(address, "postcode"),
        town=get_first_text(address, "city", "town", "village", "hamlet", "municipality"),
        region=get_first_text(address, "state", "province", "region", "county"),
        country=get_first_text(address, "country"),
        country_code=get_first_text(address, "country_code").upper(),
    )
