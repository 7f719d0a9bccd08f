import logging
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import Error as DatabaseError
from redis.exceptions import RedisError
from rest_framework.exceptions import APIException

from common.throttling import RateLimit, get_websocket_client_id
from devices.models import Device
from devices.registry import find_device
from devices.stream import get_group_name

logger = logging.getLogger(__name__)

DEVICE_DELETED_CLOSE_CODE = 4404
TRY_AGAIN_CLOSE_CODE = 4503


def authorize_stream(code_text: str, client_id: str) -> Device:
    RateLimit("devices", client_id).consume()
    return find_device(code_text, client_id)


class FixStreamConsumer(AsyncJsonWebsocketConsumer):  # type: ignore[misc]
    """Sends each upload's new fixes as one JSON array, newest first."""

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError as error:
            logger.warning("A fix stream failed with %s", type(error).__name__)
            await self.close(TRY_AGAIN_CLOSE_CODE)

    async def connect(self) -> None:
        try:
            device = await database_sync_to_async(authorize_stream)(
                self.scope["url_route"]["kwargs"]["code"], get_websocket_client_id(self.scope)
            )
        except (APIException, DatabaseError):
            await self.close()
            return
        # Channels leaves `groups` on disconnection. Joining before the handshake completes lets a
        # client that then lists the fixes miss none.
        self.groups = [get_group_name(device)]
        await self.channel_layer.group_add(self.groups[0], self.channel_name)
        await self.accept()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        """Ignore messages from the client."""

    async def send_fixes(self, event: dict[str, Any]) -> None:
        await self.send_json(event["fixes"])

    async def close_stream(self, event: dict[str, Any]) -> None:
        await self.close(DEVICE_DELETED_CLOSE_CODE)
