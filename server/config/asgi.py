import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# The consumers import models, which needs the app registry that the line above loads.
from django.urls import re_path  # noqa: E402

from common.consumers import UnknownRouteConsumer  # noqa: E402
from devices.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": http_application,
        "websocket": URLRouter(
            [*websocket_urlpatterns, re_path("", UnknownRouteConsumer.as_asgi())]
        ),
    }
)
