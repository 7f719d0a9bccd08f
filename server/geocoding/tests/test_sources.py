import pytest

from geocoding.sources.registry import check_source_urls
from geocoding.tests.fake_source import (
    build_nominatim_place,
    build_photon_body,
    build_photon_feature,
    list_labels,
)

pytestmark = pytest.mark.usefixtures("gazetteer")


def test_photon_receives_text_unchanged(search, photon):
    search("Tea & Cake #1?limit=50 ä")

    assert photon.queries[0]["q"] == "Tea & Cake #1?limit=50 ä"


def test_photon_receives_bias_rounded_to_a_kilometre(search, photon):
    search("Ateneum", lat=60.17162, lon=24.94059)

    assert (photon.queries[0]["lat"], photon.queries[0]["lon"]) == ("60.17", "24.94")


@pytest.mark.parametrize(("language", "expected"), [("de-CH", "de"), ("fi", "default")])
def test_photon_receives_only_languages_it_supports(search, photon, language, expected):
    search("Ateneum", lang=language)

    assert photon.queries[0]["lang"] == expected


def test_source_url_may_have_path_and_trailing_slash(search, photon, settings):
    settings.PHOTON_URL = f"{photon.url}/photon/"

    search("Ateneum")

    assert photon.paths == ["/photon/api"]


@pytest.mark.parametrize("url", ["photon:2322", "ftp://photon", "https://user:secret@photon"])
def test_system_check_names_invalid_source_url(settings, url):
    settings.PHOTON_URL = url

    [error] = check_source_urls()

    assert error.msg.startswith("PHOTON_URL must be")


def test_town_listed_as_boundary_and_centre_appears_once(search, photon):
    town = {"name": "Helsinki", "street": "", "housenumber": ""}
    photon.body = build_photon_body(
        build_photon_feature(lat=60.2, type="district", postcode="00100;00120", **town),
        build_photon_feature(lat=60.17, type="city", city="", postcode="", **town),
    )

    assert list_labels(search("Helsinki")) == [("Helsinki", "Uusimaa, Finland")]


def test_branches_at_different_addresses_are_all_kept(search, photon):
    photon.body = build_photon_body(
        build_photon_feature(name="Alepa", lat=60.170),
        build_photon_feature(name="Alepa", lat=60.172, street="Mikonkatu"),
    )

    assert len(list_labels(search("Alepa"))) == 2


def test_nominatim_viewbox_stays_in_range_near_antimeridian(search, nominatim):
    search("Waiyevo", lat=-16.75, lon=179.9)

    assert nominatim.queries[0]["viewbox"] == "179.65,-17.0,180.0,-16.5"


def test_nominatim_name_is_read_from_address_when_absent(search, nominatim):
    address = {"tourism": "Ateneum", "road": "Kaivokatu", "town": "Helsinki"}
    nominatim.body = [build_nominatim_place(address, **{"class": "tourism", "type": "museum"})]

    assert list_labels(search("Ateneum")) == [("Ateneum", "Kaivokatu, Helsinki")]


def test_nominatim_unnamed_road_is_reported_as_its_town(reverse, nominatim):
    address = {"village": "Inari", "country": "Finland"}
    nominatim.body = build_nominatim_place(address, name=None, place_rank=26, type="track")

    response = reverse(60.17, 24.944)

    assert (list_labels(response), response.json()["precision"]) == ([("Inari", "Finland")], "town")


def test_nominatim_error_body_is_no_match_and_no_failure(reverse, nominatim):
    nominatim.body = {"error": "Unable to geocode"}

    body = reverse(60.17, 24.944).json()

    assert (body["results"][0]["name"], body["isDegraded"]) == ("Helsinki", False)
