import os

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.wsgi import get_wsgi_application

# Threads start on demand. A request that waits for an upstream holds one.
MAX_REQUEST_THREAD_COUNT = 500

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Every view is synchronous. Django's ASGI handler would start a thread for each request and switch
# between it and the event loop several times, which costs more than most views do.
http_application = WSGIMiddleware(
    get_wsgi_application(),  # type: ignore[arg-type]  # The two packages type WSGI differently.
    workers=MAX_REQUEST_THREAD_COUNT,
)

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
