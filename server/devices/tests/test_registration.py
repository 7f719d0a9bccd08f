import re

import pytest

from devices.tests.builders import CODE, list_fixes

pytestmark = pytest.mark.django_db


def test_registration_issues_eight_crockford_characters(api_client):
    response = api_client.post("/devices")

    assert response.status_code == 201
    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{8}", response.json()["code"])


def test_new_device_has_an_empty_log(api_client):
    code = api_client.post("/devices").json()["code"]

    assert list_fixes(code) == []


def test_registration_never_issues_a_code_that_is_in_use(api_client, device, monkeypatch):
    generated_codes = iter([CODE, "22222222"])
    monkeypatch.setattr("devices.registry.generate_code", lambda: next(generated_codes))

    assert api_client.post("/devices").json() == {"code": "22222222"}


def test_registration_is_throttled(api_client, set_throttle_rate):
    set_throttle_rate("device_registration", "2/hour")

    assert [api_client.post("/devices").status_code for _ in range(3)] == [201, 201, 429]
