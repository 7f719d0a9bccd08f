from datetime import UTC

from rest_framework import serializers

from common.serializers import (
    CamelCaseSerializer,
    FiniteFloatField,
    LatitudeField,
    LongitudeField,
)

MAX_MAIL_ADDRESS_LENGTH = 254


class DeviceSerializer(CamelCaseSerializer):
    code = serializers.CharField()


class DeviceFixSerializer(CamelCaseSerializer):
    lat = LatitudeField()
    lon = LongitudeField()
    acc_m = FiniteFloatField(min_value=0)
    battery_pct = serializers.IntegerField(min_value=0, max_value=100, allow_null=True)
    # Without a zone, the field looks up the current one for every fix, which is slow.
    time = serializers.DateTimeField(source="recorded_at", default_timezone=UTC)


class UploadedFixSerializer(DeviceFixSerializer):
    time = serializers.DateTimeField(
        source="reported_at",
        default_timezone=UTC,
        help_text="Identifies the fix. A time in the future is listed as the time of its upload.",
    )


class CodeMailSerializer(CamelCaseSerializer):
    address = serializers.EmailField(max_length=MAX_MAIL_ADDRESS_LENGTH)
