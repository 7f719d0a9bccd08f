from django.urls import path

from weather.views import AlertsView, LayersView, TileView, WeatherView

urlpatterns = [
    path("weather", WeatherView.as_view()),
    path("weather/alerts", AlertsView.as_view()),
    path("weather/layers", LayersView.as_view()),
    path("weather/tiles/<int:hour>/<slug:layer>/<int:z>/<int:x>/<int:y>.png", TileView.as_view()),
]
