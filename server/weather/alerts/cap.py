"""Reads CAP 1.1 and 1.2 messages, in any element order and with any namespace prefix."""

import re
from datetime import datetime
from xml.etree.ElementTree import Element, ParseError

import shapely
from defusedxml.ElementTree import fromstring
from shapely.geometry.base import BaseGeometry

from weather.alerts.shapes import build_zone_key, parse_circle, parse_polygon
from weather.alerts.types import AlertContent, CapInfo, CapMessage, Severity

LINE_BREAK_TAG = re.compile(r"<br\s*/?>", re.IGNORECASE)


def parse_xml(body: bytes) -> Element:
    """Raises ValueError for malformed XML and for entity declarations."""
    try:
        return fromstring(body)
    except (ParseError, LookupError) as error:
        raise ValueError("The document is not well-formed XML") from error


def get_local_name(element: Element) -> str:
    return element.tag.rpartition("}")[2]


def read_text(parent: Element, name: str) -> str:
    return parent.findtext(f"{{*}}{name}", "").strip()


def parse_message(alert: Element) -> CapMessage | None:
    """Return None for a message that is not for the public. Raises ValueError for a broken one."""
    if get_local_name(alert) != "alert":
        raise ValueError(f"Expected the root element alert, received {get_local_name(alert)}")
    message_type = _read_required(alert, "msgType").lower()
    if (
        _read_required(alert, "status").lower() != "actual"
        or _read_required(alert, "scope").lower() != "public"
        or message_type not in ("alert", "update", "cancel")
    ):
        return None
    key = f"{_read_required(alert, 'sender')},{_read_required(alert, 'identifier')}"
    sent_at = _parse_time(_read_required(alert, "sent"))
    referenced_keys = [] if message_type == "alert" else _read_referenced_keys(alert)
    infos = [] if message_type == "cancel" else alert.findall("{*}info")
    return CapMessage(
        key=key,
        sent_at=sent_at,
        # Some issuers reference the message itself.
        superseded_keys=[other_key for other_key in referenced_keys if other_key != key],
        infos=[_parse_info(info, sent_at) for info in infos if _is_active_weather_event(info)],
    )


def _read_referenced_keys(alert: Element) -> list[str]:
    # Each reference is "sender,identifier,sent". Issuers do not repeat `sent` exactly, so it
    # only orders them.
    references = [reference.split(",") for reference in read_text(alert, "references").split()]
    return [",".join(parts[:2]) for parts in sorted(references, key=lambda parts: parts[2:])]


def _is_active_weather_event(info: Element) -> bool:
    return (
        "met" in map(str.lower, _read_all(info, "category"))
        and "allclear" not in map(str.lower, _read_all(info, "responseType"))
        and read_text(info, "urgency").lower() != "past"
    )


def _parse_info(info: Element, sent_at: datetime) -> CapInfo:
    areas = info.findall("{*}area")
    shapes: list[BaseGeometry] = []
    zone_keys: set[str] = set()
    for area in areas:
        area_shapes = [
            *map(parse_polygon, _read_all(area, "polygon")),
            *map(parse_circle, _read_all(area, "circle")),
        ]
        shapes += area_shapes
        # The zones of an area with an outline are the larger regions that the outline touches.
        if not area_shapes:
            zone_keys |= _read_zone_keys(area)
    start_text = read_text(info, "onset") or read_text(info, "effective")
    end_text = read_text(info, "expires")
    severity = read_text(info, "severity").lower()
    return CapInfo(
        language=(read_text(info, "language") or "en").split("-")[0].lower(),
        content=AlertContent(
            event=_read_required(info, "event"),
            severity=Severity(severity) if severity in list(Severity) else Severity.UNKNOWN,
            start=_parse_time(start_text) if start_text else sent_at,
            end=_parse_time(end_text) if end_text else None,
            headline=read_text(info, "headline"),
            text=LINE_BREAK_TAG.sub("\n", read_text(info, "description")).strip(),
            instruction=LINE_BREAK_TAG.sub("\n", read_text(info, "instruction")).strip(),
            area="; ".join(filter(None, (read_text(area, "areaDesc") for area in areas))),
            sender=read_text(info, "senderName"),
        ),
        shape=shapely.union_all(shapes) if shapes else None,
        zone_keys=sorted(zone_keys),
    )


def _read_zone_keys(area: Element) -> set[str]:
    return {
        build_zone_key(read_text(geocode, "valueName"), code)
        for geocode in area.findall("{*}geocode")
        for code in read_text(geocode, "value").split()
    }


def _read_all(parent: Element, name: str) -> list[str]:
    texts = ((child.text or "").strip() for child in parent.findall(f"{{*}}{name}"))
    return [text for text in texts if text]


def _read_required(parent: Element, name: str) -> str:
    if text := read_text(parent, name):
        return text
    raise ValueError(f"The required element {name} is missing")


def _parse_time(text: str) -> datetime:
    time = datetime.fromisoformat(text)
    if time.tzinfo is None:
        raise ValueError(f"A time must have a UTC offset, received {text!r}")
    return time
