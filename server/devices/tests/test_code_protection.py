import logging

import pytest

from common.log_formatter import RedactingFormatter
from devices.tests.builders import CODE, UNKNOWN_CODE, build_fix

pytestmark = pytest.mark.usefixtures("device")

for_each_route = pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("get", "/fixes", None),
        ("post", "/fixes", [build_fix()]),
        ("post", "/email", {"address": "owner@example.com"}),
        ("delete", "", None),
    ],
)


@pytest.fixture
def send_request(api_client, method, suffix, body):
    return lambda code: getattr(api_client, method)(f"/devices/{code}{suffix}", body, format="json")


@for_each_route
@pytest.mark.parametrize("code", [UNKNOWN_CODE, "short", "K7QM4XT%00"])
def test_unknown_code_returns_404(send_request, code):
    response = send_request(code)

    assert (response.status_code, response.json()["code"]) == (404, "unknown_code")


@for_each_route
def test_failed_lookups_lock_the_client_out_of_valid_codes(send_request, set_throttle_rate):
    set_throttle_rate("device_failed_lookup", "2/hour")

    statuses = [send_request(code).status_code for code in (UNKNOWN_CODE, "YYYYYYYY", CODE)]

    assert statuses == [404, 404, 429]


def test_repeated_unknown_code_counts_once(api_client, set_throttle_rate):
    set_throttle_rate("device_failed_lookup", "2/hour")
    for _ in range(3):
        api_client.get(f"/devices/{UNKNOWN_CODE}/fixes")

    assert api_client.get(f"/devices/{CODE}/fixes").status_code == 200


def test_successful_lookups_do_not_count_as_failures(api_client, set_throttle_rate):
    set_throttle_rate("device_failed_lookup", "1/hour")

    assert [api_client.get(f"/devices/{CODE}/fixes").status_code for _ in range(3)] == [200] * 3


def test_failed_lookups_do_not_affect_another_client(api_client, set_throttle_rate):
    set_throttle_rate("device_failed_lookup", "1/hour")
    api_client.get(f"/devices/{UNKNOWN_CODE}/fixes", REMOTE_ADDR="192.0.2.1")

    assert api_client.get(f"/devices/{CODE}/fixes", REMOTE_ADDR="192.0.2.2").status_code == 200


def test_failed_lookups_are_throttled_while_redis_is_down(
    api_client, set_throttle_rate, redis_outage
):
    set_throttle_rate("device_failed_lookup", "1/hour")
    api_client.get(f"/devices/{UNKNOWN_CODE}/fixes")

    assert api_client.get(f"/devices/{UNKNOWN_CODE}/fixes").status_code == 429


@for_each_route
@pytest.mark.parametrize("code", [CODE, UNKNOWN_CODE])
def test_response_is_no_store(send_request, code):
    assert send_request(code)["Cache-Control"] == "no-store"


def test_registration_response_is_no_store(api_client):
    assert api_client.post("/devices")["Cache-Control"] == "no-store"


@for_each_route
def test_access_log_omits_the_code(send_request, caplog):
    caplog.set_level(logging.INFO, "common")

    send_request(CODE)

    assert "/devices/<str:code>" in caplog.text
    assert CODE not in caplog.text


def test_error_log_omits_the_code(api_client, caplog, monkeypatch):
    def raise_error(code_text, client_id):
        raise RuntimeError(code_text)

    monkeypatch.setattr("devices.views.find_device", raise_error)
    caplog.handler.setFormatter(RedactingFormatter())
    api_client.raise_request_exception = False

    api_client.get(f"/devices/{CODE}/fixes")

    assert "RuntimeError" in caplog.text
    assert CODE not in caplog.text
