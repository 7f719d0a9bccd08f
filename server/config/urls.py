from django.urls import include, path

urlpatterns = [
    path("", include("geocoding.urls")),
    path("", include("weather.urls")),
    path("", include("devices.urls")),
    path("", include("operations.urls")),
]

handler400 = "common.errors.handle_bad_request"
handler404 = "common.errors.handle_not_found"
handler500 = "common.errors.handle_server_error"
