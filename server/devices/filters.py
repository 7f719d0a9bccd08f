from django_filters import rest_framework as filters

from devices.models import Fix


class FixFilter(filters.FilterSet):  # type: ignore[misc]
    recordedAfter = filters.IsoDateTimeFilter(  # noqa: N815
        field_name="recorded_at", lookup_expr="gt", help_text="Only fixes after this time."
    )

    class Meta:
        model = Fix
        fields: list[str] = []
