from datetime import UTC, datetime

import pytest

from weather.alerts.index import parse_index
from weather.tests.cap import HELSINKI_AREA, build_alert, build_geocode, build_info, parse_document

SENT = "2027-01-15T12:00:00+02:00"


def parse_info(**values):
    return parse_document(build_alert(build_info(**values), sent=SENT)).infos[0]


@pytest.mark.parametrize(
    "values",
    [
        {"status": "Test"},
        {"status": "Exercise"},
        {"status": "System"},
        {"status": "Draft"},
        {"scope": "Restricted"},
        {"msgType": "Ack"},
        {"msgType": "Error"},
    ],
)
def test_message_that_is_not_a_public_alert_is_dropped(values):
    assert parse_document(build_alert(**values)) is None


@pytest.mark.parametrize(
    "values", [{"responseType": "AllClear"}, {"urgency": "Past"}, {"category": "Transport"}]
)
def test_block_that_is_not_an_ongoing_weather_event_is_dropped(values):
    assert parse_document(build_alert(build_info(**values))).infos == []


def test_version_1_1_with_a_namespace_prefix_is_read():
    document = (
        build_alert()
        .replace("</", "\0")
        .replace("<", "<cap:")
        .replace("\0", "</cap:")
        .replace("xmlns=", "xmlns:cap=")
        .replace("cap:1.2", "cap:1.1")
    )

    assert parse_document(document).infos[0].content.event == "Wind"


@pytest.mark.parametrize(
    ("values", "expected_hour"),
    [
        ({"onset": "2027-01-15T18:00:00-00:00", "effective": "2027-01-15T11:00:00-00:00"}, 18),
        ({"effective": "2027-01-15T11:00:00-00:00"}, 11),
        ({}, 10),
    ],
)
def test_start_is_the_onset_else_the_effective_else_the_sent_time(values, expected_hour):
    assert parse_info(**values).content.start == datetime(2027, 1, 15, expected_hour, tzinfo=UTC)


def test_unlisted_severity_is_unknown():
    assert parse_info(severity="Orange").content.severity == "unknown"


def test_escaped_line_break_tags_become_line_breaks():
    assert parse_info(description="One&lt;br /&gt;Two").content.text == "One\nTwo"


def test_empty_polygon_falls_back_to_the_zone_codes():
    info = parse_info(area="<polygon/>" + build_geocode("UGC", "MTZ014 MTZ015"))

    assert (info.shape, info.zone_keys) == (None, ["UGC:MTZ014", "UGC:MTZ015"])


def test_outline_takes_precedence_over_the_zone_codes_of_its_area():
    assert parse_info(area=HELSINKI_AREA + build_geocode("UGC", "MTZ014")).zone_keys == []


@pytest.mark.parametrize(
    "document",
    [
        "<alert>",
        "<html/>",
        '<!DOCTYPE alert [<!ENTITY name "value">]><alert>&name;</alert>',
        build_alert(sent="2027-01-15T12:00:00"),
        build_alert(build_info(area="<polygon>95,0 96,0 96,1 95,0</polygon>")),
        build_alert(build_info(area="<circle>60,25 -1</circle>")),
    ],
    ids=["truncated", "html", "entity", "no-offset", "latitude", "radius"],
)
def test_broken_document_raises_value_error(document):
    with pytest.raises(ValueError):  # noqa: PT011
        parse_document(document)


def test_rss_index_lists_its_links():
    index = b"<rss><channel><item><link> https://alerts.test/1 </link></item></channel></rss>"

    assert [entry.link for entry in parse_index(index)] == ["https://alerts.test/1"]


def test_atom_entry_prefers_its_cap_link():
    links = '<link href="page.html"/><link rel="related" type="application/cap+xml" href="1.xml"/>'

    assert parse_index(f"<feed><entry>{links}</entry></feed>".encode())[0].link == "1.xml"
