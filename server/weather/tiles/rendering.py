"""Draws a tile. A pixel depends only on its position and the grid, so tiles join without seams."""

import io
import math
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageColor

from weather.tiles.grid import get_step_deg, load_window
from weather.tiles.layers import Layer

FloatArray = NDArray[np.float64]

TILE_SIZE = 256
# The tile is drawn this many times larger, and reduced to smooth the edges of the bands.
SUPERSAMPLING = 2
SAMPLE_COUNT = TILE_SIZE * SUPERSAMPLING
CONTINUOUS_BAND_WIDTH = 1
STRIPE_PERIOD = 32
NO_DATA_COLOR = (169, 182, 207, 70)


class Tile(NamedTuple):
    layer: Layer
    hour_timestamp: int
    zoom: int
    x: int
    y: int


class RenderedTile(NamedTuple):
    png: bytes
    # False when a part of the grid could not be loaded, so that a later request can do better.
    is_final: bool


def render_tile(tile: Tile) -> RenderedTile:
    step_deg = get_step_deg(tile.zoom)
    lats, lons = _compute_sample_coordinates(tile)
    rows, columns = lats / step_deg, lons / step_deg
    window = load_window(
        tile.layer, tile.hour_timestamp, step_deg, _list_indexes(rows), _list_indexes(columns)
    )
    row_weights = _compute_weights(rows - window.first_row, window.values.shape[0])
    column_weights = _compute_weights(columns - window.first_column, window.values.shape[1])

    values = np.nan_to_num(window.values)
    if tile.layer.is_continuous:
        samples = _interpolate(values, row_weights, column_weights)
    else:
        # Square roots keep a downpour from spreading over the dry cells around it.
        roots = _interpolate(np.sqrt(values.clip(min=0)), row_weights, column_weights)
        samples = roots.clip(min=0) ** 2
    pixels = _color_samples(tile.layer, samples)

    if (is_missing := np.isnan(window.values)).any():
        # Transparency would claim that it is dry.
        has_no_data = _interpolate(is_missing * 1.0, abs(row_weights), abs(column_weights)) > 0
        is_stripe = np.indices(samples.shape).sum(axis=0) % STRIPE_PERIOD < STRIPE_PERIOD / 4
        pixels[has_no_data] = 0
        pixels[has_no_data & is_stripe] = NO_DATA_COLOR

    output = io.BytesIO()
    Image.fromarray(pixels).reduce(SUPERSAMPLING).save(output, "PNG", compress_level=3)
    return RenderedTile(output.getvalue(), is_final=not window.has_failed_blocks)


def _compute_sample_coordinates(tile: Tile) -> tuple[FloatArray, FloatArray]:
    """Return the Web Mercator latitude of each row and the longitude of each column."""
    offsets = (np.arange(SAMPLE_COUNT) + 0.5) / SAMPLE_COUNT
    tile_count = 2**tile.zoom
    lats = np.degrees(np.arctan(np.sinh(np.pi * (1 - 2 * (tile.y + offsets) / tile_count))))
    return lats, (tile.x + offsets) / tile_count * 360 - 180


def _list_indexes(coordinates: FloatArray) -> range:
    """Return the grid indexes that cubic interpolation reads for `coordinates`."""
    return range(math.floor(coordinates.min()) - 1, math.floor(coordinates.max()) + 3)


def _compute_weights(coordinates: FloatArray, point_count: int) -> FloatArray:
    """Return the Catmull-Rom weight of each grid point, one row per coordinate."""
    distances = np.abs(coordinates[:, np.newaxis] - np.arange(point_count))
    near_weights = np.polyval([1.5, -2.5, 0, 1], distances)
    far_weights = np.polyval([-0.5, 2.5, -4, 2], distances)
    return np.select([distances < 1, distances < 2], [near_weights, far_weights])


def _interpolate(
    values: FloatArray, row_weights: FloatArray, column_weights: FloatArray
) -> FloatArray:
    # Unlike @, einsum starts no BLAS threads, which on a busy server cost more than the product.
    rows = np.einsum("sr,rc->sc", row_weights, values)
    samples: FloatArray = np.einsum("sc,ct->st", rows, column_weights.T.copy())
    return samples


def _color_samples(layer: Layer, samples: FloatArray) -> NDArray[np.uint8]:
    thresholds = np.array([stop.value for stop in layer.legend], dtype=np.float64)
    alpha = round(layer.opacity * 255)
    colors = np.array([(*ImageColor.getrgb(stop.color), alpha) for stop in layer.legend])
    if layer.is_continuous:
        bands = np.arange(thresholds[0], thresholds[-1] + 1, CONTINUOUS_BAND_WIDTH)
        palette = np.column_stack([np.interp(bands, thresholds, channel) for channel in colors.T])
        thresholds = bands[1:] - CONTINUOUS_BAND_WIDTH / 2
    else:
        palette = np.vstack([(0, 0, 0, 0), colors])
    # A value that equals a threshold must not fall below it by a rounding error.
    band_indexes = np.searchsorted(thresholds - 1e-9, samples)
    pixels: NDArray[np.uint8] = palette.astype(np.uint8).take(band_indexes, axis=0)
    if layer.is_continuous:
        # Neighbouring bands differ little in colour, so a line marks each border.
        is_row_border = np.diff(band_indexes, axis=0, prepend=band_indexes[:1]) != 0
        is_column_border = np.diff(band_indexes, axis=1, prepend=band_indexes[:, :1]) != 0
        pixels[is_row_border | is_column_border, 3] = 255
    return pixels
