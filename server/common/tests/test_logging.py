import logging
from unittest.mock import patch

import pytest

from common.log_formatter import RedactingFormatter


@pytest.fixture
def log(caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    return caplog


def test_access_log_holds_route_and_status_only(api_client, log):
    api_client.get("/geocode/search?text=Kaivokatu&lat=60.17002")

    assert log.text.startswith("GET /geocode/search 400 ")
    assert "Kaivokatu" not in log.text


def test_traceback_names_exception_type_without_its_message(api_client, log):
    api_client.raise_request_exception = False

    with patch("geocoding.views.search_text", side_effect=KeyError("Kaivokatu")):
        api_client.get("/geocode/search?text=Kaivokatu")

    assert "builtins.KeyError" in log.text
    assert "Kaivokatu" not in log.text


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("uri=/geocode/reverse?lat=60.17&lon=24.94 end", "uri=/geocode/reverse?[query] end"),
        ("Error: /devices/K7QM 4XTD/fixes", "Error: /devices/[code]/fixes"),
        ("Error: /weather/tiles/rain/9/291/148.png", "Error: /weather/tiles/[tile]"),
        ("The full contents of the message body was:\n['K7QM4XTD']", "The full [task message]"),
        ("Refused <owner@example.com>", "Refused <[address]>"),
        (
            "Task raised unexpected: KeyError('K7QM4XTD')",
            "Task raised unexpected: KeyError([message])",
        ),
    ],
)
def test_library_messages_are_redacted(log, message, expected):
    logging.getLogger("daphne.server").warning(message)

    assert log.text.strip() == expected
