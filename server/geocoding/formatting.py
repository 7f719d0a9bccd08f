"""Turns the parts of an address into the name and address that people would write."""

from dataclasses import dataclass
from enum import Enum, auto

from geocoding.text import normalize_text
from geocoding.types import Position, Precision, Result

# "10 Downing Street". Elsewhere the number follows the street: "Kaivokatu 2".
NUMBER_FIRST_COUNTRIES = {
    "AE", "AU", "CA", "DZ", "FR", "GB", "GG", "GH", "HK", "IE", "IM", "IN", "JE", "JM", "KE",
    "LK", "LU", "MA", "MC", "MT", "MY", "NG", "NZ", "PH", "PK", "PR", "SA", "SG", "SN", "TH",
    "TN", "US", "VN", "ZA",
}  # fmt: skip
# "London SW1A 2AA". Elsewhere the postcode precedes the town: "00100 Helsinki".
POSTCODE_LAST_COUNTRIES = {
    "AU", "BR", "CA", "GB", "GG", "ID", "IE", "IM", "IN", "JE", "JP", "KR", "MT", "NG", "NZ",
    "PK", "PR", "RU", "SG", "TH", "TW", "UA", "US", "VN", "ZA",
}  # fmt: skip
# "Paris, Texas 75460": town names repeat, so an address includes the state.
STATE_COUNTRIES = {"AU", "BR", "CA", "US"}


class FeatureKind(Enum):
    POINT = auto()  # A house, a landmark or a natural feature.
    STREET = auto()
    AREA = auto()  # A district, a town or anything larger.


@dataclass(frozen=True, kw_only=True)
class Feature:
    """A source's match, before formatting. An unknown part is an empty string."""

    kind: FeatureKind
    position: Position
    name: str = ""
    house_number: str = ""
    street: str = ""
    postcode: str = ""
    town: str = ""
    region: str = ""
    country: str = ""
    country_code: str = ""


def format_feature(feature: Feature) -> Result:
    street_line = _format_street_line(feature)
    name = feature.name or street_line or feature.town or feature.region or feature.country
    is_area = feature.kind is FeatureKind.AREA or not (feature.name or street_line)

    if is_area:
        parts = [feature.town, feature.region, feature.country]
    elif street_line and normalize_text(street_line) != normalize_text(name):
        parts = [street_line, _format_town_line(feature) or feature.country]
    else:
        parts = [_format_town_line(feature), feature.country]

    return Result(
        name=name,
        address=_join_distinct(parts, name),
        lat=round(feature.position.lat, 6),
        lon=round(feature.position.lon, 6),
        country_code=feature.country_code or None,
        precision=Precision.TOWN if is_area else Precision.ADDRESS,
    )


def _format_street_line(feature: Feature) -> str:
    if not feature.street:
        return ""
    if feature.country_code in NUMBER_FIRST_COUNTRIES:
        return f"{feature.house_number} {feature.street}".strip()
    return f"{feature.street} {feature.house_number}".strip()


def _format_town_line(feature: Feature) -> str:
    if not feature.town:
        return feature.region
    town = feature.town
    if feature.country_code in STATE_COUNTRIES and feature.region:
        town = f"{town}, {feature.region}"
    # A feature that spans several postcodes lists them all.
    postcode = "" if ";" in feature.postcode else feature.postcode
    if feature.country_code in POSTCODE_LAST_COUNTRIES:
        return f"{town} {postcode}".strip()
    return f"{postcode} {town}".strip()


def _join_distinct(parts: list[str], name: str) -> str:
    """Join the parts that repeat neither `name` nor an earlier part."""
    seen_texts = {"", normalize_text(name)}
    distinct_parts = []
    for part in parts:
        if (text := normalize_text(part)) not in seen_texts:
            seen_texts.add(text)
            distinct_parts.append(part)
    return ", ".join(distinct_parts)
