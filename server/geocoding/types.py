from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple


class Position(NamedTuple):
    lat: float
    lon: float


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
