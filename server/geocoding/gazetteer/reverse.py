import math

from django.db.models import Case, F, FloatField, Q, When
from django.db.models.functions import Cast, Sqrt

from geocoding.distance import EARTH_RADIUS_KM, build_distance_km_expression
from geocoding.models import Town
from geocoding.types import Position

MAX_DISTANCE_KM = 50.0
# GeoNames has no outlines, so a town is taken to be a disc of this density.
PEOPLE_PER_KM2 = 4_000
MIN_POPULATION = 1_000


def find_nearest_town(position: Position) -> list[Town]:
    """Return the town whose disc holds `position` most centrally, else the nearest disc.

    The nearest centre alone would often be a suburb, as it is for the Eiffel Tower.
    """
    population = Cast("population", FloatField()) + float(MIN_POPULATION)
    towns = (
        Town.objects.filter(_build_bounding_box(position))
        .alias(
            distance_km=build_distance_km_expression(position),
            radius_km=Sqrt(population / (math.pi * PEOPLE_PER_KM2)),
        )
        .filter(distance_km__lte=MAX_DISTANCE_KM)
        .order_by(
            Case(
                When(distance_km__lte=F("radius_km"), then=F("distance_km") / F("radius_km")),
                default=F("distance_km") - F("radius_km") + 1.0,
            ),
            "-population",
        )
    )
    return list(towns[:1])


def _build_bounding_box(center: Position) -> Q:
    lat_span_deg = math.degrees(MAX_DISTANCE_KM / EARTH_RADIUS_KM)
    in_lat_range = Q(lat__range=(center.lat - lat_span_deg, center.lat + lat_span_deg))
    poleward_lat = min(abs(center.lat) + lat_span_deg, 90)
    lon_span_deg = lat_span_deg / math.cos(math.radians(poleward_lat))
    west, east = center.lon - lon_span_deg, center.lon + lon_span_deg
    if west < -180 or east > 180:
        # Few towns lie near the antimeridian or a pole, so the distance filter is enough there.
        return in_lat_range
    return in_lat_range & Q(lon__range=(west, east))
