from django.urls import path

from geocoding.views import ReverseView, SearchView

urlpatterns = [
    path("geocode/search", SearchView.as_view()),
    path("geocode/reverse", ReverseView.as_view()),
]
