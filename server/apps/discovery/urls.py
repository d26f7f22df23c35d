from django.urls import path

from apps.discovery import views

urlpatterns = [
    path("feed", views.FeedView.as_view()),
    path("venues", views.NearbyView.as_view()),
    path("map-pins", views.MapPinsView.as_view()),
    path("map-pins/<id:pin_id>", views.MapPinView.as_view()),
    path("search", views.SearchView.as_view()),
    path("places", views.PlaceListView.as_view()),
    path("stories", views.StoryGroupListView.as_view()),
    path("event-days", views.EventDaysView.as_view()),
]
