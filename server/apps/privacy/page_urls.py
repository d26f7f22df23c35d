from django.urls import path

from apps.privacy import pages

urlpatterns = [
    path("delete-account", pages.show_deletion_page),
    path("unsubscribe/<str:token>", pages.show_unsubscribe_page),
]
