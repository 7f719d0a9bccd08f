import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import httpx
import pytest
from django.db import OperationalError
from django.utils import timezone

from geocoding.models import Town
from operations.upstreams import list_upstream_statuses
from weather import report
from weather.forecast.cached import get_forecast
from weather.tests.cap import HELSINKI, build_alert, store_documents
from weather.tests.open_meteo import (
    AIR_QUALITY_URL,
    FORECAST_URL,
    answer_forecast,
    build_forecast_body,
)

pytestmark = pytest.mark.django_db

URL = "/weather?lat=60.17&lon=24.95"


@pytest.fixture
def answer_never():
    is_test_finished = threading.Event()
    waiting_threads = []

    def answer(request):
        waiting_threads.append(threading.current_thread())
        is_test_finished.wait()
        raise httpx.ReadTimeout("No answer")

    yield answer
    is_test_finished.set()
    # A thread that outlived this test would cache its failure under the next test's keys.
    for thread in waiting_threads:
        thread.join()


def test_returns_the_current_conditions(api_client):
    assert api_client.get(URL).json()["current"] == {
        "tempC": 3.5,
        "feelsC": 0.5,
        "humidity": 72,
        "pressureHpa": 1008.2,
        "windMs": 6,
        "windDeg": 225,
        "code": 2,
        "isDay": True,
    }


def test_returns_the_days_in_the_time_zone_of_the_position(api_client):
    body = api_client.get(URL).json()

    assert body["timeZone"] == "Europe/Helsinki"
    assert body["daily"] == [
        {"date": "2027-01-15", "minC": -1, "maxC": 4, "code": 63, "precipProb": 90}
    ]


def test_names_the_nearest_town(api_client):
    Town.objects.create(id=1, name="Helsinki", lat=60.17, lon=24.94, population=600_000)

    assert api_client.get(URL).json()["townName"] == "Helsinki"


def test_includes_the_alerts_of_the_position(api_client):
    store_documents(build_alert())

    assert [alert["event"] for alert in api_client.get(URL).json()["alerts"]] == ["Wind"]


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [("Europe/Helsinki", (44, "european")), ("America/Phoenix", (65, "us"))],
)
def test_air_quality_uses_the_scale_of_the_region(api_client, upstreams, time_zone, expected):
    forecast_body = build_forecast_body(timezone=time_zone)
    upstreams.serve(FORECAST_URL, lambda _: httpx.Response(200, json=forecast_body))

    body = api_client.get(URL).json()

    assert (body["aqi"], body["aqiScale"]) == expected


def test_neighbours_share_one_upstream_call_at_the_rounded_position(api_client, upstreams):
    api_client.get("/weather?lat=60.16952&lon=24.94545")
    api_client.get("/weather?lat=60.1721&lon=24.9533")

    (request,) = upstreams.list_requests(FORECAST_URL)
    assert (request.url.params["latitude"], request.url.params["longitude"]) == ("60.17", "24.95")


def test_simultaneous_callers_share_one_upstream_call(upstreams):
    caller_count = 20
    all_started = threading.Barrier(caller_count)

    def get_temperature(_):
        all_started.wait()
        return get_forecast(HELSINKI).current.temp_c

    with ThreadPoolExecutor(caller_count) as executor:
        temperatures = set(executor.map(get_temperature, range(caller_count)))

    assert temperatures == {3.5}
    assert len(upstreams.list_requests(FORECAST_URL)) == 1


@pytest.mark.parametrize("status_code", [451, 500])
def test_air_quality_failure_keeps_the_forecast(api_client, upstreams, status_code):
    upstreams.serve(AIR_QUALITY_URL, status_code)

    body = api_client.get(URL).json()

    assert (body["current"]["tempC"], body["aqi"]) == (3.5, None)


def test_air_quality_timeout_keeps_the_forecast(api_client, upstreams, settings, answer_never):
    settings.AIR_QUALITY_TIMEOUT_SECONDS = 0.1
    upstreams.serve(AIR_QUALITY_URL, answer_never)

    body = api_client.get(URL).json()

    assert (body["current"]["tempC"], body["aqi"]) == (3.5, None)


def test_database_outage_keeps_the_forecast_and_marks_the_alerts(api_client, monkeypatch):
    def fail(position):
        raise OperationalError

    monkeypatch.setattr(report, "find_nearest_town", fail)

    body = api_client.get(URL).json()

    assert (body["current"]["tempC"], body["alertStatus"]) == (3.5, "failing")


def test_works_while_redis_is_down(api_client, redis_outage):
    assert api_client.get(URL).json()["current"]["tempC"] == 3.5


def test_upstream_outage_gives_the_last_answer_with_its_age(
    api_client, upstreams, settings, monkeypatch
):
    settings.FORECAST_CACHE_SECONDS = 0
    first_body = api_client.get(URL).json()
    later_time = timezone.now() + timedelta(hours=2)
    monkeypatch.setattr(timezone, "now", lambda: later_time)
    upstreams.serve(FORECAST_URL, 500)

    second_body = api_client.get(URL).json()

    assert len(upstreams.list_requests(FORECAST_URL)) == 2
    assert second_body["fetchedAt"] == first_body["fetchedAt"]


@pytest.mark.parametrize("answer", [400, 401, 403, 429, 500, '{"current": {', "[]", "{}"])
def test_upstream_failure_without_a_cached_answer_gives_503(api_client, upstreams, answer):
    upstreams.serve(FORECAST_URL, answer)

    assert api_client.get(URL).status_code == 503


def test_upstream_timeout_gives_503(api_client, upstreams, settings, answer_never):
    settings.FORECAST_TIMEOUT_SECONDS = 0.1
    upstreams.serve(FORECAST_URL, answer_never)

    assert api_client.get(URL).status_code == 503


def test_shared_body_is_the_same_as_the_first(api_client, settings):
    settings.ALERT_CACHE_SECONDS = 30

    assert api_client.get(URL).content == api_client.get(URL).content


def test_failed_call_is_not_repeated_at_once(api_client, upstreams):
    upstreams.serve(FORECAST_URL, 500)
    api_client.get(URL)
    upstreams.serve(FORECAST_URL, answer_forecast)

    api_client.get(URL)

    assert len(upstreams.list_requests(FORECAST_URL)) == 1


def test_no_configured_source_gives_503(api_client, settings):
    settings.FORECAST_URL = ""

    assert api_client.get(URL).status_code == 503


def test_upstream_refusal_gives_451(api_client, upstreams):
    upstreams.serve(FORECAST_URL, 451)

    assert api_client.get(URL).status_code == 451


@pytest.mark.parametrize("path", ["/weather", "/weather/alerts", "/weather/layers"])
def test_country_on_the_operator_list_gives_451(api_client, settings, path):
    settings.WEATHER_BLOCKED_COUNTRIES = {"AQ"}

    assert api_client.get(f"{path}?lat=0&lon=0&countryCode=aq").status_code == 451


def test_api_key_is_sent_to_the_upstream(api_client, upstreams, settings):
    settings.FORECAST_API_KEY = "a&b"

    api_client.get(URL)

    assert upstreams.list_requests(FORECAST_URL)[0].url.params["apikey"] == "a&b"


def test_failure_is_reported_to_operators(api_client, upstreams):
    upstreams.serve(FORECAST_URL, 401)

    api_client.get(URL)

    errors = {status.name: status.last_error for status in list_upstream_statuses()}
    assert errors["forecast"] == "HTTP 401"


def test_invalid_latitude_gives_400(api_client):
    assert api_client.get("/weather?lat=91&lon=0").status_code == 400
