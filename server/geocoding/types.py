from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple


class Position(NamedTuple):
    lat: float
    lon: float


def round_position(position: Position, decimal_count: int) -> Position:
    """Adding 0 turns -0 into 0, so that both share a cache key."""
    return Position(*(round(degrees, decimal_count) + 0 for degrees in position))


class Precision(StrEnum):
    ADDRESS = "address"
    TOWN = "town"


@dataclass(frozen=True)
class Result:
    name: str
    address: str
    lat: float
    lon: float
    country_code: str | None
    precision: Precision


@dataclass(frozen=True)
class Answer:
    results: list[Result]
    precision: Precision
    attribution: str
    is_degraded: bool = False

    @property
    def country_code(self) -> str | None:
        return self.results[0].country_code if self.results else None
