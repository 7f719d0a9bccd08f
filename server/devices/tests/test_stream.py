from unittest.mock import Mock

import pytest
from asgiref.sync import sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import OperationalError, connections

from config.asgi import application
from devices.models import Device
from devices.tests.builders import CODE, UNKNOWN_CODE, build_fix, build_fixes, upload_fixes

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("device")]

TIMEOUT_SECONDS = 10

upload_fixes_async = sync_to_async(upload_fixes)


@pytest.fixture
async def open_stream():
    """Return a function that gives the connected stream, or None if the handshake is refused."""
    streams = []

    async def open_code_stream(code=CODE):
        stream = WebsocketCommunicator(application, f"/devices/{code}/fixes/stream")
        stream.scope["client"] = ("127.0.0.1", 50_000)
        streams.append(stream)
        is_connected, _ = await stream.connect(TIMEOUT_SECONDS)
        return stream if is_connected else None

    yield open_code_stream
    for stream in streams:
        await stream.disconnect(timeout=TIMEOUT_SECONDS)
    await sync_to_async(connections.close_all)()


async def test_stream_sends_uploaded_fixes_newest_first(open_stream):
    stream = await open_stream()

    await upload_fixes_async(build_fixes([0, 5]))

    assert await stream.receive_json_from(TIMEOUT_SECONDS) == build_fixes([5, 0])


async def test_stream_omits_fixes_that_were_already_stored(open_stream):
    await upload_fixes_async([build_fix(0)])
    stream = await open_stream()

    await upload_fixes_async(build_fixes([0, 5]))

    assert await stream.receive_json_from(TIMEOUT_SECONDS) == [build_fix(5)]


async def test_stream_omits_other_devices(open_stream):
    await Device.objects.acreate(code="22222222")
    stream = await open_stream()

    await upload_fixes_async([build_fix(0)], "22222222")
    await upload_fixes_async([build_fix(5)])

    assert await stream.receive_json_from(TIMEOUT_SECONDS) == [build_fix(5)]


async def test_stream_ignores_client_messages(open_stream):
    stream = await open_stream()

    await stream.send_to(text_data="not JSON")
    await upload_fixes_async([build_fix()])

    assert await stream.receive_json_from(TIMEOUT_SECONDS) == [build_fix()]


async def test_deletion_closes_the_stream(open_stream, api_client):
    stream = await open_stream()

    await sync_to_async(api_client.delete)(f"/devices/{CODE}")

    assert await stream.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 4404}


async def test_unknown_code_is_refused(open_stream):
    assert await open_stream(UNKNOWN_CODE) is None


async def test_failed_handshakes_count_against_http_lookups(open_stream, set_throttle_rate):
    set_throttle_rate("device_failed_lookup", "1/hour")

    await open_stream(UNKNOWN_CODE)

    assert (await upload_fixes_async([build_fix()])).status_code == 429


async def test_failed_lookups_lock_the_client_out_of_the_stream(open_stream, set_throttle_rate):
    set_throttle_rate("device_failed_lookup", "1/hour")

    await upload_fixes_async([build_fix()], UNKNOWN_CODE)

    assert await open_stream(CODE) is None


async def test_handshakes_are_throttled(open_stream, set_throttle_rate):
    set_throttle_rate("devices", "1/min")

    assert await open_stream() is not None
    assert await open_stream() is None


async def test_stream_is_refused_while_the_database_is_down(open_stream, monkeypatch):
    monkeypatch.setattr("devices.consumers.find_device", Mock(side_effect=OperationalError))

    assert await open_stream() is None


async def test_stream_is_refused_while_redis_is_down(open_stream, redis_outage):
    assert await open_stream() is None
