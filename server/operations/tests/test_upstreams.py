import pytest

from operations.upstreams import record_failure, record_success


@pytest.fixture
def staff_client(api_client, operator, log_in):
    api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {log_in().json()['access']}")
    return api_client


def get_upstream(client, name):
    return next(item for item in client.get("/operations/upstreams").json() if item["name"] == name)


def test_requires_token(api_client):
    assert api_client.get("/operations/upstreams").status_code == 401


def test_rejects_malformed_token(api_client):
    response = api_client.get("/operations/upstreams", HTTP_AUTHORIZATION="Bearer a.b.c")

    assert (response.status_code, response.json()["code"]) == (401, "token_not_valid")


def test_token_stops_working_when_staff_status_is_removed(staff_client, operator):
    operator.is_staff = False
    operator.save()

    assert staff_client.get("/operations/upstreams").status_code == 403


def test_token_stops_working_when_password_changes(staff_client, operator):
    operator.set_password("new password")
    operator.save()

    assert staff_client.get("/operations/upstreams").status_code == 401


def test_lists_unconfigured_source(staff_client, settings):
    settings.PHOTON_URL = ""

    assert get_upstream(staff_client, "photon") == {
        "name": "photon",
        "kind": "geocoder",
        "isConfigured": False,
        "lastSuccessAt": None,
        "lastErrorAt": None,
        "lastError": None,
        "unmatchedAlertCount": None,
    }


def test_keeps_last_error_after_later_success(staff_client):
    record_failure("photon", "Timeout")
    record_success("photon")

    upstream = get_upstream(staff_client, "photon")

    assert upstream["lastError"] == "Timeout"
    assert upstream["lastSuccessAt"] > upstream["lastErrorAt"]
