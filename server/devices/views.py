from operator import itemgetter

from django.db.models import F, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import Throttled
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from common.serializers import describe_errors, parse_input
from common.throttling import get_request_client_id
from devices.codes import parse_code
from devices.filters import FixFilter
from devices.log import delete_device, store_fixes
from devices.mail import queue_code_mail
from devices.models import MAX_FIX_COUNT, Device, Fix
from devices.registry import find_device, register_device
from devices.serializers import (
    CodeMailSerializer,
    DeviceFixSerializer,
    DeviceSerializer,
    UploadedFixSerializer,
)
from devices.stream import publish_deletion, publish_fixes
from devices.tasks import queue_private_task, store_unconfirmed_fix


class BaseDeviceView(GenericAPIView[Fix]):
    throttle_scope = "devices"

    def find_device(self) -> Device:
        return find_device(self.kwargs["code"], get_request_client_id(self.request))


class RegistrationView(BaseDeviceView):
    throttle_scope = "device_registration"

    @extend_schema(
        operation_id="registerDevice",
        request=None,
        responses={201: DeviceSerializer, **describe_errors(429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Issue a pairing code, which is the only credential of the device's log."""
        return Response(DeviceSerializer(register_device()).data, status.HTTP_201_CREATED)


class DeviceView(BaseDeviceView):
    @extend_schema(
        operation_id="deleteDevice", responses={204: None, **describe_errors(404, 429, 503)}
    )
    def delete(self, request: Request, code: str) -> Response:
        """Erase the code and its fixes, and close its streams."""
        device = self.find_device()
        delete_device(device)
        publish_deletion(device)
        return Response(status=status.HTTP_204_NO_CONTENT)


class FixesView(BaseDeviceView):
    filterset_class = FixFilter

    def get_queryset(self) -> QuerySet[Fix]:
        # Schema generation inspects the queryset without a code.
        if getattr(self, "swagger_fake_view", False):
            return Fix.objects.none()
        return self.find_device().fixes.all()

    @extend_schema(
        operation_id="listDeviceFixes",
        responses={200: DeviceFixSerializer(many=True), **describe_errors(400, 404, 429, 503)},
    )
    def get(self, request: Request, code: str) -> Response:
        """List the latest 200 fixes, newest first.

        The WebSocket `/devices/{code}/fixes/stream` sends later fixes in the same format.
        """
        fixes = self.filter_queryset(self.get_queryset())
        # These rows have DeviceFixSerializer's format, at a fraction of its cost for 200 fixes.
        rows = fixes.values(
            "lat", "lon", accM=F("acc_m"), batteryPct=F("battery_pct"), time=F("recorded_at")
        )
        return Response(list(rows))

    @extend_schema(
        operation_id="uploadDeviceFixes",
        request=UploadedFixSerializer(many=True),
        responses={204: None, **describe_errors(400, 404, 413, 415, 429, 503)},
    )
    def post(self, request: Request, code: str) -> Response:
        """Store up to 200 fixes, all or none. Repeating an upload changes nothing."""
        batch = UploadedFixSerializer.many_init(data=request.data, max_length=MAX_FIX_COUNT)
        try:
            device = self.find_device()
        except Throttled:
            # The client may be a lost phone that shares its address with a guesser. A worker looks
            # up the code, so neither the response nor its timing reveals whether it exists.
            if (parsed_code := parse_code(code)) and batch.is_valid() and batch.validated_data:
                latest_fix = max(batch.validated_data, key=itemgetter("reported_at"))
                queue_private_task(store_unconfirmed_fix, parsed_code, latest_fix)
            raise
        batch.is_valid(raise_exception=True)
        publish_fixes(device, store_fixes(device, batch.validated_data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CodeMailView(BaseDeviceView):
    throttle_scope = "device_mail_per_client"

    @extend_schema(
        operation_id="mailDeviceCode",
        request=CodeMailSerializer,
        responses={202: None, **describe_errors(400, 404, 413, 415, 429, 503)},
    )
    def post(self, request: Request, code: str) -> Response:
        """Mail the code in a fixed text. The address is not kept."""
        device = self.find_device()
        queue_code_mail(device, parse_input(CodeMailSerializer, request.data)["address"])
        return Response(status=status.HTTP_202_ACCEPTED)
