"""Reads a feed's index: Atom, RSS, or a single CAP message."""

import hashlib
from dataclasses import dataclass
from xml.etree.ElementTree import Element

from weather.alerts.cap import get_local_name, parse_xml, read_text

CAP_MEDIA_TYPES = ("application/cap+xml", "application/common-alerting-protocol+xml")


@dataclass(frozen=True)
class IndexEntry:
    # Possibly relative to the feed's URL. Empty when the entry embeds its message.
    link: str = ""
    embedded_alert: Element | None = None
    # Changes when the document does. Without it, the entry is read at every poll.
    version_key: str | None = None


def parse_index(body: bytes) -> list[IndexEntry]:
    root = parse_xml(body)
    match get_local_name(root):
        case "alert":
            return [IndexEntry(embedded_alert=root)]
        case "feed":
            return [_parse_entry(entry) for entry in root.findall("{*}entry")]
        case "rss":
            return [_parse_entry(item) for item in root.findall("{*}channel/{*}item")]
        case name:
            raise ValueError(f"Expected the root element feed, rss or alert, received {name}")


def _parse_entry(entry: Element) -> IndexEntry:
    if (alert := entry.find(".//{*}alert")) is not None:
        return IndexEntry(embedded_alert=alert)
    link = _find_link(entry)
    changed_at = read_text(entry, "updated") or read_text(entry, "pubDate")
    version_key = hashlib.sha256(f"{link} {changed_at}".encode()).hexdigest()[:32]
    return IndexEntry(link=link, version_key=version_key if changed_at else None)


def _find_link(entry: Element) -> str:
    links = [*entry.findall("{*}link"), *entry.findall("{*}enclosure")]
    cap_links = [link for link in links if link.get("type") in CAP_MEDIA_TYPES]
    main_links = [link for link in links if link.get("rel", "alternate") == "alternate"]
    for link in cap_links or main_links:
        if url := (link.get("href") or link.get("url") or link.text or "").strip():
            return url
    return ""
