from django.urls import path

from apps.follows import views

urlpatterns = [
    path("me/follows", views.FollowListView.as_view()),
    path("me/followed-venue-ids", views.FollowedVenueIdsView.as_view()),
    path("me/follows/<id:venue_id>", views.FollowView.as_view()),
]
