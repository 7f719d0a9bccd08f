from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple

from weather.forecast.types import ForecastHour


class LegendStop(NamedTuple):
    value: float
    color: str


@dataclass(frozen=True)
class Layer:
    id: str
    read_value: Callable[[ForecastHour], float | None]
    legend: list[LegendStop]
    # A continuous layer blends the stops' colours. Otherwise each stop starts a band, and values
    # below the first are transparent.
    is_continuous: bool
    opacity: float


PRECIPITATION = Layer(
    id="precipitation",
    read_value=lambda hour: hour.precip_mm,
    legend=[
        LegendStop(0.1, "#2563C9"),
        LegendStop(0.5, "#19A7F0"),
        LegendStop(1, "#3DDC97"),
        LegendStop(4, "#FFD166"),
        LegendStop(10, "#FF8A3D"),
        LegendStop(25, "#FF5A52"),
    ],
    is_continuous=False,
    opacity=0.75,
)

TEMPERATURE = Layer(
    id="temperature",
    read_value=lambda hour: hour.temp_c,
    legend=[
        LegendStop(-20, "#B69CFF"),
        LegendStop(-10, "#2563C9"),
        LegendStop(0, "#19A7F0"),
        LegendStop(10, "#3DDC97"),
        LegendStop(20, "#FFD166"),
        LegendStop(30, "#FF8A3D"),
        LegendStop(40, "#FF5A52"),
    ],
    is_continuous=True,
    opacity=0.45,
)

LAYERS = {layer.id: layer for layer in (PRECIPITATION, TEMPERATURE)}
