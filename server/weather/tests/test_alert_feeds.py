from datetime import timedelta

import httpx
import pytest
from django.utils import timezone

from geocoding.models import Town
from operations.upstreams import UpstreamKind, list_upstream_statuses
from weather import http
from weather.alerts import polling
from weather.checks import check_upstream_urls
from weather.models import AlertFeedState
from weather.tasks import poll_alert_feeds
from weather.tests.cap import INDEX_URL, build_alert, build_geocode, build_index, build_info

pytestmark = pytest.mark.django_db

DOCUMENT_URL = "https://alerts.test/first.xml"
OTHER_HOST_URL = "https://other.test/first.xml"


@pytest.fixture(autouse=True)
def serve_one_alert(upstreams):
    upstreams.serve(INDEX_URL, build_index("first.xml"))
    upstreams.serve(DOCUMENT_URL, build_alert())
    upstreams.serve(OTHER_HOST_URL, build_alert())


@pytest.fixture
def get_report(api_client):
    def get(country_code="FI"):
        body = api_client.get(f"/weather/alerts?lat=60.17&lon=24.95&countryCode={country_code}")
        return [alert["event"] for alert in body.json()["alerts"]], body.json()["alertStatus"]

    return get


def get_feed_status():
    return next(item for item in list_upstream_statuses() if item.kind == UpstreamKind.ALERT_FEED)


def test_polled_alert_is_served(get_report):
    poll_alert_feeds()

    assert get_report() == (["Wind"], "ok")


@pytest.mark.parametrize(
    "index",
    [build_alert(), f"<feed><entry><content>{build_alert()}</content></entry></feed>"],
    ids=["single-message", "embedded"],
)
def test_alert_inside_the_feed_is_served(upstreams, get_report, index):
    upstreams.serve(INDEX_URL, index)

    poll_alert_feeds()

    assert get_report() == (["Wind"], "ok")


def test_empty_index_means_no_alerts(upstreams, get_report):
    upstreams.serve(INDEX_URL, build_index())

    poll_alert_feeds()

    assert get_report() == ([], "ok")


@pytest.mark.parametrize("answer", [404, "<alert", "<html/>"])
def test_bad_document_does_not_stop_the_feed(upstreams, get_report, answer):
    upstreams.serve(INDEX_URL, build_index("bad.xml", "first.xml"))
    upstreams.serve("https://alerts.test/bad.xml", answer)

    poll_alert_feeds()

    assert get_report() == (["Wind"], "incomplete")


def test_failed_document_is_read_by_the_next_poll(upstreams, get_report):
    upstreams.serve(DOCUMENT_URL, 500)
    poll_alert_feeds()
    upstreams.serve(DOCUMENT_URL, build_alert())

    poll_alert_feeds()

    assert get_report() == (["Wind"], "ok")


def test_unchanged_entry_is_downloaded_once(upstreams):
    poll_alert_feeds()
    poll_alert_feeds()

    assert len(upstreams.list_requests(DOCUMENT_URL)) == 1


@pytest.mark.parametrize("updated", ["2027-01-15T13:00:00Z", None])
def test_changed_or_undated_entry_is_downloaded_again(upstreams, get_report, updated):
    poll_alert_feeds()
    upstreams.serve(INDEX_URL, build_index("first.xml", updated=updated))
    upstreams.serve(DOCUMENT_URL, build_alert(build_info(event="Gale")))

    poll_alert_feeds()

    assert get_report() == (["Gale"], "ok")


def test_link_to_another_host_is_not_followed(upstreams):
    upstreams.serve(INDEX_URL, build_index(OTHER_HOST_URL))

    poll_alert_feeds()

    assert upstreams.list_requests(OTHER_HOST_URL) == []


def test_redirect_to_another_host_is_not_followed(upstreams):
    upstreams.serve(
        DOCUMENT_URL, lambda _: httpx.Response(302, headers={"Location": OTHER_HOST_URL})
    )

    poll_alert_feeds()

    assert upstreams.list_requests(OTHER_HOST_URL) == []


def test_redirect_to_a_listed_host_is_followed(upstreams, settings, get_report):
    settings.ALERT_LINK_HOSTS = ["Other.test"]
    upstreams.serve(
        DOCUMENT_URL, lambda _: httpx.Response(302, headers={"Location": OTHER_HOST_URL})
    )

    poll_alert_feeds()

    assert get_report() == (["Wind"], "ok")


def test_oversized_document_is_refused(upstreams):
    upstreams.serve(DOCUMENT_URL, build_alert() + " " * http.MAX_BODY_BYTES)

    poll_alert_feeds()

    assert "exceeds" in get_feed_status().last_error


def test_no_document_is_downloaded_after_the_poll_timeout(upstreams, monkeypatch):
    monkeypatch.setattr(polling, "POLL_TIMEOUT_SECONDS", 0)

    poll_alert_feeds()

    assert upstreams.list_requests(DOCUMENT_URL) == []


@pytest.mark.parametrize("answer", [500, "<html/>"])
def test_failing_feed_keeps_its_alerts_and_says_so(upstreams, get_report, answer):
    poll_alert_feeds()
    upstreams.serve(INDEX_URL, answer)

    poll_alert_feeds()

    assert get_report() == (["Wind"], "failing")


def test_feed_that_was_never_polled_is_failing(get_report):
    assert get_report() == ([], "failing")


def test_feed_whose_polls_stopped_is_failing(get_report):
    poll_alert_feeds()

    AlertFeedState.objects.update(polled_at=timezone.now() - timedelta(minutes=11))

    assert get_report() == (["Wind"], "failing")


def test_country_without_a_feed_is_not_covered(get_report):
    assert get_report("SE") == ([], "notCovered")


def test_nearest_town_in_a_country_without_a_feed_is_not_covered(get_report):
    Town.objects.create(id=1, name="Border", lat=60.2, lon=25, population=1, country_code="SE")

    assert get_report("FI") == ([], "notCovered")


def test_unmatched_alert_is_reported_to_users_and_operators(upstreams, get_report):
    upstreams.serve(DOCUMENT_URL, build_alert(build_info(area=build_geocode("EMMA_ID", "FI001"))))

    poll_alert_feeds()

    assert get_report() == ([], "incomplete")
    assert get_feed_status().unmatched_alert_count == 1


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("ALERT_FEED_URLS", ["Finland=https://alerts.test"]),
        ("FORECAST_URL", "forecast.test"),
        ("FORECAST_URL", "https://forecast.test/v1/forecast"),
    ],
)
def test_malformed_setting_is_named_by_the_system_check(settings, name, value):
    setattr(settings, name, value)

    (error,) = check_upstream_urls()

    assert name in error.msg
