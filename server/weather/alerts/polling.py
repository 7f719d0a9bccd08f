"""Reads one feed into the database."""

import logging
import time
from concurrent.futures import Future, ThreadPoolExecutor
from urllib.parse import urljoin

from django.utils import timezone

from operations.upstreams import record_failure, record_success
from weather.alerts.cap import parse_message, parse_xml
from weather.alerts.feeds import Feed
from weather.alerts.index import IndexEntry, parse_index
from weather.alerts.storage import count_unmatched_alerts, store_message
from weather.alerts.types import CapMessage
from weather.http import UpstreamError, download
from weather.models import AlertFeedState

logger = logging.getLogger(__name__)

DOWNLOAD_TIMEOUT_SECONDS = 10
# The entries that are left after this time are read by the next poll.
POLL_TIMEOUT_SECONDS = 90
DOWNLOAD_THREAD_COUNT = 4


def poll_feed(feed: Feed) -> None:
    try:
        entries = parse_index(download(feed.url, feed.allowed_hosts, DOWNLOAD_TIMEOUT_SECONDS))
    except (UpstreamError, ValueError) as error:
        _report_failure(feed, _describe_error(error))
        _save_state(feed, is_failing=True)
        return

    stored_entry_keys, errors = _store_entries(feed, entries)
    unmatched_count = count_unmatched_alerts(feed.name)
    _save_state(
        feed,
        is_failing=False,
        is_complete=not errors and unmatched_count == 0,
        stored_entry_keys=sorted(stored_entry_keys),
    )
    record_success(feed.name, unmatched_count)
    if errors:
        reason = _describe_error(errors[0])
        _report_failure(feed, f"{len(errors)} of {len(entries)} documents failed, first: {reason}")


def _store_entries(feed: Feed, entries: list[IndexEntry]) -> tuple[set[str], list[Exception]]:
    """Return the version keys of the entries that are now stored, and the others' errors."""
    state = AlertFeedState.objects.filter(name=feed.name).first()
    listed_keys = {entry.version_key for entry in entries}
    stored_keys = {key for key in (state.stored_entry_keys if state else []) if key in listed_keys}
    new_entries = [entry for entry in entries if entry.version_key not in stored_keys]

    deadline = time.monotonic() + POLL_TIMEOUT_SECONDS
    with ThreadPoolExecutor(DOWNLOAD_THREAD_COUNT) as executor:
        futures = {
            executor.submit(_read_entry, feed, entry, deadline): entry for entry in new_entries
        }

    errors: list[Exception] = []
    # An update inherits its alert's id from the stored predecessor, so the oldest goes first.
    for future in sorted(futures, key=_get_sent_timestamp):
        try:
            if message := future.result():
                store_message(message, feed.name)
        except Exception as error:  # No fault in one document may stop the others.
            errors.append(error)
        else:
            if version_key := futures[future].version_key:
                stored_keys.add(version_key)
    return stored_keys, errors


def _get_sent_timestamp(future: Future[CapMessage | None]) -> float:
    message = None if future.exception() else future.result()
    return message.sent_at.timestamp() if message else 0


def _read_entry(feed: Feed, entry: IndexEntry, deadline: float) -> CapMessage | None:
    if entry.embedded_alert is not None:
        return parse_message(entry.embedded_alert)
    timeout_seconds = min(DOWNLOAD_TIMEOUT_SECONDS, deadline - time.monotonic())
    body = download(urljoin(feed.url, entry.link), feed.allowed_hosts, timeout_seconds)
    return parse_message(parse_xml(body))


def _save_state(feed: Feed, **values: object) -> None:
    defaults = {"polled_at": timezone.now(), **values}
    AlertFeedState.objects.update_or_create(name=feed.name, defaults=defaults)


def _describe_error(error: Exception) -> str:
    # Other messages can quote the document.
    is_safe = isinstance(error, UpstreamError)
    return str(error) if is_safe else f"Malformed document ({type(error).__name__})"


def _report_failure(feed: Feed, reason: str) -> None:
    logger.warning("Alert feed %s failed: %s", feed.name, reason)
    record_failure(feed.name, reason)
