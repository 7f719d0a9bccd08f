import io
import itertools

import numpy as np
import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import storages
from PIL import Image

from weather.tasks import prune_tiles
from weather.tests.open_meteo import FORECAST_URL, create_grid_answer, list_positions
from weather.tiles.storage import get_current_hour_timestamp

pytestmark = pytest.mark.django_db

# 22.5° to 25.3° E, 58.8° to 60.2° N.
HELSINKI_TILE = (7, 72, 37)


@pytest.fixture
def serve_grid(upstreams):
    return lambda compute_value: upstreams.serve(FORECAST_URL, create_grid_answer(compute_value))


@pytest.fixture
def request_tile(api_client):
    layers = api_client.get("/weather/layers").json()["layers"]
    templates = {layer["id"]: layer["urlTemplate"] for layer in layers}

    def request(layer_id, z, x, y):
        return api_client.get(templates[layer_id].format(z=z, x=x, y=y), HTTP_ACCEPT="image/png")

    return request


@pytest.fixture
def get_pixels(request_tile):
    def get(layer_id, *tile):
        image = Image.open(io.BytesIO(request_tile(layer_id, *tile).content))
        return np.asarray(image).astype(int)

    return get


def list_grid_points(upstreams):
    requests = upstreams.list_requests(FORECAST_URL)
    return [position for request in requests for position in list_positions(request)]


def test_dry_tile_is_transparent(serve_grid, get_pixels):
    serve_grid(lambda lat, lon: 0)

    pixels = get_pixels("precipitation", *HELSINKI_TILE)

    assert pixels.shape == (256, 256, 4)
    assert not pixels[..., 3].any()


@pytest.mark.parametrize(
    ("layer_id", "value", "expected"),
    [("precipitation", 4, (255, 209, 102, 191)), ("temperature", 10, (61, 220, 151, 115))],
)
def test_value_has_its_translucent_legend_colour(serve_grid, get_pixels, layer_id, value, expected):
    serve_grid(lambda lat, lon: value)

    assert np.abs(get_pixels(layer_id, *HELSINKI_TILE) - expected).max() <= 2


def test_rain_is_drawn_at_its_position(serve_grid, get_pixels):
    serve_grid(lambda lat, lon: 2 if (lat, lon) == (1, 24) else 0)

    rows, columns = get_pixels("precipitation", 7, 72, 63)[..., 3].nonzero()

    # At zoom 7, 1° N 24° E is the world pixel (18568.5, 16293.0).
    assert (columns.mean(), rows.mean()) == pytest.approx((136, 164.5), abs=1.5)


@pytest.mark.parametrize(
    ("first", "second", "axis"),
    [((7, 72, 37), (7, 73, 37), 1), ((7, 72, 36), (7, 72, 37), 0), ((5, 31, 9), (5, 0, 9), 1)],
    ids=["east", "south", "antimeridian"],
)
def test_neighbouring_tiles_join_without_a_seam(serve_grid, get_pixels, first, second, axis):
    serve_grid(lambda lat, lon: 10 + 6 * np.sin(lat * 2) + 6 * np.sin(np.radians(lon) * 110))

    first_edge = get_pixels("temperature", *first)[..., :3].take(-1, axis)
    second_edge = get_pixels("temperature", *second)[..., :3].take(0, axis)

    # One band of 1 °C changes a channel by at most 20.
    assert np.abs(first_edge - second_edge).max() <= 21


def test_tiles_and_layers_never_fetch_a_grid_point_twice(serve_grid, request_tile, upstreams):
    serve_grid(lambda lat, lon: 1)

    request_tile("precipitation", 9, 291, 148)
    request_tile("precipitation", 9, 292, 148)
    request_tile("temperature", 9, 291, 148)
    request_tile("temperature", 10, 582, 297)

    points = list_grid_points(upstreams)
    assert len(points) == len(set(points)) > 0


def test_world_tile_asks_only_for_valid_positions(serve_grid, request_tile, upstreams):
    serve_grid(lambda lat, lon: 1)

    request_tile("temperature", 0, 0, 0)

    assert np.abs(list_grid_points(upstreams)).max(axis=0).tolist() == [90, 180]


@pytest.mark.parametrize(
    "setting_name", ["TILE_POINTS_PER_DAY", "TILE_POINTS_PER_HOUR", "TILE_POINTS_PER_MINUTE"]
)
def test_exhausted_budget_stops_grid_calls_but_not_the_forecast(
    api_client, request_tile, upstreams, settings, setting_name
):
    setattr(settings, setting_name, 10)

    request_tile("precipitation", *HELSINKI_TILE)

    assert api_client.get("/weather?lat=60.17&lon=24.95").status_code == 200
    assert list_grid_points(upstreams) == [(60.17, 24.95)]


@pytest.mark.parametrize("zoom", range(2, 11))
def test_default_budget_covers_a_phone_view_at_the_equator(serve_grid, request_tile, zoom):
    serve_grid(lambda lat, lon: 1)
    center = 2 ** (zoom - 1)
    tiles = itertools.product(range(center - 1, center + 2), range(center - 2, center + 2))

    responses = [request_tile("precipitation", zoom, x, y) for x, y in tiles]

    assert all("immutable" in response["Cache-Control"] for response in responses)


def test_null_values_are_striped_and_not_shown_as_dry(serve_grid, get_pixels):
    serve_grid(lambda lat, lon: None)

    assert (get_pixels("precipitation", *HELSINKI_TILE)[..., 3] > 0).mean() > 0.2


def test_tile_from_a_failed_upstream_is_neither_stored_nor_cached(
    upstreams, request_tile, tmp_path
):
    upstreams.serve(FORECAST_URL, 500)

    response = request_tile("precipitation", *HELSINKI_TILE)

    assert response["Cache-Control"] == "no-store"
    assert list(tmp_path.rglob("*.png")) == []


def test_rendered_tile_is_stored(serve_grid, request_tile, tmp_path):
    serve_grid(lambda lat, lon: 1)

    response = request_tile("precipitation", *HELSINKI_TILE)

    assert [path.read_bytes() for path in tmp_path.rglob("*.png")] == [response.content]


def test_partly_written_tile_is_drawn_again(serve_grid, request_tile, tmp_path):
    serve_grid(lambda lat, lon: 1)
    png = request_tile("precipitation", *HELSINKI_TILE).content
    next(tmp_path.rglob("*.png")).write_bytes(png[:100])

    assert request_tile("precipitation", *HELSINKI_TILE).content == png


def test_pruning_deletes_only_hours_that_are_no_longer_served():
    storage, hour = storages["weather_tiles"], get_current_hour_timestamp()
    storage.save(f"{hour}/tile.png", ContentFile(b""))
    storage.save(f"{hour - 7200}/tile.png", ContentFile(b""))

    prune_tiles()

    assert storage.listdir("")[0] == [str(hour)]


@pytest.mark.parametrize("tile", [(11, 0, 0), (2, 4, 0), (2, 0, 4)])
def test_tile_outside_the_pyramid_gives_404(request_tile, tile):
    assert request_tile("precipitation", *tile).status_code == 404


def test_tile_of_a_past_hour_gives_404(api_client):
    assert api_client.get("/weather/tiles/3600/precipitation/0/0/0.png").status_code == 404


def test_layers_without_a_configured_source_give_503(api_client, settings):
    settings.FORECAST_URL = ""

    assert api_client.get("/weather/layers").status_code == 503
