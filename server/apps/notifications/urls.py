from django.urls import path

from apps.notifications import views

urlpatterns = [
    path("me/notifications", views.InboxView.as_view()),
    path("me/notifications/unread-count", views.UnreadCountView.as_view()),
    path("me/notifications/read", views.MarkReadView.as_view()),
    path("me/notifications/read-all", views.MarkAllReadView.as_view()),
]
