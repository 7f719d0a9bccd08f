"""Uploads from an address that has used up its failed lookups."""

from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from devices.tasks import store_unconfirmed_fix
from devices.tests.builders import CODE, UNKNOWN_CODE, build_fix, build_fixes, upload_fixes


@pytest.fixture(autouse=True)
def lock_client_out(device, set_throttle_rate):
    set_throttle_rate("device_failed_lookup", "1/hour")
    upload_fixes([], UNKNOWN_CODE)


@pytest.fixture
def list_fixes_as_owner(api_client):
    return lambda: api_client.get(f"/devices/{CODE}/fixes", REMOTE_ADDR="192.0.2.1").json()


def test_latest_fix_reaches_the_owner(list_fixes_as_owner):
    upload_fixes(build_fixes([0, 10, 5]))

    assert list_fixes_as_owner() == [build_fix(10)]


def test_repeating_the_upload_after_the_lockout_completes_the_log(
    list_fixes_as_owner, set_throttle_rate
):
    upload_fixes(build_fixes([0, 5]))
    set_throttle_rate("device_failed_lookup", "30/hour")

    upload_fixes(build_fixes([0, 5]))

    assert list_fixes_as_owner() == build_fixes([5, 0])


@pytest.mark.parametrize("fixes", [[build_fix()], [build_fix(lat=91)], [], {}])
@pytest.mark.parametrize("code", [CODE, UNKNOWN_CODE, "short"])
def test_response_is_429_for_any_code_and_body(code, fixes):
    assert upload_fixes(fixes, code).status_code == 429


def test_request_does_not_look_up_the_code(monkeypatch, django_assert_num_queries):
    monkeypatch.setattr(store_unconfirmed_fix, "apply_async", Mock())

    with django_assert_num_queries(0):
        upload_fixes([build_fix()])


def test_unreachable_task_queue_still_gives_429(monkeypatch):
    monkeypatch.setattr(store_unconfirmed_fix, "apply_async", Mock(side_effect=OperationalError))

    assert upload_fixes([build_fix()]).status_code == 429
