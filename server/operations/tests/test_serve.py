"""Runs `manage.py` as an operator does, in a process of its own."""

import http.client
import json
import os
import re
import subprocess
import sys

import pytest

from config.settings.environment import BASE_DIR

MANAGE_COMMAND = [sys.executable, str(BASE_DIR / "manage.py")]
DEFAULT_ENVIRONMENT = {
    name: os.environ[name] for name in ("PATH", "DATABASE_URL", "REDIS_URL") if name in os.environ
}


def run_command(*arguments):
    command = [*MANAGE_COMMAND, *arguments]
    return subprocess.run(command, env=DEFAULT_ENVIRONMENT, capture_output=True, text=True)


@pytest.fixture(scope="module")
def server():
    with subprocess.Popen(
        [*MANAGE_COMMAND, "serve", "--port", "0"],
        env={**DEFAULT_ENVIRONMENT, "SECRET_KEY": "test", "REQUIRE_HTTPS": "false"},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        matches = (re.search(r"Listening on .*:(\d+)", line) for line in process.stdout)
        process.port = int(next(filter(None, matches))[1])
        yield process
        process.terminate()


@pytest.fixture
def connection(server):
    http_connection = http.client.HTTPConnection("127.0.0.1", server.port, timeout=60)
    yield http_connection
    http_connection.close()


def test_deployment_check_is_clean_under_default_settings():
    result = run_command("check", "--deploy", "--fail-level", "WARNING")

    assert (result.returncode, result.stderr) == (0, "")


def test_refuses_to_serve_without_secret_key():
    assert "SECRET_KEY must be set" in run_command("serve").stderr


def test_oversized_body_is_refused_before_it_is_sent(connection):
    connection.request("POST", "/auth/token", headers={"Content-Length": "1000000000"})

    response = connection.getresponse()

    assert (response.status, json.load(response)["code"]) == (413, "body_too_large")


def test_oversized_chunked_body_is_refused_before_it_ends(connection):
    connection.putrequest("POST", "/auth/token")
    connection.putheader("Transfer-Encoding", "chunked")
    connection.endheaders(b"%x\r\n%s\r\n" % (300_000, b" " * 300_000))

    assert connection.getresponse().status == 413


def test_log_holds_no_request_path(server, connection):
    for path in ("/unknown/K7QM4XTD?text=Kaivokatu", "/unknown"):
        connection.request("GET", path)
        connection.getresponse().read()

    log_lines = [server.stdout.readline(), server.stdout.readline()]

    assert all(re.search(r" GET \(no route\) 404 \d+ ms$", line) for line in log_lines)
