"""Daphne, without its access log and with a limit on request bodies.

Daphne stores a whole body before it calls Django, so only its protocol can refuse one early.
"""

from typing import Any

from daphne.server import Server  # isort: skip  (installs Twisted's asyncio reactor)

from daphne.http_protocol import HTTPFactory, WebRequest

from common.middleware import create_body_too_large_response, is_body_too_large

# Closing at once would reset the connection before a client that is still sending reads the 413.
CLOSE_DELAY_SECONDS = 1


class BodyLimitRequest(WebRequest):  # type: ignore[misc]
    _received_byte_count = 0
    _is_refused = False

    def gotLength(self, length: int | None) -> None:  # noqa: N802
        if length is not None and is_body_too_large(length):
            self._refuse()
        super().gotLength(length)

    def handleContentChunk(self, data: bytes) -> None:  # noqa: N802
        self._received_byte_count += len(data)
        if not self._is_refused and is_body_too_large(self._received_byte_count):
            self._refuse()
        if not self._is_refused:
            super().handleContentChunk(data)

    def requestReceived(self, command: bytes, path: bytes, version: bytes) -> None:  # noqa: N802
        if not self._is_refused:
            super().requestReceived(command, path, version)

    def _refuse(self) -> None:
        self._is_refused = True
        response = create_body_too_large_response()
        response["Content-Length"] = len(response.content)
        response["Connection"] = "close"
        self.transport.write(b"HTTP/1.1 413 Content Too Large\r\n" + response.serialize())
        self.channel.callLater(CLOSE_DELAY_SECONDS, self.transport.loseConnection)


class BodyLimitFactory(HTTPFactory):  # type: ignore[misc]
    def buildProtocol(self, addr: Any) -> Any:  # noqa: N802
        protocol = super().buildProtocol(addr)
        protocol.requestFactory = BodyLimitRequest
        return protocol


class HttpServer(Server):  # type: ignore[misc]
    def listen_success(self, port: Any) -> None:
        port.factory = BodyLimitFactory(self)
        port.factory.doStart()
        super().listen_success(port)
