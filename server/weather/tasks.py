from celery import shared_task
from django.conf import settings
from django.core.cache import cache

from weather.alerts.feeds import list_feeds
from weather.alerts.polling import POLL_TIMEOUT_SECONDS, poll_feed
from weather.alerts.storage import delete_expired_alerts
from weather.tiles.storage import delete_stale_tiles

TASK_TIMEOUT_SECONDS = 2 * POLL_TIMEOUT_SECONDS


@shared_task
def poll_alert_feeds() -> None:
    """Each feed gets its own task, so that a slow feed delays no other."""
    for feed in list_feeds():
        poll_alert_feed.apply_async((feed.name,), expires=settings.ALERT_POLL_SECONDS)


@shared_task(time_limit=TASK_TIMEOUT_SECONDS)
def poll_alert_feed(feed_name: str) -> None:
    feed = next((feed for feed in list_feeds() if feed.name == feed_name), None)
    lock_key = f"weather:poll-lock:{feed_name}"
    if feed and cache.add(lock_key, 1, TASK_TIMEOUT_SECONDS):
        try:
            poll_feed(feed)
        finally:
            cache.delete(lock_key)


@shared_task
def prune_alerts() -> None:
    delete_expired_alerts()


@shared_task
def prune_tiles() -> None:
    delete_stale_tiles()
