from django.contrib.auth import authenticate
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import IsAdminUser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import AccessToken

from common.serializers import describe_errors, parse_input
from operations.serializers import (
    CredentialsSerializer,
    HealthSerializer,
    TokenSerializer,
    UpstreamStatusSerializer,
)
from operations.upstreams import list_upstream_statuses


class HealthView(APIView):
    throttle_scope = "health"

    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, **describe_errors(429, 503)}
    )
    def get(self, request: Request) -> Response:
        """Answers 200 when the database answers."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


class TokenView(APIView):
    throttle_scope = "login"

    @extend_schema(
        operation_id="createToken",
        request=CredentialsSerializer,
        responses={200: TokenSerializer, **describe_errors(400, 401, 413, 415, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Exchanges a staff account's credentials for a 30-minute token."""
        user = authenticate(**parse_input(CredentialsSerializer, request.data))
        if user is None or not user.is_staff:
            raise AuthenticationFailed("No active staff account matches username and password.")
        return Response({"access": str(AccessToken.for_user(user))})

    def get_authenticate_header(self, request: Request) -> str:
        # Without a challenge header, DRF turns a 401 into a 403.
        return JWTAuthentication().authenticate_header(request)


class UpstreamListView(APIView):
    authentication_classes = [JWTAuthentication]
    permission_classes = [IsAdminUser]
    throttle_scope = "operations"

    @extend_schema(
        operation_id="listUpstreams",
        responses={200: UpstreamStatusSerializer(many=True), **describe_errors(401, 403, 429, 503)},
    )
    def get(self, request: Request) -> Response:
        """Lists each geocoder, forecast source and alert feed with its latest outcomes."""
        return Response(UpstreamStatusSerializer(list_upstream_statuses(), many=True).data)
