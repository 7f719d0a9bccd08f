"""Alert areas. A shape that crosses the antimeridian has longitudes beyond ±180°."""

from collections.abc import Iterable
from typing import Any

import numpy as np
import shapely
from django.db.models import Q
from geopy.distance import great_circle
from shapely.geometry.base import BaseGeometry

from geocoding.types import Position
from weather.models import ShapeFields

CIRCLE_VERTEX_COUNT = 72
# A position is rounded to 0.01°, so the user can be this far from it on each axis.
ROUNDING_ERROR_DEG = 0.005
LONGITUDE_SHIFTS_DEG = (0, -360, 360)


def parse_polygon(text: str) -> BaseGeometry:
    """Parse CAP's whitespace-separated `lat,lon` pairs."""
    return _build_polygon(_parse_position(pair) for pair in text.split())


def parse_circle(text: str) -> BaseGeometry:
    """Parse CAP's `lat,lon radius`, with the radius in km."""
    center_text, radius_text = text.split()
    center, radius_km = _parse_position(center_text), float(radius_text)
    if not 0 <= radius_km < 10_000:
        raise ValueError(f"A circle's radius must be from 0 to 10000 km, received {radius_km}")
    bearings_deg = np.linspace(0, 360, CIRCLE_VERTEX_COUNT, endpoint=False)
    points = (great_circle(radius_km).destination(center, bearing) for bearing in bearings_deg)
    return _build_polygon(Position(point.latitude, point.longitude) for point in points)


def _parse_position(text: str) -> Position:
    lat, lon = map(float, text.split(","))
    if not (abs(lat) <= 90 and abs(lon) <= 360):
        raise ValueError(f"Expected lat,lon in degrees, received {text!r}")
    return Position(lat, lon)


def _build_polygon(vertices: Iterable[Position]) -> BaseGeometry:
    lats, lons = zip(*vertices, strict=True)
    # An edge from -180 to 180 spans the world. Any other edge takes the shorter way round.
    is_worldwide = bool(np.any(np.abs(np.diff(lons)) == 360))
    continuous_lons = lons if is_worldwide else np.unwrap(lons, period=360)
    return shapely.make_valid(shapely.Polygon(zip(continuous_lons, lats, strict=True)))


def build_shape_fields(shape: BaseGeometry | None) -> dict[str, Any]:
    """Return the values of a model's `ShapeFields`."""
    if shape is None:
        return {}
    west, south, east, north = shape.bounds
    return {"shape": shape.wkb, "west": west, "south": south, "east": east, "north": north}


def build_bounds_filter(position: Position) -> Q:
    """Select the rows whose bounds reach the rounded `position`."""
    bounds_filter = Q()
    for box in _list_boxes(position):
        west, south, east, north = box.bounds
        bounds_filter |= Q(west__lte=east, east__gte=west, south__lte=north, north__gte=south)
    return bounds_filter


def covers_position(row: ShapeFields, position: Position) -> bool:
    """Return whether the shape reaches any point that rounds to `position`."""
    if row.shape is None:
        return False
    return bool(shapely.intersects(shapely.from_wkb(bytes(row.shape)), _list_boxes(position)).any())


def _list_boxes(position: Position) -> list[BaseGeometry]:
    return [
        shapely.Point(position.lon + shift, position.lat).buffer(
            ROUNDING_ERROR_DEG, cap_style="square"
        )
        for shift in LONGITUDE_SHIFTS_DEG
    ]


def build_zone_key(scheme: str, code: str) -> str:
    return f"{scheme.strip()}:{code.strip()}".upper()
