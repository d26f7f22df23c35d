from django.urls import path

from apps.venue_pages import views

urlpatterns = [path("venues/<id:venue_id>", views.VenueDetailView.as_view())]
