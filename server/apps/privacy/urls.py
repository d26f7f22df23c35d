from django.urls import path

from apps.privacy import views

urlpatterns = [
    path("me/export", views.AccountExportView.as_view()),
    path("me/deletion", views.AccountDeletionView.as_view()),
]
