from django.urls import path

from operations.views import HealthView, TokenView, UpstreamListView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("auth/token", TokenView.as_view()),
    path("operations/upstreams", UpstreamListView.as_view()),
]
