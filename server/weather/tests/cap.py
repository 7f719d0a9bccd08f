"""Builders of CAP documents and their indexes."""

from datetime import timedelta

from django.utils import timezone

from geocoding.types import Position
from weather.alerts.cap import parse_message, parse_xml
from weather.alerts.storage import store_message

HELSINKI = Position(60.17, 24.95)
HELSINKI_AREA = "<polygon>60,24 61,24 61,26 60,26 60,24</polygon>"
INDEX_URL = "https://alerts.test/index.atom"


def format_time(hours_from_now):
    return (timezone.now() + timedelta(hours=hours_from_now)).isoformat(timespec="seconds")


def build_elements(values):
    return "".join(f"<{name}>{text}</{name}>" for name, text in values.items() if text is not None)


def build_geocode(scheme, code):
    return f"<geocode><valueName>{scheme}</valueName><value>{code}</value></geocode>"


def build_info(**overrides):
    values = {
        "category": "Met",
        "event": "Wind",
        "severity": "Severe",
        "expires": format_time(6),
        "area": HELSINKI_AREA,
    }
    return f"<info>{build_elements(values | overrides)}</info>"


def build_alert(*infos, **overrides):
    values = {
        "identifier": "first",
        "sender": "met.test",
        "sent": format_time(-1),
        "status": "Actual",
        "msgType": "Alert",
        "scope": "Public",
    }
    content = build_elements(values | overrides) + "".join(infos or [build_info()])
    return f'<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">{content}</alert>'


def build_successor(message_type, identifier, predecessor, *infos):
    references = f"met.test,{predecessor},{format_time(-1)}"
    return build_alert(*infos, identifier=identifier, msgType=message_type, references=references)


def build_index(*links, updated="2027-01-15T12:00:00Z"):
    entries = "".join(
        f'<entry>{build_elements({"updated": updated})}<link href="{link}"/></entry>'
        for link in links
    )
    return f'<feed xmlns="http://www.w3.org/2005/Atom">{entries}</feed>'


def parse_document(document):
    return parse_message(parse_xml(document.encode()))


def store_documents(*documents):
    for document in documents:
        store_message(parse_document(document), "feed")
