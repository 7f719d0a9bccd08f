from typing import Any

from django.core.management.base import BaseCommand

from weather.alerts.feeds import list_feeds
from weather.alerts.polling import poll_feed


class Command(BaseCommand):
    help = "Polls every alert feed once, without Celery."

    def handle(self, *args: Any, **options: Any) -> None:
        for feed in list_feeds():
            poll_feed(feed)
