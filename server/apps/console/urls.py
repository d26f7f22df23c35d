from django.urls import path

from apps.console import views

urlpatterns = [
    path("businesses/<id:business_id>/summary", views.ConsoleSummaryView.as_view()),
    path("admin/summary", views.AdminSummaryView.as_view()),
]
