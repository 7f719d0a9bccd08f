from geocoding.formatting import Feature, FeatureKind, format_feature
from geocoding.types import Position


def format_label(kind=FeatureKind.POINT, **parts):
    result = format_feature(Feature(kind=kind, position=Position(0, 0), **parts))
    return result.name, result.address


def test_british_address_has_number_first_and_postcode_last():
    label = format_label(
        house_number="10",
        street="Downing Street",
        postcode="SW1A 2AA",
        town="London",
        country="United Kingdom",
        country_code="GB",
    )

    assert label == ("10 Downing Street", "London SW1A 2AA, United Kingdom")


def test_american_address_includes_state():
    label = format_label(
        name="Library",
        house_number="326",
        street="South Main Street",
        postcode="75460",
        town="Paris",
        region="Texas",
        country_code="US",
    )

    assert label == ("Library", "326 South Main Street, Paris, Texas 75460")


def test_building_named_after_its_address_does_not_repeat_it():
    label = format_label(name="Kaivokatu 2", street="Kaivokatu", house_number="2", town="Helsinki")

    assert label == ("Kaivokatu 2", "Helsinki")


def test_region_with_the_towns_name_is_omitted():
    label = format_label(FeatureKind.AREA, name="Zürich", region="Zurich", country="Switzerland")

    assert label == ("Zürich", "Switzerland")


def test_summit_outside_any_town_is_located_by_region():
    label = format_label(name="Halti", region="Lapland", country="Finland")

    assert label == ("Halti", "Lapland, Finland")


def test_list_of_postcodes_is_omitted():
    label = format_label(
        FeatureKind.STREET, name="Hämeentie", postcode="00500;00530", town="Helsinki"
    )

    assert label == ("Hämeentie", "Helsinki")
