from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.countries import check_country_allowed
from common.serializers import PositionQuerySerializer, describe_errors, parse_input
from geocoding.chain import reverse_geocode, search_text
from geocoding.serializers import (
    GeocodeResponseSerializer,
    ReverseGeocodeResponseSerializer,
    SearchQuerySerializer,
)
from geocoding.types import Position

ERROR_RESPONSES = describe_errors(400, 429, 451, 503)


class SearchView(APIView):
    throttle_scope = "geocode"

    @extend_schema(
        operation_id="searchGeocode",
        parameters=[SearchQuerySerializer],
        responses={200: GeocodeResponseSerializer, **ERROR_RESPONSES},
    )
    def get(self, request: Request) -> Response:
        """Finds addresses, landmarks and towns by name, best match first."""
        query = parse_input(SearchQuerySerializer, request.query_params)
        check_country_allowed(query.get("country_code"), settings.GEOCODING_BLOCKED_COUNTRIES)
        bias = Position(query["lat"], query["lon"]) if "lat" in query else None
        answer = search_text(query["text"], bias, query["lang"])
        return Response(GeocodeResponseSerializer(answer).data)


class ReverseView(APIView):
    throttle_scope = "geocode"

    @extend_schema(
        operation_id="reverseGeocode",
        parameters=[PositionQuerySerializer],
        responses={200: ReverseGeocodeResponseSerializer, **ERROR_RESPONSES},
    )
    def get(self, request: Request) -> Response:
        """Finds the address or town at a position: at most one result."""
        query = parse_input(PositionQuerySerializer, request.query_params)
        check_country_allowed(query.get("country_code"), settings.GEOCODING_BLOCKED_COUNTRIES)
        answer = reverse_geocode(Position(query["lat"], query["lon"]), query["lang"])
        return Response(ReverseGeocodeResponseSerializer(answer).data)
