from django.db.models import F, Func, Value
from django.db.models.expressions import Combinable
from django.db.models.functions import ASin, Cos, Least, Power, Radians, Sin, Sqrt
from geopy.distance import great_circle

from geocoding.types import Position

EARTH_RADIUS_KM = 6_371.0


def compute_distance_km(first: Position, second: Position) -> float:
    return float(great_circle(first, second, radius=EARTH_RADIUS_KM).km)


def build_distance_km_expression(origin: Position) -> Combinable:
    """The haversine distance from `origin` to a row's `lat` and `lon` columns."""
    lat_term = _build_haversine(F("lat") - origin.lat)
    lon_term = _build_haversine(F("lon") - origin.lon)
    lon_scale = Cos(Radians("lat")) * Cos(Radians(Value(origin.lat)))
    return ASin(Sqrt(Least(lat_term + lon_scale * lon_term, 1.0))) * (2 * EARTH_RADIUS_KM)


def _build_haversine(angle_deg: Combinable) -> Func:
    return Power(Sin(Radians(angle_deg) / 2.0), 2.0)
