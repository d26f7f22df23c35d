from django.urls import path

from apps.analytics import views

REPORT_CARD = "businesses/<id:business_id>/report-card"

urlpatterns = [
    path("taps", views.TapBatchView.as_view()),
    path(REPORT_CARD, views.ReportCardView.as_view()),
    path(f"{REPORT_CARD}/export", views.ReportCardExportView.as_view()),
]
