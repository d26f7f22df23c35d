from django.urls import path

from apps.guides import views

urlpatterns = [
    path("guides", views.GuideListView.as_view()),
    path("guides/<id:guide_id>", views.GuideView.as_view()),
    path("admin/guides", views.AdminGuideListView.as_view()),
    path("admin/guides/<id:guide_id>", views.AdminGuideView.as_view()),
]
