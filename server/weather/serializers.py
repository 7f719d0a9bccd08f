from datetime import UTC
from typing import Any

from rest_framework import serializers

from common.serializers import CamelCaseSerializer, CountryCodeField
from weather.alerts.types import AlertStatus, Severity
from weather.forecast.types import AqiScale
from weather.tiles.layers import LAYERS


class ReadingField(serializers.FloatField):
    """A value that the upstream may lack."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, **kwargs)


class CurrentConditionsSerializer(CamelCaseSerializer):
    temp_c = ReadingField()
    feels_c = ReadingField()
    humidity = ReadingField(help_text="Relative humidity in percent.")
    pressure_hpa = ReadingField(help_text="At mean sea level.")
    wind_ms = ReadingField()
    wind_deg = ReadingField(help_text="The direction that the wind comes from.")
    code = serializers.IntegerField(allow_null=True, help_text="A WMO weather code.")
    is_day = serializers.BooleanField(allow_null=True)


class ForecastHourSerializer(CamelCaseSerializer):
    # Without a zone, the field looks up the current one for every hour, which is slow.
    time = serializers.DateTimeField(default_timezone=UTC)
    temp_c = ReadingField()
    precip_mm = ReadingField(help_text="For the hour that starts at `time`.")
    precip_prob = ReadingField(help_text="In percent, for the hour that starts at `time`.")
    code = serializers.IntegerField(allow_null=True)
    is_day = serializers.BooleanField(allow_null=True)


class ForecastDaySerializer(CamelCaseSerializer):
    date = serializers.DateField(help_text="The date at the forecast's position.")
    min_c = ReadingField()
    max_c = ReadingField()
    code = serializers.IntegerField(allow_null=True)
    precip_prob = ReadingField()


class WeatherAlertSerializer(CamelCaseSerializer):
    id = serializers.CharField(help_text="Stays the same when the issuer updates the alert.")
    event = serializers.CharField()
    severity = serializers.ChoiceField([severity.value for severity in Severity])
    start = serializers.DateTimeField()
    end = serializers.DateTimeField(allow_null=True)
    headline = serializers.CharField()
    text = serializers.CharField()
    instruction = serializers.CharField()
    area = serializers.CharField()
    sender = serializers.CharField()


class AlertReportSerializer(CamelCaseSerializer):
    alerts = WeatherAlertSerializer(many=True)
    alert_status = serializers.ChoiceField(
        [status.value for status in AlertStatus],
        help_text="An empty `alerts` means that there is no alert only when this is `ok`.",
    )


class AttributionSerializer(CamelCaseSerializer):
    text = serializers.CharField()
    url = serializers.URLField()


class WeatherSerializer(AlertReportSerializer):
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    fetched_at = serializers.DateTimeField(help_text="When the upstream gave the forecast.")
    town_name = serializers.CharField(allow_null=True)
    time_zone = serializers.CharField()
    utc_offset_s = serializers.IntegerField()
    current = CurrentConditionsSerializer()
    hourly = ForecastHourSerializer(many=True)
    daily = ForecastDaySerializer(many=True)
    aqi = serializers.IntegerField(allow_null=True)
    aqi_scale = serializers.ChoiceField([scale.value for scale in AqiScale])
    uv = ReadingField()
    attributions = AttributionSerializer(many=True)


class LayersQuerySerializer(CamelCaseSerializer):
    country_code = CountryCodeField()


class LegendStopSerializer(CamelCaseSerializer):
    value = serializers.FloatField(help_text="In mm per hour or °C.")
    color = serializers.CharField()


class WeatherLayerSerializer(CamelCaseSerializer):
    id = serializers.ChoiceField(list(LAYERS))
    url_template = serializers.CharField()
    max_zoom = serializers.IntegerField()
    is_continuous = serializers.BooleanField(
        help_text="True when colours blend between the stops. Otherwise each stop starts a band."
    )
    legend = LegendStopSerializer(many=True)


class WeatherLayersSerializer(CamelCaseSerializer):
    valid_at = serializers.DateTimeField(help_text="The start of the hour that the tiles show.")
    layers = WeatherLayerSerializer(many=True)
    attribution = serializers.CharField()
