from django.urls import path

from apps.common import views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("city", views.CityView.as_view()),
    path("downloads/<str:token>", views.DownloadView.as_view()),
]
