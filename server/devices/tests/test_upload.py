from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from threading import Barrier

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from devices.models import Device, Fix
from devices.tests.builders import CODE, build_fix, build_fixes, list_fixes, upload_fixes

pytestmark = pytest.mark.usefixtures("device")

FUTURE_TIME = "2999-01-01T00:00:00Z"


def run_concurrently(tasks):
    barrier = Barrier(len(tasks))

    def run_task(task):
        barrier.wait()
        try:
            return task().status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(tasks)) as executor:
        return list(executor.map(run_task, tasks))


def count_upload_queries(fixes):
    with CaptureQueriesContext(connection) as queries:
        assert upload_fixes(fixes).status_code == 204
    return len(queries)


def test_upload_stores_every_field():
    response = upload_fixes([build_fix()])

    assert response.status_code == 204
    assert list_fixes() == [
        {"lat": 60.17, "lon": 24.94, "accM": 4, "batteryPct": 78, "time": "2024-06-01T12:00:00Z"}
    ]


def test_battery_may_be_null():
    upload_fixes([build_fix(batteryPct=None)])

    assert list_fixes()[0]["batteryPct"] is None


def test_repeated_upload_adds_only_its_new_fixes():
    upload_fixes(build_fixes([0, 5]))
    upload_fixes(build_fixes([0, 5, 10]))

    assert list_fixes() == build_fixes([10, 5, 0])


def test_one_instant_in_two_time_zones_is_one_fix():
    upload_fixes([build_fix(), build_fix(time="2024-06-01T15:00:00+03:00")])

    assert list_fixes() == [build_fix()]


def test_log_keeps_the_latest_200_by_fix_time():
    upload_fixes(build_fixes(range(100, 250)))
    upload_fixes(build_fixes(range(100)))

    assert list_fixes() == build_fixes(range(249, 49, -1))


def test_trimming_leaves_other_devices_alone():
    Device.objects.create(code="22222222")
    upload_fixes([build_fix(-1)], "22222222")
    upload_fixes(build_fixes(range(200)))
    upload_fixes([build_fix(200)])

    assert list_fixes("22222222") == [build_fix(-1)]


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_keep_exactly_the_latest_200():
    batches = [build_fixes(range(start, start + 150)) for start in range(0, 600, 100)]

    statuses = run_concurrently([lambda batch=batch: upload_fixes(batch) for batch in batches])

    assert statuses == [204] * 6
    assert list_fixes() == build_fixes(range(649, 449, -1))


@pytest.mark.django_db(transaction=True)
def test_deletion_during_uploads_leaves_no_fix(api_client):
    uploads = [lambda minute=minute: upload_fixes([build_fix(minute)]) for minute in range(5)]

    statuses = run_concurrently([*uploads, lambda: api_client.delete(f"/devices/{CODE}")])

    assert set(statuses) <= {204, 404}
    assert not Fix.objects.exists()


def test_future_time_is_listed_as_the_upload_time():
    start_time = timezone.now()

    upload_fixes([build_fix(time=FUTURE_TIME)])

    assert start_time <= datetime.fromisoformat(list_fixes()[0]["time"]) <= timezone.now()


def test_future_time_does_not_stay_above_a_later_fix():
    upload_fixes([build_fix(time=FUTURE_TIME, lat=1)])
    upload_fixes([build_fix(time=timezone.now().isoformat(), lat=2)])

    assert [fix["lat"] for fix in list_fixes()] == [2, 1]


def test_repeated_upload_of_a_future_time_changes_nothing():
    upload_fixes([build_fix(time=FUTURE_TIME)])
    expected_fixes = list_fixes()

    upload_fixes([build_fix(time=FUTURE_TIME)])

    assert list_fixes() == expected_fixes


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", 90.1),
        ("lat", "NaN"),
        ("lon", -180.1),
        ("lon", None),
        ("accM", -1),
        ("batteryPct", 101),
        ("batteryPct", 0.78),
        ("time", "yesterday"),
        ("time", 1717243200000),
        ("time", "0001-01-01T00:00:00+14:00"),
    ],
)
def test_invalid_value_is_named_with_its_index(field, value):
    response = upload_fixes([build_fix(0), build_fix(5, **{field: value})])

    assert response.status_code == 400
    assert response.json()["detail"].startswith(f"[1].{field}: ")


def test_batch_with_an_invalid_fix_stores_nothing():
    upload_fixes([build_fix(0), build_fix(5, lat=91)])

    assert list_fixes() == []


@pytest.mark.parametrize("body", [build_fix(), [None], "text", build_fixes(range(201))])
def test_body_must_be_an_array_of_at_most_200_fixes(body):
    response = upload_fixes(body)

    assert (response.status_code, response.json()["code"]) == (400, "invalid")


def test_query_count_does_not_grow_with_the_batch():
    single_fix_query_count = count_upload_queries([build_fix(0)])

    assert count_upload_queries(build_fixes(range(1, 201))) == single_fix_query_count


def test_upload_is_stored_while_redis_is_down(redis_outage):
    response = upload_fixes([build_fix()])

    assert response.status_code == 204
    assert list_fixes() == [build_fix()]
