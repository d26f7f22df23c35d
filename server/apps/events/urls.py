from django.urls import path

from apps.events import management_views, views

BUSINESS_EVENTS = "businesses/<id:business_id>/events"

urlpatterns = [
    path("events", views.EventListView.as_view()),
    path("calendar.ics", views.CityCalendarView.as_view()),
    path("events/<id:event_id>", views.EventView.as_view()),
    path("events/<id:event_id>/calendar.ics", views.EventCalendarView.as_view()),
    path(BUSINESS_EVENTS, management_views.BusinessEventListView.as_view()),
    path(f"{BUSINESS_EVENTS}/<id:event_id>", management_views.BusinessEventView.as_view()),
    path(
        f"{BUSINESS_EVENTS}/<id:event_id>/cancel",
        management_views.BusinessEventCancelView.as_view(),
    ),
    path("admin/events", management_views.CityEventListView.as_view()),
    path("admin/events/<id:event_id>", management_views.CityEventView.as_view()),
    path("admin/events/<id:event_id>/cancel", management_views.CityEventCancelView.as_view()),
]
