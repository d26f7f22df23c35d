from django.urls import path

from apps.operations import views

urlpatterns = [path("readiness", views.ReadinessView.as_view())]
