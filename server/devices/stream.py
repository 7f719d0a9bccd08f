"""Events for the WebSockets that watch a device. A failed event never fails its request."""

import asyncio
import functools
import logging
import threading
from typing import Any

from channels.layers import get_channel_layer
from redis.exceptions import RedisError

from devices.models import Device, Fix
from devices.serializers import DeviceFixSerializer

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 1


def get_group_name(device: Device) -> str:
    return f"device.{device.pk}"


def publish_fixes(device: Device, fixes: list[Fix]) -> None:
    if fixes:
        serialized_fixes = DeviceFixSerializer(fixes, many=True).data
        _publish_event(device, {"type": "send_fixes", "fixes": serialized_fixes})


def publish_deletion(device: Device) -> None:
    _publish_event(device, {"type": "close_stream"})


def _publish_event(device: Device, event: dict[str, Any]) -> None:
    coroutine = get_channel_layer().group_send(get_group_name(device), event)
    future = asyncio.run_coroutine_threadsafe(coroutine, _get_event_loop())
    try:
        future.result(PUBLISH_TIMEOUT_SECONDS)
    except (RedisError, TimeoutError) as error:
        future.cancel()
        logger.warning("Publishing %s failed with %s", event["type"], type(error).__name__)


@functools.cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    """The layer keeps its connections per loop, so `async_to_sync` would connect for each event."""
    loop = asyncio.new_event_loop()
    threading.Thread(target=loop.run_forever, daemon=True).start()
    return loop
