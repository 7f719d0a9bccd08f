"""The feeds that the operator lists in ALERT_FEED_URLS."""

import hashlib
import re
from dataclasses import dataclass

from django.conf import settings

from operations.upstreams import Upstream, UpstreamKind
from weather.http import get_host

# "https://…", "FI=https://…" or "US+PR=https://…".
FEED_PATTERN = re.compile(r"(?:([A-Za-z]{2}(?:\+[A-Za-z]{2})*)\s*=\s*)?(https?://[^\s/]+\S*)")


@dataclass(frozen=True)
class Feed:
    url: str
    # The countries for which the feed carries every alert.
    country_codes: frozenset[str]

    @property
    def name(self) -> str:
        """Operators and logs see the name, so it hides the URL's path and any key in it."""
        return f"{get_host(self.url)}#{hashlib.sha256(self.url.encode()).hexdigest()[:6]}"

    @property
    def allowed_hosts(self) -> set[str]:
        return {get_host(self.url), *(host.strip().lower() for host in settings.ALERT_LINK_HOSTS)}


def list_feeds() -> list[Feed]:
    """A system check reports the entries that do not match `FEED_PATTERN`."""
    matches = (FEED_PATTERN.fullmatch(entry.strip()) for entry in settings.ALERT_FEED_URLS)
    return [
        Feed(match[2], frozenset(match[1].upper().split("+") if match[1] else []))
        for match in matches
        if match
    ]


def list_upstreams() -> list[Upstream]:
    upstreams = [Upstream(feed.name, UpstreamKind.ALERT_FEED, True) for feed in list_feeds()]
    return upstreams or [Upstream("alerts", UpstreamKind.ALERT_FEED, False)]
