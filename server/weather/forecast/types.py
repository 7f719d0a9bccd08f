from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum


@dataclass(frozen=True)
class CurrentConditions:
    temp_c: float | None
    feels_c: float | None
    humidity: float | None
    pressure_hpa: float | None
    wind_ms: float | None
    wind_deg: float | None
    code: float | None
    is_day: bool | None


@dataclass(frozen=True)
class ForecastHour:
    """Precipitation is for the hour that starts at `time`."""

    time: datetime
    temp_c: float | None
    precip_mm: float | None
    precip_prob: float | None
    code: float | None
    is_day: bool | None


@dataclass(frozen=True)
class ForecastDay:
    date: date
    min_c: float | None
    max_c: float | None
    code: float | None
    precip_prob: float | None


@dataclass(frozen=True)
class Forecast:
    fetched_at: datetime
    time_zone: str
    utc_offset_s: int
    current: CurrentConditions
    hourly: list[ForecastHour]
    daily: list[ForecastDay]
    uv: float | None


class AqiScale(StrEnum):
    EUROPEAN = "european"
    US = "us"


AirQuality = dict[AqiScale, float | None]


@dataclass(frozen=True)
class Attribution:
    text: str
    url: str
