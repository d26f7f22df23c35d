from django.urls import path

from apps.uploads import views

urlpatterns = [path("uploads", views.UploadListView.as_view())]
