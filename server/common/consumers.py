from channels.generic.websocket import AsyncWebsocketConsumer


class UnknownRouteConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    """Refuses the handshake. Without it, Channels raises an error that quotes the path."""

    async def connect(self) -> None:
        await self.close()
