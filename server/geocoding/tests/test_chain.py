import pytest

from geocoding.tests.fake_source import (
    build_nominatim_place,
    build_photon_body,
    build_photon_feature,
    list_labels,
)
from operations.upstreams import list_upstream_statuses

pytestmark = pytest.mark.usefixtures("gazetteer")

HOUSE = ("Kaivokatu 2", "00100 Helsinki, Finland")
TOWN = ("Helsinki", "Uusimaa, Finland")


@pytest.fixture
def short_timeout(settings):
    settings.GEOCODING_UPSTREAM_TIMEOUT_SECONDS = 0.2


def test_does_not_ask_nominatim_when_photon_has_results(search, photon, nominatim):
    photon.body = build_photon_body(build_photon_feature())

    search("Kaivokatu 2")

    assert nominatim.queries == []


def test_empty_source_passes_to_next_without_degrading(search, photon, nominatim):
    nominatim.body = [build_nominatim_place()]

    response = search("Kaivokatu 2")

    assert (list_labels(response), response.json()["isDegraded"]) == ([HOUSE], False)


def test_hanging_source_leaves_time_for_next(search, photon, nominatim):
    photon.is_hanging = True
    nominatim.body = [build_nominatim_place()]

    response = search("Kaivokatu 2")

    assert (list_labels(response), response.json()["isDegraded"]) == ([HOUSE], True)


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (400, {"message": "internal"}),
        (403, ""),
        (429, ""),
        (500, ""),
        (503, ""),
        (200, "<html>"),
        (200, {"unexpected": 1}),
        (200, build_photon_body(build_photon_feature(lat=91))),
    ],
)
def test_failed_source_gives_degraded_towns(search, photon, status, body):
    photon.status, photon.body = status, body

    response = search("Helsinki")

    assert (list_labels(response), response.json()["isDegraded"]) == ([TOWN], True)


def test_unreachable_source_gives_degraded_towns(search, settings, refusing_port):
    settings.PHOTON_URL = f"http://127.0.0.1:{refusing_port}"

    assert search("Helsinki").json()["isDegraded"] is True


def test_endless_response_is_abandoned_at_deadline(search, photon, short_timeout):
    photon.is_trickling = True

    assert list_labels(search("Helsinki")) == [TOWN]


def test_empty_answer_is_degraded_when_source_failed(search, photon):
    photon.status = 500

    body = search("Kaivokatu 2").json()

    assert (body["results"], body["precision"], body["isDegraded"]) == ([], "town", True)


def test_empty_answer_has_address_precision_when_source_answered(search, photon):
    body = search("Kaivokatu 2").json()

    assert (body["results"], body["precision"], body["isDegraded"]) == ([], "address", False)


def test_source_refusal_becomes_451(search, photon):
    photon.status = 451

    assert search("Helsinki").status_code == 451


def test_street_level_answer_needs_no_database(search, photon, django_assert_num_queries):
    photon.body = build_photon_body(build_photon_feature())

    with django_assert_num_queries(0):
        search("Kaivokatu 2")


def test_repeated_query_comes_from_cache(search, photon):
    search("Kaivokatu 2", lat=60.1701, lon=24.9401)
    search(" kaivokatu  2", lat=60.1702, lon=24.9402)

    assert len(photon.queries) == 1


@pytest.mark.parametrize("parameters", [{"lang": "de"}, {"lat": 48.85, "lon": 2.35}])
def test_cache_separates_languages_and_positions(search, photon, parameters):
    search("Paris")
    search("Paris", **parameters)

    assert len(photon.queries) == 2


def test_degraded_answer_is_not_cached(search, photon):
    photon.status = 500
    search("Kaivokatu 2")
    photon.status, photon.body = 200, build_photon_body(build_photon_feature())

    assert list_labels(search("Kaivokatu 2")) == [HOUSE]


def test_source_is_skipped_after_three_failures(search, photon):
    photon.status = 500

    responses = [search("Helsinki") for _ in range(5)]

    assert len(photon.queries) == 3
    assert responses[-1].json()["isDegraded"] is True


def test_rejected_queries_do_not_open_circuit_breaker(search, photon):
    photon.status = 400

    for _ in range(5):
        search("Helsinki")

    assert len(photon.queries) == 5


def test_failure_reason_is_reported_to_operators(search, photon):
    photon.status = 502

    search("Helsinki")

    assert list_upstream_statuses()[0].last_error == "HTTP 502"
