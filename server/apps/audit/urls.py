from django.urls import path

from apps.audit import views

urlpatterns = [path("admin/decisions", views.DecisionListView.as_view())]
