from datetime import UTC, datetime
from typing import Any

from django.conf import settings
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.countries import check_country_allowed
from common.errors import ServiceUnavailableError
from common.serializers import PositionQuerySerializer, describe_errors, parse_input
from geocoding.types import Position, round_position
from weather.forecast.open_meteo import FORECAST_ATTRIBUTION, FORECAST_GRID
from weather.report import get_local_report, get_weather_body
from weather.serializers import (
    AlertReportSerializer,
    LayersQuerySerializer,
    WeatherLayersSerializer,
    WeatherSerializer,
)
from weather.tiles.layers import LAYERS
from weather.tiles.rendering import Tile
from weather.tiles.storage import (
    MAX_ZOOM,
    get_current_hour_timestamp,
    get_tile,
    list_served_hour_timestamps,
)

POSITION_DECIMAL_COUNT = 2  # About 1 km.
FINAL_TILE_HEADERS = {"Cache-Control": "public, max-age=7200, immutable"}


def parse_position_query(request: Request) -> tuple[Position, str, str | None]:
    """Return the rounded position, the language and the country, or raise for 400 or 451."""
    query = parse_input(PositionQuerySerializer, request.query_params)
    check_country_allowed(query.get("country_code"), settings.WEATHER_BLOCKED_COUNTRIES)
    position = round_position(Position(query["lat"], query["lon"]), POSITION_DECIMAL_COUNT)
    return position, query["lang"], query.get("country_code")


class WeatherView(APIView):
    throttle_scope = "weather"

    @extend_schema(
        operation_id="getWeather",
        parameters=[PositionQuerySerializer],
        responses={200: WeatherSerializer, **describe_errors(400, 429, 451, 503)},
    )
    def get(self, request: Request) -> Response:
        """Gives the forecast, the air quality and the alerts at a position."""
        return Response(get_weather_body(*parse_position_query(request)))


class AlertsView(APIView):
    throttle_scope = "weather"

    @extend_schema(
        operation_id="getWeatherAlerts",
        parameters=[PositionQuerySerializer],
        responses={200: AlertReportSerializer, **describe_errors(400, 429, 451)},
    )
    def get(self, request: Request) -> Response:
        """Gives the current and upcoming alerts at a position, the most severe first."""
        report = get_local_report(*parse_position_query(request))
        return Response(AlertReportSerializer(report).data)


class LayersView(APIView):
    throttle_scope = "weather"

    @extend_schema(
        operation_id="getWeatherLayers",
        parameters=[LayersQuerySerializer],
        responses={200: WeatherLayersSerializer, **describe_errors(400, 429, 451, 503)},
    )
    def get(self, request: Request) -> Response:
        """Gives the URL template and the legend of each map overlay, for the current hour."""
        query = parse_input(LayersQuerySerializer, request.query_params)
        check_country_allowed(query.get("country_code"), settings.WEATHER_BLOCKED_COUNTRIES)
        if not FORECAST_GRID.get_base_url():
            raise ServiceUnavailableError("No forecast source is configured.")
        hour_timestamp = get_current_hour_timestamp()
        base_url = request.build_absolute_uri(f"tiles/{hour_timestamp}")
        body = {
            "valid_at": datetime.fromtimestamp(hour_timestamp, UTC),
            "attribution": FORECAST_ATTRIBUTION.text,
            "layers": [
                {
                    **vars(layer),
                    "url_template": f"{base_url}/{layer.id}/{{z}}/{{x}}/{{y}}.png",
                    "max_zoom": MAX_ZOOM,
                }
                for layer in LAYERS.values()
            ],
        }
        return Response(WeatherLayersSerializer(body).data)


class TileView(APIView):
    throttle_scope = "weather_tiles"

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # A map may accept only images, while the renderers serve only the JSON errors.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="getWeatherTile",
        parameters=[OpenApiParameter("layer", str, OpenApiParameter.PATH, enum=list(LAYERS))],
        responses={(200, "image/png"): OpenApiTypes.BINARY, **describe_errors(404, 429)},
    )
    def get(self, request: Request, hour: int, layer: str, z: int, x: int, y: int) -> HttpResponse:
        """Gives a translucent overlay tile. Areas without data are striped."""
        if layer not in LAYERS or hour not in list_served_hour_timestamps():
            raise NotFound("The layer or the hour is not served. Request /weather/layers again.")
        if z > MAX_ZOOM or max(x, y) >= 2**z:
            raise NotFound(f"z must be at most {MAX_ZOOM}, and x and y must be below 2^z.")
        tile = get_tile(Tile(LAYERS[layer], hour, z, x, y))
        headers = FINAL_TILE_HEADERS if tile.is_final else None
        return HttpResponse(tile.png, content_type="image/png", headers=headers)
