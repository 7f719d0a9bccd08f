import json
from collections import defaultdict
from pathlib import Path
from typing import Any

import shapely
from django.core.management.base import BaseCommand, CommandError, CommandParser
from shapely.errors import ShapelyError
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from weather.alerts.shapes import build_shape_fields, build_zone_key
from weather.models import AlertZone

WORLD_BOUNDS = shapely.box(-360, -90, 360, 90)


class Command(BaseCommand):
    help = "Loads the shapes of CAP zone codes from GeoJSON, and replaces those that are stored."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("scheme", help="The geocode's valueName, such as UGC or EMMA_ID.")
        parser.add_argument("paths", nargs="+", type=Path, help="GeoJSON files or directories.")
        parser.add_argument(
            "--code-property",
            help="The feature property that holds the code. By default, a file's name is its code.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        shapes_by_key = defaultdict(list)
        for path in _list_files(options["paths"]):
            try:
                for code, geometry in _read_zones(path, options["code_property"]):
                    shapes_by_key[build_zone_key(options["scheme"], code)].append(geometry)
            except (
                OSError,
                ValueError,
                KeyError,
                TypeError,
                AttributeError,
                ShapelyError,
            ) as error:
                raise CommandError(f"Nothing was loaded. Cannot read {path}: {error!r}") from error
        if not shapes_by_key:
            raise CommandError("The paths hold no GeoJSON features.")
        AlertZone.objects.bulk_create(
            [
                AlertZone(key=key, **build_shape_fields(shapely.union_all(shapes)))
                for key, shapes in shapes_by_key.items()
            ],
            batch_size=200,
            update_conflicts=True,
            unique_fields=["key"],
            update_fields=["shape", "west", "south", "east", "north"],
        )
        self.stdout.write(f"Loaded {len(shapes_by_key)} {options['scheme']} zones.")


def _list_files(paths: list[Path]) -> list[Path]:
    return [
        file for path in paths for file in (sorted(path.glob("*json")) if path.is_dir() else [path])
    ]


def _read_zones(path: Path, code_property: str | None) -> list[tuple[str, BaseGeometry]]:
    document = json.loads(path.read_bytes())
    features = document.get("features", [document])
    if code_property is None and len(features) > 1:
        raise ValueError(f"The file has {len(features)} features; pass --code-property")
    zones = []
    for feature in features:
        geometry = shapely.make_valid(shape(feature))
        if not WORLD_BOUNDS.covers(geometry):
            raise ValueError("A geometry is empty, or is not in longitude and latitude")
        code = feature["properties"][code_property] if code_property else path.stem
        zones.append((str(code), geometry))
    return zones
