"""Stores CAP messages so that the result does not depend on the order of their arrival."""

from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from weather.alerts.shapes import build_shape_fields
from weather.alerts.types import CapInfo, CapMessage
from weather.models import AlertInfo, AlertMessage, AlertZone

DEFAULT_ALERT_DURATION = timedelta(hours=24)
MESSAGE_RETENTION = timedelta(days=14)


@transaction.atomic
def store_message(message: CapMessage, feed_name: str) -> None:
    """Store `message` unless a later one has its key, and retire the messages it supersedes."""
    stored = AlertMessage.objects.select_for_update().filter(key=message.key).first()
    if stored and stored.sent_at > message.sent_at:
        return
    infos = [_build_info(message.key, info) for info in message.infos]
    last_expiry = max([timezone.now(), *(info.expires_at for info in infos)])
    AlertMessage(
        key=message.key,
        original_key=stored.original_key if stored else _find_original_key(message),
        superseded_keys=message.superseded_keys,
        is_superseded=AlertMessage.objects.filter(superseded_keys__contains=[message.key]).exists(),
        feed_name=feed_name,
        sent_at=message.sent_at,
        retained_until=last_expiry + MESSAGE_RETENTION,
    ).save()
    AlertInfo.objects.filter(message_id=message.key).delete()
    AlertInfo.objects.bulk_create(infos)
    AlertMessage.objects.filter(key__in=message.superseded_keys).update(is_superseded=True)


def _build_info(message_key: str, info: CapInfo) -> AlertInfo:
    return AlertInfo(
        message_id=message_key,
        language=info.language,
        expires_at=info.content.end or info.content.start + DEFAULT_ALERT_DURATION,
        zone_keys=info.zone_keys,
        **vars(info.content),
        **build_shape_fields(info.shape),
    )


def _find_original_key(message: CapMessage) -> str:
    predecessors = AlertMessage.objects.filter(key__in=message.superseded_keys)
    if predecessor := predecessors.order_by("sent_at").first():
        return predecessor.original_key
    return message.superseded_keys[0] if message.superseded_keys else message.key


def select_active_infos() -> QuerySet[AlertInfo]:
    return AlertInfo.objects.filter(expires_at__gt=timezone.now(), message__is_superseded=False)


def count_unmatched_alerts(feed_name: str) -> int:
    """Count the feed's active messages with an area that no stored shape describes."""
    infos = select_active_infos().filter(message__feed_name=feed_name)
    rows = list(infos.values_list("message_id", "zone_keys", "west"))
    zones = AlertZone.objects.filter(key__in={key for _, keys, _ in rows for key in keys})
    known_keys = set(zones.values_list("key", flat=True))
    return len(
        {
            message_key
            for message_key, zone_keys, west in rows
            if not (_has_complete_scheme(zone_keys, known_keys) if zone_keys else west is not None)
        }
    )


def _has_complete_scheme(zone_keys: list[str], known_keys: set[str]) -> bool:
    # An issuer describes the same area in several schemes, so one of them is enough.
    schemes = {key.rpartition(":")[0] for key in zone_keys}
    incomplete_schemes = {key.rpartition(":")[0] for key in zone_keys if key not in known_keys}
    return schemes != incomplete_schemes


def delete_expired_alerts() -> None:
    AlertInfo.objects.filter(expires_at__lt=timezone.now()).delete()
    AlertMessage.objects.filter(retained_until__lt=timezone.now()).delete()
