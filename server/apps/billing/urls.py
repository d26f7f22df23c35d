from django.urls import path

from apps.billing import views

urlpatterns = [
    path("businesses/<id:business_id>/plan", views.PlanView.as_view()),
    path("businesses/<id:business_id>/plan/trial", views.TrialView.as_view()),
    path("businesses/<id:business_id>/plan/upgrade", views.UpgradeRequestView.as_view()),
    path("admin/upgrades", views.AdminUpgradeListView.as_view()),
    path("admin/upgrades/<id:upgrade_id>/decline", views.DeclineUpgradeView.as_view()),
    path("admin/businesses/<id:business_id>/payment", views.RecordPaymentView.as_view()),
]
