from django.urls import path

from apps.menu_import import views

IMPORTS = "businesses/<id:business_id>/menu-imports"

urlpatterns = [
    path(IMPORTS, views.ImportListView.as_view()),
    path(f"{IMPORTS}/<id:import_id>", views.ImportDetailView.as_view()),
    path(f"{IMPORTS}/<id:import_id>/preview", views.ImportPreviewView.as_view()),
    path(f"{IMPORTS}/<id:import_id>/apply", views.ImportApplyView.as_view()),
    path("businesses/<id:business_id>/menu-export", views.MenuExportView.as_view()),
]
