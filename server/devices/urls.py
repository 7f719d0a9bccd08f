from django.urls import path

from devices.views import CodeMailView, DeviceView, FixesView, RegistrationView

urlpatterns = [
    path("devices", RegistrationView.as_view()),
    path("devices/<str:code>", DeviceView.as_view()),
    path("devices/<str:code>/fixes", FixesView.as_view()),
    path("devices/<str:code>/email", CodeMailView.as_view()),
]
