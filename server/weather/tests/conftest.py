import httpx
import pytest

from weather import http
from weather.tests.open_meteo import answer_air_quality, answer_forecast


class FakeUpstreams:
    """Answers the weather client's requests by URL without query. Nothing reaches a socket."""

    def __init__(self):
        self.routes = {}
        self.requests = []

    def serve(self, url, answer):
        """`answer` is a body, a status code, or a function from a request to a response."""
        self.routes[url] = answer

    def list_requests(self, url):
        return [request for request in self.requests if _strip_query(request) == url]

    def handle(self, request):
        self.requests.append(request)
        answer = self.routes.get(_strip_query(request), 404)
        if isinstance(answer, int):
            return httpx.Response(answer)
        return answer(request) if callable(answer) else httpx.Response(200, content=answer)


def _strip_query(request):
    return str(request.url.copy_with(query=None))


@pytest.fixture(autouse=True)
def upstreams(monkeypatch, settings, tmp_path):
    fake = FakeUpstreams()
    client = httpx.Client(transport=httpx.MockTransport(fake.handle))
    monkeypatch.setattr(http, "get_client", lambda: client)
    settings.FORECAST_URL = "https://forecast.test"
    settings.AIR_QUALITY_URL = "https://air.test"
    settings.ALERT_FEED_URLS = ["FI=https://alerts.test/index.atom"]
    settings.ALERT_CACHE_SECONDS = 0
    tile_storage = {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": tmp_path / "tiles", "allow_overwrite": True},
    }
    settings.STORAGES = {**settings.STORAGES, "weather_tiles": tile_storage}
    fake.serve("https://forecast.test/v1/forecast", answer_forecast)
    fake.serve("https://air.test/v1/air-quality", answer_air_quality)
    return fake
