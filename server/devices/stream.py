"""Events for the WebSockets that watch a device. A failed event never fails its request."""

import asyncio
import logging
from typing import Any

from asgiref.sync import async_to_sync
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


@async_to_sync
async def _publish_event(device: Device, event: dict[str, Any]) -> None:
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await get_channel_layer().group_send(get_group_name(device), event)
    except (RedisError, TimeoutError) as error:
        logger.warning("Publishing %s failed with %s", event["type"], type(error).__name__)
