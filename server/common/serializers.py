import math
import re
from typing import Any

from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers


# Fields are declared and read in snake_case, and are camelCase on the wire.
# The class has no docstring, because the OpenAPI schema of every subclass would inherit it.
class CamelCaseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        fields = {}
        for name, field in super().get_fields().items():
            wire_name = re.sub(r"_([a-z0-9])", lambda match: match[1].upper(), name)
            if wire_name != name:
                field.source = field.source or name
            fields[wire_name] = field
        return fields


class FiniteFloatField(serializers.FloatField):
    """Rejects NaN, which passes every range comparison, and infinities and booleans."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if isinstance(data, bool) or not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


class LanguageField(serializers.RegexField):
    """A language tag such as "fi", "pt-BR" or "en_US", reduced to its lowercase language."""

    def __init__(self, **kwargs: Any) -> None:
        kwargs.setdefault("default", "en")
        kwargs.setdefault("error_messages", {"invalid": "Expected a language tag such as en-GB."})
        super().__init__(r"^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8})*$", max_length=35, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> str:
        return re.split("[-_]", super().run_validation(data))[0].lower()


class CountryCodeField(serializers.RegexField):
    """An optional ISO 3166-1 alpha-2 code in any letter case, converted to uppercase."""

    def __init__(self, **kwargs: Any) -> None:
        kwargs.setdefault("required", False)
        kwargs.setdefault("error_messages", {"invalid": "Expected a two-letter country code."})
        super().__init__(r"^[A-Za-z]{2}$", **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> str:
        return str(super().run_validation(data)).upper()


class PositionQuerySerializer(CamelCaseSerializer):
    lat = LatitudeField()
    lon = LongitudeField()
    lang = LanguageField()
    country_code = CountryCodeField()


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    detail = serializers.CharField()


ERROR_DESCRIPTIONS = {
    400: "Invalid input. `detail` names the field.",
    401: "Missing or invalid credentials.",
    403: "The account is not permitted.",
    404: "Not found.",
    413: "The request body is too large.",
    415: "The request body is not JSON.",
    429: "Throttled. `Retry-After` gives the seconds to wait.",
    451: "Not available in the requested country.",
    503: "The database or an upstream is unavailable.",
}


def describe_errors(*status_codes: int) -> dict[int, OpenApiResponse]:
    """Build the error entries of `extend_schema(responses=...)`."""
    return {
        status_code: OpenApiResponse(ErrorSerializer, ERROR_DESCRIPTIONS[status_code])
        for status_code in status_codes
    }


def parse_input(serializer_class: type[CamelCaseSerializer], data: Any) -> dict[str, Any]:
    """Return the validated values by snake_case name, or raise the error of a 400 response."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
