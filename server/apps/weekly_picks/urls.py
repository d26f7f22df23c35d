from django.urls import path

from apps.weekly_picks import views

urlpatterns = [
    path("weekly-picks", views.WeeklyPicksView.as_view()),
    path("admin/weekly-picks", views.PinScheduleView.as_view()),
]
