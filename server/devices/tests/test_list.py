import pytest

from devices.models import Device
from devices.tests.builders import (
    CODE,
    build_fix,
    build_fixes,
    format_time,
    list_fixes,
    upload_fixes,
)

pytestmark = pytest.mark.usefixtures("device")


def test_fixes_are_listed_newest_first():
    upload_fixes(build_fixes([5, 10, 0]))

    assert list_fixes() == build_fixes([10, 5, 0])


def test_recorded_after_excludes_the_given_time():
    upload_fixes(build_fixes([0, 5, 10]))

    assert list_fixes(recordedAfter=format_time(5)) == [build_fix(10)]


def test_invalid_recorded_after_is_named(api_client):
    response = api_client.get(f"/devices/{CODE}/fixes?recordedAfter=soon")

    assert response.status_code == 400
    assert response.json()["detail"].startswith("recordedAfter: ")


@pytest.mark.parametrize("code_text", ["a0b1c1d2", "A0B1-C1D2", "a0b1%20c1d2", "AoBIClD2"])
def test_code_is_accepted_as_people_type_it(code_text):
    Device.objects.create(code="A0B1C1D2")
    upload_fixes([build_fix()], "A0B1C1D2")

    assert list_fixes(code_text) == [build_fix()]


@pytest.mark.parametrize("time", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
def test_recorded_after_beyond_the_calendar_returns_400(api_client, time):
    assert api_client.get(f"/devices/{CODE}/fixes", {"recordedAfter": time}).status_code == 400


def test_recorded_after_accepts_an_offset_that_postgresql_does_not():
    upload_fixes([build_fix()])

    assert list_fixes(recordedAfter="2024-01-01T00:00:00+23:00") == [build_fix()]
