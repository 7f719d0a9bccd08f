from typing import Any

from rest_framework import serializers

from common.serializers import (
    CamelCaseSerializer,
    CountryCodeField,
    LanguageField,
    LatitudeField,
    LongitudeField,
)
from geocoding.types import Precision


class SearchQuerySerializer(CamelCaseSerializer):
    text = serializers.CharField(max_length=200)
    lat = LatitudeField(required=False, help_text="With `lon`, ranks nearby results first.")
    lon = LongitudeField(required=False)
    lang = LanguageField()
    country_code = CountryCodeField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lon" in attrs):
            missing_name = "lon" if "lat" in attrs else "lat"
            raise serializers.ValidationError({missing_name: "lat and lon must be sent together."})
        return attrs


class GeocodeResultSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    lat = LatitudeField()
    lon = LongitudeField()
    address = serializers.CharField(
        allow_blank=True, help_text="Locates `name` without repeating it."
    )


class GeocodeResponseSerializer(CamelCaseSerializer):
    results = GeocodeResultSerializer(many=True)
    precision = serializers.ChoiceField(
        [precision.value for precision in Precision],
        help_text="`town` when the answer holds no street-level data.",
    )
    is_degraded = serializers.BooleanField(
        help_text="A configured source failed, so a retry may give a better answer."
    )
    attribution = serializers.CharField()


class ReverseGeocodeResponseSerializer(GeocodeResponseSerializer):
    country_code = serializers.CharField(allow_null=True)
