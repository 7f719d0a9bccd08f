from django.db.models import FloatField
from django.db.models.expressions import RawSQL
from geopy.distance import great_circle

from geocoding.types import Position

EARTH_RADIUS_KM = 6_371.0

# As nested ORM expressions, this formula takes longer to compile than the query takes to run.
HAVERSINE_SQL = """
    2 * %s * asin(sqrt(least(1,
        sin(radians(lat - %s) / 2) ^ 2
        + cos(radians(lat)) * cos(radians(%s)) * sin(radians(lon - %s) / 2) ^ 2
    )))
"""


def compute_distance_km(first: Position, second: Position) -> float:
    return float(great_circle(first, second, radius=EARTH_RADIUS_KM).km)


def build_distance_km_expression(origin: Position) -> RawSQL:
    """The haversine distance from `origin` to a row's `lat` and `lon` columns."""
    parameters = (EARTH_RADIUS_KM, origin.lat, origin.lat, origin.lon)
    return RawSQL(HAVERSINE_SQL, parameters, FloatField())
