import pytest

from geocoding.gazetteer.loader import replace_gazetteer
from geocoding.models import GazetteerVersion, Qualifier, Town, TownName
from geocoding.tests.cities import CITIES
from geocoding.tests.fake_source import FakeSource


@pytest.fixture(autouse=True)
def unconfigure_sources(settings):
    settings.PHOTON_URL = ""
    settings.NOMINATIM_URL = ""


@pytest.fixture(scope="module")
def load_gazetteer(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock():
        replace_gazetteer(CITIES, "test")
    yield
    with django_db_blocker.unblock():
        for model in (TownName, Town, Qualifier, GazetteerVersion):
            model.objects.all().delete()


@pytest.fixture
def gazetteer(load_gazetteer, db):
    """Database access, with the towns of `CITIES` loaded."""


@pytest.fixture
def photon(settings):
    with FakeSource(body={"features": []}) as source:
        settings.PHOTON_URL = source.url
        yield source


@pytest.fixture
def nominatim(settings):
    with FakeSource(body=[]) as source:
        settings.NOMINATIM_URL = source.url
        yield source


@pytest.fixture
def search(api_client):
    def get_search(text, **parameters):
        return api_client.get("/geocode/search", {"text": text, **parameters})

    return get_search


@pytest.fixture
def reverse(api_client):
    def get_reverse(lat, lon, **parameters):
        return api_client.get("/geocode/reverse", {"lat": lat, "lon": lon, **parameters})

    return get_reverse
