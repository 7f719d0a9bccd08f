from common.errors import ServiceUnavailableError
from geocoding.types import Answer, Position


def search_text(text: str, bias: Position | None, language: str) -> Answer:
    raise ServiceUnavailableError("No geocoding source is available.")


def reverse_geocode(position: Position, language: str) -> Answer:
    raise ServiceUnavailableError("No geocoding source is available.")
