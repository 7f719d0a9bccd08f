from django.urls import path

from devices.consumers import FixStreamConsumer

websocket_urlpatterns = [path("devices/<str:code>/fixes/stream", FixStreamConsumer.as_asgi())]
