from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from operations.upstreams import UpstreamKind


class HealthSerializer(CamelCaseSerializer):
    status = serializers.CharField()


class CredentialsSerializer(CamelCaseSerializer):
    username = serializers.CharField(max_length=150)
    password = serializers.CharField(max_length=1_000, trim_whitespace=False)


class TokenSerializer(CamelCaseSerializer):
    access = serializers.CharField(help_text="Send as `Authorization: Bearer <access>`.")


class UpstreamStatusSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    kind = serializers.ChoiceField([kind.value for kind in UpstreamKind])
    is_configured = serializers.BooleanField()
    last_success_at = serializers.DateTimeField(allow_null=True)
    last_error_at = serializers.DateTimeField(allow_null=True)
    last_error = serializers.CharField(allow_null=True)
    unmatched_alert_count = serializers.IntegerField(
        allow_null=True, help_text="Alerts of a feed whose area has no known shape."
    )
