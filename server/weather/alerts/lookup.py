"""The alerts at a position, and how far their absence can be trusted."""

import hashlib
from collections import Counter, defaultdict
from dataclasses import fields
from datetime import timedelta

from django.conf import settings
from django.db.models import Q
from django.utils import timezone

from geocoding.types import Position
from weather.alerts.feeds import list_feeds
from weather.alerts.shapes import build_bounds_filter, covers_position
from weather.alerts.storage import select_active_infos
from weather.alerts.types import Alert, AlertContent, AlertStatus, Severity
from weather.models import AlertFeedState, AlertInfo, AlertZone

# A feed counts as failing when this many polls in a row did not run.
MAX_MISSED_POLL_COUNT = 5


def find_alerts(position: Position, language: str) -> list[Alert]:
    """Return the current and upcoming alerts, the most severe first."""
    infos = _choose_language(_find_infos(position), language)
    infos.sort(key=lambda info: (list(Severity).index(Severity(info.severity)), info.start))
    alerts: dict[AlertContent, Alert] = {}
    occurrence_counts: Counter[str] = Counter()
    for info in infos:
        values = {field.name: getattr(info, field.name) for field in fields(AlertContent)}
        content = AlertContent(**values)
        if content not in alerts:
            # One message can announce the same event for several periods.
            identity = f"{info.message.original_key} {info.event.casefold()}"
            occurrence_counts[identity] += 1
            digest = hashlib.sha256(f"{identity} {occurrence_counts[identity]}".encode())
            alerts[content] = Alert(id=digest.hexdigest()[:16], **values)
    return list(alerts.values())


def _find_infos(position: Position) -> list[AlertInfo]:
    bounds_filter = build_bounds_filter(position)
    zones = AlertZone.objects.filter(bounds_filter)
    zone_keys = {zone.key for zone in zones if covers_position(zone, position)}
    candidates = select_active_infos().filter(bounds_filter | Q(zone_keys__overlap=list(zone_keys)))
    return [
        info
        for info in candidates.select_related("message").order_by("id")
        if zone_keys.intersection(info.zone_keys) or covers_position(info, position)
    ]


def _choose_language(infos: list[AlertInfo], language: str) -> list[AlertInfo]:
    """Keep each message's blocks in `language`, else in English, else in its first language."""
    languages_by_message = defaultdict(list)
    for info in infos:
        languages_by_message[info.message_id].append(info.language)
    chosen_languages = {
        message_key: next(choice for choice in (language, "en", *languages) if choice in languages)
        for message_key, languages in languages_by_message.items()
    }
    return [info for info in infos if info.language == chosen_languages[info.message_id]]


def get_alert_status(country_codes: set[str]) -> AlertStatus:
    feeds = [feed for feed in list_feeds() if feed.country_codes & country_codes]
    if not feeds or country_codes.difference(*(feed.country_codes for feed in feeds)):
        return AlertStatus.NOT_COVERED
    names = {feed.name for feed in feeds}
    max_age = timedelta(seconds=settings.ALERT_POLL_SECONDS * MAX_MISSED_POLL_COUNT)
    working_states = AlertFeedState.objects.filter(
        name__in=names, is_failing=False, polled_at__gt=timezone.now() - max_age
    )
    completeness = list(working_states.values_list("is_complete", flat=True))
    if len(completeness) < len(names):
        return AlertStatus.FAILING
    return AlertStatus.OK if all(completeness) else AlertStatus.INCOMPLETE
