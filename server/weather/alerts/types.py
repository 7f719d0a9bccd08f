from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from shapely.geometry.base import BaseGeometry


class Severity(StrEnum):
    """In descending order."""

    EXTREME = "extreme"
    SEVERE = "severe"
    MODERATE = "moderate"
    MINOR = "minor"
    UNKNOWN = "unknown"


class AlertStatus(StrEnum):
    OK = "ok"
    INCOMPLETE = "incomplete"
    FAILING = "failing"
    NOT_COVERED = "notCovered"


@dataclass(frozen=True)
class AlertContent:
    event: str
    severity: Severity
    start: datetime
    end: datetime | None
    headline: str
    text: str
    instruction: str
    area: str
    sender: str


@dataclass(frozen=True)
class Alert(AlertContent):
    id: str


@dataclass(frozen=True)
class CapInfo:
    language: str
    content: AlertContent
    shape: BaseGeometry | None
    zone_keys: list[str]


@dataclass(frozen=True)
class CapMessage:
    key: str
    sent_at: datetime
    # In the order in which they were sent.
    superseded_keys: list[str]
    # The weather events that are not over. A cancellation has none.
    infos: list[CapInfo]
