import pytest

from geocoding.tests.fake_source import build_photon_body, build_photon_feature

pytestmark = pytest.mark.usefixtures("gazetteer")


def test_answers_with_towns_when_no_source_is_configured(search):
    assert search("Helsinki").json() == {
        "results": [
            {"name": "Helsinki", "lat": 60.16952, "lon": 24.93545, "address": "Uusimaa, Finland"}
        ],
        "precision": "town",
        "isDegraded": False,
        "attribution": "© GeoNames",
    }


def test_answers_with_addresses_from_photon(search, photon):
    photon.body = build_photon_body(build_photon_feature(name="Ateneum"))

    assert search("Ateneum").json() == {
        "results": [
            {
                "name": "Ateneum",
                "lat": 60.17002,
                "lon": 24.94407,
                "address": "Kaivokatu 2, 00100 Helsinki",
            }
        ],
        "precision": "address",
        "isDegraded": False,
        "attribution": "© OpenStreetMap contributors",
    }


def test_returns_at_most_eight_results(search, photon):
    houses = [build_photon_feature(housenumber=str(number)) for number in range(1, 13)]
    photon.body = build_photon_body(*houses)

    assert len(search("Kaivokatu").json()["results"]) == 8


@pytest.mark.parametrize(
    ("parameters", "field_name"),
    [
        ({"text": "a" * 201}, "text"),
        ({"text": "Hel\x00sinki"}, "text"),
        ({"text": "   "}, "text"),
        ({"text": "a", "lat": "NaN", "lon": 0}, "lat"),
        ({"text": "a", "lat": 90.1, "lon": 0}, "lat"),
        ({"text": "a", "lat": 0, "lon": "-inf"}, "lon"),
        ({"text": "a", "lat": 0, "lon": 190}, "lon"),
        ({"text": "a", "lat": 60}, "lon"),
        ({"text": "a", "lang": "en&limit=50"}, "lang"),
        ({"text": "a", "countryCode": "FIN"}, "countryCode"),
    ],
)
def test_rejects_invalid_parameter_by_name(search, parameters, field_name):
    response = search(**parameters)

    assert response.status_code == 400
    assert response.json()["detail"].startswith(f"{field_name}: ")


def test_accepts_text_of_200_characters(search):
    assert search("ab " * 66 + "cd").status_code == 200


def test_refuses_country_that_operator_lists(search, settings):
    settings.GEOCODING_BLOCKED_COUNTRIES = {"FI"}

    response = search("Helsinki", countryCode="fi")

    assert (response.status_code, response.json()["code"]) == (451, "country_refused")


def test_serves_country_that_operator_does_not_list(search, settings):
    settings.GEOCODING_BLOCKED_COUNTRIES = {"FI"}

    assert search("Helsinki", countryCode="SE").status_code == 200


def test_forbids_shared_caches_from_storing_response(search):
    assert search("Helsinki").headers["Cache-Control"] == "no-store"


def test_answers_while_redis_is_down(search, redis_outage):
    assert search("Helsinki").json()["results"][0]["name"] == "Helsinki"
