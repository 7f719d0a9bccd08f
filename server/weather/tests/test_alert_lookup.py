import itertools
import json

import pytest
from django.core.management import CommandError, call_command

from geocoding.types import Position
from weather.alerts.lookup import find_alerts
from weather.alerts.storage import count_unmatched_alerts
from weather.models import AlertInfo, AlertZone
from weather.tasks import prune_alerts
from weather.tests.cap import (
    HELSINKI,
    build_alert,
    build_geocode,
    build_info,
    build_successor,
    format_time,
    store_documents,
)

pytestmark = pytest.mark.django_db

ZONE_GEOMETRY = {"type": "Polygon", "coordinates": [[[24, 60], [26, 60], [25, 61], [24, 60]]]}


def list_events(position=HELSINKI, language="en"):
    return [alert.event for alert in find_alerts(position, language)]


def store_area(area):
    store_documents(build_alert(build_info(area=area)))


@pytest.fixture
def load_zone(tmp_path):
    def load(scheme, code, geometry=ZONE_GEOMETRY):
        feature = {"type": "Feature", "properties": {"id": code}, "geometry": geometry}
        path = tmp_path / "zones.geojson"
        path.write_text(json.dumps({"type": "FeatureCollection", "features": [feature]}))
        call_command("load_alert_zones", scheme, path, code_property="id")

    return load


@pytest.mark.parametrize(
    ("position", "expected"),
    [(HELSINKI, ["Wind"]), (Position(60.9, 25.9), []), (Position(24.95, 60.17), [])],
)
def test_polygon_covers_only_its_interior(position, expected):
    store_area("<polygon>60,24 61,24 60,26 60,24</polygon>")

    assert list_events(position) == expected


@pytest.mark.parametrize(("lon", "expected"), [(25.43, ["Wind"]), (25.47, [])])
def test_circle_radius_is_in_kilometres(lon, expected):
    # At 60° N, 25 km is 0.45° of longitude.
    store_area("<circle>60,25 25</circle>")

    assert list_events(Position(60, lon)) == expected


def test_area_within_the_rounding_error_of_the_position_matches():
    store_area("<circle>60.174,24.954 0</circle>")

    assert list_events() == ["Wind"]


@pytest.mark.parametrize(("lon", "expected"), [(179.5, ["Wind"]), (-179.5, ["Wind"]), (0, [])])
def test_polygon_can_cross_the_antimeridian(lon, expected):
    store_area("<polygon>-16,179 -16,-179 -18,-179 -18,179 -16,179</polygon>")

    assert list_events(Position(-17, lon)) == expected


def test_zone_code_matches_once_its_shape_is_loaded(load_zone):
    store_area(build_geocode("EMMA_ID", "FI001"))

    load_zone("EMMA_ID", "FI001")

    assert (list_events(), list_events(Position(60.9, 24.1))) == (["Wind"], [])


def test_zone_file_without_a_code_property_is_named_by_its_file(tmp_path):
    (tmp_path / "MTZ014.geojson").write_text(json.dumps(ZONE_GEOMETRY))

    call_command("load_alert_zones", "UGC", tmp_path)

    assert AlertZone.objects.get().key == "UGC:MTZ014"


def test_zone_in_projected_coordinates_is_refused(load_zone):
    with pytest.raises(CommandError, match="longitude and latitude"):
        load_zone("UGC", "A", {"type": "Point", "coordinates": [385_000, 6_672_000]})


def test_alert_with_an_unknown_zone_is_unmatched(load_zone):
    load_zone("UGC", "A")
    store_area(build_geocode("UGC", "A B"))

    assert count_unmatched_alerts("feed") == 1


def test_alert_that_one_scheme_describes_fully_is_matched(load_zone):
    load_zone("UGC", "A")
    store_area(build_geocode("UGC", "A") + build_geocode("SAME", "030049"))

    assert count_unmatched_alerts("feed") == 0


@pytest.mark.parametrize("order", list(itertools.permutations(range(3))))
def test_only_the_last_update_shows_in_any_order_of_arrival(order):
    documents = [
        build_alert(),
        build_successor("Update", "second", "first", build_info(event="Gale")),
        build_successor("Update", "third", "second", build_info(event="Storm")),
    ]

    store_documents(*(documents[index] for index in order))

    assert list_events() == ["Storm"]


@pytest.mark.parametrize("order", list(itertools.permutations(range(2))))
def test_cancellation_removes_the_alert_in_any_order_of_arrival(order):
    documents = [build_alert(), build_successor("Cancel", "second", "first")]

    store_documents(*(documents[index] for index in order))

    assert list_events() == []


def test_updates_keep_the_id_of_the_alert():
    store_documents(build_alert())
    (original,) = find_alerts(HELSINKI, "en")

    store_documents(
        build_successor("Update", "second", "first"), build_successor("Update", "third", "second")
    )

    assert [alert.id for alert in find_alerts(HELSINKI, "en")] == [original.id]


def test_update_that_references_itself_stays_active():
    store_documents(build_successor("Update", "first", "first"))

    assert list_events() == ["Wind"]


def test_older_message_with_the_same_identifier_is_ignored():
    store_documents(build_alert(build_info(event="Gale")), build_alert(sent=format_time(-5)))

    assert list_events() == ["Gale"]


def test_periods_of_one_event_have_different_ids():
    store_documents(build_alert(build_info(), build_info(onset=format_time(3))))

    assert len({alert.id for alert in find_alerts(HELSINKI, "en")}) == 2


@pytest.mark.parametrize(("language", "expected"), [("fi", "Tuuli"), ("de", "Wind")])
def test_language_falls_back_to_english(language, expected):
    store_documents(build_alert(build_info(language="fi-FI", event="Tuuli"), build_info()))

    assert list_events(language=language) == [expected]


def test_alert_without_english_shows_in_its_first_language():
    infos = build_info(language="fi", event="Tuuli"), build_info(language="sv", event="Vind")
    store_documents(build_alert(*infos))

    assert list_events() == ["Tuuli"]


def test_most_severe_alert_comes_first():
    infos = build_info(event="Fog", severity="Minor"), build_info(severity="Extreme")
    store_documents(build_alert(*infos))

    assert list_events() == ["Wind", "Fog"]


def test_expired_alert_is_hidden():
    store_documents(build_alert(build_info(expires=format_time(-0.1))))

    assert list_events() == []


@pytest.mark.parametrize(("age_hours", "expected"), [(23, ["Wind"]), (25, [])])
def test_alert_without_an_expiry_lasts_a_day(age_hours, expected):
    store_documents(build_alert(build_info(expires=None), sent=format_time(-age_hours)))

    assert list_events() == expected


def test_pruning_deletes_only_expired_blocks():
    store_documents(build_alert(build_info(event="Fog", expires=format_time(-1)), build_info()))

    prune_alerts()

    assert AlertInfo.objects.get().event == "Wind"
