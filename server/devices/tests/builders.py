from datetime import UTC, datetime, timedelta

from rest_framework.test import APIClient

CODE = "K7QM4XTD"
UNKNOWN_CODE = "ZZZZZZZZ"
START_TIME = datetime(2024, 6, 1, 12, tzinfo=UTC)


def format_time(minute):
    return (START_TIME + timedelta(minutes=minute)).strftime("%Y-%m-%dT%H:%M:%SZ")


def build_fix(minute=0, **overrides):
    fix = {"lat": 60.17, "lon": 24.94, "accM": 4.0, "batteryPct": 78, "time": format_time(minute)}
    return fix | overrides


def build_fixes(minutes):
    return [build_fix(minute) for minute in minutes]


def upload_fixes(fixes, code=CODE):
    return APIClient().post(f"/devices/{code}/fixes", fixes, format="json")


def list_fixes(code=CODE, **query):
    return APIClient().get(f"/devices/{code}/fixes", query).json()


def request_mail(address="owner@example.com", code=CODE):
    return APIClient().post(f"/devices/{code}/email", {"address": address}, format="json")
