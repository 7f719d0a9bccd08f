from geocoding.distance import compute_distance_km
from geocoding.text import normalize_text
from geocoding.types import Position, Precision, Result

# Sources list one town as a boundary and a centre, and one street or station once per part.
SAME_TOWN_DISTANCE_KM = 10.0
SAME_ADDRESS_DISTANCE_KM = 2.0
SAME_NAME_DISTANCE_KM = 0.05


def remove_duplicates(results: list[Result]) -> list[Result]:
    """Keep the first of the results that a user could not tell apart."""
    distinct_results: list[Result] = []
    for result in results:
        if not any(_is_duplicate(result, earlier) for earlier in distinct_results):
            distinct_results.append(result)
    return distinct_results


def _is_duplicate(first: Result, second: Result) -> bool:
    if normalize_text(first.name) != normalize_text(second.name):
        return False
    distance_km = compute_distance_km(
        Position(first.lat, first.lon), Position(second.lat, second.lon)
    )
    if first.address != second.address:
        return distance_km <= SAME_NAME_DISTANCE_KM
    is_town = first.precision is Precision.TOWN
    return distance_km <= (SAME_TOWN_DISTANCE_KM if is_town else SAME_ADDRESS_DISTANCE_KM)
