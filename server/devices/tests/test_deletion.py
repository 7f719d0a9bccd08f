from datetime import timedelta

import pytest
from django.utils import timezone

from config import celery_app
from devices.models import Device, Fix
from devices.tasks import erase_inactive_device_fixes
from devices.tests.builders import CODE, build_fix, list_fixes, upload_fixes


@pytest.fixture(autouse=True)
def store_one_fix(device):
    upload_fixes([build_fix()])


def test_deletion_erases_the_code_and_its_fixes(api_client):
    response = api_client.delete(f"/devices/{CODE}")

    assert response.status_code == 204
    assert (Device.objects.count(), Fix.objects.count()) == (0, 0)


def test_deletion_succeeds_while_redis_is_down(api_client, redis_outage):
    assert api_client.delete(f"/devices/{CODE}").status_code == 204


@pytest.mark.parametrize(("inactive_days", "expected_fixes"), [(89, [build_fix()]), (91, [])])
def test_fixes_are_erased_90_days_after_the_last_upload(inactive_days, expected_fixes):
    Device.objects.update(last_upload_at=timezone.now() - timedelta(days=inactive_days))

    erase_inactive_device_fixes()

    assert list_fixes() == expected_fixes


def test_erasure_is_scheduled():
    scheduled_names = [entry["task"] for entry in celery_app.conf.beat_schedule.values()]

    assert erase_inactive_device_fixes.name in scheduled_names
