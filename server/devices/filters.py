from datetime import UTC, datetime

from django.core.exceptions import ValidationError
from django_filters import rest_framework as filters
from django_filters.fields import IsoDateTimeField

from devices.models import Fix


class UtcDateTimeField(IsoDateTimeField):  # type: ignore[misc]
    """PostgreSQL rejects UTC offsets of 16 hours or more, which ISO 8601 allows."""

    def to_python(self, value: str | None) -> datetime | None:
        time: datetime | None = super().to_python(value)
        try:
            return time and time.astimezone(UTC)
        except OverflowError as error:
            raise ValidationError(self.error_messages["invalid"], code="invalid") from error


class UtcDateTimeFilter(filters.IsoDateTimeFilter):  # type: ignore[misc]
    field_class = UtcDateTimeField


class FixFilter(filters.FilterSet):  # type: ignore[misc]
    recordedAfter = UtcDateTimeFilter(  # noqa: N815
        field_name="recorded_at", lookup_expr="gt", help_text="Only fixes after this time."
    )

    class Meta:
        model = Fix
        fields: list[str] = []
