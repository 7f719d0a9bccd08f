"""Rendered tiles, in one directory for each hour."""

import logging
import time

from django.core.files.base import ContentFile
from django.core.files.storage import storages

from weather.tiles.grid import HOUR_SECONDS
from weather.tiles.rendering import RenderedTile, Tile, render_tile

logger = logging.getLogger(__name__)

MAX_ZOOM = 10
STORAGE_ALIAS = "weather_tiles"
PNG_TRAILER = b"IEND\xaeB`\x82"


def get_current_hour_timestamp() -> int:
    return int(time.time()) // HOUR_SECONDS * HOUR_SECONDS


def list_served_hour_timestamps() -> list[int]:
    """The previous hour stays available for maps that were opened during it."""
    current_timestamp = get_current_hour_timestamp()
    return [current_timestamp - HOUR_SECONDS, current_timestamp]


def get_tile(tile: Tile) -> RenderedTile:
    path = f"{tile.hour_timestamp}/{tile.layer.id}-{tile.zoom}-{tile.x}-{tile.y}.png"
    if png := _read_png(path):
        return RenderedTile(png, is_final=True)
    rendered = render_tile(tile)
    if rendered.is_final:
        _write_png(path, rendered.png)
    return rendered


def _read_png(path: str) -> bytes | None:
    try:
        with storages[STORAGE_ALIAS].open(path) as file:
            png: bytes = file.read()
    except FileNotFoundError:
        return None
    except Exception:  # Each backend has its own errors, and the tile can be drawn again.
        logger.exception("Reading a stored tile failed")
        return None
    # Another request may still be writing the file.
    return png if png.endswith(PNG_TRAILER) else None


def _write_png(path: str, png: bytes) -> None:
    try:
        storages[STORAGE_ALIAS].save(path, ContentFile(png))
    except Exception:  # Each backend has its own errors, and the tile is served regardless.
        logger.exception("Storing a tile failed")


def delete_stale_tiles() -> None:
    storage = storages[STORAGE_ALIAS]
    oldest_timestamp = min(list_served_hour_timestamps())
    try:
        directories, _ = storage.listdir("")
    except FileNotFoundError:
        return
    for directory in directories:
        if directory.isdecimal() and int(directory) < oldest_timestamp:
            for file_name in storage.listdir(directory)[1]:
                storage.delete(f"{directory}/{file_name}")
            storage.delete(directory)
