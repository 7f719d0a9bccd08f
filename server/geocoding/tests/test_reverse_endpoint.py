import pytest

from geocoding.tests.fake_source import build_photon_body, build_photon_feature, list_labels

pytestmark = pytest.mark.usefixtures("gazetteer")


def test_answers_with_plain_town_name_when_no_source_is_configured(reverse):
    assert reverse(60.17, 24.94).json() == {
        "results": [
            {"name": "Helsinki", "lat": 60.16952, "lon": 24.93545, "address": "Uusimaa, Finland"}
        ],
        "precision": "town",
        "isDegraded": False,
        "attribution": "© GeoNames",
        "countryCode": "FI",
    }


def test_prefers_surrounding_city_to_nearer_suburb_centre(reverse):
    assert list_labels(reverse(48.85837, 2.29448))[0][0] == "Paris"


def test_names_suburb_at_its_centre(reverse):
    assert list_labels(reverse(48.8845, 2.27))[0][0] == "Neuilly-sur-Seine"


def test_finds_town_across_antimeridian(reverse):
    assert list_labels(reverse(-16.8, 179.95))[0][0] == "Waiyevo"


@pytest.mark.parametrize(("lat", "lon"), [(0, 0), (90, 0), (-90, 180), (59.6, 24.9)])
def test_finds_nothing_over_50_km_from_any_town(reverse, lat, lon):
    body = reverse(lat, lon).json()

    assert (body["results"], body["countryCode"]) == ([], None)


def test_names_street_address_instead_of_nearest_business(reverse, photon):
    photon.body = build_photon_body(build_photon_feature(name="Ateneum Bistro"))

    response = reverse(60.17, 24.944)

    assert list_labels(response) == [("Kaivokatu 2", "00100 Helsinki, Finland")]
    assert response.json()["precision"] == "address"


def test_falls_back_to_town_when_nearest_house_is_far_away(reverse, photon):
    photon.body = build_photon_body(build_photon_feature())

    response = reverse(60.177, 24.944)

    assert list_labels(response) == [("Helsinki", "Uusimaa, Finland")]


def test_marks_town_from_street_level_source_as_town(reverse, photon):
    town = build_photon_feature(type="city", name="Helsinki", street="", housenumber="")
    photon.body = build_photon_body(town)

    assert reverse(60.17, 24.944).json()["precision"] == "town"


def test_rejects_missing_coordinate_by_name(api_client):
    response = api_client.get("/geocode/reverse", {"lat": 60})

    assert response.json() == {"code": "invalid", "detail": "lon: This field is required."}


def test_refuses_country_that_operator_lists(reverse, settings):
    settings.GEOCODING_BLOCKED_COUNTRIES = {"FI"}

    assert reverse(60.17, 24.94, countryCode="FI").status_code == 451
