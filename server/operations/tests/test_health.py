from unittest.mock import patch

from django.db import OperationalError


def test_answers_200_when_database_answers(api_client, db):
    assert api_client.get("/health").json() == {"status": "ok"}


def test_answers_503_when_database_fails(api_client):
    with patch("operations.views.connection") as connection:
        connection.cursor.side_effect = OperationalError

        assert api_client.get("/health").status_code == 503


def test_is_exempt_from_https_redirect(api_client, db, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert api_client.get("/health").status_code == 200
