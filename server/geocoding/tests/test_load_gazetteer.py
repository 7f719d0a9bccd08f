import pytest
from django.core.management import call_command

from geocoding.gazetteer.loader import replace_gazetteer
from geocoding.gazetteer.search import search_towns
from geocoding.models import Town
from geocoding.tests.cities import CITIES

pytestmark = pytest.mark.django_db


def test_loads_searchable_towns_from_geonames():
    call_command("load_gazetteer", min_population=15_000)

    [town] = search_towns("Tampere, Finland", None, limit=1)
    assert (town.name, town.region_name, round(town.lat, 1)) == ("Tampere", "Pirkanmaa", 61.5)


def test_second_run_writes_nothing(django_assert_num_queries):
    call_command("load_gazetteer", min_population=15_000)

    with django_assert_num_queries(1):
        call_command("load_gazetteer", min_population=15_000)


def test_new_data_replaces_old_towns():
    replace_gazetteer(CITIES, "old")

    replace_gazetteer(CITIES[:1], "new")

    assert [town.name for town in Town.objects.all()] == ["Helsinki"]


def test_failed_load_keeps_old_towns():
    replace_gazetteer(CITIES, "old")

    with pytest.raises(KeyError):
        replace_gazetteer([{"name": "Incomplete"}], "new")

    assert Town.objects.count() == len(CITIES)


def test_search_is_degraded_before_towns_are_loaded(search):
    assert search("Helsinki").json()["isDegraded"] is True
