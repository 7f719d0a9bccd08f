import gc
import logging
from typing import Any

from daphne.endpoints import build_endpoint_description_strings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import autoreload

from config.asgi import application
from config.settings.environment import env
from operations.http_server import HttpServer

logger = logging.getLogger(__name__)

LISTEN_BACKLOG = 1_024
# Clients only listen on their WebSockets.
MAX_WEBSOCKET_MESSAGE_BYTES = 4_096


class Command(BaseCommand):
    help = "Serves HTTP and WebSockets with Daphne."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--host", default="127.0.0.1")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument("--reload", action="store_true", help="Restart when the code changes.")

    def handle(self, *args: Any, host: str, port: int, reload: bool, **options: Any) -> None:
        if not env.str("SECRET_KEY", default=""):
            raise CommandError("SECRET_KEY must be set, to the same value for every process.")
        if reload:
            # The reloader runs the server outside the main thread, which alone receives signals.
            autoreload.run_with_reloader(run_server, host, port, handles_signals=False)
        else:
            run_server(host, port, handles_signals=True)


def run_server(host: str, port: int, handles_signals: bool) -> None:
    [endpoint] = build_endpoint_description_strings(host=host, port=port)
    server: HttpServer = HttpServer(
        application,
        endpoints=[f"{endpoint}:backlog={LISTEN_BACKLOG}"],
        ready_callable=lambda: logger.info("Listening on %s:%d", *server.listening_addresses[0]),
        server_name="",
        signal_handlers=handles_signals,
        websocket_max_frame_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        websocket_max_message_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )
    # Without this, each full collection pauses all requests to scan the loaded modules' objects.
    gc.freeze()
    server.run()
    if not server.listening_addresses:
        raise CommandError(f"Cannot listen on {host}:{port}.")
