"""The fixed forecast grid. It is fetched and cached in blocks that all tiles and layers share."""

import itertools
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from django.conf import settings
from numpy.typing import NDArray

from geocoding.types import Position
from weather.forecast.open_meteo import fetch_grid_hours
from weather.http import UpstreamError
from weather.single_flight import get_or_load_many
from weather.tiles.budget import spend_budget
from weather.tiles.layers import LAYERS, Layer

HOUR_SECONDS = 3_600
# One upstream call gives a point's values for this many hours, the cycle of a global model.
BLOCK_HOUR_COUNT = 6
BLOCK_SIZE = 4
# Indexed by zoom. Each step divides 360° into whole blocks, and keeps a phone's view at about
# 400 points, below the default TILE_POINTS_PER_MINUTE.
STEPS_DEG = (30, 30, 22.5, 15, 7.5, 3.75, 2, 1, 0.5, 0.25)

# The values of a block's points, row by row, by layer id and the timestamp of the hour.
BlockValues = dict[tuple[str, int], list[float | None]]


class Block(NamedTuple):
    step_deg: float
    row: int
    column: int

    def list_positions(self) -> list[Position]:
        return [
            Position(
                lat=max(-90, min(90, (self.row * BLOCK_SIZE + row) * self.step_deg)),
                lon=((self.column * BLOCK_SIZE + column) * self.step_deg + 180) % 360 - 180,
            )
            for row, column in itertools.product(range(BLOCK_SIZE), repeat=2)
        ]


@dataclass(frozen=True)
class GridWindow:
    """`values[0, 0]` is at `first_row` and `first_column` steps from 0°, 0°. NaN is no data."""

    first_row: int
    first_column: int
    values: NDArray[np.float64]
    has_failed_blocks: bool


def get_step_deg(zoom: int) -> float:
    return STEPS_DEG[min(zoom, len(STEPS_DEG) - 1)]


def load_window(
    layer: Layer, hour_timestamp: int, step_deg: float, rows: range, columns: range
) -> GridWindow:
    """Return the blocks that hold the grid points in `rows` and `columns`."""
    block_rows, block_columns = _list_block_indexes(rows), _list_block_indexes(columns)
    world_column_count = round(360 / step_deg / BLOCK_SIZE)
    blocks = [
        [Block(step_deg, row, column % world_column_count) for column in block_columns]
        for row in block_rows
    ]
    results = _load_blocks(set(itertools.chain(*blocks)), hour_timestamp)

    def build_array(block: Block) -> NDArray[np.float64]:
        values = results.get(block, {}).get((layer.id, hour_timestamp), [None] * BLOCK_SIZE**2)
        return np.array(values, dtype=np.float64).reshape(BLOCK_SIZE, BLOCK_SIZE)

    return GridWindow(
        first_row=block_rows.start * BLOCK_SIZE,
        first_column=block_columns.start * BLOCK_SIZE,
        values=np.block([[build_array(block) for block in row] for row in blocks]),
        has_failed_blocks=any(block not in results for block in itertools.chain(*blocks)),
    )


def _list_block_indexes(point_indexes: range) -> range:
    return range(point_indexes[0] // BLOCK_SIZE, point_indexes[-1] // BLOCK_SIZE + 1)


def _load_blocks(blocks: set[Block], hour_timestamp: int) -> dict[Block, BlockValues]:
    """Leaves out the blocks that could not be loaded."""
    period_index = hour_timestamp // (BLOCK_HOUR_COUNT * HOUR_SECONDS)
    blocks_by_key = {
        f"weather:grid:{period_index}:{block.step_deg}:{block.row}:{block.column}": block
        for block in sorted(blocks)
    }

    def load(keys: list[str]) -> dict[str, BlockValues]:
        return dict(zip(keys, _fetch_blocks([blocks_by_key[key] for key in keys]), strict=True))

    cache_seconds = (BLOCK_HOUR_COUNT + 1) * HOUR_SECONDS
    timeout_seconds = settings.FORECAST_TIMEOUT_SECONDS
    results = get_or_load_many(list(blocks_by_key), load, cache_seconds, timeout_seconds)
    return {
        blocks_by_key[key]: result
        for key, result in results.items()
        if not isinstance(result, UpstreamError)
    }


def _fetch_blocks(blocks: list[Block]) -> list[BlockValues]:
    positions = [position for block in blocks for position in block.list_positions()]
    spend_budget(len(positions))
    point_series = fetch_grid_hours(positions, BLOCK_HOUR_COUNT, settings.FORECAST_TIMEOUT_SECONDS)
    point_count = BLOCK_SIZE**2
    return [
        {
            (layer.id, int(hours[0].time.timestamp())): [layer.read_value(hour) for hour in hours]
            for hours in zip(*point_series[start : start + point_count], strict=False)
            for layer in LAYERS.values()
        }
        for start in range(0, len(point_series), point_count)
    ]
